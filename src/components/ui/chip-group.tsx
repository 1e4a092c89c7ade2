import Lock from 'lucide-react-native/icons/lock'
import { StyleSheet, View } from 'react-native'

import { radius, sizes, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { useCardStyle } from './card'
import { Pressable } from './pressable'
import { Text } from './text'

type ChipOption = { label: string; isSelected: boolean; isLocked?: boolean }

type ChipGroupProps<Option> = {
  label: string
  options: readonly Option[]
  /** Also called for a locked option. */
  onSelect: (option: Option) => void
}

/** One choice among options that wrap, three to a row where they fit. */
export function ChipGroup<Option extends ChipOption>({
  label,
  options,
  onSelect,
}: ChipGroupProps<Option>) {
  const { colors } = useTheme()
  const cardStyle = useCardStyle()

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const color = option.isSelected ? 'inverseText' : option.isLocked ? 'secondaryText' : 'text'
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={option.isSelected}
            label={option.isLocked ? `${option.label}, locked` : option.label}
            onPress={() => onSelect(option)}
            style={[cardStyle, styles.chip, option.isSelected && { backgroundColor: colors.text }]}
          >
            {option.isLocked && <Lock color={colors[color]} size={13} />}
            <Text variant="label" color={color} isCentered style={styles.label}>
              {option.label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    alignItems: 'center',
    borderRadius: radius.full,
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: sizes.target,
    minWidth: '30%',
    paddingHorizontal: spacing.xs,
  },
  label: { fontSize: 14 },
})
