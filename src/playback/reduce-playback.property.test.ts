import fc from 'fast-check'

import { PLAYBACK_CONTEXT } from '../../test/apply-actions'
import { commandArbitrary } from '../../test/playback-arbitraries'
import { getEffectiveVolume } from './get-effective-volume'
import { getRemainingMs } from './get-remaining-ms'
import type { PlaybackAction, PlaybackContext } from './playback-action'
import {
  FREE_LIMITS,
  INITIAL_PLAYBACK,
  isPlaybackActive,
  type PlaybackState,
} from './playback-state'
import { reducePlayback } from './reduce-playback'

const MINUTE_MS = 60_000

/** A state with a context at some later time, whose plan and fade length may have changed. */
interface Scenario {
  state: PlaybackState
  context: PlaybackContext
}

const actionArbitrary = fc.oneof(
  { weight: 5, arbitrary: commandArbitrary },
  fc.record({ type: fc.constantFrom('tick', 'soundFailed') }),
  fc.record({ type: fc.constant('setInterrupted'), isInterrupted: fc.boolean() }),
)

const stepArbitrary = fc.record({
  elapsedMs: fc.oneof(fc.nat(MINUTE_MS), fc.nat(5 * MINUTE_MS), fc.nat(40 * MINUTE_MS)),
  origin: fc.constantFrom('hub', 'remote'),
  limits: fc.constantFrom(FREE_LIMITS, {
    maxTimerMin: 180,
    isAllNightAllowed: true,
    isMusicAllowed: true,
  }),
  fadeSec: fc.integer({ min: 10, max: 300 }),
})

const scenarioArbitrary = fc
  .tuple(fc.array(fc.tuple(stepArbitrary, actionArbitrary), { maxLength: 20 }), stepArbitrary)
  .map(([history, lastStep]): Scenario => {
    let nowMs = 0
    const createContext = ({ elapsedMs, ...settings }: typeof lastStep) => {
      nowMs += elapsedMs
      return { ...PLAYBACK_CONTEXT, ...settings, nowMs }
    }
    const state = history.reduce(
      (previous, [step, action]) => reducePlayback(previous, action, createContext(step)),
      INITIAL_PLAYBACK,
    )
    return { state, context: createContext(lastStep) }
  })

const activeScenarioArbitrary = scenarioArbitrary.filter(
  ({ state, context }) => isPlaybackActive(state) && getRemainingMs(state, context.nowMs) !== 0,
)

function assertProperty(
  scenarios: fc.Arbitrary<Scenario>,
  actions: fc.Arbitrary<PlaybackAction>,
  check: (next: PlaybackState, scenario: Scenario) => void,
) {
  const property = fc.property(scenarios, actions, (scenario, action) => {
    check(reducePlayback(scenario.state, action, scenario.context), scenario)
  })
  fc.assert(property, { seed: 2027, numRuns: 500 })
}

function filterActions(...types: PlaybackAction['type'][]) {
  return actionArbitrary.filter(({ type }) => types.includes(type))
}

function excludeActions(...types: PlaybackAction['type'][]) {
  return actionArbitrary.filter(({ type }) => !types.includes(type))
}

function getTimeLeftMs(state: PlaybackState, { nowMs }: PlaybackContext) {
  return state.status === 'idle' ? 0 : (getRemainingMs(state, nowMs) ?? Infinity)
}

function getSteadyVolume(state: PlaybackState, { nowMs }: PlaybackContext) {
  return getEffectiveVolume(state, { nowMs, duckingGain: 1, ramp: { fromVolume: 0, progress: 1 } })
}

it('keeps the fields consistent with the status', () => {
  assertProperty(scenarioArbitrary, actionArbitrary, (next) => {
    const hasTimer = next.status !== 'idle' && !next.allNight
    expect(next.endsAt !== null).toBe(hasTimer && next.status !== 'paused')
    expect(next.remainingMs !== null).toBe(hasTimer && next.status === 'paused')
    expect(next.pausedBy !== null).toBe(next.status === 'paused')
    expect(next.timerMin === null).toBe(next.allNight)
    expect(next.isInterrupted && !isPlaybackActive(next)).toBe(false)
  })
})

it('raises the revision exactly when the state changes', () => {
  assertProperty(scenarioArbitrary, actionArbitrary, (next, { state }) => {
    expect(next.revision - state.revision).toBe(Number(next !== state))
  })
})

it('starts only on play or resume', () => {
  const silentScenarios = scenarioArbitrary.filter(({ state }) => !isPlaybackActive(state))

  assertProperty(silentScenarios, excludeActions('play', 'resume'), (next) => {
    expect(isPlaybackActive(next)).toBe(false)
  })
})

it('stops before the timer ends only on pause or stop', () => {
  assertProperty(activeScenarioArbitrary, excludeActions('pause', 'stop'), (next) => {
    expect(isPlaybackActive(next)).toBe(true)
  })
})

it('shortens a timer only on stop or a new timer, whatever the plan', () => {
  assertProperty(scenarioArbitrary, excludeActions('stop', 'setTimer'), (next, scenario) => {
    const previousMs = getTimeLeftMs(scenario.state, scenario.context)
    expect(getTimeLeftMs(next, scenario.context)).toBeGreaterThanOrEqual(previousMs)
  })
})

it('never extends a timer beyond the plan', () => {
  assertProperty(scenarioArbitrary, actionArbitrary, (next, { state, context }) => {
    const { isAllNightAllowed, maxTimerMin } = context.limits
    const limitMs = isAllNightAllowed && next.allNight ? Infinity : maxTimerMin * MINUTE_MS
    const allowedMs = Math.max(limitMs, getTimeLeftMs(state, context))
    expect(getTimeLeftMs(next, context)).toBeLessThanOrEqual(allowedMs)
  })
})

it('never has more time left than the duration', () => {
  assertProperty(scenarioArbitrary, actionArbitrary, (next, { context }) => {
    expect(getTimeLeftMs(next, context)).toBeLessThanOrEqual(next.durationMs ?? Infinity)
  })
})

it('keeps the level when the sound, the plan or the fade length changes', () => {
  assertProperty(
    activeScenarioArbitrary,
    filterActions('tick', 'next', 'play'),
    (next, scenario) => {
      const { state, context } = scenario
      expect(getSteadyVolume(next, context)).toBe(getSteadyVolume(state, context))
    },
  )
})

it('resumes with the time left at the pause', () => {
  assertProperty(activeScenarioArbitrary, filterActions('pause'), (paused, { state, context }) => {
    const later = { ...context, nowMs: context.nowMs + 500 * MINUTE_MS }
    const resumed = reducePlayback(paused, { type: 'resume' }, later)
    expect(getTimeLeftMs(resumed, later)).toBe(getTimeLeftMs(state, context))
  })
})

it('leaves nothing for a tick at the same time to change', () => {
  assertProperty(scenarioArbitrary, actionArbitrary, (next, { context }) => {
    expect(reducePlayback(next, { type: 'tick' }, context)).toBe(next)
  })
})
