import { DateTimePicker } from '@expo/ui/community/datetime-picker'
import { lightFormat } from 'date-fns/lightFormat'
import { useState } from 'react'
import { Platform, View } from 'react-native'

import { parseTimeOfDay } from '@/lib/format-time'

import type { TimePickerProps } from '../time-picker'

/** iOS draws its own button. Android's picker is a dialog that opens when it mounts. */
export function SystemTimePicker({ value, isDark, onChange, renderButton }: TimePickerProps) {
  const [isOpen, setIsOpen] = useState(false)
  const picker = (
    <DateTimePicker
      mode="time"
      display="compact"
      value={parseTimeOfDay(value)}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => {
        setIsOpen(false)
        onChange(lightFormat(date, 'HH:mm'))
      }}
      onDismiss={() => setIsOpen(false)}
    />
  )

  if (Platform.OS === 'ios') return picker
  return (
    <View>
      {renderButton(() => setIsOpen(true))}
      {isOpen && picker}
    </View>
  )
}
