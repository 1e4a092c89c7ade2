import { hash } from 'node:crypto'

export type Random = ReturnType<typeof createRandom>

/** A 32-bit linear congruential generator. The seed is hashed, so that neighbours differ. */
export function createRandom(seed: number) {
  let state = hash('sha256', String(seed), 'buffer').readUInt32BE()

  function getFraction() {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0
    return state / 2 ** 32
  }

  return {
    getFraction,
    /** Both bounds are inclusive. */
    getInteger: (min: number, max: number) => min + Math.floor(getFraction() * (max - min + 1)),
    hasChance: (probability: number) => getFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) => items[Math.floor(getFraction() * items.length)]!,
  }
}
