import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { View } from 'react-native'

import type { Generation } from '@/api/generated/types.gen'
import { Banner } from '@/components/ui/banner'
import { useCardStyle } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'

import { FAILURE_NOTICE, formatCredits } from './generation-model'
import { GenerationProgress } from './GenerationProgress'

export type GenerationSummaryViewProps = {
  generations: Generation[]
  creditCount: number | null
  isDisconnected: boolean
  onCreate: () => void
  onRetry: (mood: string) => void
}

/** The header of the Generated tab: the link to Generate, and the pending or failed generations. */
export function GenerationSummaryView({
  generations,
  creditCount,
  isDisconnected,
  onCreate,
  onRetry,
}: GenerationSummaryViewProps) {
  const [latest] = generations
  return (
    <>
      <View style={useCardStyle()}>
        <ListRow
          icon={Sparkles}
          title="New lullaby"
          subtitle={creditCount === null ? undefined : formatCredits(creditCount)}
          onPress={onCreate}
        />
      </View>
      {latest?.status === 'failed' && (
        <Banner
          {...FAILURE_NOTICE}
          icon={RotateCcw}
          tone="warning"
          action={{ label: 'Try again', onPress: () => onRetry(latest.mood) }}
        />
      )}
      {generations
        .filter(({ status }) => status === 'pending')
        .map((generation) => (
          <GenerationProgress
            key={generation.id}
            generation={generation}
            isDisconnected={isDisconnected}
          />
        ))}
    </>
  )
}
