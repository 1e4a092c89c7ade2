export interface BatteryStatus {
  /** An integer from 0 to 100, or null when the device does not report a level. */
  batteryPct: number | null
  /** True whenever the device is plugged in, also at full charge. */
  charging: boolean
}

export interface Battery {
  /** Reports the current status soon after subscribing, then every change. */
  subscribe(listener: (status: BatteryStatus) => void): () => void
}
