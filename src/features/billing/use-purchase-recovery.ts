import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { AppState } from 'react-native'

import { showToast } from '@/lib/toast'
import type { Purchase } from '@/services/billing'
import { useServices } from '@/services/services-context'
import { useSessionStore } from '@/stores/session-store'

import { type BillingContext, deliverPurchase, getCachedPlan } from './deliver-purchase'
import { getSuccessMessage } from './store-model'

/** Delivers interrupted, approved and renewed purchases while a user is signed in. */
export function usePurchaseRecovery(): void {
  const { billing, reportError } = useServices()
  const queryClient = useQueryClient()
  const userId = useSessionStore(({ session }) => session?.kind === 'user' && session.user.id)

  useEffect(() => {
    if (!userId) return
    const context = { billing, reportError, queryClient }
    const unsubscribe = billing.subscribe((purchase) => void recoverPurchase(context, purchase))
    // Google Play announces nothing that was paid while the app was in the background.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void recoverUnfinishedPurchases(context)
    })
    void recoverUnfinishedPurchases(context)
    return () => {
      unsubscribe()
      appStateSubscription.remove()
    }
  }, [billing, queryClient, reportError, userId])
}

async function recoverUnfinishedPurchases(context: BillingContext): Promise<void> {
  // A device that is offline or has no store fails here at every launch, which is no fault.
  const purchases = await context.billing.getUnfinishedPurchases().catch(() => [])
  for (const purchase of purchases) await recoverPurchase(context, purchase)
}

async function recoverPurchase(context: BillingContext, purchase: Purchase): Promise<void> {
  const mayBeRenewal =
    purchase.productId === 'plus_monthly' && getCachedPlan(context.queryClient)?.tier !== 'free'
  const status = await deliverPurchase(context, purchase)
  if (status === 'delivered' && !mayBeRenewal) {
    showToast(getSuccessMessage(purchase.productId), 'success')
  }
}
