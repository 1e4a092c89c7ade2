import type { PlaybackEvent } from '@/playback/playback-action'
import { isPlaybackActive, type PlaybackState } from '@/playback/playback-state'
import type { SoundPlayer, SoundPlayerStatus } from '@/services/sound-player'

import type { AudioHealth } from './audio-supervisor'
import type { HubDependencies } from './hub-dependencies'

/** Every lullaby ends in more near-silence than this. */
const QUIET_ENDING_MS = 1500
/** After this long, a change of sound would no longer be the answer to a tap. */
const DOWNLOAD_WAIT_MS = 60_000

/** Decides when a streamed sound moves to its downloaded file, which no network fault can stall. */
export interface StreamHandover {
  /** Call with each new player of the chosen sound. */
  trackPlayer(soundId: string, player: SoundPlayer): void
  /** Call on every tick. True when the player should be replaced now. */
  isFileDue(playback: PlaybackState, status: SoundPlayerStatus, health: AudioHealth): boolean
  /** Call when the player has failed. Returns the event that replaces it with white noise. */
  recordFailure(status: SoundPlayerStatus): PlaybackEvent
  /** The event that ends the wait for `playback.pendingSoundId`, or null while there is none. */
  getDownloadEvent(playback: PlaybackState): PlaybackEvent | null
}

export function createStreamHandover({
  clock,
  soundLibrary,
}: Pick<HubDependencies, 'clock' | 'soundLibrary'>): StreamHandover {
  let stream: { soundId: string; player: SoundPlayer; isLullaby: boolean } | null = null
  let hasStreamPlayed = false
  let downloadDeadlineMs = -Infinity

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
      if (stream === null || status === 'failed') return { type: 'soundFailed' }
      downloadDeadlineMs = clock.getMonotonicMs() + DOWNLOAD_WAIT_MS
      return { type: 'streamTimedOut' }
    },
    getDownloadEvent({ pendingSoundId }) {
      if (pendingSoundId === null) return null
      if (hasFile(pendingSoundId)) return { type: 'downloadFinished', soundId: pendingSoundId }
      return clock.getMonotonicMs() > downloadDeadlineMs ? { type: 'downloadTimedOut' } : null
    },
  }
}
