import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import { clamp } from '@/lib/clamp'
import { radius } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

type ProgressBarProps = {
  label: string
  /** From 0 to 1. */
  value: number
  color?: string
  style?: StyleProp<ViewStyle>
}

export function ProgressBar({ label, value, color, style }: ProgressBarProps) {
  const { colors } = useTheme()
  const percent = clamp(value, 0, 1) * 100
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: colors.fill }, style]}
    >
      <View
        style={[styles.track, { backgroundColor: color ?? colors.text, width: `${percent}%` }]}
      />
    </View>
  )
}

const styles = StyleSheet.create({ track: { borderRadius: radius.full, height: 4 } })
