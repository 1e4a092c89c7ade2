import type { PlaybackState } from './playback-state'

export const MIN_VOLUME_LIMIT = 0.1

/** The volume itself is lowered, so that raising the limit later never makes the sound louder. */
export function applyVolumeLimit(state: PlaybackState, volumeLimit: number): PlaybackState {
  if (state.volumeLimit === volumeLimit && state.volume <= volumeLimit) return state
  return { ...state, volumeLimit, volume: Math.min(state.volume, volumeLimit) }
}
