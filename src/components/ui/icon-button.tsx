import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet } from 'react-native'

import { overlayColors, radius, sizes } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { Pressable, type PressableProps } from './pressable'
import { Spinner } from './spinner'

type IconButtonProps = Omit<PressableProps, 'children'> & {
  icon: LucideIcon
  /** `fill` is for use on a card, and `overlay` on artwork. */
  variant?: 'card' | 'fill' | 'plain' | 'solid' | 'overlay'
  /** The background of the `solid` variant, and the icon colour of the others. */
  color?: string
  size?: number
  isIconFilled?: boolean
}

export function IconButton({
  icon: Icon,
  variant = 'card',
  color,
  size = sizes.target,
  isIconFilled = false,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme()
  const tint = color ?? colors.text
  const [backgroundColor, iconColor] = {
    card: [colors.card, tint],
    fill: [colors.fill, tint],
    plain: ['transparent', tint],
    solid: [tint, colors.inverseText],
    overlay: [overlayColors.fill, color ?? overlayColors.icon],
  }[variant]

  return (
    <Pressable
      {...props}
      style={[
        styles.button,
        { backgroundColor, height: size, width: size },
        variant === 'card' && { borderColor: colors.ring, borderWidth: 1 },
        style,
      ]}
    >
      {props.isPending ? (
        <Spinner color={iconColor} size={size >= sizes.playButton ? 'large' : 'small'} />
      ) : (
        <Icon
          color={iconColor}
          fill={isIconFilled ? iconColor : 'none'}
          size={Math.max(20, Math.round(size * 0.38))}
        />
      )}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.full, justifyContent: 'center' },
})
