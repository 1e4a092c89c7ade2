import { CRY_SAMPLE_RATE } from '../../src/cry/cry-detector'

const REFLECTION_COUNT = 5
const MAX_REFLECTION_SEC = 0.06
const MICROPHONE_NOISE = 0.0005

/** Returns a seeded generator of values in [0, 1), by a linear congruential method. */
export function createRandom(seed: number): () => number {
  let state = seed
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0
    return state / 2 ** 32 + 0.5
  }
}

/**
 * Returns one repeat of `loop` as a microphone would hear it: from a random start, at a random
 * volume, with the reflections of a random room and a little noise.
 */
export function simulateRoom(loop: Float32Array, random: () => number): Float32Array {
  const { length } = loop
  const start = Math.floor(random() * length)
  const volume = 10 ** (-1.5 * random())
  const roomSamples = new Float32Array(length)
  for (let index = 0; index < length; index++)
    roomSamples[index] = MICROPHONE_NOISE * (random() - 0.5)
  for (let path = 0; path <= REFLECTION_COUNT; path++) {
    const delay = Math.floor(random() * MAX_REFLECTION_SEC * CRY_SAMPLE_RATE)
    let source = (start + length - delay) % length
    const gain = path === 0 ? volume : volume * (random() - 0.5)
    for (let index = 0; index < length; index++) {
      roomSamples[index]! += gain * loop[source++]!
      if (source === length) source = 0
    }
  }
  return roomSamples
}
