import { StyleSheet, View } from 'react-native'

import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { WEEKDAYS } from '@/remote/describe-schedule'
import { radius, sizes, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

/** Where seven targets do not fit in a row, the weekend wraps as a whole. */
const DAY_GROUPS = [WEEKDAYS.slice(0, 5), WEEKDAYS.slice(5)]

type WeekdayPickerProps = { weekdays: number[]; onChange: (weekdays: number[]) => void }

/** The last selected day cannot be removed: the switch is what turns a schedule off. */
export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps) {
  const { colors } = useTheme()

  function toggleWeekday(weekday: number) {
    const otherWeekdays = weekdays.filter((day) => day !== weekday)
    if (otherWeekdays.length === 0) return
    onChange(weekdays.includes(weekday) ? otherWeekdays : [...otherWeekdays, weekday])
  }

  function renderDay({ weekday, name }: (typeof WEEKDAYS)[number]) {
    const isSelected = weekdays.includes(weekday)
    return (
      <Pressable
        key={weekday}
        role="checkbox"
        aria-checked={isSelected}
        label={name}
        onPress={() => toggleWeekday(weekday)}
        style={styles.target}
      >
        <View style={[styles.day, { backgroundColor: isSelected ? colors.text : colors.fill }]}>
          <Text
            variant="pill"
            color={isSelected ? 'inverseText' : 'secondaryText'}
            maxFontSizeMultiplier={1.4}
          >
            {name.slice(0, 3)}
          </Text>
        </View>
      </Pressable>
    )
  }

  return (
    <View role="group" aria-label="Days" style={styles.picker}>
      {DAY_GROUPS.map((days, index) => (
        <View key={index} style={[styles.group, { flexGrow: days.length }]}>
          {days.map(renderDay)}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    paddingBottom: spacing.row,
  },
  group: { flexDirection: 'row' },
  target: { flexGrow: 1, padding: 2, width: sizes.target },
  day: {
    alignItems: 'center',
    borderRadius: radius.full,
    justifyContent: 'center',
    minHeight: sizes.target,
  },
})
