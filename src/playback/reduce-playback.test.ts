import { PLAYBACK_CONTEXT } from '../../test/apply-actions'
import { getCommandRefusal } from './get-command-refusal'
import { getRemainingMs } from './get-remaining-ms'
import type { PlaybackAction, PlaybackContext } from './playback-action'
import { FREE_LIMITS, INITIAL_PLAYBACK, type PlaybackState } from './playback-state'
import { reducePlayback } from './reduce-playback'

const MINUTE_MS = 60_000
const TICK = { type: 'tick' } as const
const ADD_TIME = { type: 'addTime', minutes: 15 } as const
const ALL_NIGHT = { type: 'setTimer', timerMin: null, allNight: true } as const
const TWO_HOURS = { type: 'setTimer', timerMin: 120, allNight: false } as const
const FREE_PLAN = { limits: FREE_LIMITS }

function createContext(minute: number, overrides: Partial<PlaybackContext> = {}): PlaybackContext {
  return { ...PLAYBACK_CONTEXT, nowMs: minute * MINUTE_MS, ...overrides }
}

function reduceAt(
  minute: number,
  state: PlaybackState,
  action: PlaybackAction,
  overrides?: Partial<PlaybackContext>,
) {
  return reducePlayback(state, action, createContext(minute, overrides))
}

/** A 30-minute timer, started at minute 0. */
const playing = reduceAt(0, INITIAL_PLAYBACK, { type: 'play' })
/** Paused at minute 10, with 20 minutes left. */
const paused = reduceAt(10, playing, { type: 'pause' })
const fading = reduceAt(29.5, playing, TICK)
const playingAllNight = reduceAt(0, playing, ALL_NIGHT)
const playingTwoHours = reduceAt(0, playing, TWO_HOURS)

describe('play', () => {
  it('starts white noise with a 30-minute timer by default', () => {
    expect(playing).toMatchObject({
      status: 'playing',
      soundId: 'white-noise',
      endsAt: 30 * MINUTE_MS,
      durationMs: 30 * MINUTE_MS,
    })
  })

  it('keeps the timer when another sound is chosen', () => {
    const state = reduceAt(10, playing, { type: 'play', soundId: 'heartbeat' })

    expect(state).toMatchObject({ soundId: 'heartbeat', endsAt: playing.endsAt })
  })

  it('changes nothing while the sound plays', () => {
    expect(reduceAt(10, playing, { type: 'play' })).toBe(playing)
  })

  it('continues a paused timer', () => {
    expect(reduceAt(60, paused, { type: 'play' }).endsAt).toBe(80 * MINUTE_MS)
  })

  it('starts a new timer when the previous one ran out unnoticed', () => {
    expect(reduceAt(40, playing, { type: 'play' }).endsAt).toBe(70 * MINUTE_MS)
  })
})

describe('the timer', () => {
  it.each([
    [28.99, 'playing'],
    [29, 'fading'],
    [29.99, 'fading'],
    [30, 'idle'],
  ])('at minute %d is %s', (minute, expectedStatus) => {
    expect(reduceAt(minute, playing, TICK).status).toBe(expectedStatus)
  })

  it('never ends in All Night', () => {
    expect(reduceAt(24 * 60, playingAllNight, TICK)).toBe(playingAllNight)
  })

  it('restarts at its full length when another is chosen', () => {
    expect(reduceAt(10, playing, TWO_HOURS).endsAt).toBe(130 * MINUTE_MS)
  })

  it('stays paused when another is chosen', () => {
    const state = reduceAt(15, paused, TWO_HOURS)

    expect(state).toMatchObject({ status: 'paused', remainingMs: 120 * MINUTE_MS })
  })

  it('does not start the sound when chosen while idle', () => {
    const state = reduceAt(0, INITIAL_PLAYBACK, TWO_HOURS)

    expect(state).toMatchObject({ status: 'idle', timerMin: 120, endsAt: null })
  })
})

