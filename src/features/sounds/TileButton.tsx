import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'

import { Pressable, type PressableProps } from '@/components/ui/pressable'
import { Spinner } from '@/components/ui/spinner'
import { overlayColors, radius, sizes } from '@/theme/tokens'

type TileButtonProps = Omit<PressableProps, 'children'> & {
  icon: LucideIcon
  isActive: boolean
  /** Shows a spinner but, unlike `isPending`, still takes presses. */
  isLoading?: boolean
}

/** A full-size target whose visible circle is small enough to leave a tile's artwork clear. */
export function TileButton({ icon: Icon, isActive, isLoading, style, ...props }: TileButtonProps) {
  const color = isActive ? overlayColors.highlight : overlayColors.icon
  return (
    <Pressable {...props} style={[styles.target, style]}>
      <View style={styles.circle}>
        {isLoading || props.isPending ? (
          <Spinner color={overlayColors.icon} />
        ) : (
          <Icon color={color} fill={isActive ? color : 'none'} size={15} />
        )}
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    height: sizes.target,
    justifyContent: 'center',
    width: sizes.target,
  },
  circle: {
    alignItems: 'center',
    backgroundColor: overlayColors.fill,
    borderRadius: radius.full,
    height: 30,
    justifyContent: 'center',
    width: 30,
  },
})
