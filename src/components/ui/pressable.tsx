import { selectionAsync } from 'expo-haptics'
import { type ReactNode, useState } from 'react'
import {
  Animated,
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'

import { SPRING, useIsMotionReduced } from '@/theme/motion'
import { DISABLED_OPACITY } from '@/theme/tokens'

export type PressableProps = Omit<NativePressableProps, 'children' | 'disabled' | 'style'> & {
  /** What a screen reader announces. */
  label: string
  isDisabled?: boolean
  /** Ignores presses and reports the control as busy, without dimming it. */
  isPending?: boolean
  pressedScale?: number
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable)

export function Pressable({
  label,
  isDisabled = false,
  isPending = false,
  pressedScale = 0.96,
  onPress,
  onPressIn,
  onPressOut,
  style,
  ...props
}: PressableProps) {
  const [scale] = useState(() => new Animated.Value(1))
  const [isPressed, setIsPressed] = useState(false)
  const isMotionReduced = useIsMotionReduced()

  function setPressedState(isNowPressed: boolean) {
    setIsPressed(isNowPressed)
    if (!isMotionReduced) {
      Animated.spring(scale, { ...SPRING, toValue: isNowPressed ? pressedScale : 1 }).start()
    }
  }

  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={(event) => {
        void selectionAsync()
        onPress?.(event)
      }}
      onPressIn={(event) => {
        setPressedState(true)
        onPressIn?.(event)
      }}
      onPressOut={(event) => {
        setPressedState(false)
        onPressOut?.(event)
      }}
      style={[
        style,
        isPressed && { opacity: 0.8 },
        isDisabled && { opacity: DISABLED_OPACITY },
        { transform: [{ scale }] },
      ]}
      {...props}
    />
  )
}
