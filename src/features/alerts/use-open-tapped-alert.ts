import { router } from 'expo-router'
import { useEffect } from 'react'

import { useServices } from '@/services/services-context'

const MONITOR_KINDS = ['cry', 'monitor']

/** Alerts about the Hub itself open the Player, which shows the Hub's state. */
export function useOpenTappedAlert(): void {
  const { alertNotifications } = useServices()

  useEffect(
    () =>
      alertNotifications.subscribeToTaps(({ nurseryId, kind }) =>
        router.navigate(
          MONITOR_KINDS.includes(kind)
            ? `/nurseries/${nurseryId}/monitor`
            : `/nurseries/${nurseryId}`,
          { withAnchor: true },
        ),
      ),
    [alertNotifications],
  )
}
