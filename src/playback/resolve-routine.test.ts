import { ROUTINE } from '../../test/api-samples'
import { PLAYBACK_CONTEXT } from '../../test/apply-actions'
import { getCommandRefusal } from './get-command-refusal'
import type { PlaybackContext } from './playback-action'
import { FREE_LIMITS, INITIAL_PLAYBACK } from './playback-state'
import { reducePlayback } from './reduce-playback'
import { EMPTY_ROUTINE_CONFIG, resolveQuickTimer, resolveSoundId } from './resolve-routine'

const MINUTE_MS = 60_000
const START = { type: 'startRoutine', routineId: ROUTINE.id } as const
const QUICK_ROUTINE = { ...ROUTINE, id: 'quick', soundId: 'heartbeat', isQuick: true }
const CONFIG = { routines: [ROUTINE, QUICK_ROUTINE], goToSoundId: null }

function createContext(overrides: Partial<PlaybackContext> = {}): PlaybackContext {
  return { ...PLAYBACK_CONTEXT, routineConfig: CONFIG, ...overrides }
}

const started = reducePlayback(INITIAL_PLAYBACK, START, createContext())

describe('resolveSoundId', () => {
  it.each([
    ['goTo', 'ocean-waves', 'ocean-waves'],
    ['goTo', null, 'white-noise'],
    ['heartbeat', 'ocean-waves', 'heartbeat'],
  ])('resolves %s with Go-To Sound %s to %s', (soundId, goToSoundId, expected) => {
    expect(resolveSoundId(soundId, goToSoundId)).toBe(expected)
  })
})

describe('resolveQuickTimer', () => {
  it('prefers the routine that the device chose', () => {
    expect(resolveQuickTimer(ROUTINE.id, CONFIG).routine).toBe(ROUTINE)
  })

  it.each([null, 'deleted'])('uses the isQuick routine when the choice is %s', (routineId) => {
    expect(resolveQuickTimer(routineId, CONFIG)).toMatchObject({ soundId: 'heartbeat' })
  })

  it('plays white noise for 30 minutes without a routine or a Go-To Sound', () => {
    const expected = { routine: null, soundId: 'white-noise', timerMin: 30 }

    expect(resolveQuickTimer(null, EMPTY_ROUTINE_CONFIG)).toEqual(expected)
  })

  it('replaces the routine’s own sound with the Go-To Sound', () => {
    const config = { ...CONFIG, goToSoundId: 'ocean-waves' }

    expect(resolveQuickTimer(ROUTINE.id, config).soundId).toBe('ocean-waves')
  })
})

describe('startRoutine', () => {
  it('applies the routine’s sound, volume, timer and fade', () => {
    expect(started).toMatchObject({
      status: 'playing',
      soundId: 'night-rain',
      volume: 0.3,
      endsAt: 60 * MINUTE_MS,
      fadeSec: 120,
      isTimerShortened: false,
    })
  })

  it('fades over the routine’s fade length, not the Nursery’s', () => {
    const context = createContext({ nowMs: 58.5 * MINUTE_MS })

    expect(reducePlayback(started, { type: 'tick' }, context).status).toBe('fading')
  })

  it('returns to the Nursery’s fade length after the run', () => {
    const stopped = reducePlayback(started, { type: 'stop' }, createContext())

    expect(stopped).toMatchObject({ fadeSec: 60, routineId: null })
  })

  it('restarts the timer of a paused sound', () => {
    const context = createContext({ nowMs: 10 * MINUTE_MS })
    const paused = reducePlayback(started, { type: 'pause' }, context)

    const restarted = reducePlayback(paused, START, context)

    expect(restarted).toMatchObject({ status: 'playing', pausedBy: null, endsAt: 70 * MINUTE_MS })
  })

  it.each([60, null])('shortens timerMin=%s to 30 minutes on the free plan', (timerMin) => {
    const routines = [{ ...ROUTINE, timerMin, allNight: timerMin === null }]
    const context = createContext({ limits: FREE_LIMITS, routineConfig: { ...CONFIG, routines } })

    const state = reducePlayback(INITIAL_PLAYBACK, START, context)

    expect(state).toMatchObject({ endsAt: 30 * MINUTE_MS, allNight: false, isTimerShortened: true })
  })

  it('refuses a routine that does not exist', () => {
    const context = createContext({ routineConfig: EMPTY_ROUTINE_CONFIG })

    expect(getCommandRefusal(started, START, context)).toBe('routineNotFound')
  })
})

describe('startQuickTimer', () => {
  it('keeps the volume when there is no routine', () => {
    const context = createContext({ routineConfig: EMPTY_ROUTINE_CONFIG })

    const state = reducePlayback(started, { type: 'startQuickTimer' }, context)

    expect(state).toMatchObject({ volume: 0.3, fadeSec: 60, endsAt: 30 * MINUTE_MS })
  })
})
