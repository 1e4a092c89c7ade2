import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import { useEffect, useState } from 'react'
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { hideToast, type Toast, useToastStore } from '@/lib/toast'
import { SPRING, useIsMotionReduced } from '@/theme/motion'
import { radius, sizes, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { useToneColor } from './pill'
import { Text } from './text'

const TOAST_DURATION_MS = 4500
const ICONS = { neutral: Info, success: CircleCheck, danger: CircleAlert }

/** Draws the toast of `showToast`. Mount it once, after the root navigator. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast)
  const insets = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [toast])

  if (!toast) return null
  return (
    <View style={[styles.host, { top: insets.top + spacing.sm }]}>
      <ToastMessage key={toast.message} {...toast} />
    </View>
  )
}

export function ToastMessage({ message, tone }: Toast) {
  const { colors, isDark } = useTheme()
  const iconColor = useToneColor(tone)
  const isMotionReduced = useIsMotionReduced()
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : -spacing.lg))
  const Icon = ICONS[tone]

  useEffect(() => {
    const animation = Animated.spring(translateY, { ...SPRING, toValue: 0 })
    animation.start()
    return () => animation.stop()
  }, [translateY])

  return (
    <Animated.View
      accessible
      role="alert"
      style={[
        styles.toast,
        {
          backgroundColor: isDark ? colors.fill : colors.card,
          borderColor: colors.ring,
          transform: [{ translateY }],
        },
      ]}
    >
      <Icon color={iconColor} size={18} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  host: {
    left: spacing.screen,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.screen,
  },
  toast: {
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: radius.artwork,
    borderWidth: 1,
    boxShadow: '0 8px 24px #00000040',
    flexDirection: 'row',
    gap: 10,
    maxWidth: '100%',
    minHeight: sizes.target,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  message: { flexShrink: 1 },
})
