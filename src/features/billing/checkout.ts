import type { ProductId } from '@/api/generated/types.gen'
import type { Purchase } from '@/services/billing'

import { type BillingContext, deliverPurchase } from './deliver-purchase'
import type { NoticeKind } from './store-notices'

export type CheckoutRequest =
  | { type: 'purchase'; productId: ProductId; accountId: string }
  | { type: 'restore' }
  /** Sends a paid purchase to the server again. */
  | { type: 'confirm'; purchase: Purchase }

export type CheckoutResult = {
  status: 'delivered' | NoticeKind
  /** The purchase that the status is about, if the store reported one. */
  purchase?: Purchase
}

/** Of the results of a restore's purchases, the first status in this list is reported. */
const RESTORE_PRIORITY = [
  'unconfirmed',
  'delivered',
  'otherAccount',
  'pending',
  'rejected',
] as const

/** Never rejects: a failure of the store is a result too. */
export async function runCheckout(
  context: BillingContext,
  request: CheckoutRequest,
): Promise<CheckoutResult> {
  try {
    if (request.type === 'restore') return await restorePurchases(context)
    if (request.type === 'confirm') return await confirmPurchase(context, request.purchase)
    const result = await context.billing.purchase(request.productId, request.accountId)
    return result.status === 'purchased' ? await confirmPurchase(context, result.purchase) : result
  } catch (error) {
    context.reportError(error)
    return { status: request.type === 'restore' ? 'restoreFailed' : 'failed' }
  }
}

async function confirmPurchase(
  context: BillingContext,
  purchase: Purchase,
): Promise<CheckoutResult> {
  return { status: await deliverPurchase(context, purchase), purchase }
}

async function restorePurchases(context: BillingContext): Promise<CheckoutResult> {
  const purchases = await context.billing.restore()
  if (!purchases) return { status: 'restoreCancelled' }

  const results: CheckoutResult[] = []
  // In sequence, so that the last response holds the final plan.
  for (const purchase of purchases) results.push(await confirmPurchase(context, purchase))
  const [result] = RESTORE_PRIORITY.flatMap((status) =>
    results.filter((candidate) => candidate.status === status),
  )
  return result ?? { status: 'nothingToRestore' }
}
