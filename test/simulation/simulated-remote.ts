import type { CommandAction } from '@/api/generated/types.gen'
import type { NurseryStatus } from '@/remote/nursery-status'

import { bundleApp } from './app-bundle'
import { type AppProcess, createPhone } from './phone'
import { NURSERY_ID, type RelayServer } from './relay-server'
import type * as RemoteAppModule from './remote-app'
import type { SimulatedHub } from './simulated-hub'
import { SECOND_MS, type Simulation } from './simulation'

const MAX_COMMAND_DURATION_MS = 5 * SECOND_MS
/** A ping timeout, a connection attempt that times out, and the longest reconnection delay. */
const RECONNECTION_MS = 35 * SECOND_MS
const CLOCK_RECOVERY_MS = 2 * SECOND_MS
const OPENING_MS = 10 * SECOND_MS
const MAX_OFFLINE_DETECTION_MS = 35 * SECOND_MS
const REMAINING_TOLERANCE_MS = 2.5 * SECOND_MS

const loadRemoteApp = bundleApp<typeof RemoteAppModule>('remote-app.ts')

/** `tag` travels with the action, and identifies the tap when the Hub handles it. */
export type TaggedAction = CommandAction & { tag: number }

/** Shared by both Remotes and the Hub. */
export interface CommandLog {
  nextTag: number
  handledTags: Set<number>
  failedTags: Set<number>
  /** When the latest fault of the server ends. */
  serverFaultEndMs: number
}

export type SimulatedRemote = ReturnType<typeof createSimulatedRemote>

/** Runs one parent's app, and checks what it tells the parent. */
export function createSimulatedRemote(
  simulation: Simulation,
  server: RelayServer,
  hub: SimulatedHub,
  log: CommandLog,
) {
  const { loop } = simulation
  const phone = createPhone(simulation, server)
  let appProcess: AppProcess<unknown> | undefined
  let app: RemoteAppModule.RemoteApp
  let openedMs = 0
  let clockShiftedMs = -Infinity

  /** True when no fault can explain a failed command or an outdated screen. */
  function isHealthy() {
    const faultEndMs = Math.max(
      phone.link.getFaultEndMs(),
      hub.phone.link.getFaultEndMs(),
      log.serverFaultEndMs,
    )
    const disruptedMs = Math.max(hub.disruptedMs, clockShiftedMs)
    const hasRecovered =
      loop.nowMs > Math.max(faultEndMs + RECONNECTION_MS, disruptedMs + CLOCK_RECOVERY_MS)
    return hub.runtime !== null && hasRecovered
  }

  function checkConvergence({ reachability, playback, hub: hubStatus, ...status }: NurseryStatus) {
    const { expected, hardware } = hub
    const isPlaying = expected.mode === 'playing'
    const remainingErrorMs = Math.abs((status.remainingMs ?? Infinity) - expected.getRemainingMs())
    const isMatch =
      reachability === 'online' &&
      (playback?.status === 'paused') === (expected.mode === 'paused') &&
      status.soundId === expected.soundId &&
      playback?.volume === expected.volume &&
      hubStatus?.output === hardware.output &&
      (expected.mode === 'idle' || !(remainingErrorMs > REMAINING_TOLERANCE_MS))
    const isNearEnd = isPlaying && expected.getRemainingMs() < REMAINING_TOLERANCE_MS
    const isActivityMatch =
      status.isPlaying === isPlaying &&
      playback?.isInterrupted === (isPlaying && hardware.isInterrupted)
    simulation.countEvent('screen compared')
    if (isMatch && (isActivityMatch || isNearEnd)) return
    const shown = JSON.stringify({ reachability, ...status, playback })
    const expectedText = JSON.stringify({ ...expected, remainingMs: expected.getRemainingMs() })
    simulation.reportViolation(`Remote diverges: shows ${shown}, expected ${expectedText}`)
  }

  const remote = {
    phone,
    isOpen: false,

    open(isColdStart: boolean) {
      remote.isOpen = true
      openedMs = loop.nowMs
      if (appProcess && !isColdStart) return appProcess.resume()
      appProcess?.kill()
      const launchedProcess = phone.launchApp(loadRemoteApp)
      app = launchedProcess.exports.startRemoteApp(NURSERY_ID)
      appProcess = launchedProcess
    },

    close() {
      remote.isOpen = false
      appProcess?.suspend()
    },

    shiftWallClock(offsetMs: number) {
      clockShiftedMs = loop.nowMs
      phone.shiftWallClock(offsetMs)
    },

    async sendAction(action: CommandAction) {
      const tag = log.nextTag++
      const sentMs = loop.nowMs
      const wasHealthy = isHealthy()
      const taggedAction: TaggedAction = { ...action, tag }
      const outcome = await app.sendAction(taggedAction)
      simulation.recordEvent(`command ${outcome}`, taggedAction)
      if (outcome !== 'acked') log.failedTags.add(tag)
      if (outcome === 'acked' && !log.handledTags.has(tag)) {
        simulation.reportViolation(`Command ${tag} was acked but never handled`)
      }
      if (loop.nowMs - sentMs > MAX_COMMAND_DURATION_MS) {
        simulation.reportViolation(`Command ${tag} was pending for ${loop.nowMs - sentMs} ms`)
      }
      const isFaultFree = wasHealthy && isHealthy() && hub.disruptedMs < sentMs
      if (outcome === 'unreachable' && isFaultFree) {
        simulation.reportViolation(`Command ${tag} failed on a healthy network`)
      }
    },

    checkScreen() {
      if (!remote.isOpen || loop.nowMs < openedMs + OPENING_MS) return
      const status = app.getStatus()
      if (isHealthy() && hub.checker.getSettledMs() > SECOND_MS) checkConvergence(status)
      const lastContactMs = Math.max(
        hub.disruptedMs,
        hub.phone.link.getFaultEndMs(),
        clockShiftedMs,
      )
      const isOfflineDetectionDue =
        !hub.runtime && loop.nowMs - lastContactMs > MAX_OFFLINE_DETECTION_MS
      if (isOfflineDetectionDue && status.reachability === 'online') {
        simulation.reportViolation('Remote shows a closed Hub as online')
      }
    },
  }
  return remote
}
