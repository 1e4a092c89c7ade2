import { millisecondsInMinute } from 'date-fns/constants'

import type { AutoSootheStatus, HubConfig } from '@/api/generated/types.gen'

import { canStartSoothing, isRecentlySilenced } from './automatic-start'
import { isPlaybackActive, type PlaybackState } from './playback-state'

export const MAX_SOOTHE_TRY_COUNT = 3
/** Tries are "in a row" until this long has passed with neither crying nor a try playing. */
export const SOOTHE_RESET_MIN = 30

export interface SootheStreak {
  tryCount: number
  /** Crying was heard again after the last allowed try. */
  isExhausted: boolean
  resetAt: number
}

export const NO_SOOTHE_STREAK: SootheStreak = { tryCount: 0, isExhausted: false, resetAt: 0 }

/** It depends on cry alerts, so that the Hub never answers a cry without telling the parents. */
export function isAutoSootheActive(
  settings: Pick<HubConfig, 'autoSootheEnabled' | 'cryAlertsEnabled'> | null,
): boolean {
  return settings !== null && settings.autoSootheEnabled && settings.cryAlertsEnabled
}

function extendStreak(streak: SootheStreak, activeUntilMs: number): SootheStreak {
  const resetAt = activeUntilMs + SOOTHE_RESET_MIN * millisecondsInMinute
  return resetAt > streak.resetAt ? { ...streak, resetAt } : streak
}

/** Ends the streak after a quiet period, or when a person takes over. */
export function advanceStreak(
  streak: SootheStreak,
  playback: PlaybackState,
  nowMs: number,
): SootheStreak {
  if (streak.tryCount === 0 || playback.startReason === 'person') return NO_SOOTHE_STREAK
  if (playback.startReason === 'autoSoothe' && playback.endsAt !== null) {
    return extendStreak(streak, playback.endsAt)
  }
  return nowMs < streak.resetAt ? streak : NO_SOOTHE_STREAK
}

export function decideOnCry(
  previousStreak: SootheStreak,
  playback: PlaybackState,
  nowMs: number,
): { streak: SootheStreak; shouldStart: boolean } {
  const streak = extendStreak(advanceStreak(previousStreak, playback, nowMs), nowMs)
  if (!canStartSoothing(playback, nowMs)) return { streak, shouldStart: false }
  if (streak.tryCount >= MAX_SOOTHE_TRY_COUNT) {
    return { streak: { ...streak, isExhausted: true }, shouldStart: false }
  }
  return { streak: { ...streak, tryCount: streak.tryCount + 1 }, shouldStart: true }
}

export function getAutoSootheStatus(
  streak: SootheStreak,
  playback: PlaybackState,
  nowMs: number,
): AutoSootheStatus {
  if (isPlaybackActive(playback)) return 'playing'
  if (playback.status === 'paused') return 'paused'
  if (isRecentlySilenced(playback, nowMs)) return 'recentlyStopped'
  return streak.isExhausted ? 'exhausted' : 'ready'
}
