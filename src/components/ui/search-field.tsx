import Search from 'lucide-react-native/icons/search'
import { StyleSheet, TextInput, View } from 'react-native'

import { radius, sizes, spacing } from '@/theme/tokens'
import { fonts, MAX_FONT_SCALE, typography } from '@/theme/typography'
import { useTheme } from '@/theme/use-theme'

import { useCardStyle } from './card'

type SearchFieldProps = {
  /** The placeholder and the accessible name. */
  label: string
  value: string
  maxLength: number
  onChange: (text: string) => void
}

export function SearchField({ label, value, maxLength, onChange }: SearchFieldProps) {
  const { colors, isDark } = useTheme()
  return (
    <View style={[useCardStyle(), styles.field]}>
      <Search color={colors.secondaryText} size={18} />
      <TextInput
        aria-label={label}
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={maxLength}
        onChangeText={onChange}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        style={[styles.input, { color: colors.text }]}
        value={value}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    borderRadius: radius.full,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  input: {
    flex: 1,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    minHeight: sizes.target,
    minWidth: 0,
  },
})
