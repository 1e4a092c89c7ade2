const CLOCK_JUMP_THRESHOLD_MS = 1000
const MAX_SAMPLE_AGE_MS = 5 * 60_000
/** A sample can be off by half its round trip, so a slow one is replaced soon. */
const SLOW_ROUND_TRIP_MS = 500
const MAX_SLOW_SAMPLE_AGE_MS = 10_000

export type ServerClock = {
  /** Server time minus device time. Zero until the first measurement. */
  getOffsetMs: () => number
  /** The estimated server time in epoch milliseconds. */
  getServerNow: () => number
  /** How far `getServerNow` can be off: half the round trip of the last measurement. */
  getMaxErrorMs: () => number
  /** True before the first measurement, after the device's clock jumped, and when it is old. */
  isStale: () => boolean
  /** Takes a new sample. `fetchServerTime` resolves to an ISO 8601 time. */
  measure: (fetchServerTime: () => Promise<string>) => Promise<void>
}

type Sample = {
  offsetMs: number
  wallTimeMs: number
  monotonicTimeMs: number
  maxAgeMs: number
  maxErrorMs: number
}

export function createServerClock(
  now: () => number = () => Date.now(),
  monotonicNow: () => number = () => performance.now(),
): ServerClock {
  let sample: Sample | null = null

  const getOffsetMs = () => sample?.offsetMs ?? 0

  return {
    getOffsetMs,
    getServerNow: () => now() + getOffsetMs(),
    getMaxErrorMs: () => sample?.maxErrorMs ?? Infinity,

    isStale() {
      if (!sample) return true
      const ageMs = monotonicNow() - sample.monotonicTimeMs
      const jumpMs = now() - sample.wallTimeMs - ageMs
      return ageMs > sample.maxAgeMs || Math.abs(jumpMs) > CLOCK_JUMP_THRESHOLD_MS
    },

    async measure(fetchServerTime) {
      const sentAtMs = monotonicNow()
      const serverTimeMs = Date.parse(await fetchServerTime())
      const monotonicTimeMs = monotonicNow()
      const wallTimeMs = now()
      const roundTripMs = monotonicTimeMs - sentAtMs
      sample = {
        offsetMs: Math.round(serverTimeMs + roundTripMs / 2 - wallTimeMs),
        wallTimeMs,
        monotonicTimeMs,
        maxErrorMs: roundTripMs / 2,
        maxAgeMs: roundTripMs > SLOW_ROUND_TRIP_MS ? MAX_SLOW_SAMPLE_AGE_MS : MAX_SAMPLE_AGE_MS,
      }
    },
  }
}
