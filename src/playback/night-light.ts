import type { SetNightLightAction } from '@/api/generated/types.gen'
import { clamp } from '@/lib/clamp'

import { getFadeGain } from './get-effective-volume'
import type { PlaybackState } from './playback-state'

export const MIN_LIGHT_BRIGHTNESS = 0.05

export function setNightLight(
  state: PlaybackState,
  { isOn, brightness, isTimed }: Omit<SetNightLightAction, 'type'>,
): PlaybackState {
  return {
    ...state,
    isLightOn: isOn ?? state.isLightOn,
    lightBrightness: clamp(brightness ?? state.lightBrightness, MIN_LIGHT_BRIGHTNESS, 1),
    isLightTimed: isTimed ?? state.isLightTimed,
  }
}

/** Auto-soothe's timer is excluded: nobody chose it, so it must not turn off a light that was left on. */
export function isLightFollowingTimer(
  state: Partial<Pick<PlaybackState, 'isLightTimed' | 'startReason' | 'status'>>,
): boolean {
  return !!state.isLightTimed && state.status !== 'idle' && state.startReason !== 'autoSoothe'
}

/** The share of `lightBrightness` that shows, from 0 to 1. */
export function getLightGain(state: PlaybackState, nowMs: number): number {
  if (!state.isLightOn) return 0
  return isLightFollowingTimer(state) ? getFadeGain(state, nowMs) : 1
}
