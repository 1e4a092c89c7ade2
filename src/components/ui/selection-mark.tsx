import Check from 'lucide-react-native/icons/check'

import { useTheme } from '@/theme/use-theme'

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  const { colors } = useTheme()
  return isSelected ? <Check color={colors.success} size={20} /> : null
}
