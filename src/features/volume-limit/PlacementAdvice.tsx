import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useCardStyle } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { spacing } from '@/theme/tokens'

import { PlacementDiagram } from './PlacementDiagram'

export function PlacementAdvice({ children }: { children?: ReactNode }) {
  return (
    <View style={[useCardStyle(), styles.card]}>
      <PlacementDiagram />
      <View style={styles.text}>
        <Text variant="cardTitle" role="heading">
          Keep it far and quiet
        </Text>
        <Text variant="secondary">
          Published advice is to keep a sound machine at least 2 meters (7 feet) from the crib, at a
          low volume. Tiptoe can’t measure how loud the room is.
        </Text>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { padding: 6 },
  text: { gap: spacing.xs, paddingBottom: 10, paddingHorizontal: 10, paddingTop: spacing.row },
})
