import type { Battery, BatteryStatus } from '@/services/battery'

export interface FakeBattery extends Battery {
  emit(status: BatteryStatus): void
}

export function createFakeBattery(
  initialStatus: BatteryStatus = { batteryPct: 80, charging: true },
): FakeBattery {
  const listeners = new Set<(status: BatteryStatus) => void>()
  return {
    subscribe(listener) {
      listeners.add(listener)
      listener(initialStatus)
      return () => listeners.delete(listener)
    },
    emit: (status) => listeners.forEach((listener) => listener(status)),
  }
}
