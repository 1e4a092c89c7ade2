import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants'

import { getRemainingMs } from './get-remaining-ms'
import { hasVolumeControl } from './music-sound'
import { isLightFollowingTimer } from './night-light'
import { isPlaybackActive, type PlaybackLimits, type PlaybackState } from './playback-state'

export function stopPlayback(state: PlaybackState): PlaybackState {
  return {
    ...state,
    status: 'idle',
    pendingSoundId: null,
    endsAt: null,
    remainingMs: null,
    durationMs: null,
    routineId: null,
    isTimerShortened: false,
    startReason: null,
    startedAt: null,
    isLightOn: state.isLightOn && !isLightFollowingTimer(state),
    pausedBy: null,
    isInterrupted: false,
  }
}

/** A running timer stores its end and a paused timer its remainder. Null means All Night. */
export function setRemainingMs(
  state: PlaybackState,
  remainingMs: number | null,
  nowMs: number,
): PlaybackState {
  if (state.status === 'paused') return { ...state, endsAt: null, remainingMs }
  return { ...state, endsAt: remainingMs === null ? null : nowMs + remainingMs, remainingMs: null }
}

/** Sets the timer to the full length of `state.timerMin`. */
export function restartTimer(state: PlaybackState, nowMs: number): PlaybackState {
  const durationMs = state.timerMin === null ? null : state.timerMin * millisecondsInMinute
  return setRemainingMs({ ...state, durationMs }, durationMs, nowMs)
}

export function isTimerAllowed(
  { timerMin }: Pick<PlaybackState, 'timerMin'>,
  limits: PlaybackLimits,
): boolean {
  return timerMin === null ? limits.isAllNightAllowed : timerMin <= limits.maxTimerMin
}

export function limitTimer(timerMin: number | null, limits: PlaybackLimits): number | null {
  return isTimerAllowed({ timerMin }, limits) ? timerMin : limits.maxTimerMin
}

/** How much of `minutes` fits under the plan's limit. Zero when the timer is at or above it. */
export function getAddableMs(remainingMs: number, minutes: number, limits: PlaybackLimits): number {
  const availableMs = limits.maxTimerMin * millisecondsInMinute - remainingMs
  return Math.max(0, Math.min(minutes * millisecondsInMinute, availableMs))
}

/** Zero or negative inside the fade, and infinite without a timer. */
export function getTimeUntilFadeMs(state: PlaybackState, nowMs: number): number {
  return (getRemainingMs(state, nowMs) ?? Infinity) - state.fadeSec * millisecondsInSecond
}

/** Derives `playing`, `fading` or `idle` from the time left. */
export function advanceTimer(state: PlaybackState, nowMs: number): PlaybackState {
  if (!isPlaybackActive(state)) return state
  if (getRemainingMs(state, nowMs) === 0) return stopPlayback(state)
  const isInsideFade = getTimeUntilFadeMs(state, nowMs) <= 0
  const status = isInsideFade && hasVolumeControl(state.soundId) ? 'fading' : 'playing'
  return status === state.status ? state : { ...state, status }
}

/** Inside the old or the new fade the level would jump, so the change waits until outside both. */
export function applyFadeDuration(
  state: PlaybackState,
  fadeSec: number,
  nowMs: number,
): PlaybackState {
  if (fadeSec === state.fadeSec || state.routineId !== null) return state
  const remainingMs = getRemainingMs(state, nowMs) ?? Infinity
  const longerFadeMs = Math.max(fadeSec, state.fadeSec) * millisecondsInSecond
  return remainingMs < longerFadeMs ? state : { ...state, fadeSec }
}

/** Plan limits apply between runs only, so a lapse never shortens a running or paused timer. */
export function applyLimits(state: PlaybackState, limits: PlaybackLimits): PlaybackState {
  if (state.status !== 'idle' || isTimerAllowed(state, limits)) return state
  return { ...state, timerMin: limits.maxTimerMin, allNight: false }
}
