import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { useServices } from '@/services/services-context'
import { DISABLED_OPACITY, radius, sizes } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

type PlatformButtonProps = { isPending: boolean; isDisabled: boolean; onPress: () => void }

export function PlatformButton({ isPending, isDisabled, onPress }: PlatformButtonProps) {
  const { platformSignIn } = useServices()
  const { isDark } = useTheme()
  if (!platformSignIn) return null
  // The providers' buttons have no pending state.
  if (isPending) return <Button label="Signing in" variant="secondary" isPending />

  return (
    <View style={isDisabled && { opacity: DISABLED_OPACITY }}>
      <platformSignIn.Button
        isDark={isDark}
        isDisabled={isDisabled}
        height={sizes.button}
        cornerRadius={radius.button}
        onPress={onPress}
      />
    </View>
  )
}
