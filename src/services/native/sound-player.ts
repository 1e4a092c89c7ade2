import { type AudioPlayer, type AudioStatus, createAudioPlayer } from 'expo-audio'

import type { SoundPlayer, SoundPlayerStatus, SoundSource } from '../sound-player'
import { findBundledSoundAsset } from './bundled-sound-assets'

/** These events drive ramps and the fade while JavaScript timers are suspended. */
export const STATUS_INTERVAL_MS = 100
const LOOP_BOUNDARY_SEC = 0.5

const FAILED_PLAYER: SoundPlayer = {
  play() {},
  pause() {},
  setVolume() {},
  release() {},
  subscribe(listener) {
    const timeout = setTimeout(() => listener('failed'))
    return () => clearTimeout(timeout)
  },
}

function isAtLoopBoundary({ currentTime, duration }: AudioStatus): boolean {
  return Math.min(currentTime, duration - currentTime) < LOOP_BOUNDARY_SEC
}

function getPlayerStatus(
  player: AudioPlayer,
  event: AudioStatus,
  hasPlayed: boolean,
): SoundPlayerStatus {
  if (event.error) return 'failed'
  if (event.playing) return 'playing'
  // At a loop boundary `playing` can be false, and iOS loads the next repetition as a new item.
  if (hasPlayed && isAtLoopBoundary(event) && !player.paused) return 'playing'
  if (event.isBuffering || !event.isLoaded) return 'loading'
  return player.paused ? 'paused' : 'playing'
}

export function createSoundPlayer(source: SoundSource): SoundPlayer {
  const asset =
    source.type === 'bundled' ? findBundledSoundAsset(source.soundId) : { uri: source.uri }
  if (asset === undefined) return FAILED_PLAYER

  const player = createAudioPlayer(asset, {
    updateInterval: STATUS_INTERVAL_MS,
    keepAudioSessionActive: true,
    // With external playback an AirPlay receiver plays the file itself and ignores `volume`.
    allowsExternalPlayback: false,
  })
  player.loop = true
  player.volume = 0

  const listeners = new Set<(status: SoundPlayerStatus) => void>()
  let isPlayRequested = false
  let requestedVolume = 0
  let hasPlayed = false
  let remainingMs: number | undefined

  // Volume 0 keeps an unrequested resume inaudible until the status listener has undone it.
  function applyVolume(): void {
    player.volume = isPlayRequested ? requestedVolume : 0
  }

  const subscription = player.addListener('playbackStatusUpdate', (event) => {
    // After an iOS media services reset, expo-audio loads a new AVPlayer at full volume.
    if (!event.playing || event.mediaServicesDidReset) applyVolume()
    hasPlayed ||= event.playing
    remainingMs = event.duration > 0 ? (event.duration - event.currentTime) * 1000 : undefined
    // Android reports a stalled stream as playing.
    const isStalled = source.type === 'stream' && event.isBuffering && !event.error
    const status = isStalled ? 'loading' : getPlayerStatus(player, event, hasPlayed)
    if (status === 'playing' && !isPlayRequested) {
      // expo-audio resumes by itself after an iOS interruption and on an Android media button.
      player.pause()
      return
    }
    listeners.forEach((listener) => listener(status))
  })

  return {
    play() {
      isPlayRequested = true
      applyVolume()
      player.play()
    },
    pause() {
      isPlayRequested = false
      applyVolume()
      player.pause()
    },
    setVolume(volume) {
      requestedVolume = volume
      applyVolume()
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    getRemainingMs: () => remainingMs,
    release() {
      subscription.remove()
      player.pause()
      player.release()
    },
  }
}
