import type { QueryClient } from '@tanstack/react-query'
import { waitFor } from '@testing-library/react-native'

import { listNurseriesQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import { createQueryClient } from '@/api/query-client'
import { SAMPLE_HUB, SAMPLE_NURSERY, SAMPLE_PLAYBACK } from '@/remote/nursery-status.samples'
import type { QuickActionHost } from '@/services/quick-action-host'
import { applyHubStatus, applyPlaybackState, resetLiveNurseries } from '@/stores/live-nursery-store'
import { connectHttpClient } from '@/stores/restore-app-state'
import { clearSession, useSessionStore } from '@/stores/session-store'
import { useSettingsStore } from '@/stores/settings-store'

import { USER_SESSION } from '../../../test/api-samples'
import { createTestServices } from '../../../test/create-test-services'
import { createMemoryStorage } from '../../../test/fakes/memory-storage'
import { createFakeAndroidHost, createFakeAppleHost } from '../../../test/fakes/quick-action-hosts'
import { stubApi } from '../../../test/stub-api'
import { useQuickActionStore } from './quick-action-store'
import { startQuickActions } from './start-quick-actions'

const onAction = jest.fn()
const SECOND_NURSERY = { ...SAMPLE_NURSERY, id: 'nursery-2', name: 'Twins’ room' }

let queryClient: QueryClient
let secureStorage: ReturnType<typeof createMemoryStorage>
let stopQuickActions: () => void

function signIn(token: string) {
  useSessionStore.setState({ session: { ...USER_SESSION, kind: 'user', token, role: 'remote' } })
}

function stubTokenRoute() {
  return stubApi({
    'POST /auth/extension': ({ authorization }) =>
      Response.json({ token: `child of ${authorization}`, serverTime: new Date() }),
  })
}

async function startHost<Host extends QuickActionHost>(host: Host) {
  const services = createTestServices({ quickActionHost: host, secureStorage })
  stopQuickActions = await startQuickActions(services, queryClient, Promise.resolve(), onAction)
  return host
}

async function startAppleHost() {
  const host = await startHost(createFakeAppleHost())
  await waitFor(() => expect(host.shared).not.toBeNull())
  return { host, getSettings: () => JSON.parse(host.shared?.settings ?? '') }
}

beforeEach(() => {
  connectHttpClient('http://api.test')
  resetLiveNurseries()
  useSettingsStore.setState(useSettingsStore.getInitialState())
  useQuickActionStore.setState(useQuickActionStore.getInitialState())
  secureStorage = createMemoryStorage()
  queryClient = createQueryClient()
  queryClient.setQueryData(listNurseriesQueryKey(), [SAMPLE_NURSERY, SECOND_NURSERY])
  signIn('first')
  stubTokenRoute()
})

afterEach(() => {
  stopQuickActions()
  jest.restoreAllMocks()
})

it('shares the extension token and not the session token', async () => {
  const { host } = await startAppleHost()

  expect(host.shared?.token).toBe('child of Bearer first')
  expect(host.shared?.settings).not.toContain('Bearer first')
})

it('shares a new add-time step', async () => {
  const { getSettings } = await startAppleHost()

  useSettingsStore.setState({ addStepMin: 45 })

  expect(getSettings().addStepMin).toBe(45)
})

it('shares the Quick Timer routine of each Nursery', async () => {
  const { getSettings } = await startAppleHost()

  useSettingsStore.setState({ quickRoutineIds: { [SECOND_NURSERY.id]: 'routine-1' } })

  expect(getSettings().nurseries).toMatchObject([
    { quickRoutineId: null },
    { quickRoutineId: 'routine-1' },
  ])
})

it('returns to the first Nursery when the chosen one is gone', async () => {
  useQuickActionStore.setState({ chosenNurseryId: SECOND_NURSERY.id })
  const { getSettings } = await startAppleHost()

  queryClient.setQueryData(listNurseriesQueryKey(), [SAMPLE_NURSERY])

  expect(getSettings().defaultNurseryId).toBe(SAMPLE_NURSERY.id)
})

it('removes both tokens from the device on sign-out', async () => {
  const { host } = await startAppleHost()

  clearSession()

  expect(host.shared).toBeNull()
  expect(await secureStorage.getItem('quick-actions')).not.toContain('first')
})

it('replaces the extension token for the next session', async () => {
  const { host } = await startAppleHost()

  signIn('second')

  await waitFor(() => expect(host.shared?.token).toBe('child of Bearer second'))
})

it('shares the stored token after a launch without a network', async () => {
  await startAppleHost()
  stopQuickActions()
  const requests = stubApi({})

  const { host } = await startAppleHost()

  expect(host.shared?.token).toBe('child of Bearer first')
  expect(requests).toEqual([])
})

it('asks for the token again at the next heartbeat after a failure', async () => {
  const failedRequests = stubApi({})
  const host = await startHost(createFakeAppleHost())
  await waitFor(() => expect(failedRequests).toHaveLength(1))
  stubTokenRoute()

  await waitFor(() => {
    applyHubStatus(SAMPLE_NURSERY.id, SAMPLE_HUB)
    expect(host.shared).not.toBeNull()
  })
})

it('reloads the widgets for a change of playback, but not of volume', async () => {
  const { host } = await startAppleHost()

  applyPlaybackState(SAMPLE_NURSERY.id, SAMPLE_PLAYBACK)
  applyPlaybackState(SAMPLE_NURSERY.id, { ...SAMPLE_PLAYBACK, revision: 2, volume: 0.1 })

  expect(host.reloadWidgets).toHaveBeenCalledTimes(1)
})

it('offers the four launcher shortcuts on Android', async () => {
  const { surfaces } = await startHost(createFakeAndroidHost())

  await waitFor(() => expect(surfaces.shortcuts).toHaveLength(4))
  expect(surfaces.shortcuts.map(({ label }) => label)).toEqual([
    'Quick Timer',
    'Play',
    'Pause',
    'Add 15 min',
  ])
})

it('holds an Android tap until the stored session has been restored', async () => {
  await startAppleHost()
  stopQuickActions()
  clearSession()
  const requests = stubApi({})
  const host = createFakeAndroidHost()
  const restoration = Promise.resolve().then(() => signIn('first'))
  const services = createTestServices({ quickActionHost: host, secureStorage })

  const started = startQuickActions(services, queryClient, restoration, onAction)
  await host.sendRequest('pause')
  stopQuickActions = await started

  expect(requests).toContainEqual(
    expect.objectContaining({ route: `POST /nurseries/${SAMPLE_NURSERY.id}/commands` }),
  )
})

it.each([
  ['pause', 1],
  ['refresh', 0],
] as const)('reports an Android %s request as an action %i times', async (action, callCount) => {
  const host = await startHost(createFakeAndroidHost())

  await host.sendRequest(action)

  expect(onAction).toHaveBeenCalledTimes(callCount)
})
