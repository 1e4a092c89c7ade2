import { StyleSheet, View } from 'react-native'

import { SoundArtwork } from '@/components/artwork/sound-artwork'
import { useCardStyle } from '@/components/ui/card'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { describePlayback } from '@/remote/describe-playback'
import { getSoundTitle } from '@/remote/sound-title'
import type { NurseryControl } from '@/remote/use-nursery-control'
import { radius, sizes, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { PlayPauseButton } from './play-pause-button'
import { getStatusPills } from './status-pills'

export type MiniPlayerProps = NurseryControl & {
  onOpenPlayer: () => void
}

/** The `footer` of a Nursery tab other than the Player. */
export function MiniPlayer({ status, pendingActions, onCommand, onOpenPlayer }: MiniPlayerProps) {
  const { colors, isDark } = useTheme()
  const cardStyle = useCardStyle()
  const isOnline = status.reachability === 'online'
  const [reachabilityPill] = getStatusPills(status, { hasOutput: false })
  const title = isOnline ? getSoundTitle(status) : reachabilityPill?.label
  const summary = describePlayback(status)

  return (
    <View style={[cardStyle, styles.bar, isDark && { backgroundColor: colors.fill }]}>
      <Pressable
        label={`Open Player, ${title}, ${summary}`}
        pressedScale={0.98}
        onPress={onOpenPlayer}
        style={styles.summary}
      >
        <SoundArtwork soundId={status.soundId} isDimmed={!isOnline} style={styles.artwork} />
        <View style={styles.text}>
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {summary}
          </Text>
        </View>
      </Pressable>
      {status.reachability !== 'unpaired' && (
        <PlayPauseButton
          status={status}
          pendingActions={pendingActions}
          variant="plain"
          color={isOnline ? colors.text : colors.secondaryText}
          onCommand={onCommand}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, padding: 6 },
  summary: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 10 },
  artwork: { borderRadius: radius.thumbnail, height: sizes.target, width: sizes.target },
  text: { flex: 1 },
})
