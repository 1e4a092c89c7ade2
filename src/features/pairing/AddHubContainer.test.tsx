import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { router, usePreventRemove } from 'expo-router'
import { AccessibilityInfo } from 'react-native'

import { ERROR_MESSAGES } from '@/api/error-messages'
import { listNurseriesQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import type { ClaimStatus } from '@/api/generated/types.gen'

import { NURSERY } from '../../../test/api-samples'
import { renderWithProviders } from '../../../test/render-with-providers'
import { createErrorResponse, stubApi } from '../../../test/stub-api'
import { AddHubContainer } from './AddHubContainer'
import { ReplaceHubContainer } from './ReplaceHubContainer'

jest.mock('expo-router', () => ({
  router: { dismissTo: jest.fn(), push: jest.fn() },
  useNavigation: jest.fn(),
  usePreventRemove: jest.fn(),
}))

const CLAIM_ROUTE = 'POST /pair/claim'
const POLL_ROUTE = 'GET /pair/claims/claim-1'

function createClaimHandler(status: ClaimStatus) {
  return () =>
    Response.json({ status, claimId: 'claim-1', nursery: status === 'linked' ? NURSERY : null })
}

async function submitForm(code = '4827', name = 'Nursery A') {
  const { queryClient } = await renderWithProviders(<AddHubContainer />)
  queryClient.setQueryData(listNurseriesQueryKey(), [])
  await fireEvent.changeText(screen.getByLabelText('Pairing code'), code)
  await fireEvent.changeText(screen.getByLabelText('Nursery name'), name)
  await fireEvent.press(screen.getByRole('button', { name: 'Pair Hub' }))
  return queryClient
}

function waitForNurseryList() {
  return waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/nurseries'))
}

beforeEach(() => jest.useFakeTimers())

describe('Add Hub', () => {
  it('returns to a refreshed Nursery List once linked', async () => {
    stubApi({ [CLAIM_ROUTE]: createClaimHandler('linked') })

    const queryClient = await submitForm()

    await waitForNurseryList()
    expect(queryClient.getQueryState(listNurseriesQueryKey())?.isInvalidated).toBe(true)
  })

  it.each([' 48 27 ', '48-27', '４８２７', '٤٨٢٧'])('reads the code %j as 4827', async (code) => {
    const requests = stubApi({ [CLAIM_ROUTE]: createClaimHandler('linked') })

    await submitForm(code)

    await waitForNurseryList()
    expect(requests[0]?.body).toMatchObject({ code: '4827' })
  })

  it.each(['👨‍👩‍👧', 'e\u0301'])('sends a name of 30 times %j whole', async (character) => {
    const requests = stubApi({ [CLAIM_ROUTE]: createClaimHandler('linked') })

    await submitForm('4827', character.repeat(30))

    await waitForNurseryList()
    expect(requests[0]?.body).toMatchObject({ name: character.repeat(30) })
  })

  it('repeats a claim whose response was lost', async () => {
    const handler = jest
      .fn(async () => createClaimHandler('linked')())
      .mockRejectedValueOnce(new TypeError('Network request failed'))
    stubApi({ [CLAIM_ROUTE]: handler })

    await submitForm()

    await waitForNurseryList()
    expect(handler).toHaveBeenCalledTimes(2)
  })

  it('guards a typed name against leaving the screen', async () => {
    await renderWithProviders(<AddHubContainer />)

    await fireEvent.changeText(screen.getByLabelText('Nursery name'), 'Attic')

    expect(usePreventRemove).toHaveBeenLastCalledWith(true, expect.any(Function))
  })

  it('lifts the guard once linked', async () => {
    stubApi({ [CLAIM_ROUTE]: createClaimHandler('linked') })

    await submitForm()

    await waitForNurseryList()
    expect(usePreventRemove).toHaveBeenLastCalledWith(false, expect.any(Function))
  })

  it('announces the error of a field', async () => {
    await submitForm('48')

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Enter the 4 digits shown on the Hub.',
    )
  })

  it('points out missing input without a request', async () => {
    const requests = stubApi({})

    await submitForm('48', '  ')

    expect(screen.getByText('Enter the 4 digits shown on the Hub.')).toBeOnTheScreen()
    expect(screen.getByText('Give this Nursery a name.')).toBeOnTheScreen()
    expect(requests).toEqual([])
  })

  it('explains a name that the server rejects', async () => {
    stubApi({
      [CLAIM_ROUTE]: () => createErrorResponse(422, 'invalidRequest', { 'body.name': 'too long' }),
    })

    await submitForm('4827', 'a'.repeat(31))

    expect(await screen.findByText('Use a name of 1 to 30 characters.')).toBeOnTheScreen()
  })

  it.each([
    'pairingCodeInvalid',
    'pairingCodeExpired',
    'pairingClaimPending',
    'nurseryLimitReached',
    'rateLimited',
  ] as const)('explains %s and keeps the input', async (errorCode) => {
    stubApi({ [CLAIM_ROUTE]: () => createErrorResponse(409, errorCode) })

    await submitForm()

    expect(await screen.findByText(ERROR_MESSAGES[errorCode])).toBeOnTheScreen()
    expect(screen.getByLabelText('Nursery name')).toHaveDisplayValue('Nursery A')
  })

  it('leads to the Store at the free plan’s limit', async () => {
    stubApi({
      [CLAIM_ROUTE]: () => createErrorResponse(403, 'nurseryLimitReached', { maxNurseryCount: 1 }),
    })
    await submitForm()

    await fireEvent.press(await screen.findByRole('button', { name: 'Get Plus' }))

    expect(router.push).toHaveBeenCalledWith({
      pathname: '/store',
      params: { feature: 'extraNursery' },
    })
  })

  it('offers no purchase at the paid plan’s limit', async () => {
    stubApi({
      [CLAIM_ROUTE]: () => createErrorResponse(403, 'nurseryLimitReached', { maxNurseryCount: 5 }),
    })

    await submitForm()

    await screen.findByText(ERROR_MESSAGES.nurseryLimitReached)
    expect(screen.queryByRole('button', { name: 'Get Plus' })).toBeNull()
  })

  it('pairs a new Hub to an existing Nursery', async () => {
    const requests = stubApi({
      'GET /nurseries': () => Response.json([{ ...NURSERY, hasHub: false }]),
      [CLAIM_ROUTE]: createClaimHandler('linked'),
    })
    await renderWithProviders(<ReplaceHubContainer nurseryId={NURSERY.id} />)

    await fireEvent.changeText(await screen.findByLabelText('Pairing code'), '4827')
    await fireEvent.press(screen.getByRole('button', { name: 'Pair Hub' }))

    await waitForNurseryList()
    expect(requests[1]?.body).toEqual({ code: '4827', name: NURSERY.name, nurseryId: NURSERY.id })
  })

  it('says so when the existing Nursery is gone', async () => {
    stubApi({ 'GET /nurseries': () => Response.json([]) })

    await renderWithProviders(<ReplaceHubContainer nurseryId={NURSERY.id} />)

    expect(await screen.findByText(ERROR_MESSAGES.nurseryNotFound)).toBeOnTheScreen()
  })
})

