import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Headphones from 'lucide-react-native/icons/headphones'
import Square from 'lucide-react-native/icons/square'
import Star from 'lucide-react-native/icons/star'
import { StyleSheet, View } from 'react-native'

import { getSoundAccent } from '@/components/artwork/sound-accent'
import { SoundArtwork } from '@/components/artwork/sound-artwork'
import { Pressable } from '@/components/ui/pressable'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import type { GoToControl } from '@/remote/use-go-to-sound'
import type { SoundPreview } from '@/remote/use-sound-preview'
import type { SoundSummary } from '@/remote/use-sounds'
import { overlayColors, radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { TileButton } from './TileButton'

const RING_WIDTH = 2
const RING_GAP = 2
/** How far a tile's ring extends beyond its artwork. */
export const TILE_INSET = RING_WIDTH + RING_GAP

export type SoundActions = {
  preview: SoundPreview | null
  goTo?: GoToControl
  onPlay: (sound: SoundSummary) => void
  onTogglePreview: (sound: SoundSummary) => void
  onEdit?: (sound: SoundSummary) => void
}

type SoundTileProps = SoundActions & {
  sound: SoundSummary
  /** Replaces the subtitle and rings the artwork. */
  activity: string | null
  isPending: boolean
}

export function SoundTile({
  sound,
  activity,
  isPending,
  preview,
  goTo,
  onPlay,
  onTogglePreview,
  onEdit,
}: SoundTileProps) {
  const accent = useTheme().accents[getSoundAccent(sound.id)]
  const isPreviewed = preview?.soundId === sound.id
  const isGoTo = goTo?.soundId === sound.id
  const note = isPreviewed
    ? 'Preview on this phone'
    : [activity, isGoTo && 'Go-To Sound'].filter(Boolean).join(' · ')

  return (
    <View>
      <Pressable
        label={activity ? `${sound.title}, ${activity}` : sound.title}
        accessibilityHint="Plays on the Hub"
        isPending={isPending}
        onPress={() => onPlay(sound)}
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
          <Text variant="secondary" numberOfLines={2} style={note ? { color: accent } : null}>
            {note || sound.subtitle}
          </Text>
        </View>
      </Pressable>
      <View style={styles.overlay}>
        <TileButton
          label={isPreviewed ? `Stop preview of ${sound.title}` : `Preview ${sound.title}`}
          accessibilityHint="Plays on this phone only"
          icon={isPreviewed ? Square : Headphones}
          isActive={isPreviewed}
          isLoading={isPreviewed && preview.isLoading}
          onPress={() => onTogglePreview(sound)}
        />
        <View style={styles.column}>
          {goTo && (
            <TileButton
              role="checkbox"
              label={`Go-To Sound: ${sound.title}`}
              aria-checked={isGoTo}
              icon={Star}
              isActive={isGoTo}
              isPending={goTo.pendingSoundId === sound.id}
              onPress={() => goTo.onToggle(sound.id)}
            />
          )}
          {onEdit && (
            <TileButton
              label={`Rename or delete ${sound.title}`}
              icon={Ellipsis}
              isActive={false}
              onPress={() => onEdit(sound)}
              style={styles.editButton}
            />
          )}
        </View>
      </View>
    </View>
  )
}

const ARTWORK_ASPECT_RATIO = 1.44

const styles = StyleSheet.create({
  ring: { borderRadius: radius.card + TILE_INSET, borderWidth: RING_WIDTH, padding: RING_GAP },
  artwork: { aspectRatio: ARTWORK_ASPECT_RATIO, borderRadius: radius.card },
  pending: {
    alignItems: 'center',
    backgroundColor: overlayColors.fill,
    inset: 0,
    justifyContent: 'center',
    position: 'absolute',
  },
  text: { paddingHorizontal: TILE_INSET + 2, paddingTop: spacing.xs },
  // A sibling of the tile's button, because screen readers cannot reach nested buttons.
  overlay: {
    aspectRatio: ARTWORK_ASPECT_RATIO,
    flexDirection: 'row',
    justifyContent: 'space-between',
    left: TILE_INSET,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: TILE_INSET,
    top: TILE_INSET,
  },
  column: { pointerEvents: 'box-none' },
  editButton: { marginTop: 'auto' },
})
