import { StyleSheet, View } from 'react-native'

import { useStatusColor } from '@/components/common/use-status-color'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import type { NurseryStatus } from '@/remote/nursery-status'
import { getSoundTitle } from '@/remote/sound-title'
import { sizes, spacing } from '@/theme/tokens'
import { useIsCompact } from '@/theme/use-is-compact'

import { getPlayerSubtitle, getTimeLeftText, getTimerProgress } from './player-model'
import { TimerChip } from './TimerChip'

type NowPlayingProps = { status: NurseryStatus; isTimerPending: boolean; onOpenTimer: () => void }

/** The sound's title, the timer and the time left. */
export function NowPlaying({ status, isTimerPending, onOpenTimer }: NowPlayingProps) {
  const color = useStatusColor(status)
  const isCompact = useIsCompact()

  return (
    <View style={[styles.column, !isCompact && styles.spacedColumn]}>
      <View style={[styles.row, styles.titleRow]}>
        <View style={[styles.fill, isCompact ? styles.compactTitle : styles.title]}>
          <Text variant="heading" numberOfLines={2}>
            {status.playback ? getSoundTitle(status) : 'Sleep sound'}
          </Text>
          <Text variant="secondary">{getPlayerSubtitle(status)}</Text>
        </View>
        <TimerChip playback={status.playback} isPending={isTimerPending} onPress={onOpenTimer} />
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
  )
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', maxWidth: sizes.contentMaxWidth, width: '100%' },
  spacedColumn: { gap: spacing.sm, paddingTop: spacing.xs },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.row },
  // With large text, the timer moves below the title rather than squeezing it.
  titleRow: { flexWrap: 'wrap', rowGap: spacing.xs },
  title: { minWidth: '54%' },
  compactTitle: { minWidth: '46%' },
  fill: { flex: 1 },
})
