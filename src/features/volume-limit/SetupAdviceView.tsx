import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { spacing } from '@/theme/tokens'

import { PlacementAdvice } from './PlacementAdvice'

type SetupAdviceViewProps = { onSetLimit: () => void; onDismiss: () => void }

export function SetupAdviceView({ onSetLimit, onDismiss }: SetupAdviceViewProps) {
  return (
    <PlacementAdvice>
      <View style={styles.actions}>
        <Button label="Got it" variant="plain" isCompact onPress={onDismiss} />
        <Button
          label="Set a volume limit"
          variant="secondary"
          isCompact
          onPress={onSetLimit}
          style={styles.action}
        />
      </View>
    </PlacementAdvice>
  )
}

const styles = StyleSheet.create({
  action: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'flex-end',
    padding: spacing.xs,
  },
})
