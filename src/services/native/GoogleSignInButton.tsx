import { Pressable, StyleSheet, Text } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import type { PlatformSignInButtonProps } from '../platform-sign-in'

/** Google's sign-in branding guidelines set these colours, the logo and the system typeface. */
const DARK_COLORS = { fill: '#131314', border: '#8e918f', text: '#e3e3e3' }
const LIGHT_COLORS = { fill: '#ffffff', border: '#747775', text: '#1f1f1f' }

export function GoogleSignInButton({
  isDark,
  isDisabled,
  height,
  cornerRadius,
  onPress,
}: PlatformSignInButtonProps) {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors.fill, borderColor: colors.border },
        { borderRadius: cornerRadius, minHeight: height },
        pressed && styles.pressed,
      ]}
    >
      <GoogleLogo />
      <Text maxFontSizeMultiplier={2} style={[styles.label, { color: colors.text }]}>
        Continue with Google
      </Text>
    </Pressable>
  )
}

function GoogleLogo() {
  return (
    <Svg aria-hidden width={18} height={18} viewBox="0 0 48 48" fill="none" strokeWidth={9.4}>
      <Path stroke="#ea4335" d="M6.6 15.7A19.3 19.3 0 0 1 36.9 9.6" />
      <Path stroke="#fbbc05" d="M6.8 32.8A19.3 19.3 0 0 1 6.8 15.2" />
      <Path stroke="#34a853" d="M36.4 38.8A19.3 19.3 0 0 1 6.6 32.3" />
      <Path stroke="#4285f4" d="M24 24H43.3A19.3 19.3 0 0 1 36 39.1" />
    </Svg>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderWidth: 1,
    flexDirection: 'row',
    gap: 10,
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  pressed: { opacity: 0.8 },
  label: { flexShrink: 1, fontSize: 16, fontWeight: '500' },
})
