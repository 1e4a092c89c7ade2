import type { AndroidSymbol, SFSymbol } from 'expo-symbols'
import type { LucideIcon } from 'lucide-react-native'

export type Tab = {
  /** The name of the route. */
  name: string
  title: string
  icon: LucideIcon
  sfSymbol: SFSymbol
  materialSymbol: AndroidSymbol
}

/** Inside a tab, the bottom safe-area inset clears the tab bar. Layouts use `Tabs`, which wraps it. */
export type TabNavigatorProps = {
  tabs: readonly Tab[]
  colors: { card: string; fill: string; text: string; secondaryText: string }
  fontFamily: string
}
