import { DateTimePicker } from '@expo/ui/community/datetime-picker'
import { lightFormat } from 'date-fns/lightFormat'
import { useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { formatClockTime, parseTimeOfDay } from '@/lib/format-time'
import { useTheme } from '@/theme/use-theme'

import type { TimePickerProps } from '../time-picker'

/** iOS draws its own button. Android's picker is a dialog that opens when it mounts. */
export function SystemTimePicker({ label, value, onChange }: TimePickerProps) {
  const [isOpen, setIsOpen] = useState(false)
  const date = parseTimeOfDay(value)
  const timeText = formatClockTime(date.getTime())
  const picker = (
    <DateTimePicker
      mode="time"
      display="compact"
      value={date}
      themeVariant={useTheme().isDark ? 'dark' : 'light'}
      onValueChange={(_event, selectedDate) => {
        setIsOpen(false)
        onChange(lightFormat(selectedDate, 'HH:mm'))
      }}
      onDismiss={() => setIsOpen(false)}
    />
  )

  if (Platform.OS === 'ios') return <View style={styles.compactPicker}>{picker}</View>
  return (
    <View>
      <Button
        label={timeText}
        aria-label={`${label}, ${timeText}`}
        variant="secondary"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && picker}
    </View>
  )
}

const styles = StyleSheet.create({ compactPicker: { minWidth: 120 } })
