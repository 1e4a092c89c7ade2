import { type ReactNode, useEffect, useState } from 'react'
import { Animated, Easing, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { sizes, spacing, themes } from '@/theme/tokens'

import { Glow } from './Glow'
import { BACKLIGHT_RAMP_MS, GLOW_TRANSITION_MS } from './light-timing'

/** Low enough for the controls beneath it to keep their contrast. */
const OPACITY_OVER_CONTROLS = 0.18

export type HubGlowViewProps = {
  isOn: boolean
  /** From 0 to 1, the timer's fade included. */
  glowOpacity: number
  areControlsShown: boolean
  notices: ReactNode
}

/** Every change is a slow transition, so that the screen never flashes. */
function useTransition(toValue: number, delayMs = 0): Animated.Value {
  const [value] = useState(() => new Animated.Value(toValue))
  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue,
      delay: delayMs,
      duration: GLOW_TRANSITION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    })
    animation.start()
    return () => animation.stop()
  }, [delayMs, toValue, value])
  return value
}

/** While it covers the controls it takes the touch, so that a child cannot press them unseen. */
export function HubGlowView({ isOn, glowOpacity, areControlsShown, notices }: HubGlowViewProps) {
  const insets = useSafeAreaInsets()
  const isCovering = isOn && !areControlsShown
  const coverOpacity = useTransition(isOn ? (areControlsShown ? OPACITY_OVER_CONTROLS : 1) : 0)
  // It appears once the backlight has settled, or it would flare on a bright screen.
  const onOpacity = useTransition(isOn ? 1 : 0, isOn ? BACKLIGHT_RAMP_MS : 0)
  const levelOpacity = useTransition(glowOpacity)

  return (
    <Animated.View
      testID="night-light"
      style={[styles.cover, { opacity: coverOpacity, pointerEvents: isCovering ? 'auto' : 'none' }]}
    >
      <Animated.View
        testID="night-light-glow"
        aria-hidden
        style={[StyleSheet.absoluteFill, { opacity: Animated.multiply(onOpacity, levelOpacity) }]}
      >
        <Glow />
      </Animated.View>
      {isCovering && (
        <View aria-hidden style={[styles.notices, { paddingTop: insets.top + spacing.row }]}>
          {notices}
        </View>
      )}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: themes.hub.colors.background },
  notices: {
    alignSelf: 'center',
    maxWidth: sizes.contentMaxWidth,
    paddingHorizontal: spacing.screen,
    width: '100%',
  },
})
