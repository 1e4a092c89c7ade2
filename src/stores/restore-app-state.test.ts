import { waitFor } from '@testing-library/react-native'

import {
  listNurseriesOptions,
  listNurseriesQueryKey,
} from '@/api/generated/@tanstack/react-query.gen'
import { getAccount } from '@/api/generated/sdk.gen'
import { createQueryClient } from '@/api/query-client'
import type { Services } from '@/services/services'

import { HUB_SESSION, NURSERY, USER_SESSION } from '../../test/api-samples'
import { createTestServices } from '../../test/create-test-services'
import { createMemoryStorage } from '../../test/fakes/memory-storage'
import { createEmptyResponse, createErrorResponse, stubApi } from '../../test/stub-api'
import { setPendingInvite, usePendingInviteStore } from './pending-invite-store'
import { restoreAppState } from './restore-app-state'
import { useRevocationStore } from './revocation-store'
import {
  chooseRemoteRole,
  endSession,
  startHubSession,
  startUserSession,
  useSessionStore,
} from './session-store'
import { useSettingsStore } from './settings-store'
import { restoreStore } from './store-persistence'

let services: Services
let stopApp = () => {}

/** Starts the app as a new process would: with empty memory and the storage of `services`. */
async function launchApp() {
  stopApp()
  await restoreStore(useSessionStore, createMemoryStorage())
  await restoreStore(useSettingsStore, createMemoryStorage())
  await restoreStore(useRevocationStore, createMemoryStorage())
  useRevocationStore.setState(useRevocationStore.getInitialState())
  useSessionStore.setState(useSessionStore.getInitialState())
  useSettingsStore.setState(useSettingsStore.getInitialState())
  const queryClient = createQueryClient()
  stopApp = await restoreAppState(services, queryClient)
  return queryClient
}

async function waitForStoredCache(expectedText: string) {
  await waitFor(
    async () => expect(await services.storage.getItem('query-cache')).toContain(expectedText),
    { timeout: 10_000 },
  )
}

async function launchAppWithFetchedNurseries() {
  await launchApp()
  startUserSession(USER_SESSION)
  const queryClient = await launchApp()
  stubApi({ 'GET /nurseries': () => Response.json([NURSERY]) })
  await queryClient.fetchQuery(listNurseriesOptions())
  await waitForStoredCache(NURSERY.name)
  return queryClient
}

beforeEach(() => {
  jest.useFakeTimers()
  services = createTestServices()
})

describe('restoreAppState', () => {
  it('restores the session and its role', async () => {
    await launchApp()
    startUserSession(USER_SESSION)
    chooseRemoteRole()

    await launchApp()

    expect(useSessionStore.getState().session).toEqual({
      ...USER_SESSION,
      kind: 'user',
      role: 'remote',
    })
  })

  it('keeps the token in secure storage only', async () => {
    await launchApp()

    startUserSession(USER_SESSION)

    expect(await services.secureStorage.getItem('session')).toContain(USER_SESSION.token)
    expect(await services.storage.getItem('session')).toBeNull()
  })

  it('restores the settings', async () => {
    await launchApp()
    useSettingsStore.getState().setAddStepMin(45)

    await launchApp()

    expect(useSettingsStore.getState().addStepMin).toBe(45)
  })

  it('starts signed out when the stored data is corrupt', async () => {
    await services.secureStorage.setItem('session', '{"state":')
    await services.storage.setItem('query-cache', '{"clientState":')
    jest.spyOn(console, 'error').mockImplementation()
    jest.spyOn(console, 'warn').mockImplementation()

    await launchApp()

    expect(useSessionStore.getState().session).toBeNull()
  })

  it('reports a keychain that cannot be read', async () => {
    const error = new Error('The keychain is locked')
    jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(error)

    await launchApp()

    expect(services.reportError).toHaveBeenCalledWith(error)
  })

  it('restores the last fetched Nurseries after a refetch has failed', async () => {
    const queryClient = await launchAppWithFetchedNurseries()
    stubApi({})
    await queryClient.refetchQueries()
    await waitForStoredCache('"status":"error"')

    const restoredClient = await launchApp()

    expect(restoredClient.getQueryData(listNurseriesQueryKey())).toEqual([NURSERY])
  })

  it('clears the session and the fetched lists after a 401', async () => {
    const queryClient = await launchAppWithFetchedNurseries()
    stubApi({ 'GET /me': () => createErrorResponse(401, 'unauthenticated') })

    await getAccount()

    expect(useSessionStore.getState().session).toBeNull()
    expect(queryClient.getQueryData(listNurseriesQueryKey())).toBeUndefined()
    await waitForStoredCache('"queries":[]')
  })

  it("does not show one account's lists to the next", async () => {
    await launchAppWithFetchedNurseries()
    stopApp()
    startUserSession({ token: 'other-token', user: { ...USER_SESSION.user, id: 'user-2' } })

    const queryClient = await launchApp()

    expect(queryClient.getQueryData(listNurseriesQueryKey())).toBeUndefined()
  })

  it('keeps a Hub session after a 401, since a sound may be playing', async () => {
    await launchApp()
    startHubSession(HUB_SESSION)
    stubApi({ 'GET /me': () => createErrorResponse(401, 'unauthenticated') })

    await getAccount()

    expect(useSessionStore.getState().session?.kind).toBe('hub')
  })
})

describe('endSession', () => {
  it('forgets an invite link that was not opened in Join', async () => {
    await launchApp()
    setPendingInvite('ABCDEFGH')
    startUserSession(USER_SESSION)
    stubApi({})

    endSession()

    expect(usePendingInviteStore.getState().code).toBeNull()
  })

  it("forgets the account's Quick Timer choices", async () => {
    await launchApp()
    startUserSession(USER_SESSION)
    await useSettingsStore.getState().setQuickRoutineId(NURSERY.id, 'routine-1')
    stubApi({})

    endSession()

    expect(await services.storage.getItem('settings')).not.toContain(NURSERY.id)
  })

  it('revokes the token on the server', async () => {
    await launchApp()
    startUserSession(USER_SESSION)
    const requests = stubApi({ 'POST /auth/sign-out': createEmptyResponse })

    endSession()

    await waitFor(() => expect(requests[0]?.authorization).toBe('Bearer user-token'))
  })

  it('signs out while the server is unreachable', async () => {
    await launchApp()
    startUserSession(USER_SESSION)
    stubApi({})

    endSession()

    expect(useSessionStore.getState().session).toBeNull()
  })
})

describe('a sign-out while the server is unreachable', () => {
  beforeEach(async () => {
    await launchApp()
    startUserSession(USER_SESSION)
    stubApi({})
    endSession()
    await jest.advanceTimersByTimeAsync(1000)
  })

  it('is sent at the next launch', async () => {
    const requests = stubApi({ 'POST /auth/sign-out': createEmptyResponse })

    await launchApp()

    await waitFor(() => expect(requests[0]?.authorization).toBe('Bearer user-token'))
  })

  it.each([
    ['ends', createEmptyResponse],
    ['no longer knows', () => createErrorResponse(401, 'unauthenticated')],
  ])('is repeated until the server %s the session', async (_, respond) => {
    const requests = stubApi({ 'POST /auth/sign-out': respond })

    await jest.advanceTimersByTimeAsync(180_000)

    expect(requests).toMatchObject([{ authorization: 'Bearer user-token' }])
    expect(await services.secureStorage.getItem('revocations')).not.toContain('user-token')
  })
})
