import { router } from 'expo-router'
import { useEffect } from 'react'

import { useServices } from '@/services/services-context'

/** Any other kind opens the Player, which shows the Hub's connection and battery. */
const PATHS_BY_KIND: Record<string, '/monitor' | '/settings'> = {
  cry: '/monitor',
  monitor: '/monitor',
  microphoneLost: '/settings',
}

export function useOpenTappedAlert(): void {
  const { alertNotifications } = useServices()

  useEffect(
    () =>
      alertNotifications.subscribeToTaps(({ nurseryId, kind }) =>
        router.navigate(`/nurseries/${nurseryId}${PATHS_BY_KIND[kind] ?? ''}`, {
          withAnchor: true,
        }),
      ),
    [alertNotifications],
  )
}
