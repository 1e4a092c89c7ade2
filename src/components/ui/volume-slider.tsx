import type { LucideIcon } from 'lucide-react-native'
import Volume1 from 'lucide-react-native/icons/volume-1'
import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'

import { clamp } from '@/lib/clamp'
import { formatPercent } from '@/lib/format-percent'
import { applyOpacity, DISABLED_OPACITY, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { useCardStyle } from './card'
import { Spinner } from './spinner'
import { Text } from './text'

type VolumeSliderProps = {
  label?: string
  /** The confirmed volume, from 0 to 1. */
  value: number
  /** Called when a drag ends, and on each step made with a screen reader. */
  onChange: (volume: number) => void
  /** Called on each movement of a drag. */
  onDrag?: (volume: number) => void
  minimum?: number
  /** A mark on the track that the level cannot pass. */
  limit?: number
  /** Replaces the speaker, for a level that is not a volume. */
  icon?: LucideIcon
  color?: string
  /** Keeps the last requested volume on screen, beside a spinner. */
  isPending?: boolean
  isDisabled?: boolean
}

const ACCESSIBILITY_STEP = 0.05
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** A drag is relative and a tap does nothing, so that a stray touch cannot make the sound jump. */
export function VolumeSlider({
  label = 'Volume',
  value,
  onChange,
  onDrag,
  minimum = 0,
  limit = 1,
  icon,
  color,
  isPending = false,
  isDisabled = false,
}: VolumeSliderProps) {
  const { colors } = useTheme()
  const [width, setWidth] = useState(0)
  const [dragStartVolume, setDragStartVolume] = useState<number | null>(null)
  const [requestedVolume, setRequestedVolume] = useState<number | null>(null)

  const isUnconfirmed = isPending || dragStartVolume !== null
  const shownVolume = isUnconfirmed ? (requestedVolume ?? value) : value
  const percent = Math.round(Math.min(shownVolume, limit) * 100)
  const valueText = limit < 1 ? `${percent}% · limit ${formatPercent(limit)}` : `${percent}%`
  const Icon = icon ?? (percent === 0 ? VolumeX : percent < 60 ? Volume1 : Volume2)

  function roundVolume(volume: number): number {
    return Math.round(clamp(volume, minimum, limit) * 100) / 100
  }

  function getVolumeAt(translationX: number): number {
    return roundVolume((dragStartVolume ?? shownVolume) + translationX / width)
  }

  function requestVolume(volume: number) {
    setRequestedVolume(volume)
    onChange(volume)
  }

  const panGesture = usePanGesture({
    testID: 'volume-drag',
    enabled: !isDisabled && width > 0,
    runOnJS: true,
    activeOffsetX: [-4, 4],
    failOffsetY: [-16, 16],
    onActivate: () => {
      setDragStartVolume(Math.min(shownVolume, limit))
      setRequestedVolume(shownVolume)
    },
    onUpdate: ({ translationX }) => {
      const volume = getVolumeAt(translationX)
      setRequestedVolume(volume)
      onDrag?.(volume)
    },
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled) requestVolume(getVolumeAt(translationX))
      setDragStartVolume(null)
    },
  })

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        // `role="slider"` does not set the adjustable trait on iOS.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-busy={isPending}
        aria-disabled={isDisabled}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          if (isDisabled) return
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1
          requestVolume(roundVolume(Math.min(shownVolume, limit) + direction * ACCESSIBILITY_STEP))
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[useCardStyle(), styles.track, isDisabled && styles.disabled]}
      >
        <View
          style={[
            styles.level,
            { backgroundColor: applyOpacity(color ?? colors.text, 0.24), width: `${percent}%` },
          ]}
        />
        {limit < 1 && (
          <View
            style={[
              styles.limit,
              { backgroundColor: colors.background, width: `${(1 - limit) * 100}%` },
            ]}
          />
        )}
        <View style={styles.content}>
          <Icon color={colors.text} size={20} />
          <View style={styles.readout}>
            {isPending && <Spinner />}
            <Text variant="secondary" color="text" isTabular selectable={false}>
              {valueText}
            </Text>
          </View>
        </View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden' },
  disabled: { opacity: DISABLED_OPACITY },
  level: { bottom: 0, left: 0, position: 'absolute', top: 0 },
  limit: { bottom: 0, opacity: 0.8, position: 'absolute', right: 0, top: 0 },
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    minHeight: 48,
    paddingHorizontal: spacing.md,
  },
  readout: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
})
