import { Stack } from 'expo-router'

import { HubRuntimeProvider } from '@/hub/HubRuntimeProvider'

const SCREEN_OPTIONS = {
  headerShown: false,
  autoHideHomeIndicator: true,
  navigationBarHidden: true,
} as const

export default function HubLayout() {
  return (
    <HubRuntimeProvider>
      <Stack screenOptions={SCREEN_OPTIONS} />
    </HubRuntimeProvider>
  )
}
