import { type ComponentProps, useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { applyOpacity, radius, sizes, spacing } from '@/theme/tokens'
import { fonts, MAX_FONT_SCALE, typography } from '@/theme/typography'
import { useTheme } from '@/theme/use-theme'

import { FieldMessage } from './field-message'
import { Text } from './text'

type TextFieldProps = ComponentProps<typeof TextInput> & {
  label: string
  error?: string | null
  hint?: string
}

export function TextField({
  label,
  error,
  hint,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps) {
  const { colors, isDark } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  // A card's ring would not show the field in a sheet, which has the same background.
  const outlineColor = applyOpacity(colors.secondaryText, isFocused ? 1 : 0.3)
  const borderColor = error ? colors.danger : outlineColor

  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        placeholderTextColor={colors.secondaryText}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { backgroundColor: colors.card, borderColor, color: colors.text },
          style,
        ]}
        {...props}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    borderRadius: radius.button,
    borderWidth: 1,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.row,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
})
