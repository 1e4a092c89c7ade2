import { isPlaybackActive, type PlaybackState } from '@/playback/playback-state'
import type { SoundPlayer, SoundPlayerStatus } from '@/services/sound-player'

import type { AudioHealth } from './audio-supervisor'
import type { HubDependencies } from './hub-dependencies'

/** Every lullaby ends in more near-silence than this. */
const QUIET_ENDING_MS = 1500
/** After this long, a change of sound would no longer be the answer to a tap. */
const MAX_RECOVERY_DELAY_MS = 60_000

/** Decides when a streamed sound moves to its downloaded file, which no network fault can stall. */
export interface StreamHandover {
  /** Call with each new player of the chosen sound. */
  trackPlayer(soundId: string, player: SoundPlayer): void
  /** Call on every tick. True when the player should be replaced now. */
  isFileDue(playback: PlaybackState, status: SoundPlayerStatus, health: AudioHealth): boolean
  /** Call before white noise replaces the sound. */
  recordFailure(status: SoundPlayerStatus): void
  /** Returns, once, the sound whose stream was too slow and whose file has since arrived. */
  takeRecoveredSoundId(playback: PlaybackState): string | null
}

export function createStreamHandover({
  clock,
  soundLibrary,
}: Pick<HubDependencies, 'clock' | 'soundLibrary'>): StreamHandover {
  let stream: { soundId: string; player: SoundPlayer; isLullaby: boolean } | null = null
  let hasStreamPlayed = false
  let lateSound: { soundId: string; deadlineMs: number } | null = null

  const hasFile = (soundId: string) => soundLibrary.findSource(soundId)?.type === 'file'

  return {
    trackPlayer(soundId, player) {
      const source = soundLibrary.findSource(soundId)
      stream = source?.type === 'stream' ? { soundId, player, isLullaby: !!source.isLullaby } : null
      hasStreamPlayed = false
    },
    isFileDue(playback, status, health) {
      hasStreamPlayed ||= status === 'playing'
      if (stream === null || !hasFile(stream.soundId)) return false
      if (!stream.isLullaby || !hasStreamPlayed) return true
      // The file plays from its start, so a melody moves at its end, or when its stream has broken.
      if (!isPlaybackActive(playback)) return false
      const isBroken = health === 'failed' || (status === 'loading' && health === 'interrupted')
      return isBroken || (stream.player.getRemainingMs?.() ?? Infinity) <= QUIET_ENDING_MS
    },
    recordFailure(status) {
      // A stream that the player refused would be refused as a file too.
      const deadlineMs = clock.getMonotonicMs() + MAX_RECOVERY_DELAY_MS
      lateSound = stream && status !== 'failed' ? { soundId: stream.soundId, deadlineMs } : null
    },
    takeRecoveredSoundId(playback) {
      if (lateSound === null) return null
      const { soundId, deadlineMs } = lateSound
      const isFallbackPlaying = isPlaybackActive(playback) && playback.failedSoundTitle !== null
      const isExpected = isFallbackPlaying && clock.getMonotonicMs() <= deadlineMs
      if (isExpected && !hasFile(soundId)) return null
      lateSound = null
      return isExpected ? soundId : null
    },
  }
}
