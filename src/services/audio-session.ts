export type AudioOutput = 'speaker' | 'bluetooth' | 'streaming'

export type AudioSessionEvent =
  /** A call, an alarm or another app took the audio. */
  | { type: 'interruptionBegan' }
  | { type: 'interruptionEnded' }
  | { type: 'outputChanged'; output: AudioOutput }
  /** `systemVolume` is the device's media volume, from 0 to 1. */
  | { type: 'systemVolumeChanged'; systemVolume: number }
  /** A person pressed a button on the lock screen, a headset or a speaker. */
  | { type: 'playRequested' }
  | { type: 'pauseRequested' }

export interface NowPlaying {
  title: string
  isPlaying: boolean
}

/**
 * `listening` is a Remote's monitor, and `music` is iOS's music player, which plays in another
 * process. Both need the app to keep running while the screen is locked.
 */
export type AudioUse = 'playback' | 'listening' | 'music' | 'recording'

export interface AudioSession {
  /**
   * Takes the audio for background playback. Idempotent. Rejects while the system refuses, as it
   * does during a call.
   */
  activate(): Promise<void>
  /**
   * Keeps the audio ready for `use`, on the same output, until the returned function is called.
   * Rejects like `activate`. `recording` requires the microphone permission.
   */
  hold(use: AudioUse): Promise<() => void>
  /** Shows the lock-screen controls, or removes them when `nowPlaying` is null. */
  setNowPlaying(nowPlaying: NowPlaying | null): void
  /** Reports the current output and system volume soon after subscribing, then every event. */
  subscribe(listener: (event: AudioSessionEvent) => void): () => void
}
