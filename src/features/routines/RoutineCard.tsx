import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Lock from 'lucide-react-native/icons/lock'
import Play from 'lucide-react-native/icons/play'
import Star from 'lucide-react-native/icons/star'
import { StyleSheet, View } from 'react-native'

import { getSoundAccent } from '@/components/artwork/sound-accent'
import { SoundArtwork } from '@/components/artwork/sound-artwork'
import { useCardStyle } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { Pill } from '@/components/ui/pill'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { radius, spacing } from '@/theme/tokens'
import { useIsCompact } from '@/theme/use-is-compact'
import { useIsTextLarge } from '@/theme/use-is-text-large'
import { useTheme } from '@/theme/use-theme'

type CardProps = {
  name: string
  soundId: string
  description: [sound: string, settings: string]
  isGoTo: boolean
  /** Says what the plan does to the timer. */
  limitNote: string | null
  scheduleText?: string | null
  isPending: boolean
  onStart: () => void
}

type RoutineCardProps = CardProps & {
  /** "Playing" or "Paused" during a run that this routine started. */
  activity: string | null
  onEdit: () => void
}

export function QuickTimerCard(props: CardProps) {
  const accent = useTheme().accents[getSoundAccent(props.soundId)]
  const isCompact = useIsCompact()
  return (
    <View style={[useCardStyle(), styles.quickCard]}>
      {!isCompact && <SoundArtwork soundId={props.soundId} style={styles.banner} />}
      <View style={[styles.row, styles.quickRow]}>
        <CardText {...props} activity={null} />
        <StartButton {...props} variant="solid" color={accent} size={56} />
      </View>
    </View>
  )
}

/** Only the round button starts the sound, so that a tap meant to edit never does. */
export function RoutineCard(props: RoutineCardProps) {
  const { name, description, activity, limitNote } = props
  const hasThumbnail = !useIsTextLarge()
  const isCompact = useIsCompact()
  return (
    <View style={[useCardStyle(), styles.row, styles.card]}>
      <Pressable
        label={[`Edit ${name}`, activity, ...description, props.scheduleText, limitNote]
          .filter(Boolean)
          .join(', ')}
        pressedScale={0.98}
        onPress={props.onEdit}
        style={[styles.row, styles.fill]}
      >
        {hasThumbnail && (
          <SoundArtwork
            soundId={props.soundId}
            style={[styles.thumbnail, isCompact && styles.smallThumbnail]}
          />
        )}
        <CardText {...props} />
      </Pressable>
      <StartButton {...props} variant="fill" size={48} />
    </View>
  )
}

function CardText(props: CardProps & Pick<RoutineCardProps, 'activity'>) {
  const { colors } = useTheme()
  const [soundTitle, settings] = props.description
  return (
    <View style={[styles.fill, styles.text]}>
      <View style={styles.titleRow}>
        <Text variant="cardTitle" style={styles.shrink}>
          {props.name}
        </Text>
        {props.activity && (
          <Pill
            label={props.activity}
            tone={props.activity === 'Playing' ? 'success' : 'neutral'}
          />
        )}
      </View>
      <View style={styles.note}>
        {props.isGoTo && (
          <Star color={colors.secondaryText} fill={colors.secondaryText} size={12} />
        )}
        <Text variant="secondary" style={styles.shrink}>
          {soundTitle}
        </Text>
      </View>
      <Text variant="secondary">{settings}</Text>
      {props.scheduleText && (
        <View style={styles.note}>
          <CalendarClock color={colors.secondaryText} size={12} />
          <Text variant="secondary" style={styles.shrink}>
            {props.scheduleText}
          </Text>
        </View>
      )}
      {props.limitNote && (
        <View style={styles.note}>
          <Lock color={colors.warning} size={12} />
          <Text variant="secondary" color="warning" style={styles.shrink}>
            {props.limitNote}
          </Text>
        </View>
      )}
    </View>
  )
}

type StartButtonProps = CardProps & { variant: 'solid' | 'fill'; color?: string; size: number }

function StartButton({ name, isPending, onStart, variant, color, size }: StartButtonProps) {
  return (
    <IconButton
      {...{ variant, color, size, isPending }}
      label={`Start ${name}`}
      icon={Play}
      isIconFilled
      onPress={onStart}
    />
  )
}

const styles = StyleSheet.create({
  quickCard: { gap: 6, padding: 6 },
  banner: { aspectRatio: 2.6, borderRadius: radius.card - 4 },
  quickRow: { paddingHorizontal: 10, paddingVertical: 6 },
  card: { paddingLeft: 10, paddingRight: spacing.row, paddingVertical: 10 },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.row },
  thumbnail: { borderRadius: radius.thumbnail, height: 64, width: 64 },
  smallThumbnail: { height: 44, width: 44 },
  text: { gap: 1 },
  titleRow: { alignItems: 'center', columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  note: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
})
