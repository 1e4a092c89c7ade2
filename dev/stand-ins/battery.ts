import type { Battery } from '@/services/battery'

import { subscribeToDeviceEvent } from './device-events'

export const previewBattery: Battery = {
  subscribe(listener) {
    queueMicrotask(() => listener({ batteryPct: 82, charging: true }))
    return subscribeToDeviceEvent('tiptoe:battery', listener)
  },
}
