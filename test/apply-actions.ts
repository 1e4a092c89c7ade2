import type { PlaybackAction, PlaybackContext } from '@/playback/playback-action'
import { INITIAL_PLAYBACK, type PlaybackState } from '@/playback/playback-state'
import { reducePlayback } from '@/playback/reduce-playback'

import { ROUTINE } from './api-samples'

const CONTEXT: PlaybackContext = {
  nowMs: 0,
  origin: 'remote',
  limits: { maxTimerMin: 180, isAllNightAllowed: true, isMusicAllowed: true },
  fadeSec: 60,
  volumeLimit: 1,
  routineConfig: { routines: [ROUTINE], goToSoundId: null },
  getNextSoundId: () => 'heartbeat',
  getSoundTitle: () => null,
}

/** Applies `actions` in order, at one instant, on a paid plan that has `ROUTINE`. */
export function applyActions(
  actions: readonly PlaybackAction[],
  context: Partial<PlaybackContext> = {},
  state: PlaybackState = INITIAL_PLAYBACK,
): PlaybackState {
  return actions.reduce(
    (current, action) => reducePlayback(current, action, { ...CONTEXT, ...context }),
    state,
  )
}
