import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'

import { listNurseriesOptions } from '@/api/generated/@tanstack/react-query.gen'
import { openUrl } from '@/remote/open-url'
import { type LockedFeature, resumeLockedAction } from '@/remote/plan-limit'
import { useServices } from '@/services/services-context'

import { leaveStore } from './leave-store'
import { StoreView } from './StoreView'
import { type PlanChange, useStore } from './use-store'

/** `feature` is the padlock that led here, if one did. */
export function StoreContainer({ feature }: { feature?: LockedFeature }) {
  const { billing, dialogs, legalUrls } = useServices()
  const store = useStore(handleDelivered)
  const { data: nurseries = [] } = useQuery(listNurseriesOptions())

  function handleDelivered({ previousPlan, plan }: PlanChange) {
    leaveStore()
    if (feature && plan?.tier !== 'free') resumeLockedAction()
    if (previousPlan?.tier === 'monthly' && plan?.tier === 'lifetime') void offerCancellation()
  }

  async function offerCancellation() {
    const isAccepted = await dialogs.confirm({
      title: 'Cancel Monthly',
      message: 'You have Lifetime now. Monthly keeps renewing until you cancel it in the store.',
      confirmLabel: 'Open subscriptions',
      cancelLabel: 'Later',
    })
    if (isAccepted) openUrl(billing.subscriptionsUrl)
  }

  return (
    <StoreView
      store={store}
      feature={feature}
      isCaregiver={nurseries.some(({ role }) => role === 'caregiver')}
      legalUrls={legalUrls}
      onOpenCredits={() => router.push('/store/credits')}
      onManageSubscription={() => openUrl(billing.subscriptionsUrl)}
      onOpenUrl={openUrl}
    />
  )
}
