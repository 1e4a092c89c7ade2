import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { NurseryDetails } from '@/api/generated/types.gen'
import { Illustration } from '@/components/artwork/illustration'
import { SoundArtwork } from '@/components/artwork/sound-artwork'
import { FixedVolumeNote } from '@/components/common/fixed-volume-note'
import { NurseryHeader } from '@/components/common/nursery-header'
import { getStatusPills, StatusPills } from '@/components/common/status-pills'
import { useStatusColor } from '@/components/common/use-status-color'
import { MediaScreen } from '@/components/ui/media-screen'
import { EmptyState, LoadingState } from '@/components/ui/states'
import { VolumeSlider } from '@/components/ui/volume-slider'
import { hasVolumeControl, isMusicSound } from '@/playback/music-sound'
import { isConfirmedPlaying } from '@/remote/nursery-status'
import type { GoToControl } from '@/remote/use-go-to-sound'
import type { NurseryControl } from '@/remote/use-nursery-control'
import { spacing } from '@/theme/tokens'
import { useIsCompact } from '@/theme/use-is-compact'
import { useIsLandscape } from '@/theme/use-is-landscape'

import { GoToButton } from './GoToButton'
import { NowPlaying } from './NowPlaying'
import { isActionPending } from './player-model'
import { getPlayerNotices } from './player-notices'
import { PlayerNotices } from './PlayerNotices'
import { TransportControls } from './TransportControls'

export type PlayerViewProps = NurseryControl & {
  nursery: NurseryDetails
  goTo: GoToControl
  addStepMin: number
  /** Drawn over the artwork, so that it moves no control. */
  overlay?: ReactNode
  onAddTime: () => void
  onVolumeChange: (volume: number) => void
  onOpenTimer: () => void
  onPairHub: () => void
  onBack: () => void
}

export function PlayerView(props: PlayerViewProps) {
  const { nursery, status, pendingActions } = props
  const isLandscape = useIsLandscape()
  const isUnpaired = status.reachability === 'unpaired'
  const isLoading = status.reachability === 'connecting' && !status.playback
  const hasControls = !isUnpaired && !isLoading

  const nowPlaying = (
    <NowPlaying
      status={status}
      isTimerPending={isActionPending(pendingActions, 'setTimer')}
      onOpenTimer={props.onOpenTimer}
    />
  )

  return (
    <MediaScreen
      controls={
        hasControls && (
          <>
            {isLandscape && nowPlaying}
            <PlayerControls {...props} />
          </>
        )
      }
    >
      <View style={styles.header}>
        <NurseryHeader name={nursery.name} onBack={props.onBack} />
        <StatusPills pills={getStatusPills(status, { hasOutput: true })} style={styles.pills} />
      </View>
      {isUnpaired && <UnpairedState {...props} />}
      {isLoading && <LoadingState label="Checking the Hub" />}
      {hasControls && <NoticesAndArtwork {...props} />}
      {hasControls && !isLandscape && nowPlaying}
    </MediaScreen>
  )
}

function NoticesAndArtwork(props: PlayerViewProps) {
  const { nursery, status, pendingActions, onCommand } = props
  const isCompact = useIsCompact()
  const isLandscape = useIsLandscape()
  const notices = getPlayerNotices(status, nursery.cryAlertsEnabled)
  const isVolumeFixed = !hasVolumeControl(status.soundId)
  const isArtworkHidden = isCompact && !isLandscape && notices.length > 0

  return (
    <>
      <PlayerNotices
        notices={notices}
        isResuming={isActionPending(pendingActions, 'resume')}
        onResume={() => onCommand({ type: 'resume' })}
      />
      {isVolumeFixed && <FixedVolumeNote hasVolumeLimit={nursery.volumeLimit < 1} />}
      {isArtworkHidden ? (
        <View style={styles.fill} />
      ) : (
        <SoundArtwork
          soundId={status.soundId}
          isAnimated={isConfirmedPlaying(status)}
          isDimmed={status.reachability !== 'online'}
          style={styles.artwork}
        >
          {status.playback && !isMusicSound(status.soundId) && (
            <GoToButton soundId={status.soundId} goTo={props.goTo} />
          )}
          {props.overlay}
        </SoundArtwork>
      )}
    </>
  )
}

function PlayerControls(props: PlayerViewProps) {
  const { status, pendingActions, onVolumeChange } = props
  const color = useStatusColor(status)

  return (
    <>
      <TransportControls
        status={status}
        pendingActions={pendingActions}
        addStepMin={props.addStepMin}
        onCommand={props.onCommand}
        onAddTime={props.onAddTime}
      />
      {status.playback && hasVolumeControl(status.soundId) && (
        <VolumeSlider
          value={status.playback.volume}
          limit={status.playback.volumeLimit}
          color={color}
          isPending={isActionPending(pendingActions, 'setVolume')}
          onDrag={onVolumeChange}
          onChange={onVolumeChange}
        />
      )}
    </>
  )
}

function UnpairedState({ nursery, onPairHub }: PlayerViewProps) {
  const isOwner = nursery.role === 'owner'
  return (
    <EmptyState
      illustration={<Illustration soundId="night-rain" />}
      title="No Hub in this Nursery"
      message={
        isOwner
          ? 'Open Tiptoe on a spare phone or tablet and choose Use as Hub.'
          : 'Ask the Nursery’s owner to pair one.'
      }
      action={isOwner ? { label: 'Pair a Hub', onPress: onPairHub } : undefined}
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  pills: { justifyContent: 'center' },
  artwork: { flex: 1, minHeight: 68 },
  fill: { flex: 1 },
})
