import { getLargestStep, startTestHub, type TestHub } from '../../test/start-test-hub'

let hub: TestHub

beforeEach(async () => {
  hub = await startTestHub()
  await hub.play()
  await hub.configure({ volumeLimit: 0.1 })
})

afterEach(() => hub.close())

it('lowers a playing sound to a new limit', async () => {
  expect((await hub.advance(2000)).at(-1)).toBe(0.1)
})

it('ramps down to the limit', async () => {
  expect(getLargestStep([0.5, ...(await hub.advance(2000))])).toBeLessThan(0.05)
})

it('binds the Hub’s own slider after a restart with no network', async () => {
  await hub.setNetwork('offline')
  await hub.restart()

  hub.runtime.dispatch({ type: 'setVolume', volume: 1 })

  expect(Math.max(...(await hub.advance(3000)))).toBe(0.1)
})
