import type { Battery, BatteryStatus } from '@/services/battery'

import { subscribeToDeviceEvent } from './device-events'

export function createPreviewBattery(): Battery {
  let status: BatteryStatus = { batteryPct: 82, charging: true }

  subscribeToDeviceEvent('tiptoe:battery', (nextStatus) => (status = nextStatus))

  return {
    subscribe(listener) {
      queueMicrotask(() => listener(status))
      return subscribeToDeviceEvent('tiptoe:battery', listener)
    },
  }
}
