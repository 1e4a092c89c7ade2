import { queryOptions } from '@tanstack/react-query'

import { registerDeviceToken } from '@/api/generated/sdk.gen'
import type { AlertNotifications } from '@/services/alert-notifications'

/** Whether an alert can reach this phone while it is locked, or why not. */
export type AlertReach =
  | 'checking'
  | 'unknown'
  | 'reachable'
  | 'permissionRequired'
  | 'permissionDenied'
  | 'batteryRestricted'
  | 'foregroundOnly'

export interface AlertReachText {
  title: string
  advice: string
  fixLabel: string | null
}

export const ALERT_REACH_TEXTS: Record<AlertReach, AlertReachText> = {
  checking: { title: 'Checking this phone', advice: 'This takes a moment.', fixLabel: null },
  unknown: {
    title: 'Couldn’t check this phone',
    advice: 'Check your connection.',
    fixLabel: 'Try again',
  },
  reachable: {
    title: 'Alerts reach this phone when locked',
    advice: 'Keep the ringer on, and allow Tiptoe in Do Not Disturb.',
    fixLabel: null,
  },
  permissionRequired: {
    title: 'Alerts can’t reach this phone',
    advice: 'Tiptoe needs your permission to show notifications.',
    fixLabel: 'Allow notifications',
  },
  permissionDenied: {
    title: 'Alerts can’t reach this phone',
    advice: 'Notifications for Tiptoe are off in this phone’s settings.',
    fixLabel: 'Open Settings',
  },
  batteryRestricted: {
    title: 'Alerts may stop when this phone is locked',
    advice: 'Battery saving can close Tiptoe during the night.',
    fixLabel: 'Keep Tiptoe running',
  },
  foregroundOnly: {
    title: 'Alerts arrive only while Tiptoe is open',
    advice: 'Keep Tiptoe on screen, or leave Listen on in the monitor.',
    fixLabel: null,
  },
}

/** On an iPhone this also gives the server the current device token. */
async function checkAlertReach(notifications: AlertNotifications): Promise<AlertReach> {
  const permission = await notifications.getPermission()
  if (permission === 'required') return 'permissionRequired'
  if (permission === 'denied') return 'permissionDenied'

  const delivery = notifications.lockedDelivery
  switch (delivery.type) {
    case 'service':
      return (await delivery.isBatteryRestricted()) ? 'batteryRestricted' : 'reachable'
    case 'push': {
      const body = { token: await delivery.getDeviceToken() }
      const { data } = await registerDeviceToken({ body, throwOnError: true })
      return data.isPushConfigured ? 'reachable' : 'foregroundOnly'
    }
    case 'none':
      return 'foregroundOnly'
  }
}

/** Always stale, so that it is checked again on each return from the system's settings. */
export function getAlertReachOptions(
  notifications: AlertNotifications,
): ReturnType<typeof queryOptions<AlertReach, Error, AlertReach, string[]>> {
  return queryOptions({
    queryKey: ['alertReach'],
    queryFn: () => checkAlertReach(notifications),
    staleTime: 0,
  })
}
