import * as Notifications from 'expo-notifications'
import { AppRegistry, Platform } from 'react-native'

import { createAlertNotifications } from './alert-notifications'
import { createServiceDelivery } from './alert-service'

const mockServiceModule = { start: jest.fn(), setStartsAutomatically: jest.fn() }

jest.mock('../../../modules/alert-service', () => ({
  ALERT_TASK_NAME: 'task',
  getAlertServiceModule: () => mockServiceModule,
}))
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPresentedNotificationsAsync: jest.fn(async () => []),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const target = { nurseryId: 'nursery-1', kind: 'cry' }
const ALERT = { id: 'alert-1', title: 'Crying', body: '', target }
const NOTIFICATION = {
  request: { identifier: ALERT.id, content: { data: target } },
} as unknown as Notifications.Notification

function receiveInForeground() {
  const handler = jest.mocked(Notifications.setNotificationHandler).mock.lastCall?.[0]
  return handler?.handleNotification(NOTIFICATION)
}

function startService() {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {})
  const delivery = createServiceDelivery()
  if (delivery.type !== 'service') throw new Error(`Expected a service, got ${delivery.type}`)
  const onTaskEnd = jest.fn()
  void register.mock.lastCall?.[1]()({}).then(onTaskEnd)
  return { delivery, onTaskEnd }
}

afterEach(() => jest.restoreAllMocks())

describe('an alert that both channels deliver', () => {
  it('shows no second banner in the foreground', async () => {
    createAlertNotifications()
    await receiveInForeground()

    const behavior = await receiveInForeground()

    expect(behavior).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false })
  })

  it('is not presented again after its push was shown in the background', async () => {
    jest.mocked(Notifications.getPresentedNotificationsAsync).mockResolvedValueOnce([NOTIFICATION])

    await createAlertNotifications().present(ALERT)

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled()
  })

  it('has the push’s collapse id as its identifier', async () => {
    await createAlertNotifications().present(ALERT)

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({ identifier: ALERT.id }),
    )
  })
})

it('reports the tap that launched the app, and clears it', () => {
  const response = { notification: NOTIFICATION, actionIdentifier: '' }
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(response)
  const listener = jest.fn()

  createAlertNotifications().subscribeToTaps(listener)

  expect(listener).toHaveBeenCalledWith(target)
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled()
})

it('counts a blocked Android channel as a refused permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  jest
    .mocked(Notifications.setNotificationChannelAsync)
    .mockResolvedValueOnce({ importance: Notifications.AndroidImportance.NONE } as never)

  expect(await createAlertNotifications().getPermission()).toBe('denied')
})

describe('a service that Android started by itself', () => {
  it('is kept, and not started again, when the app requires it', async () => {
    const { delivery, onTaskEnd } = startService()

    await delivery.setRunning(true)

    expect([onTaskEnd.mock.calls, mockServiceModule.start.mock.calls]).toEqual([[], []])
  })

  it('ends its task when the app does not require it', async () => {
    const { delivery, onTaskEnd } = startService()

    await delivery.setRunning(false)
    await new Promise(setImmediate)

    expect(onTaskEnd).toHaveBeenCalled()
  })
})
