import type { ProductId, Store } from '@/api/generated/types.gen'

/** `price` is the store's own text, in the user's currency. */
export type Product = { id: ProductId; price: string }

/** A paid purchase. Only the server can tell whether `receipt` is valid. */
export type Purchase = { id: string; productId: ProductId; receipt: string }

export type PurchaseResult =
  | { status: 'purchased'; purchase: Purchase }
  /** `pending`: waiting for a family organiser's approval or for a slow payment. */
  | { status: 'pending' | 'cancelled' | 'alreadyOwned' }

/** The device's app store. Every method rejects when the store fails. */
export type Billing = {
  store: Store
  /** The store's page where a subscription is cancelled. */
  subscriptionsUrl: string
  /** Leaves out the products that the store does not offer to this user. */
  getProducts: (productIds: readonly ProductId[]) => Promise<Product[]>
  /** The store signs `accountId` into the receipt, which binds the purchase to that account. */
  purchase: (productId: ProductId, accountId: string) => Promise<PurchaseResult>
  /** Returns what the store account owns, or null when the user cancels the store's sign-in. */
  restore: () => Promise<Purchase[] | null>
  getUnfinishedPurchases: () => Promise<Purchase[]>
  /** Tells the store that the purchase was delivered. Until then it stays unfinished. */
  finish: (purchase: Purchase) => Promise<void>
  /** Reports purchases that complete outside `purchase`. Returns the function that unsubscribes. */
  subscribe: (listener: (purchase: Purchase) => void) => () => void
}
