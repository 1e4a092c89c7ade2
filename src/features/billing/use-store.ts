import { useMutation, useQueryClient } from '@tanstack/react-query'

import type { Plan } from '@/api/generated/types.gen'
import { showToast } from '@/lib/toast'
import { useServices } from '@/services/services-context'

import { type CheckoutRequest, runCheckout } from './checkout'
import { getCachedPlan } from './deliver-purchase'
import { getSuccessMessage, type StoreState } from './store-model'
import { useOffer } from './use-offer'

export type PlanChange = { previousPlan: Plan | undefined; plan: Plan | undefined }

/** `onDelivered` is not called once the user has left the screen. */
export function useStore(onDelivered: (change: PlanChange) => void): StoreState {
  const { billing, reportError } = useServices()
  const queryClient = useQueryClient()
  const { account, offer, retry } = useOffer()
  const { data, variables, isPending, mutate } = useMutation({
    async mutationFn(request: CheckoutRequest) {
      const previousPlan = getCachedPlan(queryClient)
      const result = await runCheckout({ billing, reportError, queryClient }, request)
      return { ...result, previousPlan, plan: getCachedPlan(queryClient) }
    },
    onSuccess({ status, purchase }, { type }) {
      if (status !== 'delivered') return
      const isRestore = type === 'restore'
      showToast(
        isRestore ? 'Purchases restored' : getSuccessMessage(purchase?.productId),
        'success',
      )
    },
  })

  function startCheckout(request: CheckoutRequest) {
    if (isPending) return
    mutate(request, { onSuccess: (result) => result.status === 'delivered' && onDelivered(result) })
  }

  const plan = account?.plan
  // An approval or a later delivery changes the plan, which makes the notice stale.
  const isCurrent = data?.plan?.tier === plan?.tier && data?.plan?.credits === plan?.credits
  const lastNotice = data && data.status !== 'delivered' && isCurrent ? data.status : null
  const request = isPending ? variables : null

  return {
    plan,
    offer,
    notice: request?.type === 'confirm' ? 'unconfirmed' : lastNotice,
    activity: request && (request.type === 'purchase' ? request.productId : request.type),
    onPurchase: (productId) =>
      account && startCheckout({ type: 'purchase', productId, accountId: account.id }),
    onRestore: () => startCheckout({ type: 'restore' }),
    onConfirm: () => data?.purchase && startCheckout({ type: 'confirm', purchase: data.purchase }),
    onRetry: retry,
  }
}
