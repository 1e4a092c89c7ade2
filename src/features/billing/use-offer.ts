import { useQuery } from '@tanstack/react-query'

import { ERROR_MESSAGES, getErrorMessage } from '@/api/error-messages'
import { getAccountOptions, listStoresOptions } from '@/api/generated/@tanstack/react-query.gen'
import type { Account } from '@/api/generated/types.gen'
import { useServices } from '@/services/services-context'

import { type Offer, PRODUCT_IDS } from './store-model'

const STORE_FAILURE_MESSAGE = 'Check your connection and that you’re signed in to the store.'

type OfferQuery = { account: Account | undefined; offer: Offer; retry: () => void }

/** Offers nothing unless the server is reachable and can verify this store's receipts. */
export function useOffer(): OfferQuery {
  const { billing } = useServices()
  const account = useQuery(getAccountOptions())
  const stores = useQuery(listStoresOptions())
  const products = useQuery({
    queryKey: ['storeProducts'],
    queryFn: () => billing.getProducts(PRODUCT_IDS),
  })
  const queries = [account, stores, products]

  function findFailureMessage(): string | null {
    const serverError = stores.error ?? account.error
    if (serverError) return getErrorMessage(serverError)
    if (products.isError) return STORE_FAILURE_MESSAGE
    const isUnsupported = stores.data?.includes(billing.store) === false
    return isUnsupported || products.data?.length === 0 ? ERROR_MESSAGES.storeNotConfigured : null
  }

  function getOffer(): Offer {
    const message = findFailureMessage()
    if (message) {
      const isRetrying = queries.some(({ isFetching }) => isFetching)
      return { status: 'unavailable', message, isRetrying }
    }
    if (!account.data || !stores.data || !products.data) return { status: 'loading' }
    const prices = Object.fromEntries(products.data.map(({ id, price }) => [id, price]))
    return { status: 'ready', prices }
  }

  return {
    account: account.data,
    offer: getOffer(),
    retry: () => queries.forEach(({ refetch }) => void refetch()),
  }
}
