import { Tabs } from 'expo-router/js-tabs'

import type { TabNavigatorProps } from '@/services/tab-navigator'

import { TabBar, TabSafeArea } from './tab-bar'

export function TabNavigator({ tabs }: TabNavigatorProps) {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabSafeArea>{children}</TabSafeArea>}
      tabBar={({ state, navigateToTab }) => (
        <TabBar
          tabs={tabs}
          selectedName={state.routes[state.index]?.name}
          onSelect={(name) => {
            const route = state.routes.find((candidate) => candidate.name === name)
            if (route) navigateToTab(route.key)
          }}
        />
      )}
    >
      {tabs.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  )
}
