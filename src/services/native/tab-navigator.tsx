import { NativeTabs } from 'expo-router/native-tabs'
import { Platform } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import type { TabNavigatorProps } from '../tab-navigator'

export function TabNavigator({ tabs, colors, fontFamily }: TabNavigatorProps) {
  const insets = useSafeAreaInsets()

  // Android lays a tab out above the bar, so its bottom inset is 0. On iOS the bar floats over the
  // tab, which gets its own safe area that includes the bar; scroll views must not add it again.
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <NativeTabs
        backgroundColor={colors.card}
        disableTransparentOnScrollEdge
        iconColor={{ default: colors.secondaryText, selected: colors.text }}
        indicatorColor={colors.fill}
        labelStyle={{
          default: { color: colors.secondaryText, fontFamily },
          selected: { color: colors.text, fontFamily },
        }}
        labelVisibilityMode="labeled"
        rippleColor={colors.fill}
        tintColor={colors.text}
      >
        {tabs.map((tab) => (
          <NativeTabs.Trigger
            key={tab.name}
            name={tab.name}
            disableAutomaticContentInsets={Platform.OS === 'ios'}
          >
            <NativeTabs.Trigger.Label>{tab.title}</NativeTabs.Trigger.Label>
            <NativeTabs.Trigger.Icon sf={tab.sfSymbol} md={tab.materialSymbol} />
          </NativeTabs.Trigger>
        ))}
      </NativeTabs>
    </SafeAreaInsetsContext>
  )
}
