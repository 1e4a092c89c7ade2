import type { PlaybackAction, PlaybackContext } from '@/playback/playback-action'
import { INITIAL_PLAYBACK, type PlaybackState } from '@/playback/playback-state'
import { reducePlayback } from '@/playback/reduce-playback'

import { ROUTINE } from './api-samples'

/** A paid plan that has `ROUTINE`. */
export const PLAYBACK_CONTEXT: PlaybackContext = {
  nowMs: 0,
  origin: 'remote',
  limits: { maxTimerMin: 180, isAllNightAllowed: true, isMusicAllowed: true },
  fadeSec: 60,
  volumeLimit: 1,
  routineConfig: { routines: [ROUTINE], goToSoundId: null },
  getNextSoundId: (soundId) => `after-${soundId}`,
  getSoundTitle: () => null,
}

/** Applies `actions` in order, at one instant. */
export function applyActions(
  actions: readonly PlaybackAction[],
  context: Partial<PlaybackContext> = {},
  state: PlaybackState = INITIAL_PLAYBACK,
): PlaybackState {
  return actions.reduce(
    (current, action) => reducePlayback(current, action, { ...PLAYBACK_CONTEXT, ...context }),
    state,
  )
}
