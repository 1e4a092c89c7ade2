import { type ReactNode, useEffect, useState } from 'react'
import { Animated, ScrollView, StyleSheet, View } from 'react-native'
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { spacing, themes } from '@/theme/tokens'
import { ThemeProvider } from '@/theme/use-theme'

type HubSurfaceProps = {
  isDimmed: boolean
  onTouch: () => void
  onLongPress: () => void
  /** Fills the screen above `children`. A touch on it is reported like any other. */
  cover?: ReactNode
  children: ReactNode
}

const LONG_PRESS_MS = 3_000
const LONG_PRESS_MAX_DISTANCE = 40
const DIMMED = { toValue: 0.5, duration: 2_000, useNativeDriver: true }
const UNDIMMED = { toValue: 1, duration: 200, useNativeDriver: true }

/** The black, full-screen background, which dims its content and reports touches anywhere on it. */
export function HubSurface({ isDimmed, onTouch, onLongPress, cover, children }: HubSurfaceProps) {
  const insets = useSafeAreaInsets()
  const [opacity] = useState(() => new Animated.Value((isDimmed ? DIMMED : UNDIMMED).toValue))

  useEffect(() => {
    const animation = Animated.timing(opacity, isDimmed ? DIMMED : UNDIMMED)
    animation.start()
    return () => animation.stop()
  }, [isDimmed, opacity])

  const longPress = useLongPressGesture({
    testID: 'hub-long-press',
    minDuration: LONG_PRESS_MS,
    maxDistance: LONG_PRESS_MAX_DISTANCE,
    runOnJS: true,
    onBegin: onTouch,
    onActivate: onLongPress,
  })

  const padding = {
    paddingTop: insets.top + spacing.row,
    paddingBottom: insets.bottom + spacing.row,
    paddingLeft: insets.left + spacing.screen,
    paddingRight: insets.right + spacing.screen,
  }

  return (
    <ThemeProvider scheme="hub">
      <ScrollView bounces={false} style={styles.background} contentContainerStyle={styles.grow}>
        <GestureDetector gesture={longPress}>
          <View collapsable={false} style={[styles.grow, padding]}>
            <Animated.View style={[styles.grow, { opacity }]}>{children}</Animated.View>
            {cover}
          </View>
        </GestureDetector>
      </ScrollView>
    </ThemeProvider>
  )
}

const styles = StyleSheet.create({
  background: { backgroundColor: themes.hub.colors.background, flex: 1 },
  grow: { flexGrow: 1 },
})
