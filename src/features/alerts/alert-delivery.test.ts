import { QueryClient } from '@tanstack/react-query'
import { AppState } from 'react-native'

import type { PushMessage } from '@/api/generated/types.gen'
import { hideToast, useToastStore } from '@/lib/toast'
import { watchRemoteSession } from '@/remote/remote-session'
import type { LockedDelivery } from '@/services/alert-notifications'
import type { KeyValueStorage } from '@/services/key-value-storage'
import { useLiveNurseryStore } from '@/stores/live-nursery-store'
import { connectHttpClient } from '@/stores/restore-app-state'
import { clearSession, useSessionStore } from '@/stores/session-store'

import {
  type InMemoryServer,
  NURSERY,
  startInMemoryServer,
} from '../../../dev/in-memory-server/start-in-memory-server'
import { USER_SESSION } from '../../../test/api-samples'
import { createTestServices } from '../../../test/create-test-services'
import {
  createFakeAlertNotifications,
  createFakeServiceDelivery,
  type FakeAlertNotifications,
  type FakeServiceDelivery,
} from '../../../test/fakes/alert-notifications'
import { createMemoryStorage } from '../../../test/fakes/memory-storage'
import { waitUntil } from '../../../test/start-test-hub'
import { stubApi } from '../../../test/stub-api'
import { CONNECTION_WARNING_DELAY_MS, maintainAlertReach } from './maintain-alert-reach'
import { presentAlerts } from './present-alerts'

// Years from the phone's clock, so that expiry must be judged in server time.
const SERVER_NOW_MS = Date.parse('2020-05-01T20:00:00Z')

let server: InMemoryServer
let service: FakeServiceDelivery
let notifications: FakeAlertNotifications
let storage: KeyValueStorage
let stopWatching: () => void

const getConnectionStatus = () => useLiveNurseryStore.getState().connectionStatus

function createAlert(id: string, lifetimeMs = 60_000): PushMessage {
  const expiresAt = new Date(SERVER_NOW_MS + lifetimeMs).toISOString()
  const data = { id, kind: 'cry', nurseryId: NURSERY.id, expiresAt } as const
  return { title: 'Crying in Nursery A', body: 'Tap to look in.', data }
}

/** Resolves with the app's ack. */
function sendAlert(alert: PushMessage) {
  return server.io.timeout(10_000).emitWithAck('cry:alert', alert)
}

async function startRemote(delivery: LockedDelivery = service) {
  notifications.lockedDelivery = delivery
  const services = createTestServices({
    apiUrl: server.url,
    alertNotifications: notifications,
    storage,
  })
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  })
  stopWatching = watchRemoteSession(services, queryClient, [presentAlerts, maintainAlertReach])
  await waitUntil(() => getConnectionStatus() === 'connected')
}

beforeEach(async () => {
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() })
  Object.assign(AppState, { currentState: 'active' })
  hideToast()
  server = await startInMemoryServer({ getNow: () => SERVER_NOW_MS })
  service = createFakeServiceDelivery()
  notifications = createFakeAlertNotifications()
  storage = createMemoryStorage()
  connectHttpClient(server.url)
  useSessionStore.setState({ session: { ...USER_SESSION, kind: 'user', role: 'remote' } })
})

afterEach(async () => {
  stopWatching()
  await server.close()
  jest.restoreAllMocks()
})

