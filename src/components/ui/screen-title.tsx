import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { sizes, spacing } from '@/theme/tokens'

import { Text } from './text'

export type ScreenTitleProps = {
  /** A large title, for a screen that has no navigation header. */
  title?: string
  /** Secondary text beside `title`, such as the Nursery's name. */
  caption?: string
  /** A control beside `title`. */
  action?: ReactNode
}

/** At a larger scale, a one-word title and `action` exceed a width of 320. */
const MAX_TITLE_FONT_SCALE = 1.5

export function ScreenTitle({ title, caption, action }: ScreenTitleProps) {
  if (!title) return null
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="title" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {title}
        </Text>
        {caption ? (
          <Text variant="label" color="secondaryText" numberOfLines={1}>
            {caption}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, minHeight: sizes.target },
  text: {
    alignItems: 'baseline',
    columnGap: spacing.row,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
})
