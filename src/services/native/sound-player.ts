import { type AudioPlayer, type AudioStatus, createAudioPlayer } from 'expo-audio'

import type { SoundPlayer, SoundPlayerStatus, SoundSource } from '../sound-player'
import { findBundledSoundAsset } from './bundled-sound-assets'

/** These events drive ramps and the fade while JavaScript timers are suspended. */
const STATUS_INTERVAL_MS = 100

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

function getPlayerStatus(player: AudioPlayer, event: AudioStatus): SoundPlayerStatus {
  if (event.error) return 'failed'
  if (event.playing) return 'playing'
  if (event.isBuffering || !event.isLoaded) return 'loading'
  // `playing` is false at a loop boundary, although the player has not paused.
  return player.paused ? 'paused' : 'playing'
}

export function createSoundPlayer(source: SoundSource): SoundPlayer {
  const asset = findBundledSoundAsset(source.soundId)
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

  const subscription = player.addListener('playbackStatusUpdate', (event) => {
    const status = getPlayerStatus(player, event)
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
      player.volume = requestedVolume
      player.play()
    },
    pause() {
      isPlayRequested = false
      // Keeps an unrequested resume inaudible until the status listener has undone it.
      player.volume = 0
      player.pause()
    },
    setVolume(volume) {
      requestedVolume = volume
      if (isPlayRequested) player.volume = volume
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    release() {
      subscription.remove()
      player.pause()
      player.release()
    },
  }
}
