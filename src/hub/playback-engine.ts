import { shallow } from 'zustand/vanilla/shallow'

import { DEFAULT_SOUND_ID } from '@/lib/bundled-sounds'
import { clamp } from '@/lib/clamp'
import { getCommandRefusal, type PlaybackRefusal } from '@/playback/get-command-refusal'
import type {
  AutomaticStart,
  PlaybackAction,
  PlaybackCommand,
  PlaybackContext,
} from '@/playback/playback-action'
import { type ActionOrigin, FREE_LIMITS, isPlaybackActive } from '@/playback/playback-state'
import { reducePlayback } from '@/playback/reduce-playback'
import { EMPTY_ROUTINE_CONFIG } from '@/playback/resolve-routine'
import { getTimeUntilFadeMs } from '@/playback/sleep-timer'
import type { NowPlaying } from '@/services/audio-session'
import type { HubStore } from '@/stores/hub-store'

import { createAudioMixer } from './audio-mixer'
import { createAudioSupervisor } from './audio-supervisor'
import { createClockCompensator } from './clock-compensation'
import type { HubDependencies } from './hub-dependencies'
import { openSoundPlayer } from './open-sound-player'
import { isRunAbandoned, recordActivity } from './run-activity'
import { createStreamHandover } from './stream-handover'

const RAMP_TICK_MS = 50
const RECOVERY_TICK_MS = 250
const STEADY_TICK_MS = 1000

/** Runs the state machine, and keeps the audio in step with it. */
export interface PlaybackEngine {
  dispatch(command: PlaybackCommand | AutomaticStart, origin: ActionOrigin): PlaybackRefusal | null
  /** Brings the state and the audio up to date. Safe to call at any time. */
  tick(): void
  setDuckingGain(duckingGain: number): void
  beginInterruption(): void
  /** Starts a stopped player now, without waiting for the next retry. */
  retryAudio(): void
  /** Ramps in from silence, because a new output may be much louder. */
  restartAudio(): void
  /**
   * Resolves once the state describes the audio: the player is playing, or playback is inactive or
   * marked as interrupted. It is marked so after `timeoutMs` at the latest.
   */
  waitUntilSettled(timeoutMs?: number): Promise<void>
  dispose(): void
}

