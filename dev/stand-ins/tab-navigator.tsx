import { useIsFocused } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { TabNavigatorProps } from '@/services/tab-navigator'

import { TabBar, TabSafeArea } from './tab-bar'

export function TabNavigator({ tabs }: TabNavigatorProps) {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScreen>{children}</TabScreen>}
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

/** A browser would otherwise keep the controls of covered tabs focusable and announced. */
function TabScreen({ children }: { children: ReactNode }) {
  return (
    <View style={{ display: useIsFocused() ? 'flex' : 'none', flex: 1 }}>
      <TabSafeArea>{children}</TabSafeArea>
    </View>
  )
}
