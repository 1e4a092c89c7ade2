import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { sizes, spacing } from '@/theme/tokens'

type NurseryHeaderProps = { name: string; onBack: () => void }

/** A native header would cover every tab of the Nursery, and only the Player has one. */
export function NurseryHeader({ name, onBack }: NurseryHeaderProps) {
  return (
    <View style={styles.header}>
      <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />
      <Text variant="cardTitle" role="heading" isCentered numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', paddingRight: sizes.target },
  name: { flex: 1, paddingHorizontal: spacing.sm },
})
