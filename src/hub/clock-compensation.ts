import { shiftPlaybackTimes } from '@/playback/shift-playback-times'
import type { HubStore } from '@/stores/hub-store'

import type { Clock } from './clock'

/** A smaller disagreement of the two clocks can be a delay between reading them. */
const MIN_CLOCK_CHANGE_MS = 100

/**
 * Returns a function that moves the stored times back by as much as the wall clock was set back
 * since its last call. A forward jump counts as elapsed time, because it looks the same as sleep,
 * during which the monotonic clock stops.
 */
export function createClockCompensator(store: HubStore, clock: Clock): () => void {
  const getClockOffsetMs = () => clock.getNow() - clock.getMonotonicMs()
  let previousOffsetMs = getClockOffsetMs()

  return function compensateClockChange() {
    const offsetMs = getClockOffsetMs()
    const shiftMs = Math.round(offsetMs - previousOffsetMs)
    previousOffsetMs = offsetMs
    if (shiftMs > -MIN_CLOCK_CHANGE_MS) return

    store.setState(({ lastActiveAt, playback, sootheStreak }) => ({
      lastActiveAt: lastActiveAt === null ? null : lastActiveAt + shiftMs,
      playback: shiftPlaybackTimes(playback, shiftMs),
      sootheStreak: { ...sootheStreak, resetAt: sootheStreak.resetAt + shiftMs },
    }))
  }
}
