import { setImmediate } from 'node:timers/promises'
import { parseArgs } from 'node:util'

import { simulateNight } from '../test/simulation/simulate-night'
import type { Simulation } from '../test/simulation/simulation'

/** These seeds run every timer of their twelve hours, which takes about ten times as long. */
const UNSKIPPED_SEED_INTERVAL = 50
const PROGRESS_INTERVAL = 50
/** Leaves room for compiled code and the simulation's own records, which share the heap. */
const MAX_HEAP_GROWTH_BYTES = 1_500_000

const { values } = parseArgs({
  options: {
    nights: { type: 'string', default: '1000' },
    seed: { type: 'string', default: '1' },
  },
})

function parseCount(name: keyof typeof values): number {
  const count = Number(values[name])
  if (Number.isInteger(count) && count > 0) return count
  throw new Error(`--${name} must be a positive integer, not "${values[name]}".`)
}

function reportFailure(seed: number, { violation, trace }: Simulation) {
  process.exitCode = 1
  console.error(`\n${trace.join('\n')}\nSeed ${seed} failed: ${violation}`)
  console.error(`Repeat it with: npm run simulate -- --seed ${seed} --nights 1`)
}

async function runNights(firstSeed: number, nightCount: number) {
  const eventCounts: Record<string, number> = {}
  let failureCount = 0
  for (let seed = firstSeed; seed < firstSeed + nightCount; seed++) {
    const simulation = await simulateNight(seed, {
      shouldSkipSteadyTime: seed % UNSKIPPED_SEED_INTERVAL !== 0,
    })
    simulation.eventCounts.forEach(
      (count, name) => (eventCounts[name] = (eventCounts[name] ?? 0) + count),
    )
    if (simulation.violation) reportFailure(seed, simulation)
    failureCount += simulation.violation ? 1 : 0
    if (seed % PROGRESS_INTERVAL === 0) console.log(`Finished seed ${seed}.`)
    // Weak references hold their targets until the event loop turns.
    await setImmediate()
  }
  console.table(Object.fromEntries(Object.entries(eventCounts).sort()))
  console.log(`${failureCount} of ${nightCount} nights failed.`)
}

/** Samples the heap after each hour of a night on which the Hub app is never restarted. */
async function checkMemory(seed: number) {
  const heapSizes: number[] = []
  const { violation } = await simulateNight(seed, {
    isHubKillable: false,
    async onHourEnd() {
      await setImmediate()
      gc!()
      heapSizes.push(process.memoryUsage().heapUsed)
    },
  })
  const growthBytes = heapSizes.at(-1)! - heapSizes[5]!
  console.log(violation ?? `The heap grew by ${growthBytes} bytes from hour 6 to hour 12.`)
  if (violation || growthBytes > MAX_HEAP_GROWTH_BYTES) process.exitCode = 1
}

async function runSimulation() {
  const firstSeed = parseCount('seed')
  await runNights(firstSeed, parseCount('nights'))
  await checkMemory(firstSeed)
  const { user, system } = process.cpuUsage()
  console.log(`CPU time: ${Math.round((user + system) / 1e6)} s.`)
}

void runSimulation()
