import type { Clock } from '@/hub/clock'

export interface FakeClock extends Clock {
  /** While true, time passes but no timer fires, as in the background on Android. */
  areTimersSuspended: boolean
  /** Fires the timers that fall due, in order. */
  advance(durationMs: number): void
  /** Moves the wall clock only. */
  shiftWallClock(offsetMs: number): void
}

export function createFakeClock(startMs = Date.UTC(2027, 0, 1, 20)): FakeClock {
  const timers = new Set<{ dueMs: number; callback: () => void }>()
  let monotonicMs = 0
  let wallClockOffsetMs = startMs

  function findDueTimer(endMs: number) {
    if (clock.areTimersSuspended) return undefined
    return [...timers].filter(({ dueMs }) => dueMs <= endMs).sort((a, b) => a.dueMs - b.dueMs)[0]
  }

  const clock: FakeClock = {
    areTimersSuspended: false,
    getNow: () => monotonicMs + wallClockOffsetMs,
    getMonotonicMs: () => monotonicMs,
    schedule(callback, delayMs) {
      const timer = { dueMs: monotonicMs + delayMs, callback }
      timers.add(timer)
      return () => timers.delete(timer)
    },
    advance(durationMs) {
      const endMs = monotonicMs + durationMs
      for (let timer = findDueTimer(endMs); timer; timer = findDueTimer(endMs)) {
        timers.delete(timer)
        monotonicMs = Math.max(monotonicMs, timer.dueMs)
        timer.callback()
      }
      monotonicMs = endMs
    },
    shiftWallClock(offsetMs) {
      wallClockOffsetMs += offsetMs
    },
  }
  return clock
}
