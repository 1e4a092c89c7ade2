import fc from 'fast-check'

import { applyActions } from '../../test/apply-actions'
import {
  advanceStreak,
  decideOnCry,
  getAutoSootheStatus,
  MAX_SOOTHE_TRY_COUNT,
  NO_SOOTHE_STREAK,
} from './auto-soothe'
import { INITIAL_PLAYBACK } from './playback-state'

const MINUTE_MS = 60_000

/** Hears a cry at each of `cryMinutes`, with a 30-minute Quick Timer. */
function simulateCries(cryMinutes: number[]) {
  const startMinutes: number[] = []
  let playback = INITIAL_PLAYBACK
  let streak = NO_SOOTHE_STREAK
  for (const minute of cryMinutes) {
    const nowMs = minute * MINUTE_MS
    playback = applyActions([{ type: 'tick' }], { nowMs }, playback)
    const decision = decideOnCry(streak, playback, nowMs)
    if (decision.shouldStart) {
      startMinutes.push(minute)
      playback = applyActions([{ type: 'startSoothing' }], { nowMs }, playback)
    }
    streak = advanceStreak(decision.streak, playback, nowMs)
  }
  return { startMinutes, playback, streak }
}

it('does not count crying during a try as another try', () => {
  expect(simulateCries([0, 5, 10, 15]).streak.tryCount).toBe(1)
})

it('gives up after three tries in a row', () => {
  expect(simulateCries([0, 35, 70, 105]).startMinutes).toEqual([0, 35, 70])
})

it('reports that it has given up', () => {
  const { streak, playback } = simulateCries([0, 35, 70, 105])

  expect(getAutoSootheStatus(streak, playback, 105 * MINUTE_MS)).toBe('exhausted')
})

it('does not claim to have given up when the last try worked', () => {
  const { streak } = simulateCries([0, 35, 70])

  expect(getAutoSootheStatus(streak, INITIAL_PLAYBACK, 105 * MINUTE_MS)).toBe('ready')
})

it('tries again after 30 quiet minutes', () => {
  expect(simulateCries([0, 35, 70, 105, 135]).startMinutes).toContain(135)
})

it('forgets its tries when a person plays a sound', () => {
  const { streak } = simulateCries([0, 35, 70, 105])

  expect(advanceStreak(streak, applyActions([{ type: 'play' }]), 106 * MINUTE_MS)).toBe(
    NO_SOOTHE_STREAK,
  )
})

it('never exceeds its tries while the crying keeps coming back', () => {
  const gapsArbitrary = fc.array(fc.integer({ min: 1, max: 29 }), { maxLength: 60, size: 'max' })

  fc.assert(
    fc.property(gapsArbitrary, (gaps) => {
      let minute = 0
      const { startMinutes } = simulateCries(gaps.map((gap) => (minute += gap)))
      expect(startMinutes.length).toBeLessThanOrEqual(MAX_SOOTHE_TRY_COUNT)
    }),
  )
})
