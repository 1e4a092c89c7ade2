import ChevronDown from 'lucide-react-native/icons/chevron-down'
import MoonStar from 'lucide-react-native/icons/moon-star'
import Timer from 'lucide-react-native/icons/timer'
import { StyleSheet } from 'react-native'

import type { PlaybackState } from '@/api/generated/types.gen'
import { useCardStyle } from '@/components/ui/card'
import { Pressable } from '@/components/ui/pressable'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import { formatTimerLabel } from '@/remote/timer-model'
import { radius, sizes } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

type TimerChipProps = { playback: PlaybackState | null; isPending: boolean; onPress: () => void }

export function TimerChip({ playback, isPending, onPress }: TimerChipProps) {
  const { colors } = useTheme()
  const cardStyle = useCardStyle()
  const value = playback && formatTimerLabel(playback.timerMin)
  const Icon = playback?.allNight ? MoonStar : Timer

  return (
    <Pressable
      label={value ? `Sleep timer, ${value}` : 'Sleep timer'}
      isPending={isPending}
      onPress={onPress}
      style={[cardStyle, styles.chip]}
    >
      {isPending ? <Spinner /> : <Icon color={colors.text} size={16} />}
      <Text variant="label">{value ?? 'Timer'}</Text>
      <ChevronDown color={colors.text} size={16} />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: radius.full,
    flexDirection: 'row',
    gap: 6,
    minHeight: sizes.target,
    paddingHorizontal: 13,
  },
})
