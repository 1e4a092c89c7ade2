import type {
  AlertNotification,
  AlertNotifications,
  AlertTarget,
  LockedDelivery,
  NotificationPermission,
} from '@/services/alert-notifications'

export interface FakeAlertNotifications extends AlertNotifications {
  permission: NotificationPermission
  presented: AlertNotification[]
  tap(target: AlertTarget): void
}

export type FakeServiceDelivery = Extract<LockedDelivery, { type: 'service' }> & {
  isRunning: boolean
  isRestricted: boolean
}

export function createFakeServiceDelivery(): FakeServiceDelivery {
  const delivery: FakeServiceDelivery = {
    type: 'service',
    isRunning: false,
    isRestricted: false,
    async setRunning(isRunning) {
      delivery.isRunning = isRunning
    },
    isRequested: async () => delivery.isRunning,
    isBatteryRestricted: async () => delivery.isRestricted,
    async requestBatteryExemption() {
      delivery.isRestricted = false
    },
  }
  return delivery
}

export function createFakeAlertNotifications(
  lockedDelivery: LockedDelivery = createFakeServiceDelivery(),
): FakeAlertNotifications {
  const tapListeners = new Set<(target: AlertTarget) => void>()
  const notifications: FakeAlertNotifications = {
    lockedDelivery,
    permission: 'granted',
    presented: [],
    getPermission: async () => notifications.permission,
    async requestPermission() {
      notifications.permission = 'granted'
    },
    openSettings: jest.fn(async () => {}),
    async present(notification) {
      notifications.presented.push(notification)
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener)
      return () => tapListeners.delete(listener)
    },
    tap: (target) => tapListeners.forEach((listener) => listener(target)),
  }
  return notifications
}
