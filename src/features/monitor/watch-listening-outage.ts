import type { StoreApi } from 'zustand'

import type { Clock } from '@/hub/clock'

import { isReceivingHubAudio } from './monitor-model'
import type { MonitorState } from './remote-monitor'

const OUTAGE_TIMEOUT_MS = 20_000

/** Calls `onOutage` once each time that Listen has been on without sound for 20 s. */
export function watchListeningOutage(
  store: Pick<StoreApi<MonitorState>, 'subscribe'>,
  clock: Clock,
  onOutage: () => void,
): void {
  let cancelTimeout: (() => void) | undefined

  store.subscribe((state) => {
    if (state.isListenRequested && !isReceivingHubAudio(state)) {
      cancelTimeout ??= clock.schedule(onOutage, OUTAGE_TIMEOUT_MS)
    } else {
      cancelTimeout?.()
      cancelTimeout = undefined
    }
  })
}
