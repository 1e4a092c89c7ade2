import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'
import { AccessibilityInfo, Linking } from 'react-native'

import { hideToast, useToastStore } from '@/lib/toast'
import { showPlanLimit } from '@/remote/plan-limit'
import type { Services } from '@/services/services'

import { USER_SESSION } from '../../../test/api-samples'
import { createFakeBilling, type FakeBilling } from '../../../test/fakes/billing'
import { createFakeDialogs } from '../../../test/fakes/dialogs'
import { renderWithProviders } from '../../../test/render-with-providers'
import { createErrorResponse } from '../../../test/stub-api'
import { stubBillingApi, VERIFY_ROUTE } from '../../../test/stub-billing-api'
import { CreditPacksContainer } from './CreditPacksContainer'
import { StoreContainer } from './StoreContainer'

jest.mock('expo-router', () => ({
  router: { push: jest.fn(), back: jest.fn(), canGoBack: () => true },
}))

const USER_ID = USER_SESSION.user.id
const FAILING_VERIFY = { [VERIFY_ROUTE]: () => createErrorResponse(502, 'storeUnavailable') }

let billing: FakeBilling

async function renderStore(element = <StoreContainer />, services: Partial<Services> = {}) {
  const result = await renderWithProviders(element, { billing, ...services })
  await waitFor(() => expect(result.queryClient.isFetching()).toBe(0))
  return result
}

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }))
}

const waitForReturn = () => waitFor(() => expect(router.back).toHaveBeenCalledTimes(1))

beforeEach(() => {
  billing = createFakeBilling()
  hideToast()
  stubBillingApi()
})

afterEach(() => jest.restoreAllMocks())

describe('the offer', () => {
  it('states the renewal terms with the store’s price', async () => {
    await renderStore()

    expect(await screen.findByText(/renews automatically at \$2\.99 a month/)).toBeOnTheScreen()
  })

  it('opens the configured privacy policy', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue()
    await renderStore()

    await fireEvent.press(screen.getByRole('link', { name: 'Privacy' }))

    expect(openUrl).toHaveBeenCalledWith('https://example.com/privacy')
  })

  it('reports a link that cannot be opened', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found.'))
    await renderStore()

    await fireEvent.press(screen.getByRole('link', { name: 'Terms' }))

    expect(useToastStore.getState().toast?.message).toMatch(/^Couldn’t open/)
  })

  it('sells nothing that the server could not verify', async () => {
    stubBillingApi({ 'GET /entitlements/stores': () => Response.json(['googlePlay']) })

    await renderStore()

    expect(await screen.findByText('The Store isn’t available')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^Get/ })).toBeNull()
  })

  it('loads the prices on retry after the store was unavailable', async () => {
    billing.outcome = 'unavailable'
    await renderStore()
    billing.outcome = 'purchased'

    await pressButton('Try again')

    expect(await screen.findByText('$29.99')).toBeOnTheScreen()
  })

  it('offers a subscriber only Lifetime', async () => {
    stubBillingApi({}, { tier: 'monthly' })

    await renderStore()

    expect(await screen.findByRole('radio')).toHaveAccessibleName(/^Lifetime/)
  })

  it('offers a Lifetime owner no plan', async () => {
    stubBillingApi({}, { tier: 'lifetime' })

    await renderStore()

    expect(await screen.findByText('You have Tiptoe Plus')).toBeOnTheScreen()
    expect(screen.queryByRole('radio')).toBeNull()
  })
})

