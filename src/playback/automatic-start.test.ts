import fc from 'fast-check'

import { ROUTINE } from '../../test/api-samples'
import { applyActions } from '../../test/apply-actions'
import { commandArbitrary } from '../../test/playback-arbitraries'
import { FADE_IN_MS, getFadeInGain } from './automatic-start'

const MINUTE_MS = 60_000
const SOOTHE = { type: 'startSoothing' } as const
const SCHEDULED = { type: 'startScheduled', routineId: ROUTINE.id } as const
const paused = applyActions([{ type: 'play' }, { type: 'pause' }])
const stopped = applyActions([{ type: 'play' }, { type: 'stop' }])

describe('startSoothing', () => {
  it('starts the Quick Timer and records why', () => {
    expect(applyActions([SOOTHE])).toMatchObject({
      status: 'playing',
      startReason: 'autoSoothe',
      timerMin: 30,
    })
  })

  it('rises from silence', () => {
    const state = applyActions([SOOTHE])

    expect([0, FADE_IN_MS / 2, FADE_IN_MS].map((nowMs) => getFadeInGain(state, nowMs))).toEqual([
      0, 0.5, 1,
    ])
  })

  it('restarts the fade-in when the clock is before its start', () => {
    const nowMs = -MINUTE_MS

    const state = applyActions([{ type: 'tick' }], { nowMs }, applyActions([SOOTHE]))

    expect(getFadeInGain(state, nowMs + FADE_IN_MS / 2)).toBe(0.5)
  })

  it('replaces music that would start at full volume', () => {
    const routineConfig = { routines: [], goToSoundId: 'music:apple:album:1' }

    expect(applyActions([SOOTHE], { routineConfig }).soundId).toBe('white-noise')
  })

  it('leaves a pause alone, however old', () => {
    expect(applyActions([SOOTHE], { nowMs: 600 * MINUTE_MS }, paused)).toBe(paused)
  })

  it.each([
    [29, 'idle'],
    [30, 'playing'],
  ])('%i minutes after a stop leaves the Hub %s', (minutes, status) => {
    expect(applyActions([SOOTHE], { nowMs: minutes * MINUTE_MS }, stopped).status).toBe(status)
  })

  it('starts right after a timer has run out', () => {
    const state = applyActions(
      [SOOTHE],
      { nowMs: 30 * MINUTE_MS },
      applyActions([{ type: 'play' }]),
    )

    expect(state.startReason).toBe('autoSoothe')
  })
})

describe('startScheduled', () => {
  it('starts the routine and records why', () => {
    expect(applyActions([SCHEDULED])).toMatchObject({
      soundId: ROUTINE.soundId,
      startReason: 'schedule',
    })
  })

  it('replaces a sound that the Hub started, without a dip to silence', () => {
    expect(applyActions([SOOTHE, SCHEDULED])).toMatchObject({
      startReason: 'schedule',
      isFadingIn: false,
    })
  })

  it('leaves an automatic sound alone once a person has added time to it', () => {
    expect(applyActions([SOOTHE, { type: 'addTime', minutes: 15 }, SCHEDULED]).routineId).toBeNull()
  })

  it.each([
    [29, 'paused'],
    [30, 'playing'],
  ])('%i minutes after a pause leaves the Hub %s', (minutes, status) => {
    expect(applyActions([SCHEDULED], { nowMs: minutes * MINUTE_MS }, paused).status).toBe(status)
  })
})

it('never changes what a person has just played or paused', () => {
  fc.assert(
    fc.property(
      fc.array(commandArbitrary),
      fc.constantFrom(SOOTHE, SCHEDULED),
      (actions, start) => {
        const state = applyActions(actions)
        fc.pre(state.status !== 'idle')
        expect(applyActions([start], {}, state)).toBe(state)
      },
    ),
  )
})
