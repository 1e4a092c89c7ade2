import { getEffectiveVolume, type VolumeRamp } from '@/playback/get-effective-volume'
import { isPlaybackActive, type PlaybackState } from '@/playback/playback-state'
import type { SoundPlayer, SoundPlayerStatus } from '@/services/sound-player'

const RAMP_DURATION_MS = 1000
/** A late tick lengthens a ramp instead of skipping part of it. */
const MAX_RAMP_STEP_MS = 200
/** A longer gap between two frames is a suspension, and may move the fade. */
const MAX_FRAME_GAP_MS = 1500
/** A larger disagreement of the two clocks is a clock change, and may move the fade too. */
const MAX_CLOCK_DRIFT_MS = 20
const INAUDIBLE_VOLUME = 0.01
/** A playing player reports at least every 500 ms. */
const STATUS_TIMEOUT_MS = 3000

const RAMP_FROM_SILENCE: VolumeRamp = { fromVolume: 0, progress: 0 }

/** Everything that decides a channel's volume at one moment. */
export interface AudioFrame {
  playback: PlaybackState
  duckingGain: number
  nowMs: number
  monotonicMs: number
}

/** One player whose volume only ever changes along a ramp. */
export interface AudioChannel {
  getStatus(): SoundPlayerStatus
  /** True from `start` until `stop`, whatever the player reports. */
  isStarted(): boolean
  isRamping(): boolean
  isSilent(): boolean
  /** True when the player last reported `playing` and has since stopped reporting. */
  isUnresponsive(): boolean
  /** True from `start` until the player's next status event. */
  isAwaitingStatus(): boolean
  /** Plays from silence. */
  start(): void
  /** Pauses at once, without a ramp. */
  stop(): void
  /** From now on the volume only falls, so that overlapping sounds never add up to more. */
  retire(): void
  /** Sets the volume for `frame`, and pauses once inactive playback has ramped out. */
  render(frame: AudioFrame): void
  release(): void
}

/** `onStatus` is called for every status event of a started channel. */
export function createAudioChannel(player: SoundPlayer, onStatus: () => void): AudioChannel {
  let status: SoundPlayerStatus = 'paused'
  let isStarted = false
  let isRetired = false
  let isAwaitingStatus = false
  let volume = 0
  let ramp = RAMP_FROM_SILENCE
  let previousFrame: AudioFrame | null = null
  let unreportedMs = 0

  const unsubscribe = player.subscribe((nextStatus) => {
    if (status === 'failed' || (!isStarted && nextStatus !== 'failed')) return
    status = nextStatus
    isAwaitingStatus = false
    unreportedMs = 0
    // The system may resume a player by itself, which must not happen at full volume.
    if (status === 'paused') muteChannel()
    if (isStarted) onStatus()
  })

  function setVolume(nextVolume: number) {
    if (nextVolume === volume) return
    volume = nextVolume
    player.setVolume(volume)
  }

  function muteChannel() {
    ramp = RAMP_FROM_SILENCE
    previousFrame = null
    setVolume(0)
  }

  function isSilent() {
    return status !== 'playing' || volume <= INAUDIBLE_VOLUME
  }

  function stop() {
    if (!isStarted) return
    isStarted = false
    if (status === 'failed') return
    status = 'paused'
    muteChannel()
    player.pause()
  }

  return {
    getStatus: () => status,
    isStarted: () => isStarted,
    isRamping: () => status === 'playing' && ramp.progress < 1,
    isSilent,
    isUnresponsive: () => status === 'playing' && unreportedMs >= STATUS_TIMEOUT_MS,
    isAwaitingStatus: () => isAwaitingStatus,
    start() {
      isStarted = true
      isAwaitingStatus = true
      if (status === 'failed') return
      muteChannel()
      player.play()
    },
    stop,
    retire() {
      isRetired = true
    },
    render(frame) {
      if (status === 'playing') {
        if (previousFrame) {
          ramp = advanceRamp(ramp, volume, previousFrame, frame)
          unreportedMs += Math.min(frame.monotonicMs - previousFrame.monotonicMs, MAX_FRAME_GAP_MS)
        }
        previousFrame = frame
        const { playback, nowMs, duckingGain } = frame
        const nextVolume = getEffectiveVolume(playback, { nowMs, duckingGain, ramp })
        setVolume(isRetired ? Math.min(volume, nextVolume) : nextVolume)
      }
      if (!isPlaybackActive(frame.playback) && isSilent()) stop()
    },
    release() {
      unsubscribe()
      player.release()
    },
  }
}

/** Any change between two frames starts a new ramp at `volume`. */
function advanceRamp(
  ramp: VolumeRamp,
  volume: number,
  previousFrame: AudioFrame,
  frame: AudioFrame,
): VolumeRamp {
  const elapsedMs = frame.monotonicMs - previousFrame.monotonicMs
  const step = Math.min(elapsedMs, MAX_RAMP_STEP_MS) / RAMP_DURATION_MS
  const hasChanged =
    frame.playback !== previousFrame.playback ||
    frame.duckingGain !== previousFrame.duckingGain ||
    elapsedMs > MAX_FRAME_GAP_MS ||
    Math.abs(frame.nowMs - previousFrame.nowMs - elapsedMs) > MAX_CLOCK_DRIFT_MS

  if (!hasChanged) return { ...ramp, progress: Math.min(1, ramp.progress + step) }
  // A ramp in progress keeps moving, or a slider drag would hold the volume still.
  return { fromVolume: volume, progress: ramp.progress < 1 ? step : 0 }
}
