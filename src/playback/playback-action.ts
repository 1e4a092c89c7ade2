import type { SetNightLightAction, SkipStartAction } from '@/api/generated/types.gen'

import type { ActionOrigin, PlaybackLimits } from './playback-state'
import type { RoutineCommand, RoutineConfig } from './resolve-routine'

/** What a person can ask for, on a Remote or on the Hub. */
export type PlaybackCommand =
  | { type: 'play'; soundId?: string | null }
  | { type: 'pause' }
  | { type: 'resume' }
  | { type: 'stop' }
  | { type: 'next'; userId?: string }
  | { type: 'addTime'; minutes: number }
  | { type: 'setVolume'; volume: number }
  | { type: 'setTimer'; timerMin: number | null; allNight: boolean }
  | RoutineCommand
  | SetNightLightAction
  | SkipStartAction

/** What the Hub starts by itself. It yields to whatever a person has done. */
export type AutomaticStart =
  { type: 'startScheduled'; routineId: string } | { type: 'startSoothing' }

/** What the Hub observes. */
export type PlaybackEvent =
  | { type: 'tick' }
  | { type: 'setInterrupted'; isInterrupted: boolean }
  | { type: 'soundFailed' }
  /** Like `soundFailed`, for a stream that is too slow and whose download may still finish. */
  | { type: 'streamTimedOut' }
  | { type: 'downloadFinished'; soundId: string }
  | { type: 'downloadTimedOut' }

export type PlaybackAction = PlaybackCommand | AutomaticStart | PlaybackEvent

export interface PlaybackContext {
  nowMs: number
  origin: ActionOrigin
  limits: PlaybackLimits
  /** The configured fade length. */
  fadeSec: number
  volumeLimit: number
  routineConfig: RoutineConfig
  getNextSoundId(soundId: string, userId?: string): string
  /** Null for an unknown sound, such as one that was deleted while it plays. */
  getSoundTitle(soundId: string): string | null
}
