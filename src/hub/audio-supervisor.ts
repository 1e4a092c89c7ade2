import type { AudioSession } from '@/services/audio-session'

import type { AudioMixer } from './audio-mixer'
import type { Clock } from './clock'

const RETRY_INTERVAL_MS = 1000
/** With timers suspended, a stop event is the only chance to restart a player. */
const MAX_IMMEDIATE_RESTART_COUNT = 3
/** Silence that lasts longer than this is reported. */
const START_TIMEOUT_MS = 2000
/** A player that stays silent this long, although the system allows audio, is replaced. */
const FAILURE_TIMEOUT_MS = 5000

export type AudioHealth = 'playing' | 'starting' | 'interrupted' | 'failed'

/** Starts the mixer's channel, and starts it again whenever it stops without being asked to. */
export interface AudioSupervisor {
  getHealth(): AudioHealth
  /** Call on every tick while the sound should be audible. */
  ensurePlaying(): void
  /** Cancels a pending start and forgets past ones, so that the next one happens at once. */
  reset(): void
  /** Silences the mixer until the system allows audio again. */
  beginInterruption(): void
}

interface AudioSupervisorOptions {
  audioSession: AudioSession
  clock: Clock
  mixer: AudioMixer
  onChange(): void
}

export function createAudioSupervisor(options: AudioSupervisorOptions): AudioSupervisor {
  const { audioSession, clock, mixer } = options
  let silentSinceMs: number | null = null
  let lastAttemptMs = -Infinity
  let hasPlayedSinceAttempt = false
  let attemptCount = 0
  let resetCount = 0
  let isAudioDenied = false
  let hasReplacedPlayer = false

  function getSilenceMs() {
    return silentSinceMs === null ? 0 : clock.getMonotonicMs() - silentSinceMs
  }

  function getHealth(): AudioHealth {
    const channel = mixer.getChannel()
    const status = channel.getStatus()
    if (status === 'playing') return 'playing'
    if (isAudioDenied) return 'interrupted'
    const hasFailed = status === 'failed' || getSilenceMs() >= FAILURE_TIMEOUT_MS
    if (hasFailed && channel.isStarted()) return 'failed'
    return getSilenceMs() >= START_TIMEOUT_MS ? 'interrupted' : 'starting'
  }

  function reset() {
    silentSinceMs = null
    lastAttemptMs = -Infinity
    hasPlayedSinceAttempt = false
    attemptCount = 0
    isAudioDenied = false
    hasReplacedPlayer = false
    resetCount += 1
  }

  function startChannel() {
    const status = mixer.getChannel().getStatus()
    const hasIgnoredStart = status === 'paused' && mixer.getChannel().isAwaitingStatus()
    const health = getHealth()
    // A restart ramps in from silence, which would turn a moment of buffering into a dip.
    if (health === 'playing' || (health === 'starting' && status === 'loading')) return
    if (status === 'failed' || health === 'failed') {
      mixer.reloadSound()
      silentSinceMs = null
    } else if (health === 'interrupted' && hasIgnoredStart && !hasReplacedPlayer) {
      // A player that ignores `play` says nothing about its sound, which gets one new player.
      hasReplacedPlayer = true
      mixer.reloadSound()
    }
    mixer.getChannel().start()
  }

  // The end of an interruption is not always announced, so a refused activation is retried.
  async function attemptStart() {
    const resetCountAtStart = resetCount
    const isActivated = await audioSession.activate().then(
      () => true,
      () => false,
    )
    if (resetCount !== resetCountAtStart) return
    if (isAudioDenied) silentSinceMs = null
    isAudioDenied = !isActivated
    if (isActivated) startChannel()
    options.onChange()
  }

  return {
    getHealth,
    ensurePlaying() {
      const nowMs = clock.getMonotonicMs()
      const isRetryDue = nowMs - lastAttemptMs >= RETRY_INTERVAL_MS
      if (getHealth() === 'playing') {
        // A player that stops again right after each start has not recovered.
        if (isRetryDue) reset()
        hasPlayedSinceAttempt = true
        return
      }
      silentSinceMs ??= nowMs
      const canRestart = hasPlayedSinceAttempt && attemptCount <= MAX_IMMEDIATE_RESTART_COUNT
      if (!isRetryDue && !canRestart) return
      lastAttemptMs = nowMs
      hasPlayedSinceAttempt = false
      attemptCount += 1
      void attemptStart()
    },
    reset,
    beginInterruption() {
      reset()
      mixer.stop()
      isAudioDenied = true
      lastAttemptMs = clock.getMonotonicMs()
    },
  }
}
