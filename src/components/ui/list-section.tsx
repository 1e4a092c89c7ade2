import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/tokens'

import { useCardStyle } from './card'
import { Text } from './text'

type ListSectionProps = { title?: string; footer?: string; children: ReactNode }

/** A card of rows, with an optional heading above it and a note below it. */
export function ListSection({ title, footer, children }: ListSectionProps) {
  return (
    <View style={styles.section}>
      {title ? (
        <Text variant="label" color="secondaryText" role="heading" style={styles.caption}>
          {title}
        </Text>
      ) : null}
      <View style={[useCardStyle(), styles.rows]}>{children}</View>
      {footer ? (
        <Text variant="secondary" style={styles.caption}>
          {footer}
        </Text>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  rows: { paddingVertical: 2 },
  caption: { paddingHorizontal: spacing.xs },
})
