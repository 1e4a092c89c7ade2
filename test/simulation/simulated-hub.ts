import { parse } from 'date-fns/parse'

import type { HubRuntime } from '@/hub/hub-runtime'
import type { AutomaticStart, PlaybackCommand } from '@/playback/playback-action'
import type { HubState } from '@/stores/hub-store'

import { createMemoryStorage } from '../fakes/memory-storage'
import { bundleApp } from './app-bundle'
import { createAudioHardware } from './audio-hardware'
import { createExpectedSound } from './expected-sound'
import type * as HubApp from './hub-app'
import { createOutputChecker } from './output-checker'
import { type AppProcess, createPhone } from './phone'
import type { RelayServer } from './relay-server'
import { HOUR_MS, SECOND_MS, type Simulation } from './simulation'

const MAX_SCHEDULE_DELAY_MS = 30 * SECOND_MS
/** The end of a fade-in, the fade, the timer's end, and a command, whose id is stored after it. */
const MAX_UNPROMPTED_UPDATE_COUNT = 4

const loadHubApp = bundleApp<typeof HubApp>('hub-app.ts')

export type SimulatedHub = ReturnType<typeof createSimulatedHub>

/** Runs the Hub app, and tells the oracle the moment at which each request reaches it. */
export function createSimulatedHub(
  simulation: Simulation,
  server: RelayServer,
  onCommandHandled: (commandId: string) => void,
) {
  const phone = createPhone(simulation, server)
  const storage = createMemoryStorage()
  const expected = createExpectedSound(server.getConfig(), phone.getWallTime)
  const checker = createOutputChecker(simulation, expected)
  const hardware = createAudioHardware(simulation, checker.checkStep)
  const handledIds = new Set<string>()
  let appProcess: AppProcess<typeof HubApp> | null = null
  let isCrying = false
  let unpromptedUpdateCount = 0

  function expectAction(action: PlaybackCommand | AutomaticStart) {
    expected.apply(action)
    checker.allowTransition()
  }

  /** The first scheduled start that is not yet too late. A night has at most one schedule. */
  function getScheduledTime() {
    const time = expected.getConfig().routines.find(({ schedule }) => schedule)?.schedule?.time
    if (!time) return Infinity
    const earliestTime = phone.getWallTime() - MAX_SCHEDULE_DELAY_MS
    const todayTime = parse(time, 'HH:mm', earliestTime).getTime()
    return todayTime >= earliestTime ? todayTime : todayTime + 24 * HOUR_MS
  }

  function isScheduleDue() {
    const scheduledTime = getScheduledTime()
    const isFirst = !handledIds.has(String(scheduledTime))
    handledIds.add(String(scheduledTime))
    return isFirst && scheduledTime <= phone.getWallTime()
  }

  function handleAutomaticStart(action: PlaybackCommand | AutomaticStart) {
    simulation.recordEvent(action.type)
    const { autoSootheEnabled, cryAlertsEnabled } = expected.getConfig()
    const isJustified =
      action.type === 'startScheduled'
        ? isScheduleDue()
        : isCrying && autoSootheEnabled && cryAlertsEnabled
    if (!isJustified) simulation.reportViolation(`Unrequested start: ${action.type}`)
    expectAction(action)
  }

  function countRender() {
    unpromptedUpdateCount = checker.getSettledMs() > 0 ? unpromptedUpdateCount + 1 : 0
    if (unpromptedUpdateCount > MAX_UNPROMPTED_UPDATE_COUNT) {
      simulation.reportViolation('Extra renders: the playback state changes without a cause')
    }
  }

  function handleStoreChange(state: HubState, previous: HubState) {
    if (state.config && state.config !== previous.config) {
      expected.setConfig(state.config)
      unpromptedUpdateCount = 0
      checker.allowTransition()
    }
    if (state.playback !== previous.playback) countRender()
    if (state.commandOutcomes === previous.commandOutcomes) return
    const { id } = state.commandOutcomes.at(-1)!
    if (handledIds.has(id)) return simulation.reportViolation(`Command ${id} was handled twice`)
    handledIds.add(id)
    simulation.recordEvent('command handled', server.getAction(id))
    unpromptedUpdateCount = 0
    expectAction(server.getAction(id))
    onCommandHandled(id)
  }

  const hub = {
    phone,
    hardware,
    expected,
    checker,
    /** Null while the app is not running. */
    runtime: null as HubRuntime | null,
    /** When the app last started, stopped or had its clock changed. */
    disruptedMs: 0,

    /** How long the Hub will do nothing but hold its level, if it is left alone. */
    getSteadyMs() {
      const isRecovering = checker.getSettledMs() < 0 || phone.link.getFault() !== null
      if (!hub.runtime || hardware.isInterrupted || isRecovering) return 0
      return Math.min(expected.getSteadyMs(), getScheduledTime() - phone.getWallTime())
    },

    async launch() {
      hub.disruptedMs = simulation.loop.nowMs
      checker.allowRecovery(2 * SECOND_MS)
      expected.duckingGain = 1
      expected.advance()
      appProcess = phone.launchApp(loadHubApp)
      hub.runtime = await appProcess.exports.startHubApp({
        storage,
        audioSession: hardware.audioSession,
        createSoundPlayer: hardware.createSoundPlayer,
        reportError: (error) => simulation.reportViolation(`The Hub reported ${error}`),
        onStoreChange: handleStoreChange,
        onAutomaticStart: handleAutomaticStart,
      })
    },

    kill() {
      hub.disruptedMs = simulation.loop.nowMs
      hub.runtime = null
      appProcess?.kill()
      hardware.releaseAll()
    },

    /** Acts as a person at the Hub. */
    dispatch(command: PlaybackCommand) {
      expectAction(command)
      hub.runtime?.dispatch(command)
    },

    simulateCryDetection() {
      isCrying = true
      hub.runtime?.store.setState((state) => ({ cryDetectionCount: state.cryDetectionCount + 1 }))
      isCrying = false
    },
  }
  return hub
}
