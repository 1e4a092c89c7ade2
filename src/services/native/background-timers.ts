import { AppRegistry } from 'react-native'

import { monitorAudioModule } from '../../../modules/monitor-audio'

const TASK_KEY = 'TiptoeBackgroundTimers'

let stopped = Promise.resolve()
let resolveStopped: (() => void) | undefined

AppRegistry.registerHeadlessTask(TASK_KEY, () => () => stopped)

/** Android runs the JavaScript timers of an app in the background only during a headless task. */
export async function startBackgroundTimers(): Promise<void> {
  stopBackgroundTimers()
  stopped = new Promise((resolve) => (resolveStopped = resolve))
  await monitorAudioModule.startHeadlessTask(TASK_KEY)
}

export function stopBackgroundTimers(): void {
  resolveStopped?.()
}