describe('a claim that awaits confirmation', () => {
  const claimHandlers = { [CLAIM_ROUTE]: createClaimHandler('awaitingConfirmation') }

  it('finishes when the Hub approves', async () => {
    stubApi({ ...claimHandlers, [POLL_ROUTE]: createClaimHandler('awaitingConfirmation') })
    await submitForm()
    await screen.findByText('Confirm on the Hub')

    stubApi({ [POLL_ROUTE]: createClaimHandler('linked') })
    await act(() => jest.advanceTimersByTimeAsync(2000))

    await waitForNurseryList()
  })

  it.each([
    ['declined', /The Hub declined/],
    ['expired', /Nobody confirmed/],
  ] as const)('returns to the form when it is %s', async (status, expectedMessage) => {
    stubApi({ ...claimHandlers, [POLL_ROUTE]: createClaimHandler(status) })

    await submitForm()

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
  })

  it('announces a lost connection', async () => {
    stubApi(claimHandlers)

    await submitForm()

    await screen.findByText('Not connected. Still trying')
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Not connected. Still trying',
    )
  })

  it('keeps checking while the server is unreachable', async () => {
    stubApi(claimHandlers)
    await submitForm()
    await screen.findByText('Not connected. Still trying')

    stubApi({ [POLL_ROUTE]: createClaimHandler('linked') })
    await act(() => jest.advanceTimersByTimeAsync(2000))

    await waitForNurseryList()
  })
})
