import type { LucideIcon } from 'lucide-react-native'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Bird from 'lucide-react-native/icons/bird'
import CloudRain from 'lucide-react-native/icons/cloud-rain'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import Music from 'lucide-react-native/icons/music'
import Waves from 'lucide-react-native/icons/waves-horizontal'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import { Text } from '@/components/ui/text'
import { useChangeAnnouncement } from '@/components/ui/use-announcement'
import { applyOpacity, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import type { PlaybackSummary } from './hub-player-model'

type TimerRingProps = { soundId: string; summary: PlaybackSummary; size: number }

const STROKE_WIDTH = 3
const LARGE_RING_SIZE = 360
const MAX_SHORT_COUNTDOWN_LENGTH = '59:59'.length
/** Text inside the ring scales with the ring, and only this far with the system's text size. */
const MAX_RING_FONT_SCALE = 1.2

const SOUND_ICONS: Record<string, LucideIcon> = {
  'white-noise': AudioLines,
  'ocean-waves': Waves,
  'night-rain': CloudRain,
  'forest-birds': Bird,
  heartbeat: HeartPulse,
}

export function TimerRing({ soundId, summary, size }: TimerRingProps) {
  const { colors } = useTheme()
  const { headline, isCountdown, soundTitle, statusText, progress } = summary
  useChangeAnnouncement(`${soundTitle}, ${statusText ?? (isCountdown ? 'Playing' : headline)}`)
  const Icon = SOUND_ICONS[soundId] ?? Music
  const center = size / 2
  const circle = { cx: center, cy: center, r: center - STROKE_WIDTH, fill: 'none' }
  const circumference = 2 * Math.PI * circle.r
  const isShortCountdown = isCountdown && headline.length <= MAX_SHORT_COUNTDOWN_LENGTH
  const fontSize = Math.round(size * (isShortCountdown ? 0.24 : 0.18))

  return (
    <View style={[styles.ring, { height: size, width: size, paddingHorizontal: size * 0.1 }]}>
      <View aria-hidden style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={applyOpacity(colors.text, 0.16)} strokeWidth={STROKE_WIDTH} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={applyOpacity(colors.text, 0.7)}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeDasharray={[circumference * progress, circumference]}
            />
          )}
        </Svg>
      </View>
      <Icon color={colors.text} size={Math.round(size * 0.1)} />
      <Text
        variant="display"
        role="timer"
        aria-label={isCountdown ? `${headline} left` : headline}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(size * 0.28), letterSpacing: -fontSize / 32 }}
      >
        {headline}
      </Text>
      <Text
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_RING_FONT_SCALE}
        style={size > LARGE_RING_SIZE && styles.largeTitle}
      >
        {soundTitle}
      </Text>
      <Text variant="secondary" maxFontSizeMultiplier={MAX_RING_FONT_SCALE} style={styles.status}>
        {statusText}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', paddingTop: spacing.md },
  arc: { left: 0, position: 'absolute', top: 0, transform: [{ rotate: '-90deg' }] },
  largeTitle: { fontSize: 24, lineHeight: 34 },
  status: { marginTop: 2, minHeight: 18 },
})
