import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { SoundArtwork } from '@/components/artwork/sound-artwork'
import { useCardStyle } from '@/components/ui/card'
import { Pressable, type PressableProps } from '@/components/ui/pressable'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import { radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

/** In a lower window, two illustrated cards would not fit. */
const MIN_HEIGHT_FOR_ARTWORK = 720

type RoleCardProps = Pick<PressableProps, 'label' | 'isDisabled' | 'isPending' | 'onPress'> & {
  description: string
  icon: LucideIcon
  /** The sound whose scene illustrates the card. */
  soundId: string
}

export function RoleCard({ description, icon: Icon, soundId, ...props }: RoleCardProps) {
  const { colors } = useTheme()
  const hasArtwork = useWindowDimensions().height >= MIN_HEIGHT_FOR_ARTWORK

  return (
    <Pressable
      {...props}
      accessibilityHint={description}
      pressedScale={0.98}
      style={[useCardStyle(), styles.card, hasArtwork && styles.illustratedCard]}
    >
      {hasArtwork && <SoundArtwork soundId={soundId} style={styles.artwork} />}
      <View style={styles.row}>
        {hasArtwork ? (
          <Icon color={colors.text} size={24} />
        ) : (
          <SoundArtwork soundId={soundId} style={styles.thumbnail} />
        )}
        <View style={styles.text}>
          <Text variant="cardTitle">{props.label}</Text>
          <Text variant="secondary">{description}</Text>
        </View>
        {props.isPending ? <Spinner /> : <ChevronRight color={colors.secondaryText} size={20} />}
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', padding: 0 },
  illustratedCard: { flexGrow: 1 },
  artwork: { borderRadius: 0, flexGrow: 1, minHeight: 112 },
  thumbnail: { borderRadius: radius.thumbnail, height: 48, width: 48 },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.row, padding: spacing.md },
  text: { flex: 1, gap: 2 },
})
