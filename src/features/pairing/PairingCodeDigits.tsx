import { StyleSheet, View } from 'react-native'

import { useCardStyle } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useAnnouncement } from '@/components/ui/use-announcement'
import { spacing } from '@/theme/tokens'
import { useIsTall } from '@/theme/use-is-tall'
import { useTheme } from '@/theme/use-theme'

import { PAIRING_CODE_LENGTH } from './pairing-code'

/** Shows empty cells while `code` is null. */
export function PairingCodeDigits({ code }: { code: string | null }) {
  const { colors } = useTheme()
  const cardStyle = useCardStyle()
  const isTall = useIsTall()
  const codeLabel = code && `Pairing code ${[...code].join(' ')}`
  useAnnouncement(codeLabel)

  return (
    <View
      accessible
      role="img"
      aria-label={codeLabel ?? 'No code yet'}
      style={[styles.row, isTall && styles.largeRow]}
    >
      {Array.from({ length: PAIRING_CODE_LENGTH }, (_, index) => (
        <View key={index} style={[cardStyle, styles.cell, isTall && styles.largeCell]}>
          {code ? (
            <Text
              variant="code"
              allowFontScaling={false}
              style={[styles.digit, isTall && styles.largeDigit]}
            >
              {code[index]}
            </Text>
          ) : (
            <View style={[styles.dash, { backgroundColor: colors.fill }]} />
          )}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, maxWidth: 400, width: '100%' },
  cell: { alignItems: 'center', flex: 1, height: 110, justifyContent: 'center', padding: 0 },
  digit: { fontSize: 60, lineHeight: 72 },
  largeRow: { gap: spacing.row, maxWidth: '100%', paddingTop: spacing.row },
  largeCell: { height: 168 },
  largeDigit: { fontSize: 96, lineHeight: 116 },
  dash: { borderRadius: 2, height: 4, width: 24 },
})
