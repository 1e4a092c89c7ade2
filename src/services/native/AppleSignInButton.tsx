import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication'
import { View } from 'react-native'

import type { PlatformSignInButtonProps } from '../platform-sign-in'

export function AppleSignInButton({
  isDark,
  isDisabled,
  height,
  cornerRadius,
  onPress,
}: PlatformSignInButtonProps) {
  return (
    <View pointerEvents={isDisabled ? 'none' : 'auto'}>
      <AppleAuthenticationButton
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={
          isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK
        }
        cornerRadius={cornerRadius}
        style={{ height }}
        onPress={onPress}
      />
    </View>
  )
}
