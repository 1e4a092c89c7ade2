import { type ReactNode, useEffect, useState } from 'react'
import { Animated, Easing, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import Svg, { G, Path } from 'react-native-svg'

import { useIsMotionReduced } from '@/theme/motion'
import { radius } from '@/theme/tokens'

import { getScene } from './scenes'
import { SCENE_HEIGHT, SCENE_WIDTH } from './shapes'

type SoundArtworkProps = {
  soundId: string
  /** Set only while the Hub has confirmed that the sound plays. */
  isAnimated?: boolean
  isDimmed?: boolean
  /** The size and corner radius. The scene is cropped to fill any shape. */
  style?: StyleProp<ViewStyle>
  /** Controls that lie on the artwork. */
  children?: ReactNode
}

const DRIFT_DURATION_MS = 9000
const DRIFT_SCALE = 1.08

export function SoundArtwork({
  soundId,
  isAnimated = false,
  isDimmed = false,
  style,
  children,
}: SoundArtworkProps) {
  const driftStyle = useDriftStyle(isAnimated)
  return (
    <View style={[styles.frame, { backgroundColor: getScene(soundId).background }, style]}>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, isDimmed && styles.dimmed, driftStyle]}
      >
        <SceneImage soundId={soundId} />
      </Animated.View>
      {children}
    </View>
  )
}

function SceneImage({ soundId }: { soundId: string }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <G strokeLinecap="round" strokeLinejoin="round">
        {getScene(soundId)
          .drawShapes()
          .map((shape, index) => (
            <Path key={index} {...shape} />
          ))}
      </G>
    </Svg>
  )
}

/** Scales the drawn layer as a whole on the native thread, so the scene is never redrawn. */
function useDriftStyle(isAnimated: boolean) {
  const [scale] = useState(() => new Animated.Value(1))
  const isMotionReduced = useIsMotionReduced()

  useEffect(() => {
    if (!isAnimated || isMotionReduced) return
    const driftTo = (toValue: number) =>
      Animated.timing(scale, {
        toValue,
        duration: DRIFT_DURATION_MS,
        easing: Easing.inOut(Easing.sin),
        isInteraction: false,
        useNativeDriver: true,
      })
    const animation = Animated.loop(Animated.sequence([driftTo(DRIFT_SCALE), driftTo(1)]), {
      iterations: -1,
      resetBeforeIteration: false,
    })
    animation.start()
    return () => animation.stop()
  }, [isAnimated, isMotionReduced, scale])

  return { transform: [{ scale }] }
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.artwork, overflow: 'hidden' },
  dimmed: { opacity: 0.5 },
})
