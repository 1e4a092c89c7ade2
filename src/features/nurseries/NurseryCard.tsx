import { StyleSheet, View } from 'react-native'

import type { NurseryDetails } from '@/api/generated/types.gen'
import { SoundArtwork } from '@/components/artwork/sound-artwork'
import { PlayPauseButton } from '@/components/common/play-pause-button'
import { getCryDetectionPills, getStatusPills, StatusPills } from '@/components/common/status-pills'
import { useStatusColor } from '@/components/common/use-status-color'
import { Button } from '@/components/ui/button'
import { useCardStyle } from '@/components/ui/card'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { isConfirmedPlaying } from '@/remote/nursery-status'
import type { NurseryControl } from '@/remote/use-nursery-control'
import { radius, spacing } from '@/theme/tokens'

import { getCardSummary } from './nursery-list-model'

const CARD_PADDING = 6
const PLAY_BUTTON_SIZE = 56

export type NurseryCardProps = NurseryControl & {
  nursery: NurseryDetails
  onOpen: () => void
  onPairHub: () => void
}

export function NurseryCard({ nursery, onOpen, onPairHub, ...control }: NurseryCardProps) {
  const { status } = control
  const cardStyle = useCardStyle()
  const color = useStatusColor(status)
  const isPlaying = isConfirmedPlaying(status)
  const isPaired = status.reachability !== 'unpaired'
  const summary = getCardSummary(status)
  const pills = isPaired
    ? [...getStatusPills(status, { hasOutput: false }), ...getCryDetectionPills(status)]
    : []
  const pillLabels = pills.map((pill) => pill.accessibilityLabel ?? pill.label)

  // The buttons are siblings of the card's own, because a screen reader cannot reach nested ones.
  return (
    <View style={[cardStyle, styles.card]}>
      <Pressable
        label={[nursery.name, summary, ...pillLabels].join(', ')}
        pressedScale={0.98}
        onPress={onOpen}
      >
        <SoundArtwork
          soundId={status.soundId}
          isAnimated={isPlaying}
          isDimmed={!isPlaying}
          style={styles.artwork}
        />
        <View style={[styles.details, isPaired && styles.playButtonInset]}>
          <Text variant="cardTitle" numberOfLines={2}>
            {nursery.name}
          </Text>
          <Text variant="secondary">{summary}</Text>
          {isPaired && <StatusPills pills={pills} style={styles.pills} />}
        </View>
      </Pressable>
      {isPaired && (
        <View style={styles.playButton}>
          <PlayPauseButton
            {...control}
            nurseryName={nursery.name}
            variant={isPlaying ? 'solid' : 'fill'}
            color={isPlaying || status.reachability !== 'online' ? color : undefined}
            size={PLAY_BUTTON_SIZE}
          />
        </View>
      )}
      {!isPaired && nursery.role === 'owner' && (
        <Button label="Pair a Hub" variant="secondary" onPress={onPairHub} style={styles.pair} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card + CARD_PADDING, flexGrow: 1, padding: CARD_PADDING },
  artwork: { aspectRatio: 2.45, borderRadius: radius.card },
  details: { gap: 2, padding: spacing.row, paddingBottom: spacing.sm },
  playButtonInset: { paddingRight: PLAY_BUTTON_SIZE + spacing.md },
  pills: { paddingTop: spacing.sm },
  playButton: { bottom: spacing.lg, position: 'absolute', right: spacing.md },
  pair: { marginTop: 'auto' },
})
