import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Screen } from '@/components/ui/screen'
import { spacing } from '@/theme/tokens'
import { useIsWide } from '@/theme/use-is-wide'

import { MiniPlayer, type MiniPlayerProps } from './mini-player'

type SoundsScreenProps = {
  nurseryName: string
  tabBar: ReactNode
  miniPlayer: MiniPlayerProps
  isScrollable?: boolean
  children: ReactNode
}

/** The layout that the tabs of Sounds share, Music included. */
export function SoundsScreen({
  nurseryName,
  tabBar,
  miniPlayer,
  isScrollable = false,
  children,
}: SoundsScreenProps) {
  const isWide = useIsWide()
  return (
    <Screen
      title="Sounds"
      caption={nurseryName}
      action={isWide && <View style={styles.tabBar}>{tabBar}</View>}
      isScrollable={isScrollable}
      isWide
      contentStyle={styles.content}
      footer={<MiniPlayer {...miniPlayer} />}
    >
      {!isWide && tabBar}
      {children}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.row, paddingBottom: 0 },
  tabBar: { width: 400 },
})
