import { millisecondsInDay } from 'date-fns/constants'

import type { CryDetectionStatus, MicrophoneResult } from '@/api/generated/types.gen'

import { isPlaybackActive, type PlaybackState } from './playback-state'
import { resolveQuickTimer, resolveSoundId, type RoutineConfig } from './resolve-routine'
import { listUpcomingStarts } from './schedule'

export interface TonightInput {
  config: RoutineConfig
  playback: PlaybackState
  handledStartIds: readonly string[]
  nowMs: number
}

export interface MicrophoneInput {
  cryDetection: CryDetectionStatus
  hasConsent: boolean
  isAvailable: boolean
  isUsedByMonitor: boolean
  playback: PlaybackState
}

const RESULTS_BY_DETECTION: Record<Exclude<CryDetectionStatus, 'off'>, MicrophoneResult> = {
  listening: 'working',
  starting: 'starting',
  lost: 'silent',
  unavailable: 'disabled',
  paused: 'busy',
}

/** Likeliest first: a started sound, the next scheduled within a day, the Player's, the Quick Timer's. */
export function listTonightSoundIds(input: TonightInput): string[] {
  const { config, playback, handledStartIds, nowMs } = input
  const { skippedStartIds } = playback
  const scheduledSoundIds = listUpcomingStarts({
    routines: config.routines,
    handledStartIds,
    skippedStartIds,
    now: new Date(nowMs),
  })
    .filter(
      ({ id, date }) => !skippedStartIds.includes(id) && date.getTime() - nowMs < millisecondsInDay,
    )
    .map(({ routine }) => resolveSoundId(routine.soundId, config.goToSoundId))
  const startedSoundIds = playback.status === 'idle' ? [] : [playback.soundId]
  const quickSoundId = resolveQuickTimer(null, config).soundId
  return [...new Set([...startedSoundIds, ...scheduledSoundIds, playback.soundId, quickSoundId])]
}

/** Returns null when only opening the microphone can give the result. */
export function inferMicrophoneResult(input: MicrophoneInput): MicrophoneResult | null {
  if (input.cryDetection !== 'off') return RESULTS_BY_DETECTION[input.cryDetection]
  if (!input.hasConsent) return 'unused'
  if (!input.isAvailable) return 'silent'
  // Opening a recorder changes the iOS audio category, which can be heard in a playing sound.
  if (input.isUsedByMonitor || isPlaybackActive(input.playback)) return 'busy'
  return null
}
