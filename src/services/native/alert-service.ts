import { AppRegistry } from 'react-native'

import { ALERT_TASK_NAME, getAlertServiceModule } from '../../../modules/alert-service'
import type { LockedDelivery } from '../alert-notifications'

/** Android's foreground service. Call it while the bundle loads: the system may start it first. */
export function createServiceDelivery(): LockedDelivery {
  const serviceModule = getAlertServiceModule()
  const taskResolvers: (() => void)[] = []
  // False until the app has decided, so that a service restarted by the system stays up.
  let shouldStop = false

  AppRegistry.registerHeadlessTask(ALERT_TASK_NAME, () => async () => {
    if (!shouldStop) await new Promise<void>((resolve) => taskResolvers.push(resolve))
  })

  return {
    type: 'service',
    async setRunning(isRunning) {
      shouldStop = !isRunning
      if (shouldStop) taskResolvers.splice(0).forEach((resolve) => resolve())
      await serviceModule.setStartsAutomatically(isRunning)
      if (!shouldStop && taskResolvers.length === 0) await serviceModule.start()
    },
    isRequested: () => serviceModule.getStartsAutomatically(),
    isBatteryRestricted: () => serviceModule.isBatteryRestricted(),
    requestBatteryExemption: () => serviceModule.requestBatteryExemption(),
  }
}
