import { Pressable } from 'react-native'

import type { OutputPickerProps } from '@/services/output-picker'

export function FakeOutputPicker({ label, isDisabled, children }: OutputPickerProps) {
  return (
    <Pressable role="button" aria-label={label} disabled={isDisabled}>
      {children}
    </Pressable>
  )
}
