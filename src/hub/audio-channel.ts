import { clamp } from '@/lib/clamp'
import { getEffectiveVolume, type VolumeRamp } from '@/playback/get-effective-volume'
import { isPlaybackActive, type PlaybackState } from '@/playback/playback-state'
import type { SoundPlayer, SoundPlayerStatus } from '@/services/sound-player'

const RAMP_DURATION_MS = 1000
/** A late tick lengthens a ramp instead of skipping part of it. */
const MAX_RAMP_STEP_MS = 200
/** A longer gap between two frames is a clock change or a suspension, and may move the fade. */
const MAX_FRAME_GAP_MS = 1500
const INAUDIBLE_VOLUME = 0.01

const RAMP_FROM_SILENCE: VolumeRamp = { fromVolume: 0, progress: 0 }

/** Everything that decides a channel's volume at one moment. */
export interface AudioFrame {
  playback: PlaybackState
  duckingGain: number
  nowMs: number
}

/** One player whose volume only ever changes along a ramp. */
export interface AudioChannel {
  getStatus(): SoundPlayerStatus
  /** True from `start` until `stop`, whatever the player reports. */
  isStarted(): boolean
  isRamping(): boolean
  isSilent(): boolean
  /** Plays from silence. */
  start(): void
  /** Pauses at once, without a ramp. */
  stop(): void
  /** Sets the volume for `frame`, and pauses once inactive playback has ramped out. */
  render(frame: AudioFrame): void
  release(): void
}

/** `onStatus` is called for every status event of a started channel. */
export function createAudioChannel(player: SoundPlayer, onStatus: () => void): AudioChannel {
  let status: SoundPlayerStatus = 'paused'
  let isStarted = false
  let volume = 0
  let ramp = RAMP_FROM_SILENCE
  let previousFrame: AudioFrame | null = null

  const unsubscribe = player.subscribe((nextStatus) => {
    if (status === 'failed' || (!isStarted && nextStatus !== 'failed')) return
    status = nextStatus
    // The system may resume a player by itself, which must not happen at full volume.
    if (status === 'paused') mute()
    if (isStarted) onStatus()
  })

  function setVolume(nextVolume: number) {
    if (nextVolume === volume) return
    volume = nextVolume
    player.setVolume(volume)
  }

  function mute() {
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
    mute()
    player.pause()
  }

  return {
    getStatus: () => status,
    isStarted: () => isStarted,
    isRamping: () => status === 'playing' && ramp.progress < 1,
    isSilent,
    start() {
      isStarted = true
      if (status === 'failed') return
      mute()
      player.play()
    },
    stop,
    render(frame) {
      if (status === 'playing') {
        if (previousFrame) ramp = advanceRamp(ramp, volume, previousFrame, frame)
        previousFrame = frame
        const { playback, nowMs, duckingGain } = frame
        setVolume(getEffectiveVolume(playback, { nowMs, duckingGain, ramp }))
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
  const elapsedMs = frame.nowMs - previousFrame.nowMs
  const step = clamp(elapsedMs, 0, MAX_RAMP_STEP_MS) / RAMP_DURATION_MS
  const hasChanged =
    frame.playback !== previousFrame.playback ||
    frame.duckingGain !== previousFrame.duckingGain ||
    Math.abs(elapsedMs) > MAX_FRAME_GAP_MS

  if (!hasChanged) return { ...ramp, progress: Math.min(1, ramp.progress + step) }
  // A ramp in progress keeps moving, or a slider drag would hold the volume still.
  return { fromVolume: volume, progress: ramp.progress < 1 ? step : 0 }
}
