export interface Timer {
  dueMs: number
  callback(): void
}

export type EventLoop = ReturnType<typeof createEventLoop>

const RESOLVED = Promise.resolve()

/** Virtual time, in milliseconds since the start of the night. */
export function createEventLoop() {
  /** Sorted with the next timer last. */
  const timers: Timer[] = []

  const loop = {
    nowMs: 0,

    schedule(callback: () => void, delayMs: number): Timer {
      const timer = { dueMs: loop.nowMs + Math.max(0, delayMs), callback }
      let index = timers.length
      for (; index > 0 && timers[index - 1]!.dueMs <= timer.dueMs; index--) {
        timers[index] = timers[index - 1]!
      }
      timers[index] = timer
      return timer
    },

    cancel(timer: Timer | undefined) {
      const index = timer ? timers.lastIndexOf(timer) : -1
      if (index >= 0) timers.splice(index, 1)
    },

    /** Moves time forward without running a timer: each one is postponed by `durationMs`. */
    skip(durationMs: number) {
      loop.nowMs += durationMs
      timers.forEach((timer) => (timer.dueMs += durationMs))
    },

    /** Calls `onIdle` between timers, once all microtasks have run. Rejects if either throws. */
    runUntil(endMs: number, onIdle: () => void): Promise<void> {
      return new Promise((resolve, reject) => {
        // A tick that a microtask requests runs after the microtask queue has drained.
        const requestStep = () => process.nextTick(runStep)

        function runStep() {
          try {
            onIdle()
            if ((timers.at(-1)?.dueMs ?? Infinity) > endMs) return resolve()
            const timer = timers.pop()!
            loop.nowMs = timer.dueMs
            timer.callback()
            void RESOLVED.then(requestStep)
          } catch (error) {
            reject(error)
          }
        }

        runStep()
      })
    },
  }
  return loop
}
