import { getRemainingMs } from './get-remaining-ms'
import type { PlaybackAction, PlaybackContext } from './playback-action'
import type { PlaybackState } from './playback-state'
import { resolveRoutine } from './resolve-routine'
import { getAddableMs, isTimerAllowed } from './sleep-timer'

export type PlaybackRefusal =
  'nothingPlaying' | 'addTimeInAllNight' | 'timerLimitReached' | 'timerLocked' | 'routineNotFound'

/** Returns why `reducePlayback` ignores `action`, or null when it applies it. */
export function getCommandRefusal(
  state: PlaybackState,
  action: PlaybackAction,
  { nowMs, limits, routineConfig }: PlaybackContext,
): PlaybackRefusal | null {
  if (action.type === 'setTimer') return isTimerAllowed(action, limits) ? null : 'timerLocked'
  if (action.type === 'startRoutine' && !resolveRoutine(action, routineConfig))
    return 'routineNotFound'
  if (action.type !== 'addTime') return null

  const remainingMs = getRemainingMs(state, nowMs)
  if (state.status === 'idle' || remainingMs === 0) return 'nothingPlaying'
  if (remainingMs === null) return 'addTimeInAllNight'
  return getAddableMs(remainingMs, action.minutes, limits) === 0 ? 'timerLimitReached' : null
}
