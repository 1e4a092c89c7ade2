import type { ReactNode } from 'react'

export type TimePickerProps = {
  /** HH:mm, in no time zone. */
  value: string
  isDark: boolean
  onChange: (value: string) => void
  /** Draws the button that opens the picker, where the system's picker is a dialog. */
  renderButton: (onPress: () => void) => ReactNode
}
