import type { CryDetectionStatus } from '@/api/generated/types.gen'
import { type HubState, selectIsCryDetectionEnabled } from '@/stores/hub-store'

/** A working microphone always picks up some noise, so digital silence means that it is cut off. */
export const SIGNAL_TIMEOUT_MS = 5000
/** Allows for a few attempts to reopen the microphone before anybody is woken. */
const LOSS_TIMEOUT_MS = 20_000

export interface SignalAge {
  /** Time since the last sample that was not zero. */
  silenceMs: number
  /** Time since the microphone last became ours to use. */
  ownershipMs: number
}

export function getCryDetectionStatus(
  state: HubState,
  { silenceMs, ownershipMs }: SignalAge,
): CryDetectionStatus {
  if (!selectIsCryDetectionEnabled(state)) return 'off'
  if (!state.captureConsent.microphone) return 'unavailable'
  if (silenceMs < SIGNAL_TIMEOUT_MS) return 'listening'
  if (state.isMonitorUsingMicrophone) return 'paused'
  return Math.min(silenceMs, ownershipMs) < LOSS_TIMEOUT_MS ? 'starting' : 'lost'
}
