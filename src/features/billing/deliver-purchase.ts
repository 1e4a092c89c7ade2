import type { QueryClient } from '@tanstack/react-query'

import { getErrorCode } from '@/api/api-error'
import {
  getAccountQueryKey,
  listNurseriesQueryKey,
} from '@/api/generated/@tanstack/react-query.gen'
import { verifyPurchase } from '@/api/generated/sdk.gen'
import type { Account, Plan } from '@/api/generated/types.gen'
import type { Purchase } from '@/services/billing'
import type { Services } from '@/services/services'

export type BillingContext = Pick<Services, 'billing' | 'reportError'> & {
  queryClient: QueryClient
}

/** `inactive`: expired or refunded. `unconfirmed`: paid, but the server has not answered. */
export type DeliveryStatus =
  'delivered' | 'inactive' | 'otherAccount' | 'pending' | 'rejected' | 'unconfirmed'

/** The server may wait for the store several times within one request. */
const VERIFY_TIMEOUT_MS = 20_000

/**
 * Has the server grant `purchase`, and only then finishes it. An unfinished purchase is offered
 * again by the store, so no failure loses it. Never rejects.
 */
export async function deliverPurchase(
  context: BillingContext,
  purchase: Purchase,
): Promise<DeliveryStatus> {
  const status = await requestGrant(context, purchase)
  const isRecorded = status === 'delivered' || status === 'inactive' || status === 'otherAccount'
  if (isRecorded) await context.billing.finish(purchase).catch(context.reportError)
  return status
}

export function getCachedPlan(queryClient: QueryClient): Plan | undefined {
  return queryClient.getQueryData<Account>(getAccountQueryKey())?.plan
}

async function requestGrant(
  { billing, queryClient }: BillingContext,
  { productId, receipt }: Purchase,
): Promise<DeliveryStatus> {
  try {
    const { data } = await verifyPurchase({
      body: { store: billing.store, productId, receipt },
      retry: 1,
      timeout: VERIFY_TIMEOUT_MS,
      throwOnError: true,
    })
    queryClient.setQueryData<Account>(
      getAccountQueryKey(),
      (account) => account && { ...account, plan: data.plan },
    )
    // Awaited, so that the screen that the user returns to has no padlocks left.
    await queryClient.invalidateQueries({ queryKey: listNurseriesQueryKey() })
    return data.isActive ? 'delivered' : 'inactive'
  } catch (error) {
    switch (getErrorCode(error)) {
      case 'purchaseOwnedByAnotherAccount':
        return 'otherAccount'
      case 'purchasePending':
        return 'pending'
      case 'receiptInvalid':
        return 'rejected'
      default:
        return 'unconfirmed'
    }
  }
}
