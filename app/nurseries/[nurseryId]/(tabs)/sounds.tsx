import { GenerationSummaryContainer } from '@/features/generation/GenerationSummaryContainer'
import { SoundsContainer } from '@/features/sounds/SoundsContainer'

export default function SoundsRoute() {
  return <SoundsContainer generatedHeader={<GenerationSummaryContainer />} />
}
