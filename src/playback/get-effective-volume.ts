import { millisecondsInSecond } from 'date-fns/constants'

import { getFadeInGain } from './automatic-start'
import { getRemainingMs } from './get-remaining-ms'
import { isPlaybackActive, type PlaybackState } from './playback-state'

/** A transition from the volume that was audible when something changed. */
export interface VolumeRamp {
  fromVolume: number
  /** From 0 at the start of the ramp to 1 at its end. */
  progress: number
}

interface VolumeInputs {
  nowMs: number
  /** A factor from 0 to 1 that lowers the sound without changing the chosen volume. */
  duckingGain: number
  ramp: VolumeRamp
}

/**
 * The player's volume: base × fade × ducking × ramp. A ramp that starts above silence blends from
 * `ramp.fromVolume`, so a change of any factor is continuous.
 */
export function getEffectiveVolume(
  state: PlaybackState,
  { nowMs, duckingGain, ramp }: VolumeInputs,
): number {
  const baseVolume = isPlaybackActive(state) ? state.volume : 0
  const fadeGain = getFadeInGain(state, nowMs) * getFadeGain(state, nowMs)
  const targetVolume = baseVolume * fadeGain * duckingGain
  return targetVolume * ramp.progress + ramp.fromVolume * (1 - ramp.progress)
}

export function getFadeGain(state: PlaybackState, nowMs: number): number {
  const remainingMs = getRemainingMs(state, nowMs) ?? Infinity
  return Math.min(1, remainingMs / (state.fadeSec * millisecondsInSecond))
}
