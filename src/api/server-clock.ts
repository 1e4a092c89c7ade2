import { millisecondsInMinute } from 'date-fns/constants'

const CLOCK_JUMP_THRESHOLD_MS = 1000
const MAX_SAMPLE_AGE_MS = 5 * millisecondsInMinute
/** A sample can be off by half its round trip, so a slow one is replaced soon. */
const SLOW_ROUND_TRIP_MS = 500
const MAX_SLOW_SAMPLE_AGE_MS = 10_000

export type ServerClock = {
  /** Server time minus device time. Zero until the first measurement. */
  getOffsetMs: () => number
  /** The estimated server time in epoch milliseconds. */
  getServerNow: () => number
  /** How far `getServerNow` can be off: half the last round trip, plus any clock jump since. */
  getMaxErrorMs: () => number
  /** True before the first measurement, after the device's clock jumped, and when it is old. */
  isStale: () => boolean
  /** Takes a new sample. `fetchServerTime` resolves to an ISO 8601 time. */
  measure: (fetchServerTime: () => Promise<string>) => Promise<void>
  /** Calls `listener` after each measurement, for as long as the clock exists. */
  addListener: (listener: () => void) => void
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
  const listeners: (() => void)[] = []
  let sample: Sample | null = null

  const getOffsetMs = () => sample?.offsetMs ?? 0
  const getAgeMs = ({ monotonicTimeMs }: Sample) => monotonicNow() - monotonicTimeMs
  const getJumpMs = (current: Sample) => Math.abs(now() - current.wallTimeMs - getAgeMs(current))

  return {
    addListener: (listener) => void listeners.push(listener),
    getOffsetMs,
    getServerNow: () => now() + getOffsetMs(),
    getMaxErrorMs: () => (sample ? sample.maxErrorMs + getJumpMs(sample) : Infinity),

    isStale() {
      if (!sample) return true
      return getAgeMs(sample) > sample.maxAgeMs || getJumpMs(sample) > CLOCK_JUMP_THRESHOLD_MS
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
      listeners.forEach((listener) => listener())
    },
  }
}
