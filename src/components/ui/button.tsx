import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet } from 'react-native'

import { applyOpacity, radius, sizes, spacing, TINT_OPACITY } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { Pressable, type PressableProps } from './pressable'
import { Spinner } from './spinner'
import { Text } from './text'

type ButtonProps = Omit<PressableProps, 'children'> & {
  variant?: 'primary' | 'secondary' | 'plain' | 'danger'
  isCompact?: boolean
  icon?: LucideIcon
}

export function Button({
  variant = 'primary',
  isCompact = false,
  icon: Icon,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme()
  const [backgroundColor, color] = {
    primary: [colors.text, colors.inverseText],
    secondary: [colors.fill, colors.text],
    plain: ['transparent', colors.text],
    danger: [applyOpacity(colors.danger, TINT_OPACITY), colors.danger],
  }[variant]

  return (
    <Pressable
      {...props}
      style={[
        styles.button,
        (isCompact || variant === 'plain') && styles.compact,
        { backgroundColor },
        style,
      ]}
    >
      {props.isPending ? <Spinner color={color} /> : Icon && <Icon color={color} size={18} />}
      <Text variant={isCompact ? 'label' : 'button'} isCentered style={[styles.label, { color }]}>
        {props.label}
      </Text>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.button,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  compact: { minHeight: sizes.target },
  label: { flexShrink: 1 },
})
