import { InsightsContainer } from '@/features/insights/InsightsContainer'

export default function InsightsRoute() {
  return <InsightsContainer />
}
