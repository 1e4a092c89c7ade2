import { Stack } from 'expo-router'

import { startHubMonitor } from '@/features/monitor/hub-monitor'
import { HubRuntimeProvider } from '@/hub/HubRuntimeProvider'

const EXTENSIONS = [startHubMonitor]

const SCREEN_OPTIONS = {
  headerShown: false,
  autoHideHomeIndicator: true,
  navigationBarHidden: true,
} as const

export default function HubLayout() {
  return (
    <HubRuntimeProvider extensions={EXTENSIONS}>
      <Stack screenOptions={SCREEN_OPTIONS} />
    </HubRuntimeProvider>
  )
}
