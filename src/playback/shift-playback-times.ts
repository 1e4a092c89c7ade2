import { shallow } from 'zustand/vanilla/shallow'

import type { PlaybackState } from './playback-state'

/** Adds `shiftMs` to every time in `state`. Returns `state` itself when no rule depends on one. */
export function shiftPlaybackTimes(state: PlaybackState, shiftMs: number): PlaybackState {
  const shiftTime = (timeMs: number | null) => (timeMs === null ? null : timeMs + shiftMs)
  const shifted = {
    ...state,
    endsAt: shiftTime(state.endsAt),
    startedAt: shiftTime(state.startedAt),
    silencedAt: shiftTime(state.silencedAt),
  }
  if (shallow(state, shifted)) return state
  return { ...shifted, revision: state.revision + 1, updatedAt: state.updatedAt + shiftMs }
}
