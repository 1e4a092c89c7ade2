import { Stack } from 'expo-router'

import { detectCries } from '@/features/cry-detection/detect-cries'
import { recordInsights } from '@/features/insights/record-insights'
import { startHubMonitor } from '@/features/monitor/hub-monitor'
import { HubRuntimeProvider } from '@/hub/HubRuntimeProvider'

const EXTENSIONS = [detectCries, recordInsights, startHubMonitor]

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
