import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Clock from 'lucide-react-native/icons/clock'
import { StyleSheet, View } from 'react-native'

import type { Schedule } from '@/api/generated/types.gen'
import { Button } from '@/components/ui/button'
import { ListRow } from '@/components/ui/list-row'
import { ListSection } from '@/components/ui/list-section'
import { Pressable } from '@/components/ui/pressable'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { formatClockTime, parseTimeOfDay } from '@/lib/format-time'
import { describeSchedule, WEEKDAYS } from '@/remote/describe-schedule'
import { useServices } from '@/services/services-context'
import { radius, sizes, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

const DEFAULT_SCHEDULE: Schedule = { time: '19:30', weekdays: [0, 1, 2, 3, 4, 5, 6] }

type ScheduleFieldsProps = {
  schedule: Schedule | null
  onChange: (schedule: Schedule | null) => void
}

export function ScheduleFields({ schedule, onChange }: ScheduleFieldsProps) {
  return (
    <ListSection
      footer={schedule ? 'On the Hub’s clock. Tiptoe must be open on the Hub.' : undefined}
    >
      <SwitchRow
        icon={CalendarClock}
        title="Start on a schedule"
        subtitle={schedule ? describeSchedule(schedule) : 'The Hub starts it by itself'}
        value={schedule !== null}
        onChange={(isOn) => onChange(isOn ? DEFAULT_SCHEDULE : null)}
      />
      {schedule && (
        <>
          <TimeRow time={schedule.time} onChange={(time) => onChange({ ...schedule, time })} />
          <WeekdayPicker
            weekdays={schedule.weekdays}
            onChange={(weekdays) => onChange({ ...schedule, weekdays })}
          />
        </>
      )}
    </ListSection>
  )
}

function TimeRow({ time, onChange }: { time: string; onChange: (time: string) => void }) {
  const { TimePicker } = useServices()
  const { isDark } = useTheme()
  const timeText = formatClockTime(parseTimeOfDay(time).getTime())
  const picker = (
    <TimePicker
      label="Start time"
      value={time}
      isDark={isDark}
      onChange={onChange}
      renderButton={(onPress) => (
        <Button
          label={timeText}
          aria-label={`Start time, ${timeText}`}
          variant="secondary"
          isCompact
          onPress={onPress}
        />
      )}
    />
  )
  return <ListRow icon={Clock} title="Time" trailing={picker} />
}

type WeekdayPickerProps = { weekdays: number[]; onChange: (weekdays: number[]) => void }

/** The last chosen day cannot be removed: the switch is what turns a schedule off. */
function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps) {
  const { colors } = useTheme()

  function toggleWeekday(weekday: number) {
    const others = weekdays.filter((day) => day !== weekday)
    if (others.length > 0) onChange(weekdays.includes(weekday) ? others : [...others, weekday])
  }

  return (
    <View role="group" aria-label="Days" style={styles.days}>
      {WEEKDAYS.map(({ weekday, name }) => {
        const isChosen = weekdays.includes(weekday)
        return (
          <Pressable
            key={weekday}
            role="checkbox"
            aria-checked={isChosen}
            label={name}
            onPress={() => toggleWeekday(weekday)}
            style={[styles.day, { backgroundColor: isChosen ? colors.text : colors.fill }]}
          >
            <Text variant="pill" color={isChosen ? 'inverseText' : 'secondaryText'}>
              {name.slice(0, 3)}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 3,
    justifyContent: 'center',
    padding: spacing.sm,
    paddingBottom: spacing.row,
  },
  day: {
    alignItems: 'center',
    borderRadius: radius.full,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.target,
    minWidth: sizes.target,
  },
})
