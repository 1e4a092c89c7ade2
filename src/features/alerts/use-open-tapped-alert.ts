import { router, usePathname } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'

import type { AlertTarget } from '@/services/alert-notifications'
import { useServices } from '@/services/services-context'

/** Any other kind opens the Player, which shows the Hub's faults. */
const MONITOR_KINDS = ['cry', 'monitor']

/**
 * Dismisses the screens in the way. `navigate` alone would mount a second copy of a Nursery's
 * tabs, while the covered copy's monitor keeps listening.
 */
export function useOpenTappedAlert(): void {
  const { alertNotifications } = useServices()
  const pathname = usePathname()

  const openAlert = useEffectEvent(({ nurseryId, kind }: AlertTarget) => {
    const playerPath = `/nurseries/${nurseryId}` as const
    const path = MONITOR_KINDS.includes(kind) ? (`${playerPath}/monitor` as const) : playerPath
    if (pathname.startsWith(playerPath)) return router.dismissTo(path)
    router.dismissTo('/nurseries')
    router.navigate(path, { withAnchor: true })
  })

  useEffect(
    () => alertNotifications.subscribeToTaps((target) => openAlert(target)),
    [alertNotifications],
  )
}
