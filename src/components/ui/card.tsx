import { View, type ViewProps, type ViewStyle } from 'react-native'

import { radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

/** Returns a card's background, ring and radius, for a surface that is not a plain `Card`. */
export function useCardStyle(): ViewStyle {
  const { colors } = useTheme()
  return {
    backgroundColor: colors.card,
    borderColor: colors.ring,
    borderRadius: radius.card,
    borderWidth: 1,
  }
}

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useCardStyle(), { padding: spacing.md }, style]} />
}