export function startPlaybackEngine(
  store: HubStore,
  dependencies: HubDependencies,
): PlaybackEngine {
  const { audioSession, clock, soundLibrary } = dependencies
  const getPlayback = () => store.getState().playback
  const compensateClockChange = createClockCompensator(store, clock)
  const handover = createStreamHandover(dependencies)
  const mixer = createAudioMixer({
    initialSoundId: getPlayback().soundId,
    createPlayer(soundId) {
      const player = openSoundPlayer(soundId, dependencies)
      handover.trackPlayer(soundId, player)
      return player
    },
    onStatus: tick,
  })
  const supervisor = createAudioSupervisor({ audioSession, clock, mixer, onChange: tick })
  const settleCallbacks: (() => void)[] = []
  let duckingGain = 1
  let nowPlaying: NowPlaying | null = null
  let cancelTick: (() => void) | undefined
  let isDisposed = false

  function getContext(origin: ActionOrigin): PlaybackContext {
    const { config, playback } = store.getState()
    return {
      origin,
      nowMs: clock.getNow(),
      limits: config?.limits ?? FREE_LIMITS,
      fadeSec: config?.fadeSec ?? playback.fadeSec,
      volumeLimit: config?.volumeLimit ?? playback.volumeLimit,
      routineConfig: config ?? EMPTY_ROUTINE_CONFIG,
      getNextSoundId: soundLibrary.getNextSoundId,
      getSoundTitle: soundLibrary.getTitle,
    }
  }

  function applyAction(action: PlaybackAction, origin: ActionOrigin = 'hub') {
    const previous = getPlayback()
    const playback = reducePlayback(previous, action, getContext(origin))
    if (playback === previous) return
    const hasSoundChanged = playback.soundId !== previous.soundId
    const hasRunEnded = playback.status === 'idle' && previous.status !== 'idle'
    // A new player after each run makes a lullaby start from its beginning.
    if (hasSoundChanged || hasRunEnded) mixer.loadSound(playback.soundId)
    if (hasSoundChanged || isPlaybackActive(playback) !== isPlaybackActive(previous)) {
      supervisor.reset()
    }
    store.setState({ playback })
  }

  function updateNowPlaying() {
    const { config, playback } = store.getState()
    const isPlaying = isPlaybackActive(playback)
    // A paired Hub keeps the controls while idle: Android cannot add them from the background.
    const next = config !== null || isPlaying ? { title: playback.soundTitle, isPlaying } : null
    if (shallow(nowPlaying, next)) return
    nowPlaying = next
    audioSession.setNowPlaying(nowPlaying)
  }

  function replacePlayer() {
    mixer.reloadSound()
    supervisor.reset()
  }

  function switchToDownloadedFile() {
    const downloadEvent = handover.getDownloadEvent(getPlayback())
    if (downloadEvent) applyAction(downloadEvent)
    const status = mixer.getChannel().getStatus()
    if (handover.isFileDue(getPlayback(), status, supervisor.getHealth())) replacePlayer()
  }

  function superviseAudio() {
    // The old player is crossfaded out, so nothing is heard if it was in fact still playing.
    if (mixer.getChannel().isUnresponsive()) replacePlayer()
    const health = supervisor.getHealth()
    if (health === 'failed' && getPlayback().soundId !== DEFAULT_SOUND_ID) {
      soundLibrary.reportFailure(getPlayback().soundId)
      applyAction(handover.recordFailure(mixer.getChannel().getStatus()))
    } else if (health !== 'starting') {
      applyAction({ type: 'setInterrupted', isInterrupted: health !== 'playing' })
    }
    if (isPlaybackActive(getPlayback())) supervisor.ensurePlaying()
  }

  function isSettled() {
    const playback = getPlayback()
    const isPlayerPlaying = supervisor.getHealth() === 'playing'
    return !isPlaybackActive(playback) || playback.isInterrupted || isPlayerPlaying
  }

  function getTickDelayMs() {
    const playback = getPlayback()
    if (mixer.isRamping() || playback.isFadingIn) return RAMP_TICK_MS
    if (!isPlaybackActive(playback)) return null
    const maxDelayMs = supervisor.getHealth() === 'playing' ? STEADY_TICK_MS : RECOVERY_TICK_MS
    return clamp(getTimeUntilFadeMs(playback, clock.getNow()), RAMP_TICK_MS, maxDelayMs)
  }

  function tick() {
    if (isDisposed) return
    compensateClockChange()
    // An unpaired Hub shows no Resume button, so its pause is final.
    const isPauseFinal = store.getState().config === null && getPlayback().status === 'paused'
    const isAbandoned = isRunAbandoned(store.getState(), clock.getNow())
    const shouldStop = isPauseFinal || (isAbandoned && supervisor.getHealth() !== 'playing')
    applyAction({ type: shouldStop ? 'stop' : 'tick' })
    recordActivity(store, clock.getNow())
    switchToDownloadedFile()
    updateNowPlaying()
    if (isPlaybackActive(getPlayback())) superviseAudio()
    mixer.render({
      playback: getPlayback(),
      duckingGain,
      nowMs: clock.getNow(),
      monotonicMs: clock.getMonotonicMs(),
    })
    if (isSettled()) settleCallbacks.splice(0).forEach((callback) => callback())

    cancelTick?.()
    const delayMs = getTickDelayMs()
    cancelTick = delayMs === null ? undefined : clock.schedule(tick, delayMs)
  }

  function retryAudio() {
    supervisor.reset()
    tick()
  }

  function handleLibraryChange() {
    const { soundId, status } = getPlayback()
    if (status === 'idle' && !soundLibrary.findSource(soundId)) applyAction({ type: 'soundFailed' })
    tick()
  }

  const unsubscribeLibrary = soundLibrary.subscribe(handleLibraryChange)
  const unsubscribe = store.subscribe((state, previous) => {
    if (state.config !== previous.config) tick()
  })
  tick()

  return {
    dispatch(command, origin) {
      if (isDisposed) return null
      compensateClockChange()
      const refusal = getCommandRefusal(getPlayback(), command, getContext(origin))
      applyAction(command, origin)
      tick()
      return refusal
    },
    tick,
    setDuckingGain(gain) {
      duckingGain = gain
      tick()
    },
    beginInterruption() {
      supervisor.beginInterruption()
      tick()
    },
    retryAudio,
    restartAudio() {
      mixer.stop()
      retryAudio()
    },
    async waitUntilSettled(timeoutMs) {
      if (isSettled()) return
      const markInterrupted = () => {
        applyAction({ type: 'setInterrupted', isInterrupted: true })
        tick()
      }
      const cancel = timeoutMs === undefined ? null : clock.schedule(markInterrupted, timeoutMs)
      await new Promise<void>((resolve) => settleCallbacks.push(resolve))
      cancel?.()
    },
    dispose() {
      isDisposed = true
      unsubscribe()
      unsubscribeLibrary()
      cancelTick?.()
      supervisor.reset()
      mixer.release()
      audioSession.setNowPlaying(null)
      settleCallbacks.splice(0).forEach((callback) => callback())
    },
  }
}
