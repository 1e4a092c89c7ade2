import { TextInput } from 'react-native'

import type { TimePickerProps } from '@/services/time-picker'

export function FakeTimePicker({ value, onChange }: TimePickerProps) {
  return <TextInput aria-label="Time of day" value={value} onChangeText={onChange} />
}
