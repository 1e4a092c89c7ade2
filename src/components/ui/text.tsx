import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import { MAX_FONT_SCALE, type TextVariant, typography } from '@/theme/typography'
import { useTheme } from '@/theme/use-theme'

export type TextColor = 'text' | 'secondaryText' | 'inverseText' | 'success' | 'warning' | 'danger'

type TextProps = NativeTextProps & {
  variant?: TextVariant
  /** Defaults to `secondaryText` for the `secondary` variant and to `text` for the others. */
  color?: TextColor
  isCentered?: boolean
  /** Gives digits one width, so that a changing number does not shift. */
  isTabular?: boolean
}

export function Text({
  variant = 'body',
  color = variant === 'secondary' ? 'secondaryText' : 'text',
  isCentered = false,
  isTabular = variant === 'time' || variant === 'display',
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
})
