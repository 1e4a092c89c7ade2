import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants'

import { isPlaybackActive } from '@/playback/playback-state'
import type { HubState, HubStore } from '@/stores/hub-store'

/** The length of the longest timer, so that every timer can resume. */
const MAX_DOWNTIME_MS = 3 * millisecondsInHour
const RECORD_INTERVAL_MS = 5 * millisecondsInMinute

/** Call on every tick. Keeps `lastActiveAt` current without a write to storage each time. */
export function recordActivity(store: HubStore, nowMs: number): void {
  const { playback, lastActiveAt } = store.getState()
  if (!isPlaybackActive(playback)) {
    if (lastActiveAt !== null) store.setState({ lastActiveAt: null })
  } else if (lastActiveAt === null || Math.abs(nowMs - lastActiveAt) >= RECORD_INTERVAL_MS) {
    store.setState({ lastActiveAt: nowMs })
  }
}

/**
 * True when the app was closed or suspended for so long that nobody expects its sound back. The
 * distance counts both ways, because an empty battery can reset the clock.
 */
export function isRunAbandoned({ lastActiveAt }: HubState, nowMs: number): boolean {
  if (lastActiveAt === null) return false
  return Math.abs(nowMs - lastActiveAt) > MAX_DOWNTIME_MS + RECORD_INTERVAL_MS
}