describe('pause', () => {
  it('records who paused', () => {
    expect(reduceAt(10, playing, { type: 'pause' }, { origin: 'hub' }).pausedBy).toBe('hub')
  })

  it('holds the time left', () => {
    const state = reduceAt(500, paused, TICK)

    expect(getRemainingMs(state, 500 * MINUTE_MS)).toBe(20 * MINUTE_MS)
  })

  it('is ignored while idle', () => {
    expect(reduceAt(0, INITIAL_PLAYBACK, { type: 'pause' })).toBe(INITIAL_PLAYBACK)
  })

  it('resumes into the fade that it interrupted', () => {
    const pausedInFade = reduceAt(29.5, fading, { type: 'pause' })

    const state = reduceAt(40, pausedInFade, { type: 'resume' })

    expect(state).toMatchObject({ status: 'fading', endsAt: 40.5 * MINUTE_MS, pausedBy: null })
  })

  it('is kept by Next', () => {
    const state = reduceAt(15, paused, { type: 'next' })

    expect(state).toMatchObject({ status: 'paused', soundId: 'after-white-noise' })
  })
})

it('stops All Night and keeps it chosen for the next run', () => {
  const state = reduceAt(10, playingAllNight, { type: 'stop' })

  expect(state).toMatchObject({ status: 'idle', allNight: true })
})

describe('adding time', () => {
  it('turns 10 minutes left into 25', () => {
    const state = reduceAt(20, playing, ADD_TIME)

    expect(getRemainingMs(state, 20 * MINUTE_MS)).toBe(25 * MINUTE_MS)
  })

  it('ends the fade', () => {
    expect(reduceAt(29.5, fading, ADD_TIME).status).toBe('playing')
  })

  it('extends a paused timer', () => {
    const state = reduceAt(15, paused, ADD_TIME)

    expect(state).toMatchObject({ status: 'paused', remainingMs: 35 * MINUTE_MS })
  })

  it('is capped at 30 minutes left on the free plan', () => {
    expect(reduceAt(5, playing, ADD_TIME, FREE_PLAN).endsAt).toBe(35 * MINUTE_MS)
  })

  it('is capped at 180 minutes left on a paid plan', () => {
    const state = reduceAt(0, playingTwoHours, { type: 'addTime', minutes: 120 })

    expect(state.endsAt).toBe(180 * MINUTE_MS)
  })
})

describe('a lapsed plan', () => {
  it('leaves a long timer running', () => {
    expect(reduceAt(10, playingTwoHours, TICK, FREE_PLAN)).toBe(playingTwoHours)
  })

  it('lets All Night be paused and resumed', () => {
    const pausedAllNight = reduceAt(10, playingAllNight, { type: 'pause' }, FREE_PLAN)

    const state = reduceAt(20, pausedAllNight, { type: 'resume' }, FREE_PLAN)

    expect(state).toMatchObject({ status: 'playing', allNight: true, endsAt: null })
  })

  it('applies at the next start', () => {
    const stopped = reduceAt(10, playingAllNight, { type: 'stop' })

    const state = reduceAt(20, stopped, { type: 'play' }, FREE_PLAN)

    expect(state).toMatchObject({ allNight: false, timerMin: 30, endsAt: 50 * MINUTE_MS })
  })
})

describe('a changed fade length', () => {
  it('applies to a running timer', () => {
    expect(reduceAt(10, playing, TICK, { fadeSec: 300 }).fadeSec).toBe(300)
  })

  it('waits when the timer is already inside the new fade', () => {
    expect(reduceAt(27, playing, TICK, { fadeSec: 300 })).toBe(playing)
  })

  it('waits until a running fade has ended', () => {
    const changed = reduceAt(29.6, fading, TICK, { fadeSec: 10 })

    const ended = reduceAt(30, changed, TICK, { fadeSec: 10 })

    expect([changed.fadeSec, ended.fadeSec]).toEqual([60, 10])
  })
})

describe.each([
  { expected: 'nothingPlaying', state: INITIAL_PLAYBACK, action: ADD_TIME },
  { expected: 'addTimeInAllNight', state: playingAllNight, action: ADD_TIME },
  { expected: 'timerLimitReached', state: playingTwoHours, action: ADD_TIME },
  { expected: 'timerLocked', state: playing, action: TWO_HOURS },
  { expected: 'timerLocked', state: playing, action: ALL_NIGHT },
])('the refusal $expected', ({ expected, state, action }) => {
  it('is named', () => {
    expect(getCommandRefusal(state, action, createContext(10, FREE_PLAN))).toBe(expected)
  })

  it('changes nothing', () => {
    expect(reduceAt(10, state, action, FREE_PLAN)).toBe(state)
  })
})
