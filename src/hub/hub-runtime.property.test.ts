import fc from 'fast-check'

import type { PlaybackCommand } from '@/playback/playback-action'
import { isPlaybackActive } from '@/playback/playback-state'

import { commandArbitrary } from '../../test/playback-arbitraries'
import { getLargestStep, startTestHub } from '../../test/start-test-hub'

const stepsArbitrary = fc.array(
  fc.record({ command: commandArbitrary, waitMs: fc.constantFrom(0, 100, 300, 700, 1500) }),
  { minLength: 10, maxLength: 20 },
)

async function runSteps(steps: { command: PlaybackCommand; waitMs: number }[]) {
  const hub = await startTestHub()
  const volumes = [0]
  for (const { command, waitMs } of steps) {
    hub.runtime.dispatch(command)
    volumes.push(...(await hub.advance(waitMs)))
  }
  volumes.push(...(await hub.advance(1200)))
  const result = { volumes, playback: hub.getPlayback(), playerCount: hub.speaker.players.length }
  await hub.close()
  return result
}

function assertProperty(check: (result: Awaited<ReturnType<typeof runSteps>>) => void) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => check(await runSteps(steps)))
  return fc.assert(property, { seed: 2027, numRuns: 40 })
}

it('never changes the level faster than a ramp, however quickly commands follow', () =>
  assertProperty(({ volumes }) => {
    // A full-range ramp moves 0.1 a sample, and a player is cut at 0.01.
    expect(getLargestStep(volumes)).toBeLessThan(0.12)
  }))

it('settles on one player at the volume of the state', () =>
  assertProperty(({ volumes, playback, playerCount }) => {
    expect(volumes.at(-1)).toBeCloseTo(Number(isPlaybackActive(playback)) * playback.volume, 1)
    expect(playerCount).toBe(1)
  }))
