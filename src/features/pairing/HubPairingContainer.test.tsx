import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import type { HubRuntime } from '@/hub/hub-runtime'
import { HubRuntimeContext } from '@/hub/hub-runtime-context'
import { createHubStore, type HubState } from '@/stores/hub-store'
import { startHubSession, useSessionStore } from '@/stores/session-store'

import { HUB_SESSION } from '../../../test/api-samples'
import { renderWithProviders } from '../../../test/render-with-providers'
import {
  createEmptyResponse,
  createErrorResponse,
  stubApi,
  type StubRequest,
} from '../../../test/stub-api'
import { HubPairingContainer } from './HubPairingContainer'

let mockRandomValue: number
jest.mock('expo-crypto', () => ({ getRandomValues: () => [mockRandomValue++] }))

const DECISION_ROUTE = 'POST /pair/claims/claim-1/decision'
const PAIRING_REQUEST = {
  claimId: 'claim-1',
  nurseryName: 'Nursery A',
  claimantName: 'parent',
  expiresAt: '2001-01-01T00:02:00Z',
}

/** The server's clock is years from the device's. */
function acceptCode({ body }: StubRequest) {
  const times = { serverTime: '2001-01-01T00:00:00Z', expiresAt: '2001-01-01T00:10:00Z' }
  return Response.json({ ...(body as object), ...times })
}

async function renderPairing(state: Partial<HubState> = {}) {
  const store = createHubStore()
  store.setState({ connection: 'online', ...state })
  const runtime = { store, clearPairingRequest: () => store.setState({ pairingRequest: null }) }
  await renderWithProviders(
    <HubRuntimeContext value={runtime as HubRuntime}>
      <HubPairingContainer />
    </HubRuntimeContext>,
  )
  return store
}

async function renderPairingRequest() {
  const store = await renderPairing()
  await screen.findByLabelText('Pairing code 0 0 4 2')
  await act(() => store.setState({ pairingRequest: PAIRING_REQUEST }))
  return store
}

function pressButton(name: string) {
  return fireEvent.press(screen.getByRole('button', { name }))
}

beforeEach(() => {
  jest.useFakeTimers()
  mockRandomValue = 70_042
})

describe('Hub Pairing', () => {
  it('shows a code with ten minutes left, whatever the device clock says', async () => {
    stubApi({ 'POST /pair/code': acceptCode })

    await renderPairing()

    expect(await screen.findByLabelText('Pairing code 0 0 4 2')).toBeOnTheScreen()
    expect(screen.getByText('New code in 10:00')).toBeOnTheScreen()
  })

  it('announces the code digit by digit', async () => {
    stubApi({ 'POST /pair/code': acceptCode })

    await renderPairing()

    await screen.findByLabelText('Pairing code 0 0 4 2')
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Pairing code 0 0 4 2',
    )
  })

  it('renews the code when it expires', async () => {
    stubApi({ 'POST /pair/code': acceptCode })
    await renderPairing()
    await screen.findByLabelText('Pairing code 0 0 4 2')

    await act(() => jest.advanceTimersByTime(601_000))

    expect(await screen.findByLabelText('Pairing code 0 0 4 3')).toBeOnTheScreen()
  })

  it('proposes another code after a collision', async () => {
    const handler = jest
      .fn(acceptCode)
      .mockReturnValueOnce(createErrorResponse(409, 'pairingCodeTaken'))
    stubApi({ 'POST /pair/code': handler })

    await renderPairing()

    expect(await screen.findByLabelText('Pairing code 0 0 4 3')).toBeOnTheScreen()
  })

  it('hides the code while disconnected', async () => {
    stubApi({ 'POST /pair/code': acceptCode })
    const store = await renderPairing()
    await screen.findByLabelText('Pairing code 0 0 4 2')

    await act(() => store.setState({ connection: 'offline' }))

    expect(screen.queryByLabelText(/Pairing code/)).toBeNull()
    expect(screen.getByText('Not connected')).toBeOnTheScreen()
  })

  it('shows the same code after a reconnection', async () => {
    stubApi({ 'POST /pair/code': acceptCode })
    const store = await renderPairing()
    await screen.findByLabelText('Pairing code 0 0 4 2')
    await act(() => store.setState({ connection: 'offline' }))

    await act(() => store.setState({ connection: 'online' }))

    expect(screen.getByLabelText('Pairing code 0 0 4 2')).toBeOnTheScreen()
  })

  it('retries automatically once a rate limit has ended', async () => {
    const refusal = createErrorResponse(429, 'rateLimited', { retryAfterSec: 60 })
    const requests = stubApi({
      'POST /pair/code': jest.fn(acceptCode).mockReturnValueOnce(refusal),
    })
    await renderPairing()
    await screen.findByText(/Too many tries/)

    await act(() => jest.advanceTimersByTime(55_000))
    const earlyRequestCount = requests.length
    await act(() => jest.advanceTimersByTime(5000))

    expect(earlyRequestCount).toBe(1)
    expect(await screen.findByLabelText('Pairing code 0 0 4 3')).toBeOnTheScreen()
  })

  it('ends the Hub session for use as a Remote', async () => {
    stubApi({})
    startHubSession(HUB_SESSION)
    await renderPairing({ connection: 'offline' })

    await pressButton('Use as Remote instead')

    expect(useSessionStore.getState().session).toBeNull()
  })
})

describe('a claim from another network', () => {
  it('is approved with one tap', async () => {
    const requests = stubApi({
      'POST /pair/code': acceptCode,
      [DECISION_ROUTE]: createEmptyResponse,
    })
    await renderPairingRequest()

    await pressButton('Pair')

    await waitFor(() =>
      expect(requests[1]).toMatchObject({ route: DECISION_ROUTE, body: { isApproved: true } }),
    )
  })

  it('leads to a new code when declined', async () => {
    const requests = stubApi({
      'POST /pair/code': acceptCode,
      [DECISION_ROUTE]: createEmptyResponse,
    })
    await renderPairingRequest()

    await pressButton('Don’t pair')

    expect(await screen.findByLabelText('Pairing code 0 0 4 3')).toBeOnTheScreen()
    expect(requests[1]?.body).toEqual({ isApproved: false })
  })

  it('stays open when the answer does not reach the server', async () => {
    stubApi({ 'POST /pair/code': acceptCode })
    await renderPairingRequest()

    await pressButton('Pair')

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Pair' })).toBeEnabled()
  })

  it('closes when the server says that it has ended', async () => {
    stubApi({
      'POST /pair/code': acceptCode,
      [DECISION_ROUTE]: () => createErrorResponse(409, 'pairingClaimClosed'),
    })
    await renderPairingRequest()

    await pressButton('Pair')

    expect(await screen.findByLabelText(/Pairing code/)).toBeOnTheScreen()
  })
})
