import { millisecondsInMinute } from 'date-fns/constants'

const CLOCK_JUMP_THRESHOLD_MS = 1000
const MAX_SAMPLE_AGE_MS = 5 * millisecondsInMinute
/** A sample can be off by half its round trip, so a slow one is replaced soon. */
const SLOW_ROUND_TRIP_MS = 500
const MAX_SLOW_SAMPLE_AGE_MS = 10_000

/** Times are in epoch milliseconds. */
export type ServerClock = {
  /** Server time minus device time. Zero until the first measurement. */
  getOffsetMs: () => number
  /** The best estimate of the server time. */
  getServerNow: () => number
  /** A time that the server has certainly reached. */
  getMinServerNow: () => number
  /** A time that the server has certainly not passed. */
  getMaxServerNow: () => number
  /** True before the first measurement, after the device's clock jumped, and when it is old. */
  isStale: () => boolean
  /** Takes a new sample. `fetchServerTime` resolves to an ISO 8601 time. */
  measure: (fetchServerTime: () => Promise<string>) => Promise<void>
  /** Calls `listener` after each measurement, for as long as the clock exists. */
  addListener: (listener: () => void) => void
}

/** The device's times are the request's, so a jump or suspension in the round trip makes it stale. */
type Sample = {
  serverTimeMs: number
  wallTimeMs: number
  monotonicTimeMs: number
  roundTripMs: number
}

export function createServerClock(
  getNow: () => number = () => Date.now(),
  getMonotonicMs: () => number = () => performance.now(),
): ServerClock {
  const listeners: (() => void)[] = []
  let sample: Sample | null = null

  const getWallElapsedMs = ({ wallTimeMs }: Sample) => getNow() - wallTimeMs
  const getMonotonicElapsedMs = ({ monotonicTimeMs }: Sample) => getMonotonicMs() - monotonicTimeMs

  function getOffsetMs() {
    if (!sample) return 0
    return Math.round(sample.serverTimeMs - sample.roundTripMs / 2 - sample.wallTimeMs)
  }

  return {
    addListener: (listener) => void listeners.push(listener),
    getOffsetMs,
    getServerNow: () => getNow() + getOffsetMs(),

    getMinServerNow() {
      if (!sample) return -Infinity
      return sample.serverTimeMs + getMonotonicElapsedMs(sample) - sample.roundTripMs
    },

    getMaxServerNow() {
      if (!sample) return Infinity
      // The monotonic clock stops while the device sleeps, so a forward jump may be real time.
      return sample.serverTimeMs + Math.max(getMonotonicElapsedMs(sample), getWallElapsedMs(sample))
    },

    isStale() {
      if (!sample) return true
      const isSlow = sample.roundTripMs > SLOW_ROUND_TRIP_MS
      const maxAgeMs = isSlow ? MAX_SLOW_SAMPLE_AGE_MS : MAX_SAMPLE_AGE_MS
      const ageMs = getMonotonicElapsedMs(sample)
      const jumpMs = Math.abs(getWallElapsedMs(sample) - ageMs)
      return ageMs > maxAgeMs || jumpMs > CLOCK_JUMP_THRESHOLD_MS
    },

    async measure(fetchServerTime) {
      const wallTimeMs = getNow()
      const monotonicTimeMs = getMonotonicMs()
      const serverTimeMs = Date.parse(await fetchServerTime())
      const roundTripMs = getMonotonicMs() - monotonicTimeMs
      sample = { serverTimeMs, wallTimeMs, monotonicTimeMs, roundTripMs }
      listeners.forEach((listener) => listener())
    },
  }
}
