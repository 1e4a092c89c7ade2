import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { NurseryDetails } from '@/api/generated/types.gen'
import { Illustration } from '@/components/artwork/illustration'
import { SoundArtwork } from '@/components/artwork/sound-artwork'
import { FixedVolumeNote } from '@/components/common/fixed-volume-note'
import { NurseryHeader } from '@/components/common/nursery-header'
import { getStatusPills, StatusPills } from '@/components/common/status-pills'
import { useStatusColor } from '@/components/common/use-status-color'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Screen } from '@/components/ui/screen'
import { EmptyState, LoadingState } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { VolumeSlider } from '@/components/ui/volume-slider'
import { hasVolumeControl, isMusicSound } from '@/playback/music-sound'
import { isConfirmedPlaying } from '@/remote/nursery-status'
import { getSoundTitle } from '@/remote/sound-title'
import type { GoToControl } from '@/remote/use-go-to-sound'
import type { NurseryControl } from '@/remote/use-nursery-control'
import { radius, spacing } from '@/theme/tokens'
import { useIsCompact } from '@/theme/use-is-compact'

import { GoToButton } from './GoToButton'
import {
  getPlayerNotices,
  getPlayerSubtitle,
  getTimeLeftText,
  getTimerProgress,
  isActionPending,
} from './player-model'
import { PlayerNotices } from './PlayerNotices'
import { TimerChip } from './TimerChip'
import { TransportControls } from './TransportControls'

/** Below this, as on a phone in landscape, the artwork would push Play under the tab bar. */
const MIN_HEIGHT_FOR_ARTWORK = 480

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
  const { nursery, status, onBack } = props
  const isCompact = useIsCompact()

  return (
    <Screen contentStyle={isCompact ? styles.compactContent : styles.content}>
      <View style={styles.header}>
        <NurseryHeader name={nursery.name} onBack={onBack} />
        <StatusPills pills={getStatusPills(status, { hasOutput: true })} style={styles.pills} />
      </View>
      <PlayerContent {...props} isCompact={isCompact} />
    </Screen>
  )
}

function PlayerContent(props: PlayerViewProps & { isCompact: boolean }) {
  const { status, pendingActions, isCompact, onCommand, onVolumeChange } = props
  const color = useStatusColor(status)
  const notices = getPlayerNotices(status)
  const { height } = useWindowDimensions()
  const isArtworkHidden = height < MIN_HEIGHT_FOR_ARTWORK || (isCompact && notices.length > 0)

  if (status.reachability === 'unpaired') return <UnpairedState {...props} />
  if (status.reachability === 'connecting' && !status.playback) {
    return <LoadingState label="Checking the Hub" />
  }
  return (
    <>
      <PlayerNotices
        notices={notices}
        isResuming={isActionPending(pendingActions, 'resume')}
        onResume={() => onCommand({ type: 'resume' })}
      />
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
      <View style={!isCompact && styles.details}>
        <View style={[styles.row, styles.titleRow]}>
          <View style={[styles.fill, isCompact ? styles.compactTitle : styles.title]}>
            <Text variant="heading" numberOfLines={2}>
              {status.playback ? getSoundTitle(status) : 'Sleep sound'}
            </Text>
            <Text variant="secondary">{getPlayerSubtitle(status)}</Text>
          </View>
          <TimerChip
            playback={status.playback}
            isPending={isActionPending(pendingActions, 'setTimer')}
            onPress={props.onOpenTimer}
          />
        </View>
        <View style={styles.row}>
          <Text
            variant="time"
            color={status.reachability === 'online' ? 'text' : 'secondaryText'}
            testID="time-left"
          >
            {getTimeLeftText(status)}
          </Text>
          <ProgressBar
            label="Time left"
            value={getTimerProgress(status)}
            color={color}
            style={styles.fill}
          />
        </View>
      </View>
      <TransportControls
        status={status}
        pendingActions={pendingActions}
        addStepMin={props.addStepMin}
        onCommand={onCommand}
        onAddTime={props.onAddTime}
      />
      {!hasVolumeControl(status.soundId) && (
        <FixedVolumeNote hasVolumeLimit={props.nursery.volumeLimit < 1} />
      )}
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
  content: { gap: spacing.row, paddingTop: spacing.xs },
  compactContent: { gap: spacing.sm, paddingTop: 0 },
  header: { gap: spacing.xs },
  pills: { justifyContent: 'center' },
  artwork: { borderRadius: radius.artwork, flex: 1, minHeight: 68 },
  details: { gap: spacing.sm, paddingTop: spacing.xs },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.row },
  // With large text, the timer moves below the title rather than squeezing it.
  titleRow: { flexWrap: 'wrap', rowGap: spacing.xs },
  title: { minWidth: '54%' },
  compactTitle: { minWidth: '46%' },
  fill: { flex: 1 },
})
