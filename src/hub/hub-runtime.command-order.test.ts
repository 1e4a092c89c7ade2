import { startTestHub, type TestHub, waitUntil } from '../../test/start-test-hub'
import { bundledSoundLibrary } from './sound-library'

let hub: TestHub
let finishLookup: (() => void) | undefined

beforeEach(async () => {
  finishLookup = undefined
  const prepareSound = () => new Promise<void>((resolve) => (finishLookup = resolve))
  hub = await startTestHub({ soundLibrary: { ...bundledSoundLibrary, prepareSound } })
})

afterEach(() => hub.close())

it('stays silent when Stop arrives while the sound of an earlier Play is looked up', async () => {
  const playResponse = hub.sendCommand({ type: 'play', soundId: 'heartbeat' })
  await waitUntil(() => finishLookup !== undefined)

  await hub.sendCommand({ type: 'stop' })
  finishLookup?.()
  await playResponse

  expect(hub.speaker.getPlayingSoundIds()).toEqual([])
})

it('plays when the volume changes while the sound is looked up', async () => {
  const playResponse = hub.sendCommand({ type: 'play', soundId: 'heartbeat' })
  await waitUntil(() => finishLookup !== undefined)

  await hub.sendCommand({ type: 'setVolume', volume: 0.3 })
  finishLookup?.()
  await playResponse

  expect(hub.speaker.getPlayingSoundIds()).toEqual(['heartbeat'])
})
