import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'

import { applyOpacity, radius, spacing, TINT_OPACITY } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { Text } from './text'

export type Tone = 'neutral' | 'success' | 'warning' | 'danger'

export type PillProps = {
  label: string
  /** Replaces `label` for screen readers, for example "Battery 82%" for "82%". */
  accessibilityLabel?: string
  tone?: Tone
  icon?: LucideIcon
  hasDot?: boolean
}

export function useToneColor(tone: Tone): string {
  const { colors } = useTheme()
  return tone === 'neutral' ? colors.secondaryText : colors[tone]
}

export function Pill({
  label,
  accessibilityLabel,
  tone = 'neutral',
  icon: Icon,
  hasDot,
}: PillProps) {
  const { colors } = useTheme()
  const color = useToneColor(tone)
  const backgroundColor = tone === 'neutral' ? colors.fill : applyOpacity(color, TINT_OPACITY)

  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: color }]} />}
      {Icon && <Icon color={color} size={14} />}
      <Text
        variant="pill"
        aria-label={accessibilityLabel}
        isTabular
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    borderRadius: radius.full,
    flexDirection: 'row',
    gap: 5,
    maxWidth: '100%',
    minHeight: 26,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
  dot: { borderRadius: radius.full, height: 7, width: 7 },
  label: { flexShrink: 1 },
})
