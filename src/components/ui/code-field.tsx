import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { FieldMessage } from './field-message'
import { type CodeKind, parseCode } from './parse-code'
import { Text } from './text'

type CodeFieldProps = {
  label: string
  length: number
  value: string
  onChange: (code: string) => void
  /** Called when an edit results in a new code of full length. */
  onComplete?: (code: string) => void
  /** Called for the keyboard's return key. */
  onSubmit?: () => void
  kind?: CodeKind
  error?: string | null
  hint?: string
  autoFocus?: boolean
  isDisabled?: boolean
}

/** One transparent input lies over the cells, so that paste, autofill and deletion are the system's. */
export function CodeField({
  label,
  length,
  value,
  onChange,
  onComplete,
  onSubmit,
  kind = 'digits',
  error,
  hint,
  autoFocus,
  isDisabled,
}: CodeFieldProps) {
  const { colors, isDark } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : null
  const isDense = length > 6

  function handleChangeText(text: string) {
    const code = parseCode(text, length, kind)
    if (code === value) return
    onChange(code)
    if (code.length === length) onComplete?.(code)
  }

  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View>
        <View aria-hidden style={[styles.cells, isDense && styles.denseCells]}>
          {Array.from({ length }, (_, index) => {
            const validColor = index === activeIndex ? colors.text : colors.ring
            const borderColor = error ? colors.danger : validColor
            return (
              <View
                key={index}
                style={[
                  styles.cell,
                  isDense && styles.denseCell,
                  { backgroundColor: colors.card, borderColor },
                ]}
              >
                <Text
                  variant="code"
                  maxFontSizeMultiplier={1.3}
                  style={isDense && styles.denseCharacter}
                >
                  {value[index]}
                </Text>
              </View>
            )
          })}
        </View>
        <TextInput
          aria-label={label}
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
          autoFocus={autoFocus}
          caretHidden
          enterKeyHint={onSubmit && 'done'}
          inputMode={kind === 'digits' ? 'numeric' : 'text'}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onBlur={() => setIsFocused(false)}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onSubmitEditing={onSubmit}
          readOnly={isDisabled}
          selectionColor="transparent"
          style={styles.input}
          value={value}
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  denseCells: { gap: spacing.xs },
  cell: {
    alignItems: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    flex: 1,
    justifyContent: 'center',
    minHeight: 64,
  },
  denseCell: { borderRadius: radius.thumbnail, minHeight: 56 },
  denseCharacter: { fontSize: 22 },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { ...StyleSheet.absoluteFill, color: 'transparent', fontSize: 16, opacity: 0.02 },
})
