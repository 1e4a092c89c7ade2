import type { TimePickerProps } from '@/services/time-picker'
import { radius, sizes, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

export function PreviewTimePicker({ value, isDark, onChange }: TimePickerProps) {
  const { colors } = useTheme()
  return (
    <input
      type="time"
      aria-label="Time of day"
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        background: colors.fill,
        border: 0,
        borderRadius: radius.thumbnail,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        font: '16px Geist_500Medium',
        height: sizes.target,
        paddingInline: spacing.row,
      }}
    />
  )
}
