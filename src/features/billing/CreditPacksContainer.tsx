import { router } from 'expo-router'

import { CreditPacksView } from './CreditPacksView'
import { leaveStore } from './leave-store'
import { useStore } from './use-store'

export function CreditPacksContainer() {
  const store = useStore(leaveStore)

  return <CreditPacksView store={store} onOpenPlans={() => router.dismissTo('/store')} />
}
