import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { useServices } from '@/services/services-context'
import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { Text } from './text'

type SheetProps = {
  isOpen: boolean
  onClose: () => void
  title: string
  subtitle?: string
  /** Pads the content to line up with the title. A `ListRow` lines up without it. */
  isPadded?: boolean
  children: ReactNode
}

const MAX_HEIGHT_FRACTION = 0.8

export function Sheet({ isOpen, onClose, title, subtitle, isPadded, children }: SheetProps) {
  const { SheetPresenter } = useServices()
  const { colors } = useTheme()
  const { height } = useWindowDimensions()

  return (
    <SheetPresenter isOpen={isOpen} onClose={onClose} label={title} backgroundColor={colors.card}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
        style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
      >
        <View style={styles.header}>
          <Text variant="heading">{title}</Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        <View style={isPadded && styles.padded}>{children}</View>
      </ScrollView>
    </SheetPresenter>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.sm },
  header: { gap: 2, paddingHorizontal: spacing.md },
  padded: { gap: spacing.row, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
})
