import * as Notifications from 'expo-notifications'
import { Linking, Platform } from 'react-native'

import type { AlertNotifications, AlertTarget, LockedDelivery } from '../alert-notifications'
import { createServiceDelivery } from './alert-service'

const CHANNEL_ID = 'alerts'

const pushDelivery: LockedDelivery = {
  type: 'push',
  // The APNs token itself, which involves no push vendor.
  getDeviceToken: async () => (await Notifications.getDevicePushTokenAsync()).data,
  unregister: () => Notifications.unregisterForNotificationsAsync(),
}

/** Creates Android's channel if needed. A person can block it while allowing the app. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Nursery alerts',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  })
  return channel?.importance === Notifications.AndroidImportance.NONE
}

function parseTarget({ notification }: Notifications.NotificationResponse): AlertTarget | null {
  const { nurseryId, kind } = notification.request.content.data ?? {}
  return typeof nurseryId === 'string' && typeof kind === 'string' ? { nurseryId, kind } : null
}

export function createAlertNotifications(): AlertNotifications {
  // A pushed copy has the local copy's identifier, through its collapse id.
  const shownIds = new Set<string>()

  // Consulted only while the app is in the foreground.
  Notifications.setNotificationHandler({
    async handleNotification({ request: { identifier } }) {
      const isNew = !shownIds.has(identifier)
      shownIds.add(identifier)
      return {
        shouldShowBanner: isNew,
        shouldShowList: true,
        shouldPlaySound: isNew,
        shouldSetBadge: false,
      }
    },
  })

  async function hasBeenShown(id: string) {
    const presented = await Notifications.getPresentedNotificationsAsync()
    return shownIds.has(id) || presented.some(({ request }) => request.identifier === id)
  }

  return {
    lockedDelivery: Platform.OS === 'android' ? createServiceDelivery() : pushDelivery,
    async getPermission() {
      const isBlocked = await isChannelBlocked()
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
      if (granted) return isBlocked ? 'denied' : 'granted'
      return canAskAgain ? 'required' : 'denied'
    },
    async requestPermission() {
      await Notifications.requestPermissionsAsync()
    },
    openSettings: () => Linking.openSettings(),
    async present({ id, title, body, target }) {
      if (await hasBeenShown(id)) return
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data: { ...target },
          sound: true,
          interruptionLevel: 'timeSensitive',
        },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      })
    },
    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null) {
        const target = response && parseTarget(response)
        if (!target) return
        Notifications.clearLastNotificationResponse()
        listener(target)
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
      handleResponse(Notifications.getLastNotificationResponse())
      return () => subscription.remove()
    },
  }
}
