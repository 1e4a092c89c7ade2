import { captureException } from '@sentry/react-native'

import type { MusicKind } from '@/api/generated/types.gen'

import { hubMusicModule } from '../../../modules/hub-music'
import type { SoundPlayer, SoundPlayerStatus } from '../sound-player'
import type { NativeAudioSession } from './audio-session'

const POLL_INTERVAL_MS = 250
/** A call or a lost speaker also pauses MusicKit. The Hub hears of those within this many polls. */
const BUTTON_PRESS_POLL_COUNT = 3

/** MusicKit has one player and one queue for the whole app. */
let queueOwner: SoundPlayer | null = null
let latestQueueChange: Promise<unknown> = Promise.resolve()

/** Changes run in order, so that a slow one cannot replace the queue of a later choice. */
function changeQueue(applyChange: () => Promise<void>): Promise<void> {
  const change = latestQueueChange.then(applyChange)
  latestQueueChange = Promise.allSettled([change])
  return change
}

/**
 * The lock screen's buttons drive MusicKit directly, so a status that the Hub did not request is
 * reported as a button press. The `music` hold keeps a locked Hub polling until `release`.
 */
export function createAppleMusicPlayer(
  kind: MusicKind,
  itemId: string,
  audioSession: Pick<NativeAudioSession, 'hold' | 'reportButtonPress'>,
): SoundPlayer {
  const listeners = new Set<(status: SoundPlayerStatus) => void>()
  let pollInterval: ReturnType<typeof setInterval> | undefined
  let releaseHold: (() => void) | undefined
  let request = createRequest('paused')
  let isStarting = false
  let isReleased = false

  function emitStatus(status: SoundPlayerStatus) {
    listeners.forEach((listener) => listener(status))
  }

  async function pollStatus() {
    if (isStarting) return emitStatus('loading')
    const polledRequest = request
    const status = queueOwner === player ? await hubMusicModule.getStatus() : 'stopped'
    if (request !== polledRequest) return

    request.isFulfilled ||= status === request.status
    const isOverridden = request.isFulfilled && status !== request.status && status !== 'stopped'
    request.overriddenPollCount = isOverridden ? request.overriddenPollCount + 1 : 0
    if (!isOverridden) {
      if (request.status === 'playing') emitStatus(status === 'playing' ? 'playing' : 'paused')
      else if (status === 'playing') pauseMusic()
    } else if (request.overriddenPollCount === BUTTON_PRESS_POLL_COUNT) {
      // If the Hub ignores the press, the next poll enforces its request again.
      request = createRequest(request.status)
      audioSession.reportButtonPress(status === 'playing' ? 'playRequested' : 'pauseRequested')
    }
  }

  async function startMusic() {
    releaseHold ??= await audioSession.hold('music')
    if (queueOwner !== player && !isReleased) {
      queueOwner = player
      await changeQueue(() => hubMusicModule.loadQueue(kind, itemId))
    }
    if (request.status === 'playing' && queueOwner === player) await hubMusicModule.play()
  }

  function pauseMusic() {
    if (queueOwner === player) hubMusicModule.pause().catch(captureException)
  }

  function releaseMusic() {
    if (queueOwner === player) {
      queueOwner = null
      changeQueue(() => hubMusicModule.clearQueue()).catch(captureException)
    }
    releaseHold?.()
    releaseHold = undefined
  }

  function pause() {
    request = createRequest('paused')
    pauseMusic()
  }

  const player: SoundPlayer = {
    play() {
      request = createRequest('playing')
      pollInterval ??= setInterval(() => pollStatus().catch(captureException), POLL_INTERVAL_MS)
      if (isStarting) return
      isStarting = true
      void startMusic()
        .catch(() => emitStatus('failed'))
        .finally(() => {
          isStarting = false
          // A pause or a release may have come while MusicKit was starting.
          if (request.status === 'paused') pauseMusic()
          if (isReleased) releaseMusic()
        })
    },
    pause,
    setVolume() {},
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    release() {
      isReleased = true
      clearInterval(pollInterval)
      pause()
      if (!isStarting) releaseMusic()
    },
  }
  return player
}

/** What the Hub last asked for. It is fulfilled once MusicKit has reported that status. */
function createRequest(status: 'playing' | 'paused') {
  return { status, isFulfilled: false, overriddenPollCount: 0 }
}
