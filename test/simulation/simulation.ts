import { createEventLoop, type EventLoop } from './event-loop'
import { createRandom, type Random } from './random'

export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS

const NIGHT_START_TIME = new Date(2027, 0, 4, 19).getTime()
const MAX_TRACE_LENGTH = 25

/** What every part of one night shares. */
export interface Simulation {
  loop: EventLoop
  random: Random
  eventCounts: Map<string, number>
  /** The most recent events, for a failure report. */
  trace: string[]
  /** The true time in epoch milliseconds, which is also the server's. */
  getTime(): number
  countEvent(name: string): void
  /** Counts the event and adds it to `trace`. */
  recordEvent(name: string, details?: unknown): void
  /** Keeps the first violation, which ends the night. */
  reportViolation(message: string): void
  violation: string | null
}

export function createSimulation(seed: number): Simulation {
  const loop = createEventLoop()
  const formatTime = () => `${(loop.nowMs / SECOND_MS).toFixed(3)} s`
  const simulation: Simulation = {
    loop,
    random: createRandom(seed),
    eventCounts: new Map(),
    trace: [],
    violation: null,
    getTime: () => NIGHT_START_TIME + loop.nowMs,
    countEvent(name) {
      simulation.eventCounts.set(name, (simulation.eventCounts.get(name) ?? 0) + 1)
    },
    recordEvent(name, details) {
      simulation.countEvent(name)
      simulation.trace.push(`${formatTime()} ${name} ${JSON.stringify(details) ?? ''}`)
      if (simulation.trace.length > MAX_TRACE_LENGTH) simulation.trace.shift()
    },
    reportViolation(message) {
      simulation.violation ??= `${message} (at ${formatTime()})`
    },
  }
  return simulation
}
