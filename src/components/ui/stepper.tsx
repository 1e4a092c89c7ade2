import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { StyleSheet, View } from 'react-native'

import { clamp } from '@/lib/clamp'
import { spacing } from '@/theme/tokens'

import { IconButton } from './icon-button'
import { Text } from './text'

type StepperProps = {
  /** Names the buttons "Decrease <label>" and "Increase <label>". */
  label: string
  value: number
  minimum: number
  maximum: number
  step: number
  formatValue: (value: number) => string
  onChange: (value: number) => void
  isDisabled?: boolean
}

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  step,
  formatValue,
  onChange,
  isDisabled,
}: StepperProps) {
  const valueText = formatValue(value)
  const changeBy = (difference: number) => onChange(clamp(value + difference, minimum, maximum))

  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        label={`Decrease ${label}`}
        icon={Minus}
        variant="fill"
        accessibilityValue={{ text: valueText }}
        isDisabled={isDisabled || value <= minimum}
        onPress={() => changeBy(-step)}
      />
      <Text variant="label" isCentered isTabular style={styles.value}>
        {valueText}
      </Text>
      <IconButton
        label={`Increase ${label}`}
        icon={Plus}
        variant="fill"
        accessibilityValue={{ text: valueText }}
        isDisabled={isDisabled || value >= maximum}
        onPress={() => changeBy(step)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'space-between',
  },
  value: { minWidth: 60 },
})
