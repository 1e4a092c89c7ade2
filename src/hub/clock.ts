export interface Clock {
  /** Epoch milliseconds on the wall clock, which a person or the network can change. */
  getNow(): number
  /** Milliseconds on a clock that never jumps, for measuring durations. */
  getMonotonicMs(): number
  /** Returns a function that cancels the call. Android suspends timers in the background. */
  schedule(callback: () => void, delayMs: number): () => void
}

export const systemClock: Clock = {
  getNow: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  schedule(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs)
    return () => clearTimeout(timeout)
  },
}
