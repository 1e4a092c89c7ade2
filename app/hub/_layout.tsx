import { Stack } from 'expo-router'

import { runAutoSoothe } from '@/features/auto-soothe/run-auto-soothe'
import { answerBedtimeChecks } from '@/features/bedtime-check/answer-bedtime-checks'
import { detectCries } from '@/features/cry-detection/detect-cries'
import { recordInsights } from '@/features/insights/record-insights'
import { startHubMonitor } from '@/features/monitor/hub-monitor'
import { driveBacklight } from '@/features/night-light/drive-backlight'
import { runSchedules } from '@/features/schedule/run-schedules'
import { HubRuntimeProvider } from '@/hub/HubRuntimeProvider'

const EXTENSIONS = [
  detectCries,
  recordInsights,
  startHubMonitor,
  answerBedtimeChecks,
  driveBacklight,
  runAutoSoothe,
  runSchedules,
]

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
