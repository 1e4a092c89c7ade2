import { randomUUID } from 'expo-crypto'

import type { ProductId } from '@/api/generated/types.gen'
import type { Billing, Purchase, PurchaseResult } from '@/services/billing'

const PRICES: Record<ProductId, string> = {
  plus_monthly: '$2.99',
  plus_lifetime: '$29.99',
  credits_5: '$1.99',
  credits_20: '$5.99',
  credits_50: '$11.99',
}

export type FakeBilling = Billing & {
  /** How the following calls end. `unavailable` also fails `getProducts`. */
  outcome: PurchaseResult['status'] | 'failed' | 'unavailable'
  unfinishedPurchases: Purchase[]
  /** Adds a paid, unfinished purchase without telling the app. */
  addPurchase: (productId: ProductId, accountId: string) => Purchase
  /** Completes the purchases that ended as `pending`, and tells the subscribers. */
  approvePendingPurchases: () => void
}

/** A store with canned products. Only the development server accepts its receipts. */
export function createFakeBilling(): FakeBilling {
  const listeners = new Set<(purchase: Purchase) => void>()
  const pendingOrders: [ProductId, string][] = []
  const ownedPlans: Purchase[] = []

  function throwIfFailing() {
    if (billing.outcome === 'failed' || billing.outcome === 'unavailable') {
      throw new Error(`The fake store's outcome is '${billing.outcome}'.`)
    }
    return billing.outcome
  }

  const billing: FakeBilling = {
    store: 'appStore',
    subscriptionsUrl: 'https://example.com/subscriptions',
    outcome: 'purchased',
    unfinishedPurchases: [],

    addPurchase(productId, accountId) {
      const id = randomUUID()
      const purchase = { id, productId, receipt: JSON.stringify({ transactionId: id, accountId }) }
      billing.unfinishedPurchases = [...billing.unfinishedPurchases, purchase]
      if (productId.startsWith('plus_')) ownedPlans.push(purchase)
      return purchase
    },

    approvePendingPurchases() {
      for (const order of pendingOrders.splice(0)) {
        const purchase = billing.addPurchase(...order)
        listeners.forEach((listener) => listener(purchase))
      }
    },

    async getProducts(productIds) {
      if (billing.outcome === 'unavailable') throwIfFailing()
      return productIds.map((id) => ({ id, price: PRICES[id] }))
    },

    async purchase(productId, accountId) {
      const status = throwIfFailing()
      if (status === 'purchased') {
        return { status, purchase: billing.addPurchase(productId, accountId) }
      }
      if (status === 'pending') pendingOrders.push([productId, accountId])
      return { status }
    },

    restore: async () => (throwIfFailing() === 'cancelled' ? null : [...ownedPlans]),

    getUnfinishedPurchases: async () => billing.unfinishedPurchases,

    async finish({ id }) {
      billing.unfinishedPurchases = billing.unfinishedPurchases.filter((other) => other.id !== id)
    },

    subscribe(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
  return billing
}
