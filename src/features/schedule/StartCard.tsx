import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Pill } from '@/components/ui/pill'
import { Text } from '@/components/ui/text'
import { useAnnouncement } from '@/components/ui/use-announcement'
import { spacing } from '@/theme/tokens'

import type { StartSummary } from './schedule-model'

type StartCardProps = {
  start: StartSummary
  isPending: boolean
  onSkip: (isSkipped: boolean) => void
}

export function StartCard({ start, isPending, onSkip }: StartCardProps) {
  const { isSkipped, phoneTimeText, blockedText } = start
  const actionLabel = isSkipped ? 'Undo skip' : start.skipLabel
  const statusLabel = isSkipped ? 'Skipped' : 'Next'
  useAnnouncement(`${statusLabel}: ${start.routineName}, ${start.timeText}`)

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Pill label={statusLabel} tone={isSkipped ? 'neutral' : 'success'} />
          <Text variant="label" color="secondaryText" style={styles.name}>
            {start.routineName}
          </Text>
        </View>
        <Text
          variant="heading"
          color={isSkipped ? 'secondaryText' : 'text'}
          style={isSkipped && styles.skipped}
        >
          {start.timeText}
        </Text>
        {phoneTimeText && (
          <Text variant="secondary">On the Hub’s clock. That’s {phoneTimeText} where you are.</Text>
        )}
        {blockedText && (
          <Text variant="secondary" color="warning">
            {blockedText}.
          </Text>
        )}
      </View>
      {actionLabel && (
        <Button
          label={actionLabel}
          variant="secondary"
          isCompact
          isPending={isPending}
          onPress={() => onSkip(!isSkipped)}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.row },
  text: { gap: spacing.sm },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  name: { flexShrink: 1 },
  skipped: { textDecorationLine: 'line-through' },
})
