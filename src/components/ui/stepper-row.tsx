import type { ComponentProps } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/tokens'

import { Spinner } from './spinner'
import { Stepper } from './stepper'
import { Text } from './text'

type StepperRowProps = ComponentProps<typeof Stepper> & { isSaving?: boolean }

export function StepperRow({ isSaving = false, ...stepperProps }: StepperRowProps) {
  return (
    <View aria-busy={isSaving} style={styles.row}>
      <View style={styles.title}>
        <Text style={styles.titleText}>{stepperProps.label}</Text>
        {isSaving && <Spinner />}
      </View>
      <View style={styles.stepper}>
        <Stepper {...stepperProps} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.row,
  },
  title: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 100,
    flexShrink: 1,
    gap: 6,
    minWidth: 110,
  },
  titleText: { flexShrink: 1 },
  // Wide enough for the longest value, so that the buttons stay under the thumb as it changes.
  stepper: { flexGrow: 1, minWidth: 176 },
})
