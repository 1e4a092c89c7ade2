import type { StartReason } from '@/api/generated/types.gen'
import { BUNDLED_SOUNDS, DEFAULT_SOUND_ID } from '@/lib/bundled-sounds'

export type PlaybackStatus = 'idle' | 'playing' | 'fading' | 'paused'

/** Where a person acted. */
export type ActionOrigin = 'remote' | 'hub'

/** Times are epoch milliseconds on the Hub's wall clock. */
export interface PlaybackState {
  revision: number
  status: PlaybackStatus
  soundId: string
  soundTitle: string
  /** Set while white noise replaces a sound that would not play. */
  failedSoundTitle: string | null
  /** That sound's id, for as long as the Hub will switch to it when its download finishes. */
  pendingSoundId: string | null
  /** Never above `volumeLimit`. */
  volume: number
  volumeLimit: number
  /** The chosen timer. Null when `allNight` is chosen. */
  timerMin: number | null
  allNight: boolean
  /** Set while a timer runs. */
  endsAt: number | null
  /** Set while a timer is paused. */
  remainingMs: number | null
  /** The full length of the running or paused timer, added time included. */
  durationMs: number | null
  fadeSec: number
  /** The routine that started this run. The run keeps its fade length. */
  routineId: string | null
  /** True when that routine's timer was above the plan's limit. */
  isTimerShortened: boolean
  /** Null while idle. It becomes `person` when someone changes the run's sound or timer. */
  startReason: StartReason | null
  startedAt: number | null
  /** True while a sound that the Hub started itself rises from silence. */
  isFadingIn: boolean
  /** When a person last paused or stopped the sound. */
  silencedAt: number | null
  skippedStartIds: readonly string[]
  isLightOn: boolean
  lightBrightness: number
  /** True when the light fades and ends with the timer. */
  isLightTimed: boolean
  pausedBy: ActionOrigin | null
  /** True while the sound should be audible but the system withholds the audio. */
  isInterrupted: boolean
  updatedAt: number
}

export interface PlaybackLimits {
  maxTimerMin: number
  isAllNightAllowed: boolean
  isMusicAllowed: boolean
}

export const UNKNOWN_SOUND_TITLE = 'Sleep sound'

const DEFAULT_TIMER_MIN = 30
export const DEFAULT_FADE_SEC = 60
export const NO_VOLUME_LIMIT = 1

export const FREE_LIMITS: PlaybackLimits = {
  maxTimerMin: 30,
  isAllNightAllowed: false,
  isMusicAllowed: false,
}

export const INITIAL_PLAYBACK: PlaybackState = {
  revision: 0,
  status: 'idle',
  soundId: DEFAULT_SOUND_ID,
  soundTitle: BUNDLED_SOUNDS[0].title,
  failedSoundTitle: null,
  pendingSoundId: null,
  volume: 0.5,
  volumeLimit: NO_VOLUME_LIMIT,
  timerMin: DEFAULT_TIMER_MIN,
  allNight: false,
  endsAt: null,
  remainingMs: null,
  durationMs: null,
  fadeSec: DEFAULT_FADE_SEC,
  routineId: null,
  isTimerShortened: false,
  startReason: null,
  startedAt: null,
  isFadingIn: false,
  silencedAt: null,
  skippedStartIds: [],
  isLightOn: false,
  lightBrightness: 0.3,
  isLightTimed: true,
  pausedBy: null,
  isInterrupted: false,
  updatedAt: 0,
}

/** True when the sound should be audible. */
export function isPlaybackActive({ status }: Pick<PlaybackState, 'status'>): boolean {
  return status === 'playing' || status === 'fading'
}
