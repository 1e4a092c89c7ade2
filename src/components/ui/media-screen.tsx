import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { sizes, spacing } from '@/theme/tokens'
import { useIsCompact } from '@/theme/use-is-compact'
import { useIsLandscape } from '@/theme/use-is-landscape'

import { Screen } from './screen'
import { ScreenTitle } from './screen-title'

type MediaScreenProps = {
  title?: string
  caption?: string
  hasHeader?: boolean
  /** Stays visible when `children` overflow: below them in portrait, beside them in landscape. */
  controls: ReactNode
  /** A picture that takes the remaining space, and any notices. */
  children: ReactNode
}

/** Both orientations render the same tree, so that a rotation unmounts no video or pressed control. */
export function MediaScreen({ title, caption, hasHeader, controls, children }: MediaScreenProps) {
  const isLandscape = useIsLandscape()
  const gap = useIsCompact() ? spacing.sm : spacing.row

  return (
    <Screen
      hasHeader={hasHeader}
      isScrollable={false}
      isWide
      contentStyle={[!title && styles.untitled, isLandscape ? styles.landscape : { gap }]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.media, { gap }]}
        style={styles.mediaPane}
      >
        <ScreenTitle title={title} caption={caption} />
        {children}
      </ScrollView>
      {controls ? (
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.controls, { gap }]}
          style={isLandscape ? styles.sidePane : styles.bottomPane}
        >
          {controls}
        </ScrollView>
      ) : null}
    </Screen>
  )
}

const styles = StyleSheet.create({
  untitled: { paddingTop: spacing.xs },
  landscape: { flexDirection: 'row', gap: spacing.xl },
  mediaPane: { flex: 1 },
  media: { flexGrow: 1 },
  bottomPane: {
    alignSelf: 'center',
    flexGrow: 0,
    maxHeight: '60%',
    maxWidth: sizes.contentMaxWidth,
    width: '100%',
  },
  sidePane: { flexGrow: 0, maxWidth: 400, width: '46%' },
  controls: { flexGrow: 1, justifyContent: 'center' },
})
