import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { MiniPlayer, type MiniPlayerProps } from '@/components/common/mini-player'
import { Screen } from '@/components/ui/screen'
import { spacing } from '@/theme/tokens'

import type { MusicBlocker } from './music-model'
import { MusicBlockerState } from './MusicBlockerState'
import { MusicList, type MusicListProps } from './MusicList'

export type MusicViewProps = MusicListProps &
  MiniPlayerProps & {
    /** The tabs of the Sounds screen. */
    tabBar: ReactNode
    blocker: MusicBlocker | null
    isOwner: boolean
    onUnlock: () => void
  }

export function MusicView({
  tabBar,
  blocker,
  isOwner,
  onUnlock,
  onOpenPlayer,
  ...listProps
}: MusicViewProps) {
  const { status, pendingActions, onCommand } = listProps
  return (
    <Screen
      title="Sounds"
      isScrollable={blocker !== null}
      contentStyle={styles.content}
      footer={<MiniPlayer {...{ status, pendingActions, onCommand, onOpenPlayer }} />}
    >
      {tabBar}
      {blocker ? (
        <MusicBlockerState {...{ blocker, isOwner, onUnlock }} />
      ) : (
        <MusicList {...listProps} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.row, paddingBottom: 0 },
})
