import { getEffectiveVolume } from './get-effective-volume'
import { INITIAL_PLAYBACK, type PlaybackState } from './playback-state'

const END_MS = 600_000
const playing: PlaybackState = {
  ...INITIAL_PLAYBACK,
  status: 'playing',
  volume: 0.8,
  endsAt: END_MS,
}
const steady = { nowMs: 0, duckingGain: 1, ramp: { fromVolume: 0, progress: 1 } }

it.each([
  [120_000, 0.8],
  [60_000, 0.8],
  [15_000, 0.2],
  [0, 0],
  [-5000, 0],
])('with %d ms left of a 60 s fade is %d', (remainingMs, expected) => {
  const volume = getEffectiveVolume(playing, { ...steady, nowMs: END_MS - remainingMs })

  expect(volume).toBeCloseTo(expected)
})

it('multiplies base, fade, ducking and ramp', () => {
  const volume = getEffectiveVolume(playing, {
    nowMs: END_MS - 30_000,
    duckingGain: 0.3,
    ramp: { fromVolume: 0, progress: 0.5 },
  })

  expect(volume).toBeCloseTo(0.8 * 0.5 * 0.3 * 0.5)
})

it('blends from the volume at which a ramp began', () => {
  const volume = getEffectiveVolume(playing, {
    ...steady,
    ramp: { fromVolume: 0.4, progress: 0.5 },
  })

  expect(volume).toBeCloseTo(0.6)
})

it.each(['idle', 'paused'] as const)('is zero while %s', (status) => {
  expect(getEffectiveVolume({ ...playing, status }, steady)).toBe(0)
})
