import {
  type AudioPlaylist,
  type AudioPlaylistStatus,
  type AudioSource,
  createAudioPlaylist,
} from 'expo-audio'

import type { SoundPlayer, SoundPlayerStatus } from '../sound-player'
import { STATUS_INTERVAL_MS } from './sound-player'

function getPlaylistStatus(event: AudioPlaylistStatus): SoundPlayerStatus {
  // Android adds `error` to the event, although the library's type leaves it out.
  if ('error' in event && event.error) return 'failed'
  if (event.playing) return 'playing'
  return event.isBuffering || !event.isLoaded ? 'loading' : 'paused'
}

/** Repeats `pendingSources` in order. Reports `failed` when they reject or are empty. */
export function createPlaylistPlayer(pendingSources: Promise<AudioSource[]>): SoundPlayer {
  const listeners = new Set<(status: SoundPlayerStatus) => void>()
  let playlist: AudioPlaylist | undefined
  let subscription: { remove(): void } | undefined
  let isPlayRequested = false
  let isReleased = false
  let requestedVolume = 0

  function emitStatus(status: SoundPlayerStatus) {
    listeners.forEach((listener) => listener(status))
  }

  function applyVolume() {
    if (playlist) playlist.volume = isPlayRequested ? requestedVolume : 0
  }

  function handleStatus(event: AudioPlaylistStatus) {
    const status = getPlaylistStatus(event)
    // expo-audio resumes by itself on an Android media button.
    if (status === 'playing' && !isPlayRequested) playlist?.pause()
    else emitStatus(status)
  }

  function openPlaylist(sources: AudioSource[]) {
    if (isReleased) return
    if (sources.length === 0) return emitStatus('failed')
    playlist = createAudioPlaylist({ sources, loop: 'all', updateInterval: STATUS_INTERVAL_MS })
    subscription = playlist.addListener('playlistStatusUpdate', handleStatus)
    applyVolume()
    if (isPlayRequested) playlist.play()
  }

  pendingSources.then(openPlaylist).catch(() => emitStatus('failed'))

  return {
    play() {
      isPlayRequested = true
      applyVolume()
      playlist?.play()
    },
    pause() {
      isPlayRequested = false
      applyVolume()
      playlist?.pause()
    },
    setVolume(volume) {
      requestedVolume = volume
      applyVolume()
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    release() {
      isReleased = true
      subscription?.remove()
      playlist?.pause()
      playlist?.destroy()
      playlist?.release()
    },
  }
}