describe('a purchase', () => {
  it('binds the selected product to the account', async () => {
    const purchase = jest.spyOn(billing, 'purchase')
    await renderStore()
    await fireEvent.press(await screen.findByRole('radio', { name: /^Monthly/ }))

    await pressButton('Get Monthly')

    await waitForReturn()
    expect(purchase.mock.calls).toEqual([['plus_monthly', USER_ID]])
  })

  it('is finished once the server has granted it', async () => {
    await renderStore()

    await pressButton('Get Lifetime')

    await waitForReturn()
    expect(billing.unfinishedPurchases).toEqual([])
  })

  it('resumes what the padlock interrupted', async () => {
    const onUnlocked = jest.fn()
    showPlanLimit('allNight', 'owner', onUnlocked)
    await renderStore(<StoreContainer feature="allNight" />)

    await pressButton('Get Lifetime')

    await waitFor(() => expect(onUnlocked).toHaveBeenCalledTimes(1))
  })

  it('does not resume an abandoned padlock when the Store was opened directly', async () => {
    const onUnlocked = jest.fn()
    showPlanLimit('allNight', 'owner', onUnlocked)
    await renderStore()

    await pressButton('Get Lifetime')

    await waitForReturn()
    expect(onUnlocked).not.toHaveBeenCalled()
  })

  it('stays unfinished and blocks a second one while the server has not granted it', async () => {
    stubBillingApi(FAILING_VERIFY)
    await renderStore()

    await pressButton('Get Lifetime')

    await screen.findByText('Your purchase is safe')
    expect(billing.unfinishedPurchases).toHaveLength(1)
    expect(screen.getByRole('button', { name: 'Get Lifetime' })).toBeDisabled()
  })

  it('is delivered on retry without a second charge', async () => {
    const purchase = jest.spyOn(billing, 'purchase')
    stubBillingApi(FAILING_VERIFY)
    await renderStore()
    await pressButton('Get Lifetime')
    await screen.findByText('Your purchase is safe')
    stubBillingApi()

    await pressButton('Try again')

    await waitForReturn()
    expect(purchase).toHaveBeenCalledTimes(1)
  })

  it('succeeds although the store fails to finish it', async () => {
    jest.spyOn(billing, 'finish').mockRejectedValue(new Error('Service disconnected'))
    await renderStore()

    await pressButton('Get Lifetime')

    await waitForReturn()
    expect(useToastStore.getState().toast?.message).toBe('Tiptoe Plus is on')
  })

  it.each([
    ['pending', 'Waiting for approval'],
    ['cancelled', 'Purchase canceled'],
    ['failed', 'The purchase didn’t go through'],
    ['alreadyOwned', 'You already own this'],
  ] as const)('explains the outcome %s and stays in the Store', async (outcome, title) => {
    await renderStore()
    billing.outcome = outcome

    await pressButton('Get Lifetime')

    expect(await screen.findByText(title)).toBeOnTheScreen()
    expect(router.back).not.toHaveBeenCalled()
  })

  it('announces a failure', async () => {
    await renderStore()
    billing.outcome = 'failed'

    await pressButton('Get Lifetime')

    await screen.findByText('The purchase didn’t go through')
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^The purchase didn’t go through/),
    )
  })

  it('stops waiting for approval once the plan has changed', async () => {
    const { queryClient } = await renderStore()
    billing.outcome = 'pending'
    await pressButton('Get Lifetime')
    await screen.findByText('Waiting for approval')
    stubBillingApi({}, { tier: 'lifetime' })

    await act(() => queryClient.invalidateQueries())

    await screen.findByText('You have Tiptoe Plus')
    expect(screen.queryByText('Waiting for approval')).toBeNull()
  })

  it('of Lifetime reminds a subscriber to cancel Monthly', async () => {
    const dialogs = createFakeDialogs(false)
    stubBillingApi({}, { tier: 'monthly' })
    await renderStore(<StoreContainer />, { dialogs })

    await pressButton('Get Lifetime')

    await waitFor(() => expect(dialogs.requests).toMatchObject([{ title: 'Cancel Monthly' }]))
  })

  it('of a credit pack names the credits and returns', async () => {
    await renderStore(<CreditPacksContainer />)

    await pressButton('Buy 20 credits for $5.99')

    await waitForReturn()
    expect(useToastStore.getState().toast?.message).toBe('20 credits added')
  })
})

describe('Restore', () => {
  it('sends the owned purchase to the server', async () => {
    const requests = stubBillingApi()
    const { receipt } = billing.addPurchase('plus_lifetime', USER_ID)
    await renderStore()

    await pressButton('Restore purchases')

    await waitForReturn()
    expect(requests.filter(({ route }) => route === VERIFY_ROUTE)).toMatchObject([
      { body: { store: 'appStore', productId: 'plus_lifetime', receipt } },
    ])
  })

  it('says when there is nothing to restore', async () => {
    await renderStore()

    await pressButton('Restore purchases')

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen()
  })

  it('does not claim that nothing is owned when the store fails', async () => {
    await renderStore()
    billing.outcome = 'failed'

    await pressButton('Restore purchases')

    expect(await screen.findByText('Couldn’t restore purchases')).toBeOnTheScreen()
  })

  it('explains a purchase of another account', async () => {
    stubBillingApi({
      [VERIFY_ROUTE]: () => createErrorResponse(409, 'purchaseOwnedByAnotherAccount'),
    })
    billing.addPurchase('plus_lifetime', 'user-2')
    await renderStore()

    await pressButton('Restore purchases')

    expect(await screen.findByText('Bought with another Tiptoe account')).toBeOnTheScreen()
  })
})
