import { StyleSheet } from 'react-native'

import type { Generation } from '@/api/generated/types.gen'
import { Card } from '@/components/ui/card'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { formatProgress } from './generation-model'

type GenerationProgressProps = { generation: Generation; isDisconnected: boolean }

export function GenerationProgress({ generation, isDisconnected }: GenerationProgressProps) {
  const { accents, colors } = useTheme()
  return (
    <Card style={styles.card}>
      <Text variant="label" numberOfLines={2}>
        “{generation.mood}”
      </Text>
      <ProgressBar
        label="Composing your lullaby"
        value={generation.progress}
        color={isDisconnected ? colors.secondaryText : accents.lullaby}
      />
      <Text variant="secondary" isTabular>
        {isDisconnected ? 'No connection. Checking again…' : formatProgress(generation)}
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } })
