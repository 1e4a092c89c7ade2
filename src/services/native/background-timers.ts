import { AppRegistry } from 'react-native'

import { monitorAudioModule } from '../../../modules/monitor-audio'

const TASK_KEY = 'TiptoeBackgroundTimers'

type TimerUse = 'hub' | 'listening'

const activeUses = new Set<TimerUse>()
const taskResolvers: (() => void)[] = []

AppRegistry.registerHeadlessTask(TASK_KEY, () => async () => {
  if (activeUses.size > 0) await new Promise<void>((resolve) => taskResolvers.push(resolve))
})

/**
 * Android runs the JavaScript timers of an app in the background only during a headless task, and
 * with the screen off and no sound only under a wake lock. Idempotent for each `use`.
 */
export async function startBackgroundTimers(use: TimerUse): Promise<void> {
  const isRunning = activeUses.size > 0
  activeUses.add(use)
  if (isRunning) return
  await Promise.all([
    monitorAudioModule.setWakeLockHeld(true),
    monitorAudioModule.startHeadlessTask(TASK_KEY),
  ])
}

export async function stopBackgroundTimers(use: TimerUse): Promise<void> {
  if (!activeUses.delete(use) || activeUses.size > 0) return
  taskResolvers.splice(0).forEach((resolve) => resolve())
  await monitorAudioModule.setWakeLockHeld(false)
}
