import type { Battery, BatteryStatus } from '@/services/battery'

export interface FakeBattery extends Battery {
  /** What a new subscriber reads. Assigning it notifies nobody. */
  status: BatteryStatus
  emit(status: BatteryStatus): void
}

export function createFakeBattery(
  initialStatus: BatteryStatus = { batteryPct: 80, charging: true },
): FakeBattery {
  const listeners = new Set<(status: BatteryStatus) => void>()
  const battery: FakeBattery = {
    status: initialStatus,
    subscribe(listener) {
      listeners.add(listener)
      listener(battery.status)
      return () => listeners.delete(listener)
    },
    emit(status) {
      battery.status = status
      listeners.forEach((listener) => listener(status))
    },
  }
  return battery
}
