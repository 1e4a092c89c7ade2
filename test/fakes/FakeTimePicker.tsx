import { TextInput } from 'react-native'

import type { TimePickerProps } from '@/services/time-picker'

export function FakeTimePicker({ label, value, onChange }: TimePickerProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />
}
