import type { AudioHardware, SimulatedPlayer } from './audio-hardware'
import type { ExpectedSound } from './expected-sound'
import { SECOND_MS, type Simulation } from './simulation'

/** A player's start and one ramp. */
const TRANSITION_MS = 2 * SECOND_MS
const TIMER_TOLERANCE_MS = SECOND_MS
/** About half a second of the steepest fade. */
const LEVEL_TOLERANCE = 0.055
/** A ramp crosses the whole range in a second, possibly on top of a fade. */
const MAX_LEVEL_RATE_PER_MS = 0.0012
const MAX_STEP_INTERVAL_MS = 50
const INAUDIBLE_LEVEL = 0.011
/** A player that dies without an event takes this much longer to notice. */
const DEAD_PLAYER_GRACE_MS = 3 * SECOND_MS
const MAX_PLAYER_COUNT = 8

/** Compares what comes out of the speaker with `expected`. */
export function createOutputChecker(simulation: Simulation, expected: ExpectedSound) {
  const { loop } = simulation
  const lastChangeMsByPlayer = new WeakMap<SimulatedPlayer, number>()
  let transitionEndMs = 0
  let recoveryEndMs = 0
  let deadPlayerSeenMs = -Infinity
  let previousLevel = 0
  let previousLimit = 1

  function checkExcess(level: number, expectedLevel: number) {
    const { volumeLimit } = expected.getConfig()
    // A lowered limit is reached along a ramp.
    previousLimit =
      loop.nowMs < transitionEndMs ? Math.max(previousLimit, volumeLimit) : volumeLimit
    if (level > previousLimit + INAUDIBLE_LEVEL) {
      simulation.reportViolation(`Volume limit: level ${level} exceeds ${previousLimit}`)
    }
    if (expected.mode !== 'playing' && previousLevel === 0 && level > 0) {
      simulation.reportViolation(`Unrequested start: level ${level} while ${expected.mode}`)
    }
    if (loop.nowMs < transitionEndMs) return
    if (level > (expected.mode === 'playing' ? expectedLevel + LEVEL_TOLERANCE : 0)) {
      simulation.reportViolation(`Unrequested sound: level ${level}, expected ${expectedLevel}`)
    }
  }

  function checkPresence(level: number, expectedLevel: number, players: SimulatedPlayer[]) {
    if (level < expectedLevel - LEVEL_TOLERANCE) {
      simulation.reportViolation(`Unrequested silence: level ${level}, expected ${expectedLevel}`)
    }
    const wrongPlayer = players.find(({ level, soundId }) => level && soundId !== expected.soundId)
    if (wrongPlayer && expected.mode === 'playing') {
      simulation.reportViolation(
        `Wrong sound: ${wrongPlayer.soundId}, expected ${expected.soundId}`,
      )
    }
  }

  function getSettledMs() {
    const hasDeadPlayer = loop.nowMs - deadPlayerSeenMs < TRANSITION_MS
    const graceMs = hasDeadPlayer ? DEAD_PLAYER_GRACE_MS : 0
    return loop.nowMs - Math.max(transitionEndMs, recoveryEndMs) - graceMs
  }

  function allowTransition(durationMs = TRANSITION_MS) {
    transitionEndMs = Math.max(transitionEndMs, loop.nowMs + durationMs)
    // A change during a recovery starts its ramp again.
    if (loop.nowMs < recoveryEndMs) recoveryEndMs += TRANSITION_MS
  }

  return {
    /** Call when the expected sound changes. */
    allowTransition,
    /** Call when a fault excuses silence for `durationMs`. */
    allowRecovery(durationMs: number) {
      recoveryEndMs = Math.max(recoveryEndMs, loop.nowMs + durationMs)
      transitionEndMs = Math.max(transitionEndMs, loop.nowMs + TRANSITION_MS)
    },
    /** Negative while the output may still differ from the expected sound. */
    getSettledMs,

    checkStep(player: SimulatedPlayer, fromLevel: number) {
      const intervalMs = loop.nowMs - (lastChangeMsByPlayer.get(player) ?? -Infinity)
      lastChangeMsByPlayer.set(player, loop.nowMs)
      const maxStep = MAX_LEVEL_RATE_PER_MS * Math.min(intervalMs, MAX_STEP_INTERVAL_MS)
      if (Math.abs(player.level - fromLevel) > maxStep + INAUDIBLE_LEVEL) {
        simulation.reportViolation(`Volume jump: from ${fromLevel} to ${player.level}`)
      }
    },

    /** Call between all events while the Hub app is running. */
    checkOutput(hardware: AudioHardware) {
      const previousMode = expected.mode
      expected.advance()
      if (expected.mode !== previousMode) {
        simulation.recordEvent('timer ended')
        allowTransition(TIMER_TOLERANCE_MS - expected.getOverrunMs())
      }
      const level = hardware.getLevel()
      const expectedLevel = expected.getLevel()
      checkExcess(level, expectedLevel)
      if (hardware.players.some(({ isDead }) => isDead)) deadPlayerSeenMs = loop.nowMs
      const isSilenceAllowed = hardware.isInterrupted || getSettledMs() < 0
      if (!isSilenceAllowed) checkPresence(level, expectedLevel, hardware.players)
      if (hardware.players.length > MAX_PLAYER_COUNT) simulation.reportViolation('Player leak')
      previousLevel = level
    },
  }
}
