import { randomUUID } from 'node:crypto'

import type { LoadApp } from './app-bundle'
import type { Timer } from './event-loop'
import { createNetworkLink } from './network-link'
import type { RelayServer } from './relay-server'
import { HOUR_MS, type Simulation } from './simulation'
import { createFetch, openWebSocket, type SimulatedWebSocket } from './transports'

export interface AppProcess<Exports> {
  exports: Exports
  runTask(task: () => void): void
  /** Holds timers and network events until `resume`. */
  suspend(): void
  resume(): void
  /** Ends the process with no chance to clean up. */
  kill(): void
}

interface TimerHandle {
  callback(): void
  delayMs: number
  isRepeating: boolean
  /** Undefined once it has fired or been cleared. */
  timer: Timer | undefined
}

/** A phone with a wall clock and a network link of its own. */
export function createPhone(simulation: Simulation, server: RelayServer) {
  const { loop, random } = simulation
  const link = createNetworkLink(simulation)
  let clockOffsetMs = random.hasChance(0.5) ? random.getInteger(-HOUR_MS, HOUR_MS) : 0
  const getWallTime = () => simulation.getTime() + clockOffsetMs

  function launchApp<Exports>(loadApp: LoadApp<Exports>): AppProcess<Exports> {
    const appStateListeners = new Set<(state: string) => void>()
    const heldTasks: (() => void)[] = []
    let state: 'running' | 'suspended' | 'killed' = 'running'
    let webSocket: SimulatedWebSocket | undefined

    function runTask(task: () => void) {
      if (state === 'running') task()
      else if (state === 'suspended') heldTasks.push(task)
    }

    function startTimer(callback: () => void, delayMs: number, isRepeating: boolean) {
      const handle: TimerHandle = { callback, delayMs, isRepeating, timer: undefined }
      armTimer(handle)
      return handle
    }

    function armTimer(handle: TimerHandle) {
      handle.timer = loop.schedule(() => runTask(() => fireTimer(handle)), handle.delayMs)
    }

    function fireTimer(handle: TimerHandle) {
      if (!handle.timer) return
      handle.timer = undefined
      if (handle.isRepeating) armTimer(handle)
      handle.callback()
    }

    function clearTimer(handle?: TimerHandle) {
      if (!handle) return
      loop.cancel(handle.timer)
      handle.timer = undefined
    }

    const setTimeout = (callback: () => void, delayMs = 0) => startTimer(callback, delayMs, false)
    const transportOptions = { simulation, link, server, runTask }
    const AppState = {
      addEventListener(_name: string, listener: (state: string) => void) {
        appStateListeners.add(listener)
        return { remove: () => appStateListeners.delete(listener) }
      },
    }

    function WebSocket() {
      webSocket = openWebSocket(transportOptions)
      return webSocket
    }

    const exports = loadApp({
      require: (name: string) => (name === 'react-native' ? { AppState } : { randomUUID }),
      self: { WebSocket, setTimeout, clearTimeout: clearTimer },
      fetch: createFetch(transportOptions),
      setTimeout,
      clearTimeout: clearTimer,
      setInterval: (callback: () => void, delayMs: number) => startTimer(callback, delayMs, true),
      clearInterval: clearTimer,
      getWallTime,
      getMonotonicTime: () => loop.nowMs,
      getRandomFraction: random.getFraction,
      createTimeoutSignal(delayMs: number) {
        const controller = new AbortController()
        setTimeout(() => controller.abort('timeout'), delayMs)
        return controller.signal
      },
    })

    return {
      exports,
      runTask,
      suspend: () => void (state = 'suspended'),
      resume() {
        state = 'running'
        heldTasks.splice(0).forEach((task) => loop.schedule(() => runTask(task), 0))
        loop.schedule(() => appStateListeners.forEach((listener) => listener('active')), 0)
      },
      kill() {
        state = 'killed'
        webSocket?.close()
      },
    }
  }

  return {
    link,
    getWallTime,
    launchApp,
    shiftWallClock: (offsetMs: number) => void (clockOffsetMs += offsetMs),
  }
}
