import fc from 'fast-check'

import type { PlaybackCommand } from '@/playback/playback-action'

export const commandArbitrary = fc.oneof(
  fc.record({
    type: fc.constant('play'),
    soundId: fc.constantFrom(null, 'white-noise', 'heartbeat'),
  }),
  fc.record({ type: fc.constantFrom('pause', 'resume', 'stop', 'next') }),
  fc.record({ type: fc.constant('addTime'), minutes: fc.integer({ min: 5, max: 120 }) }),
  fc.record({
    type: fc.constant('setVolume'),
    volume: fc.nat(100).map((percent) => percent / 100),
  }),
  fc
    .constantFrom(1, 5, 30, 60, 180, null)
    .map((timerMin) => ({ type: 'setTimer' as const, timerMin, allNight: timerMin === null })),
) satisfies fc.Arbitrary<PlaybackCommand>
