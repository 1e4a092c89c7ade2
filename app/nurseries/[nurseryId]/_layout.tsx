import { Stack, useLocalSearchParams } from 'expo-router'

import { NurseryProvider } from '@/features/nurseries/NurseryProvider'
import { getStackOptions } from '@/theme/stack-options'
import { useTheme } from '@/theme/use-theme'

export const unstable_settings = { anchor: '(tabs)' }

export default function NurseryLayout() {
  const { nurseryId } = useLocalSearchParams<{ nurseryId: string }>()
  const theme = useTheme()

  return (
    <NurseryProvider nurseryId={nurseryId}>
      <Stack screenOptions={getStackOptions(theme)}>
        <Stack.Screen name="(tabs)" options={{ headerShown: false, title: 'Nursery' }} />
        <Stack.Screen name="generate" options={{ title: 'New lullaby' }} />
        <Stack.Screen name="insights" options={{ title: 'Insights' }} />
        <Stack.Screen name="members" options={{ title: 'Members' }} />
        <Stack.Screen name="manage" options={{ title: 'Manage Nursery' }} />
        <Stack.Screen name="settings" options={{ title: 'Settings' }} />
        <Stack.Screen name="auto-soothe" options={{ title: 'Auto-soothe' }} />
        <Stack.Screen name="bedtime-check" options={{ title: 'Bedtime check' }} />
        <Stack.Screen name="night-light" options={{ title: 'Night light' }} />
        <Stack.Screen name="schedule" options={{ title: 'Schedule' }} />
        <Stack.Screen name="volume-limit" options={{ title: 'Volume limit' }} />
      </Stack>
    </NurseryProvider>
  )
}
