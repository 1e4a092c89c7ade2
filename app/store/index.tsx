import { useLocalSearchParams } from 'expo-router'

import { StoreContainer } from '@/features/billing/StoreContainer'
import type { LockedFeature } from '@/remote/plan-limit'

export default function StoreRoute() {
  const { feature } = useLocalSearchParams<{ feature?: LockedFeature }>()
  return <StoreContainer feature={feature} />
}
