import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/tokens'
import { useIsLandscape } from '@/theme/use-is-landscape'
import { useIsTall } from '@/theme/use-is-tall'

import { Screen } from './screen'

type FormScreenProps = { hasHeader?: boolean; actions: ReactNode; children: ReactNode }

/** About the height of a tablet's keyboard, so that the form is centred above it. */
const TALL_BOTTOM_PADDING = 280

/** A short form or question. `actions` is the footer on a phone in portrait, else follows the content. */
export function FormScreen({ hasHeader, actions, children }: FormScreenProps) {
  const isTall = useIsTall()
  // In landscape, a footer above the keyboard would leave no room for the field.
  const hasFooter = !useIsLandscape() && !isTall
  return (
    <Screen
      hasHeader={hasHeader}
      footer={hasFooter && actions}
      contentStyle={[(isTall || !hasHeader) && styles.centered, isTall && styles.tall]}
    >
      <View style={[styles.content, hasFooter && styles.fill]}>{children}</View>
      {!hasFooter && <View style={styles.actions}>{actions}</View>}
    </Screen>
  )
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  tall: { gap: spacing.xl, paddingBottom: TALL_BOTTOM_PADDING },
  content: { gap: spacing.screen },
  fill: { flexGrow: 1 },
  actions: { gap: spacing.sm },
})
