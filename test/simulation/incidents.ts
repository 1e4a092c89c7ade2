import type { AudioOutput } from '@/services/audio-session'

import type { PlayerFault } from './audio-hardware'
import type { LinkFault, NetworkLink } from './network-link'
import { pickAction, pickClockShiftMs, pickSettings } from './random-inputs'
import type { RelayServer } from './relay-server'
import { PING_INTERVAL_MS } from './server-socket'
import type { SimulatedHub } from './simulated-hub'
import type { CommandLog, SimulatedRemote } from './simulated-remote'
import { MINUTE_MS, SECOND_MS, type Simulation } from './simulation'

/** From the end of an interruption, a route change or a reported stop to the full level. */
const RECOVERY_MS = 3 * SECOND_MS
const OUTPUTS: AudioOutput[] = ['speaker', 'bluetooth', 'streaming']

interface IncidentTargets {
  simulation: Simulation
  server: RelayServer
  hub: SimulatedHub
  remotes: SimulatedRemote[]
  log: CommandLog
}

/** Everything that can happen in a night besides a command from a Remote, by name. */
export function createIncidents({ simulation, server, hub, remotes, log }: IncidentTargets) {
  const { loop, random } = simulation
  const { hardware, checker, expected } = hub
  let clockShift = { offsetMs: 0, readByMs: 0 }
  const pickDurationMs = (maxLongMs: number) =>
    random.getInteger(500, random.hasChance(0.8) ? 25 * SECOND_MS : maxLongMs)

  /**
   * The latest jump of the Hub's clock, until its next tick or heartbeat. No app can compensate for
   * a jump if it is killed, or the clock jumps the other way, before it has read the clock.
   */
  function getUnreadClockShiftMs() {
    return loop.nowMs <= clockShift.readByMs ? clockShift.offsetMs : 0
  }

  function beginLinkFault(link: NetworkLink) {
    if (link.getFault()) return
    const fault = random.pickItem<LinkFault>(['stall', 'outage', 'congestion'])
    const durationMs = pickDurationMs(3 * MINUTE_MS)
    simulation.recordEvent(`network ${fault}`, { isHub: link === hub.phone.link, durationMs })
    link.beginFault(fault, durationMs)
  }

  function interruptAudio() {
    if (hardware.isInterrupted) return
    simulation.recordEvent('interruption')
    checker.allowRecovery(RECOVERY_MS)
    hardware.beginInterruption()
    loop.schedule(
      () => {
        simulation.recordEvent('interruption ended')
        checker.allowRecovery(RECOVERY_MS)
        hardware.endInterruption(random.hasChance(0.5))
      },
      pickDurationMs(5 * MINUTE_MS),
    )
  }

  function changeRoute() {
    const output = random.pickItem(OUTPUTS.filter((other) => other !== hardware.output))
    simulation.recordEvent('route change', output)
    checker.allowRecovery(RECOVERY_MS)
    hardware.changeOutput(output, random.pickItem([null, 0, 400]))
    // Some speakers send "play" as they connect.
    if (random.hasChance(0.3)) hardware.emit({ type: 'playRequested' })
  }

  function injectPlayerFault() {
    const player = hardware.players.at(-1)
    if (!player?.isPlaying) return
    const fault = random.pickItem<PlayerFault>(['paused', 'failed', 'dead'])
    simulation.recordEvent(`player ${fault}`)
    checker.allowRecovery(RECOVERY_MS)
    expected.advance()
    if (fault === 'failed' && expected.mode === 'playing') expected.soundId = 'white-noise'
    player.applyFault(fault)
  }

  function restartHub() {
    if (!hub.runtime || getUnreadClockShiftMs() < 0) return
    const downtimeMs = pickDurationMs(40 * MINUTE_MS)
    simulation.recordEvent('Hub app killed', { downtimeMs })
    hub.kill()
    loop.schedule(hub.launch, downtimeMs)
  }

  function shiftHubClock() {
    if (!hub.runtime) return
    const offsetMs = pickClockShiftMs(random)
    if (offsetMs * getUnreadClockShiftMs() < 0) return
    simulation.recordEvent('Hub clock jump', offsetMs)
    const readIntervalMs = expected.mode === 'playing' ? SECOND_MS : PING_INTERVAL_MS
    clockShift = { offsetMs, readByMs: loop.nowMs + readIntervalMs }
    expected.changeClock(offsetMs)
    // Socket.IO reconnects after a forward jump, but after a short one only at its next ping.
    const isShortForwardJump = offsetMs > 0 && offsetMs < 2 * PING_INTERVAL_MS
    const reconnectionMs = loop.nowMs + (isShortForwardJump ? PING_INTERVAL_MS : 0)
    hub.disruptedMs = Math.max(hub.disruptedMs, reconnectionMs)
    hub.phone.shiftWallClock(offsetMs)
    checker.allowTransition()
  }

  function shiftRemoteClock() {
    const offsetMs = pickClockShiftMs(random)
    simulation.recordEvent('Remote clock jump', offsetMs)
    random.pickItem(remotes).shiftWallClock(offsetMs)
  }

  function restartServer() {
    simulation.recordEvent('server restart')
    log.serverFaultEndMs = Math.max(log.serverFaultEndMs, loop.nowMs)
    server.closeSockets()
  }

  function failDatabase() {
    const durationMs = pickDurationMs(MINUTE_MS)
    simulation.recordEvent('reports refused', { durationMs })
    log.serverFaultEndMs = Math.max(log.serverFaultEndMs, loop.nowMs + durationMs)
    server.refuseReports(durationMs)
  }

  function changeSettings() {
    const settings = pickSettings(random)
    simulation.recordEvent('settings change', settings)
    server.updateConfig(settings)
  }

  function tapHub() {
    if (!hub.runtime) return
    const action = pickAction(random)
    simulation.recordEvent('command on the Hub', action)
    hub.dispatch(action)
  }

  function toggleListen() {
    if (!hub.runtime) return
    expected.duckingGain = expected.duckingGain === 1 ? 0.3 : 1
    simulation.recordEvent('Listen toggled', expected.duckingGain)
    checker.allowTransition()
    hub.runtime.setDuckingGain(expected.duckingGain)
  }

  function injectCry() {
    simulation.recordEvent('cry')
    hub.simulateCryDetection()
  }

  return {
    failHubLink: () => beginLinkFault(hub.phone.link),
    failRemoteLink: () => beginLinkFault(random.pickItem(remotes).phone.link),
    interruptAudio,
    changeRoute,
    injectPlayerFault,
    restartHub,
    shiftHubClock,
    shiftRemoteClock,
    restartServer,
    failDatabase,
    changeSettings,
    tapHub,
    toggleListen,
    injectCry,
  }
}