describe('an alert on the socket', () => {
  it('becomes a notification with no screen mounted', async () => {
    await startRemote()

    await sendAlert(createAlert('alert-1'))

    expect(notifications.presented).toMatchObject([
      { id: 'alert-1', target: { nurseryId: NURSERY.id, kind: 'cry' } },
    ])
  })

  it('is shown once when the server sends it again', async () => {
    await startRemote()
    await sendAlert(createAlert('alert-1'))

    await sendAlert(createAlert('alert-1'))

    expect(notifications.presented).toHaveLength(1)
  })

  it('is shown once when two copies arrive together', async () => {
    const present = jest.spyOn(notifications, 'present')
    await startRemote()

    await Promise.all([sendAlert(createAlert('alert-1')), sendAlert(createAlert('alert-1'))])

    expect(present).toHaveBeenCalledTimes(1)
  })

  it('is not shown again after a relaunch', async () => {
    await startRemote()
    await sendAlert(createAlert('alert-1'))
    stopWatching()
    notifications = createFakeAlertNotifications()
    await startRemote()

    await sendAlert(createAlert('alert-1'))

    expect(notifications.presented).toEqual([])
  })

  it('is shown while storage fails', async () => {
    jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Failed.'))
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Failed.'))
    await startRemote()

    await sendAlert(createAlert('alert-1'))

    expect(notifications.presented).toMatchObject([{ id: 'alert-1' }])
  })

  it('is shown on a resend after the first notification failed', async () => {
    const present = jest.spyOn(notifications, 'present').mockRejectedValueOnce(new Error('Failed.'))
    await startRemote()
    server.io.emit('cry:alert', createAlert('alert-1'))
    await waitUntil(() => present.mock.calls.length === 1)

    await sendAlert(createAlert('alert-1'))

    expect(notifications.presented).toMatchObject([{ id: 'alert-1' }])
  })

  it('is dropped after it has expired', async () => {
    await startRemote()

    server.io.emit('cry:alert', createAlert('expired', -10_000))
    await sendAlert(createAlert('current'))

    expect(notifications.presented).toMatchObject([{ id: 'current' }])
  })

  it('is shown in the app while notifications are off', async () => {
    notifications.permission = 'denied'
    await startRemote()

    await sendAlert(createAlert('alert-1'))

    expect(useToastStore.getState().toast?.message).toBe('Crying in Nursery A')
  })
})

describe('Android’s service', () => {
  it('starts when another member turns cry alerts on', async () => {
    await startRemote()

    server.updateConfig({ cryAlertsEnabled: true })

    await waitUntil(() => service.isRunning)
    expect(service.isRunning).toBe(true)
  })

  it('runs only while a sound plays when cry alerts are off', async () => {
    await startRemote()
    server.dispatchOnHub({ type: 'play' })
    await waitUntil(() => service.isRunning)

    server.dispatchOnHub({ type: 'stop' })

    await waitUntil(() => !service.isRunning)
    expect(service.isRunning).toBe(false)
  })

  it('stops at sign-out', async () => {
    server.updateConfig({ cryAlertsEnabled: true })
    await startRemote()
    await waitUntil(() => service.isRunning)

    clearSession()

    expect(service.isRunning).toBe(false)
  })

  it('delivers alerts again after the connection was cut in the background', async () => {
    await startRemote()
    Object.assign(AppState, { currentState: 'background' })
    server.setReachable(false)
    await waitUntil(() => getConnectionStatus() !== 'connected')

    server.setReachable(true)
    await waitUntil(() => getConnectionStatus() === 'connected')
    await sendAlert(createAlert('alert-1'))

    expect(notifications.presented).toHaveLength(1)
  })

  it('warns when the phone stays disconnected while cry alerts are on', async () => {
    server.updateConfig({ cryAlertsEnabled: true })
    await startRemote()
    await waitUntil(() => service.isRunning)
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout')
    server.setReachable(false)
    await waitUntil(() => getConnectionStatus() !== 'connected')

    setTimeoutSpy.mock.calls.find(([, delayMs]) => delayMs === CONNECTION_WARNING_DELAY_MS)?.[0]()

    expect(notifications.presented).toMatchObject([{ title: 'Cry alerts can’t reach this phone' }])
  })
})

it('asks for the notification permission once cry alerts are on', async () => {
  notifications.permission = 'required'
  await startRemote()

  server.updateConfig({ cryAlertsEnabled: true })

  await waitUntil(() => notifications.permission !== 'required')
  expect(notifications.permission).toBe('granted')
})

it('asks for the notification permission once a sound plays', async () => {
  notifications.permission = 'required'
  await startRemote()

  server.dispatchOnHub({ type: 'play' })

  await waitUntil(() => notifications.permission !== 'required')
  expect(notifications.permission).toBe('granted')
})

describe('an iPhone', () => {
  const unregister = jest.fn(async () => {})
  const pushDelivery = { type: 'push', getDeviceToken: async () => 'ab12', unregister } as const

  it('registers its device token', async () => {
    const requests = stubApi({
      'PUT /push/device-token': () => Response.json({ isPushConfigured: true }),
    })

    await startRemote(pushDelivery)

    expect(requests).toContainEqual(expect.objectContaining({ body: { token: 'ab12' } }))
  })

  it('unregisters from pushes at sign-out', async () => {
    await startRemote(pushDelivery)

    clearSession()

    expect(unregister).toHaveBeenCalledTimes(1)
  })
})
