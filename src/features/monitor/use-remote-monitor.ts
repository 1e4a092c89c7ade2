import { useEffect, useState, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

import { openSocket } from '@/api/socket'
import { systemClock } from '@/hub/clock'
import { useServices } from '@/services/services-context'
import { clearSession, useSessionStore } from '@/stores/session-store'

import { createRemoteMonitor, type RemoteMonitor } from './remote-monitor'

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange)
  return () => subscription.remove()
}

export function useIsAppInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background')
}

/** One monitor for the lifetime of the calling component, which must be keyed by `nurseryId`. */
export function useRemoteMonitor(nurseryId: string, isVisible: boolean): RemoteMonitor {
  const services = useServices()
  const [monitor] = useState(() =>
    createRemoteMonitor({
      ...services,
      nurseryId,
      clock: systemClock,
      openViewerSocket: () =>
        openSocket({
          apiUrl: services.apiUrl,
          token: useSessionStore.getState().session?.token ?? '',
          onSessionRefused: clearSession,
        }),
    }),
  )

  useEffect(() => monitor.setVisible(isVisible), [monitor, isVisible])
  useEffect(() => monitor.stop, [monitor])

  return monitor
}
