import { StyleSheet, View } from 'react-native'

import { getSoundAccent } from '@/components/artwork/sound-accent'
import { SoundArtwork } from '@/components/artwork/sound-artwork'
import { Pressable } from '@/components/ui/pressable'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import { overlayColors, radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import type { SoundItem } from './sounds-model'

const RING_WIDTH = 2
const RING_GAP = 2
/** How far a tile's ring extends beyond its artwork. */
export const TILE_INSET = RING_WIDTH + RING_GAP

type SoundTileProps = {
  sound: SoundItem
  /** Replaces the subtitle and rings the artwork. */
  activity: string | null
  isPending: boolean
  onPress: () => void
}

export function SoundTile({ sound, activity, isPending, onPress }: SoundTileProps) {
  const accent = useTheme().accents[getSoundAccent(sound.id)]

  return (
    <Pressable
      label={activity ? `${sound.title}, ${activity}` : sound.title}
      accessibilityHint="Plays on the Hub"
      isPending={isPending}
      onPress={onPress}
    >
      <View style={[styles.ring, { borderColor: activity ? accent : 'transparent' }]}>
        <SoundArtwork soundId={sound.id} style={styles.artwork}>
          {isPending && (
            <View style={styles.pending}>
              <Spinner color={overlayColors.icon} />
            </View>
          )}
        </SoundArtwork>
      </View>
      <View style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {sound.title}
        </Text>
        <Text variant="secondary" style={activity ? { color: accent } : null}>
          {activity ?? sound.subtitle}
        </Text>
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  ring: { borderRadius: radius.card + TILE_INSET, borderWidth: RING_WIDTH, padding: RING_GAP },
  artwork: { aspectRatio: 1.44, borderRadius: radius.card },
  pending: {
    alignItems: 'center',
    backgroundColor: overlayColors.fill,
    inset: 0,
    justifyContent: 'center',
    position: 'absolute',
  },
  text: { paddingHorizontal: TILE_INSET + 2, paddingTop: spacing.xs },
})
