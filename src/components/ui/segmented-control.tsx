import { StyleSheet, View } from 'react-native'

import { radius, sizes, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { useCardStyle } from './card'
import { Pressable } from './pressable'
import { Text } from './text'

type SegmentedControlProps<Value> = {
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
  /** `tab` switches the content below; `radio` sets a value. */
  role?: 'tab' | 'radio'
  isDisabled?: boolean
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  isDisabled,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme()
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[useCardStyle(), styles.control]}
    >
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={option.value}
            role={role}
            label={option.label}
            {...{ [role === 'tab' ? 'aria-selected' : 'aria-checked']: isSelected }}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.fill }]}
          >
            <Text
              variant="label"
              color={isSelected ? 'text' : 'secondaryText'}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', flexWrap: 'wrap', padding: 2 },
  segment: {
    alignItems: 'center',
    borderRadius: radius.card - 3,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.target,
    minWidth: sizes.target,
    paddingHorizontal: spacing.xs,
  },
  label: { fontSize: 14 },
})
