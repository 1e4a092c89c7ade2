export type SoundSource =
  { type: 'bundled'; soundId: string } | { type: 'file' | 'stream'; soundId: string; uri: string }

/** `loading` includes buffering. A loop boundary is `playing`, never `paused`. */
export type SoundPlayerStatus = 'loading' | 'playing' | 'paused' | 'failed'

/** Plays one source in an endless loop. A new player is paused at volume 0. */
export interface SoundPlayer {
  /** May be called before the source has loaded. */
  play(): void
  pause(): void
  /** `volume` is a linear gain from 0 to 1, applied immediately. */
  setVolume(volume: number): void
  /**
   * Calls `listener` on every status change and at least every 500 ms while playing, in the
   * background too: these events drive the sleep timer when JavaScript timers are suspended.
   */
  subscribe(listener: (status: SoundPlayerStatus) => void): () => void
  /** The time to the end of the current repetition, if the player knows it. */
  getRemainingMs?(): number | undefined
  /** Stops the sound and frees the player, which is not used again. */
  release(): void
}

/** Several players sound at the same time during a crossfade. */
export type CreateSoundPlayer = (source: SoundSource) => SoundPlayer
