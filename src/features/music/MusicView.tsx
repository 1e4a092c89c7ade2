import type { ReactNode } from 'react'

import type { MiniPlayerProps } from '@/components/common/mini-player'
import { SoundsScreen } from '@/components/common/sounds-screen'

import type { MusicBlocker } from './music-model'
import { MusicBlockerState } from './MusicBlockerState'
import { MusicList, type MusicListProps } from './MusicList'

export type MusicViewProps = MusicListProps &
  MiniPlayerProps & {
    nurseryName: string
    /** The tabs of the Sounds screen. */
    tabBar: ReactNode
    blocker: MusicBlocker | null
    isOwner: boolean
    onUnlock: () => void
  }

export function MusicView({
  nurseryName,
  tabBar,
  blocker,
  isOwner,
  onUnlock,
  onOpenPlayer,
  ...listProps
}: MusicViewProps) {
  const { status, pendingActions, onCommand } = listProps
  return (
    <SoundsScreen
      nurseryName={nurseryName}
      tabBar={tabBar}
      miniPlayer={{ status, pendingActions, onCommand, onOpenPlayer }}
      isScrollable={blocker !== null}
    >
      {blocker ? (
        <MusicBlockerState {...{ blocker, isOwner, onUnlock }} />
      ) : (
        <MusicList {...listProps} />
      )}
    </SoundsScreen>
  )
}
