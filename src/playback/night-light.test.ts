import fc from 'fast-check'

import { ROUTINE } from '../../test/api-samples'
import { applyActions } from '../../test/apply-actions'
import { commandArbitrary } from '../../test/playback-arbitraries'
import { getLightGain } from './night-light'

const TIMER_MS = 30 * 60_000
const TURN_ON = { type: 'setNightLight', isOn: true } as const
const PLAY = { type: 'play' } as const
const TICK = { type: 'tick' } as const
const START = { type: 'startRoutine', routineId: ROUTINE.id } as const
const routineConfig = {
  routines: [{ ...ROUTINE, isQuick: true, lightBrightness: 0.7 }],
  goToSoundId: null,
}

it('turns on without starting a sound', () => {
  expect(applyActions([TURN_ON])).toMatchObject({ isLightOn: true, status: 'idle' })
})

it('stays off when only the brightness is set', () => {
  const state = applyActions([{ type: 'setNightLight', brightness: 0.8 }])

  expect(state).toMatchObject({ isLightOn: false, lightBrightness: 0.8 })
})

it('is at half its level halfway through the fade', () => {
  expect(getLightGain(applyActions([TURN_ON, PLAY]), TIMER_MS - 30_000)).toBe(0.5)
})

it('goes out with the timer', () => {
  const state = applyActions([TICK], { nowMs: TIMER_MS }, applyActions([TURN_ON, PLAY]))

  expect(state.isLightOn).toBe(false)
})

it('outlasts the timer when it is not timed', () => {
  const playing = applyActions([{ ...TURN_ON, isTimed: false }, PLAY])

  expect(applyActions([TICK], { nowMs: TIMER_MS }, playing).isLightOn).toBe(true)
})

it('outlasts a sound that auto-soothe started', () => {
  const soothing = applyActions([TURN_ON, { type: 'startSoothing' }])

  expect(applyActions([TICK], { nowMs: TIMER_MS }, soothing).isLightOn).toBe(true)
})

it('comes on with a routine that has a light', () => {
  expect(applyActions([START], { routineConfig })).toMatchObject({
    isLightOn: true,
    lightBrightness: 0.7,
  })
})

it('is left on by a routine without a light', () => {
  expect(applyActions([TURN_ON, START]).isLightOn).toBe(true)
})

it('is not turned on by auto-soothe', () => {
  expect(applyActions([{ type: 'startSoothing' }], { routineConfig }).isLightOn).toBe(false)
})

it('is never turned on by a sound command', () => {
  fc.assert(fc.property(fc.array(commandArbitrary), (actions) => !applyActions(actions).isLightOn))
})

it('never brightens as time passes', () => {
  fc.assert(
    fc.property(
      fc.array(commandArbitrary),
      fc.nat(TIMER_MS),
      fc.nat(60_000),
      (actions, nowMs, elapsedMs) => {
        const state = applyActions([...actions, TURN_ON])
        expect(getLightGain(state, nowMs + elapsedMs)).toBeLessThanOrEqual(
          getLightGain(state, nowMs),
        )
      },
    ),
  )
})
