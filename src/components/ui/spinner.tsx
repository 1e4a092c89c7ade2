import { ActivityIndicator } from 'react-native'

import { useTheme } from '@/theme/use-theme'

type SpinnerProps = { color?: string; size?: 'small' | 'large' }

/** Hidden from screen readers: the control or state that holds it reports that it is busy. */
export function Spinner({ color, size = 'small' }: SpinnerProps) {
  const { colors } = useTheme()
  return <ActivityIndicator aria-hidden color={color ?? colors.secondaryText} size={size} />
}
