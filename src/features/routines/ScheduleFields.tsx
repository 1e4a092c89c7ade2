import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Clock from 'lucide-react-native/icons/clock'
import { StyleSheet, View } from 'react-native'

import type { Schedule } from '@/api/generated/types.gen'
import { Button } from '@/components/ui/button'
import { ListSection } from '@/components/ui/list-section'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { formatClockTime, parseTimeOfDay } from '@/lib/format-time'
import { describeSchedule } from '@/remote/describe-schedule'
import { useServices } from '@/services/services-context'
import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { WeekdayPicker } from './WeekdayPicker'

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
  const { colors, isDark } = useTheme()
  const timeText = formatClockTime(parseTimeOfDay(time).getTime())
  const picker = (
    <TimePicker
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
  return (
    <View style={styles.timeRow}>
      <Clock color={colors.secondaryText} size={20} />
      <Text style={styles.timeLabel}>Time</Text>
      {picker}
    </View>
  )
}

const styles = StyleSheet.create({
  // With large text, the picker moves below the label rather than squeezing it.
  timeRow: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  timeLabel: { flexGrow: 1 },
})
