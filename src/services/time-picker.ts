export type TimePickerProps = {
  label: string
  /** HH:mm, in no time zone. */
  value: string
  onChange: (value: string) => void
}
