import { millisecondsInMinute } from 'date-fns/constants'

import { clamp } from '@/lib/clamp'

import { isPlaybackActive, type PlaybackState } from './playback-state'

export const FADE_IN_MS = 15_000
/** How long a pause holds back a schedule, and a stop holds back auto-soothe. */
export const SILENCE_HOLD_MIN = 30

/** The distance counts both ways, so that a clock set back cannot prolong the hold by hours. */
export function isRecentlySilenced(
  { silencedAt }: Pick<PlaybackState, 'silencedAt'>,
  nowMs: number,
): boolean {
  if (silencedAt === null) return false
  return Math.abs(nowMs - silencedAt) < SILENCE_HOLD_MIN * millisecondsInMinute
}

/** A pause has no end, so one left from the morning must not cancel the evening's start. */
export function canStartScheduled(
  state: Pick<PlaybackState, 'silencedAt' | 'startReason' | 'status'>,
  nowMs: number,
): boolean {
  if (state.status === 'paused') return !isRecentlySilenced(state, nowMs)
  return state.startReason !== 'person'
}

export function canStartSoothing(state: PlaybackState, nowMs: number): boolean {
  return state.status === 'idle' && !isRecentlySilenced(state, nowMs)
}

export function getFadeInGain({ isFadingIn, startedAt }: PlaybackState, nowMs: number): number {
  return isFadingIn && startedAt !== null ? clamp((nowMs - startedAt) / FADE_IN_MS, 0, 1) : 1
}

/** Restarts a fade-in whose `startedAt` is in the future, which would otherwise keep it silent. */
export function advanceFadeIn(state: PlaybackState, nowMs: number): PlaybackState {
  if (!state.isFadingIn) return state
  if (!isPlaybackActive(state) || getFadeInGain(state, nowMs) === 1) {
    return { ...state, isFadingIn: false }
  }
  return (state.startedAt ?? nowMs) > nowMs ? { ...state, startedAt: nowMs } : state
}
