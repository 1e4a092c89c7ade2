import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { sizes, spacing } from '@/theme/tokens'

import { Text } from './text'

export function ScreenTitle({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <View style={styles.row}>
      <Text variant="title" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, minHeight: sizes.target },
  title: { flex: 1 },
})
