import { useQuery } from '@tanstack/react-query'

import { useServices } from '@/services/services-context'

import {
  ALERT_REACH_TEXTS,
  type AlertReach,
  type AlertReachText,
  getAlertReachOptions,
} from './alert-reach'

export interface AlertReachStatus extends AlertReachText {
  reach: AlertReach
  isReachable: boolean
  /** Does what `fixLabel` says, then checks again. */
  fix(): void
}

export function useAlertReach(): AlertReachStatus {
  const { alertNotifications, reportError } = useServices()
  const query = useQuery(getAlertReachOptions(alertNotifications))
  const reach = query.isError ? 'unknown' : (query.data ?? 'checking')

  async function applyFix() {
    const delivery = alertNotifications.lockedDelivery
    if (reach === 'permissionRequired') await alertNotifications.requestPermission()
    if (reach === 'permissionDenied') await alertNotifications.openSettings()
    if (reach === 'batteryRestricted' && delivery.type === 'service') {
      await delivery.requestBatteryExemption()
    }
    await query.refetch()
  }

  return {
    ...ALERT_REACH_TEXTS[reach],
    reach,
    isReachable: reach === 'reachable',
    fix: () => void applyFix().catch(reportError),
  }
}
