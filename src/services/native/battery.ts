import { captureException } from '@sentry/react-native'
import {
  addBatteryLevelListener,
  addBatteryStateListener,
  BatteryState,
  getPowerStateAsync,
} from 'expo-battery'

import type { Battery, BatteryStatus } from '../battery'

async function readBatteryStatus(): Promise<BatteryStatus> {
  const { batteryLevel, batteryState } = await getPowerStateAsync()
  return {
    batteryPct: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
    // NOT_CHARGING is a plugged-in device at its charge limit, and UNKNOWN one without a battery.
    charging: batteryState !== BatteryState.UNPLUGGED,
  }
}

export const battery: Battery = {
  subscribe(listener) {
    let isSubscribed = true

    function reportStatus(): void {
      readBatteryStatus().then((status) => isSubscribed && listener(status), captureException)
    }

    // Android reports a change of level as a state event.
    const subscriptions = [
      addBatteryLevelListener(reportStatus),
      addBatteryStateListener(reportStatus),
    ]
    reportStatus()

    return () => {
      isSubscribed = false
      subscriptions.forEach((subscription) => subscription.remove())
    }
  },
}
