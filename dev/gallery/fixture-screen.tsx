import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { noop } from '@/lib/fixtures'
import { sizes, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { TabBar, TabSafeArea } from '../stand-ins/tab-bar'
import type { Fixture } from './list-fixtures'

const TABS = ['Player', 'Sounds', 'Routines', 'Monitor', 'More'].map((title) => ({
  name: title,
  title,
}))

/** Draws a fixture with the header and the tab bar that surround its View in the app. */
export function FixtureScreen({ element, frame }: Fixture) {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const hasHeader = frame.header !== undefined
  const content = frame.isPartial ? <Screen hasHeader={hasHeader}>{element}</Screen> : element

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {hasHeader && (
        <View style={[styles.header, { marginTop: insets.top }]}>
          <IconButton label="Back" icon={ChevronLeft} onPress={noop} />
          <Text variant="cardTitle" isCentered numberOfLines={1} style={styles.title}>
            {frame.header}
          </Text>
        </View>
      )}
      {frame.tab ? <TabSafeArea>{content}</TabSafeArea> : content}
      {frame.tab && <TabBar tabs={TABS} selectedName={frame.tab} onSelect={noop} />}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: spacing.screen },
  title: { flex: 1, marginRight: sizes.target, paddingHorizontal: spacing.sm },
})
