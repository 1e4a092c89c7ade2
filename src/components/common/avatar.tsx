import UserRound from 'lucide-react-native/icons/user-round'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui/text'
import { applyOpacity, radius, TINT_OPACITY } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

type AvatarProps = { userId: string; name: string; size?: number }

/** The first letter of `name`, in a colour that stays the same for `userId`. */
export function Avatar({ userId, name, size = 40 }: AvatarProps) {
  const { accents } = useTheme()
  const palette = [accents.ocean, accents.forest, accents.lullaby, accents.heartbeat]
  const color = palette[userId.charCodeAt(userId.length - 1) % palette.length] ?? accents.ocean
  const backgroundColor = applyOpacity(color, TINT_OPACITY)
  const initial = name.match(/\p{L}/u)?.[0].toUpperCase()

  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor, height: size, width: size }]}>
      {initial ? (
        <Text
          variant="cardTitle"
          maxFontSizeMultiplier={1}
          style={{ color, fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial}
        </Text>
      ) : (
        <UserRound color={color} size={size / 2} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', borderRadius: radius.full, justifyContent: 'center' },
})
