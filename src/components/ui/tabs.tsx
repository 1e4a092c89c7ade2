import { useServices } from '@/services/services-context'
import type { Tab } from '@/services/tab-navigator'
import { fonts } from '@/theme/typography'
import { useTheme } from '@/theme/use-theme'

/** The platform's tab navigator in the theme's colours. Render it from a layout route. */
export function Tabs({ tabs }: { tabs: readonly Tab[] }) {
  const { TabNavigator } = useServices()
  const { colors } = useTheme()
  return <TabNavigator tabs={tabs} colors={colors} fontFamily={fonts.medium} />
}
