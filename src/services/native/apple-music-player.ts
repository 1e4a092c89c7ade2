import { captureException } from '@sentry/react-native'

import type { MusicKind } from '@/api/generated/types.gen'

import { hubMusicModule } from '../../../modules/hub-music'
import type { AudioSession } from '../audio-session'
import type { SoundPlayer, SoundPlayerStatus } from '../sound-player'

const POLL_INTERVAL_MS = 250

/** MusicKit has one player and one queue for the whole app. */
let queueOwner: SoundPlayer | null = null
let latestLoad: Promise<unknown> = Promise.resolve()

/** Loads run in order, so that a slow one cannot replace the queue of a later choice. */
function loadQueue(kind: MusicKind, itemId: string): Promise<void> {
  const load = latestLoad.then(() => hubMusicModule.loadQueue(kind, itemId))
  latestLoad = Promise.allSettled([load])
  return load
}

/** The `music` hold keeps a locked Hub running, so that the polls and its timer continue. */
export function createAppleMusicPlayer(
  kind: MusicKind,
  itemId: string,
  audioSession: AudioSession,
): SoundPlayer {
  const listeners = new Set<(status: SoundPlayerStatus) => void>()
  let pollInterval: ReturnType<typeof setInterval> | undefined
  let releaseHold: (() => void) | undefined
  let isPlayRequested = false
  let isStarting = false

  function emit(status: SoundPlayerStatus) {
    listeners.forEach((listener) => listener(status))
  }

  async function pollStatus() {
    if (isStarting) return emit('loading')
    const isPlaying = queueOwner === player && (await hubMusicModule.isPlaying())
    if (isPlayRequested && !isStarting) emit(isPlaying ? 'playing' : 'paused')
  }

  async function startMusic() {
    releaseHold ??= await audioSession.hold('music')
    if (queueOwner !== player) {
      queueOwner = player
      await loadQueue(kind, itemId)
    }
    if (isPlayRequested && queueOwner === player) await hubMusicModule.play()
  }

  function stopMusic() {
    if (queueOwner === player) hubMusicModule.pause().catch(captureException)
    releaseHold?.()
    releaseHold = undefined
  }

  function pause() {
    isPlayRequested = false
    clearInterval(pollInterval)
    pollInterval = undefined
    stopMusic()
  }

  const player: SoundPlayer = {
    play() {
      isPlayRequested = true
      pollInterval ??= setInterval(() => pollStatus().catch(captureException), POLL_INTERVAL_MS)
      if (isStarting) return
      isStarting = true
      void startMusic()
        .catch(() => emit('failed'))
        .finally(() => {
          isStarting = false
          // A pause or a release may have come while MusicKit was starting.
          if (!isPlayRequested) stopMusic()
        })
    },
    pause,
    setVolume() {},
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    release: pause,
  }
  return player
}
