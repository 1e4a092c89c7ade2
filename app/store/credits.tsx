import { CreditPacksContainer } from '@/features/billing/CreditPacksContainer'

export default function CreditPacksRoute() {
  return <CreditPacksContainer />
}
