import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import { StyleSheet, View } from 'react-native'

import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { overlayColors, radius, sizes, spacing } from '@/theme/tokens'

import type { StartSummary } from './schedule-model'

/** Darker than a button's, since text must be readable on any artwork. */
const BACKGROUND_COLOR = '#000000b3'

type NextStartViewProps = { start: StartSummary; onPress: () => void }

/** Lies in the bottom corner of the Player's artwork. */
export function NextStartView({ start, onPress }: NextStartViewProps) {
  const title = `Next: ${start.routineName}`
  const timeText = start.timeText + (start.phoneTimeText ? ', Hub time' : '')
  const detail = start.blockedText ? `${timeText}\n${start.blockedText}` : timeText
  return (
    <Pressable label={`${title}, ${detail}`} onPress={onPress} style={styles.chip}>
      <CalendarClock color={overlayColors.highlight} size={18} />
      <View style={styles.lines}>
        <Text variant="pill" numberOfLines={1} style={styles.text}>
          {title}
        </Text>
        <Text variant="pill" numberOfLines={3} style={[styles.text, styles.detail]}>
          {detail}
        </Text>
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    backgroundColor: BACKGROUND_COLOR,
    borderRadius: radius.button,
    bottom: spacing.row,
    flexDirection: 'row',
    gap: spacing.sm,
    left: spacing.row,
    maxWidth: '74%',
    minHeight: sizes.target,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.xs,
    position: 'absolute',
  },
  lines: { flexShrink: 1 },
  text: { color: overlayColors.icon },
  detail: { opacity: 0.8 },
})
