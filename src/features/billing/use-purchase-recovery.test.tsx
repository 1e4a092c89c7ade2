import { act, waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { hideToast, useToastStore } from '@/lib/toast'
import { startHubSession, startUserSession, useSessionStore } from '@/stores/session-store'

import { HUB_SESSION, USER_SESSION } from '../../../test/api-samples'
import { createFakeBilling, type FakeBilling } from '../../../test/fakes/billing'
import { renderWithProviders } from '../../../test/render-with-providers'
import { createErrorResponse } from '../../../test/stub-api'
import { stubBillingApi, VERIFY_ROUTE } from '../../../test/stub-billing-api'
import { usePurchaseRecovery } from './use-purchase-recovery'

const USER_ID = USER_SESSION.user.id

let billing: FakeBilling

function PurchaseRecovery() {
  usePurchaseRecovery()
  return null
}

const launchApp = () => renderWithProviders(<PurchaseRecovery />, { billing })
const waitForFinish = () => waitFor(() => expect(billing.unfinishedPurchases).toEqual([]))

beforeEach(() => {
  billing = createFakeBilling()
  hideToast()
  stubBillingApi()
  startUserSession(USER_SESSION)
})

it('delivers an interrupted purchase at launch', async () => {
  billing.addPurchase('credits_20', USER_ID)

  await launchApp()

  await waitForFinish()
  expect(useToastStore.getState().toast?.message).toBe('20 credits added')
})

it('delivers a purchase that is approved while the app is open', async () => {
  billing.outcome = 'pending'
  await billing.purchase('plus_lifetime', USER_ID)
  await launchApp()

  await act(() => billing.approvePendingPurchases())

  await waitForFinish()
  expect(useToastStore.getState().toast?.message).toBe('Tiptoe Plus is on')
})

it('delivers a purchase that was paid while the app was in the background', async () => {
  await launchApp()
  billing.addPurchase('credits_5', USER_ID)
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls

  await act(() => subscriptions.forEach(([, listener]) => listener('active')))

  await waitForFinish()
  expect(useToastStore.getState().toast?.message).toBe('5 credits added')
})

it('finishes a renewal without a message', async () => {
  billing.addPurchase('plus_monthly', USER_ID)

  await launchApp()

  await waitForFinish()
  expect(useToastStore.getState().toast).toBeNull()
})

it.each(['storeUnavailable', 'receiptInvalid', 'purchasePending'] as const)(
  'leaves a purchase unfinished after the refusal %s',
  async (code) => {
    const requests = stubBillingApi({ [VERIFY_ROUTE]: () => createErrorResponse(400, code) })
    const refusedPurchase = billing.addPurchase('credits_5', USER_ID)
    billing.addPurchase('credits_20', USER_ID)

    await launchApp()

    // Purchases are sent in sequence, so the first has been handled by then.
    await waitFor(() => expect(requests).toHaveLength(2))
    expect(billing.unfinishedPurchases).toContain(refusedPurchase)
  },
)

it('does not use the store on a Hub', async () => {
  const getUnfinishedPurchases = jest.spyOn(billing, 'getUnfinishedPurchases')
  useSessionStore.setState({ session: null })
  startHubSession(HUB_SESSION)

  await launchApp()

  expect(getUnfinishedPurchases).not.toHaveBeenCalled()
})
