import { createIncidents } from './incidents'
import { createConfig, pickAction } from './random-inputs'
import { createRelayServer } from './relay-server'
import { createSimulatedHub } from './simulated-hub'
import { type CommandLog, createSimulatedRemote, type TaggedAction } from './simulated-remote'
import { createSimulation, HOUR_MS, MINUTE_MS, SECOND_MS, type Simulation } from './simulation'

const NIGHT_HOUR_COUNT = 12
const MAX_EPISODE_GAP_MS = 70 * MINUTE_MS
const SCREEN_CHECK_INTERVAL_MS = 2 * SECOND_MS
/** Long enough for most faults to end and the screens to be compared afterwards. */
const SETTLE_DURATION_MS = 45 * SECOND_MS
const SKIP_MARGIN_MS = 15 * SECOND_MS

interface NightOptions {
  /** Jumps over stretches in which the level is constant and nothing happens. */
  shouldSkipSteadyTime?: boolean
  /** Keeps one Hub process for the whole night, so that its memory can be measured. */
  isHubKillable?: boolean
  onHourEnd?(): Promise<void>
}

/** The same `seed` always gives the same night. It ends at the first violation. */
export async function simulateNight(
  seed: number,
  { shouldSkipSteadyTime = false, isHubKillable = true, onHourEnd }: NightOptions = {},
): Promise<Simulation> {
  const simulation = createSimulation(seed)
  const { loop, random } = simulation
  const server = createRelayServer(simulation, createConfig(random))
  const log: CommandLog = {
    nextTag: 1,
    handledTags: new Set(),
    failedTags: new Set(),
    serverFaultEndMs: -Infinity,
  }
  const hub = createSimulatedHub(simulation, server, (commandId) => {
    const { tag } = server.getAction(commandId) as TaggedAction
    log.handledTags.add(tag)
    if (log.failedTags.has(tag))
      simulation.reportViolation(`Failed command ${tag} took effect later`)
  })
  const remotes = [1, 2].map(() => createSimulatedRemote(simulation, server, hub, log))
  const { restartHub, ...otherIncidents } = createIncidents({
    simulation,
    server,
    hub,
    remotes,
    log,
  })
  const incidents = [...Object.values(otherIncidents), ...(isHubKillable ? [restartHub] : [])]

  function checkScreens() {
    remotes.forEach((remote) => remote.checkScreen())
    if (remotes.some(({ isOpen }) => isOpen)) loop.schedule(checkScreens, SCREEN_CHECK_INTERVAL_MS)
  }

  /** Commands and incidents come in bursts, because their interleavings are what breaks. */
  function startEpisode() {
    const durationMs = random.pickItem([2, 10, 40]) * SECOND_MS
    const scheduleRandomEvents = (maxCount: number, pickCallback: () => () => void) => {
      for (let count = random.getInteger(0, maxCount); count > 0; count--) {
        loop.schedule(pickCallback(), random.getInteger(1, durationMs))
      }
    }
    for (const remote of remotes.filter(() => random.hasChance(0.6))) {
      remote.open(random.hasChance(0.25))
      scheduleRandomEvents(6, () => () => remote.sendAction(pickAction(random)))
      loop.schedule(remote.close, durationMs + SETTLE_DURATION_MS)
    }
    scheduleRandomEvents(6, () => random.pickItem(incidents))
    checkScreens()
    loop.schedule(() => waitForEpisode(loop.nowMs + pickGapMs()), durationMs + SETTLE_DURATION_MS)
  }

  function waitForEpisode(startMs: number) {
    const skippableMs = Math.min(startMs - loop.nowMs, hub.getSteadyMs()) - SKIP_MARGIN_MS
    if (shouldSkipSteadyTime && skippableMs > SKIP_MARGIN_MS) loop.skip(skippableMs)
    const delayMs = startMs - loop.nowMs
    if (delayMs <= SKIP_MARGIN_MS) loop.schedule(startEpisode, delayMs)
    else loop.schedule(() => waitForEpisode(startMs), SKIP_MARGIN_MS)
  }

  /** Some episodes fall in the fade, which chance alone would rarely hit. */
  function pickGapMs() {
    const gapMs = random.getInteger(0, MAX_EPISODE_GAP_MS)
    const isAimedAtFade = hub.expected.mode === 'playing' && random.hasChance(0.4)
    const untilFadeMs = hub.expected.getRemainingMs() - random.getInteger(0, 30 * SECOND_MS)
    return isAimedAtFade ? Math.min(untilFadeMs, MAX_EPISODE_GAP_MS) : gapMs
  }

  function checkInvariants() {
    if (hub.runtime) hub.checker.checkOutput(hub.hardware)
    if (simulation.violation) throw new Error(simulation.violation)
  }

  loop.schedule(hub.launch, 0)
  loop.schedule(startEpisode, 10 * SECOND_MS)
  try {
    for (let hour = 1; hour <= NIGHT_HOUR_COUNT; hour++) {
      await loop.runUntil(hour * HOUR_MS, checkInvariants)
      await onHourEnd?.()
    }
  } catch (error) {
    simulation.reportViolation(error instanceof Error ? `${error.stack}` : String(error))
  }
  return simulation
}
