import type { AndroidSymbol, SFSymbol } from 'expo-symbols'

export type Tab = {
  /** The name of the route. */
  name: string
  title: string
  sfSymbol: SFSymbol
  materialSymbol: AndroidSymbol
}

/** Inside a tab, the bottom safe-area inset clears the tab bar. Layouts use `Tabs`, which wraps it. */
export type TabNavigatorProps = {
  tabs: readonly Tab[]
  colors: { card: string; fill: string; text: string; secondaryText: string }
  fontFamily: string
}
