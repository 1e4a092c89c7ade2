import {
  createFakeScreenBrightness,
  type FakeScreenBrightness,
} from '../../../test/fakes/screen-brightness'
import { getLargestStep, startTestHub, type TestHub } from '../../../test/start-test-hub'
import { driveBacklight } from './drive-backlight'

const SYSTEM_BRIGHTNESS = 0.8
const SETTLE_MS = 5000

let hub: TestHub
let screen: FakeScreenBrightness

async function setLight(isOn: boolean, settleMs = SETTLE_MS) {
  hub.runtime.dispatch({ type: 'setNightLight', isOn })
  await hub.advance(settleMs)
}

beforeEach(async () => {
  screen = createFakeScreenBrightness(SYSTEM_BRIGHTNESS)
  hub = await startTestHub({ screenBrightness: screen }, [driveBacklight])
})

afterEach(async () => {
  await hub.close()
  expect(hub.errors).toEqual([])
})

it('does not change the backlight until the light is turned on', async () => {
  await hub.advance(SETTLE_MS)

  expect(screen.history).toEqual([SYSTEM_BRIGHTNESS])
})

it('sets the brightness that a Remote asks for', async () => {
  await hub.sendCommand({ type: 'setNightLight', isOn: true, brightness: 0.1 })
  await hub.advance(SETTLE_MS)

  expect(screen.history.at(-1)).toBe(0.1)
})

it('ramps in small steps, even when toggled quickly', async () => {
  await setLight(true, 300)
  await setLight(false, 2000)
  await setLight(true)

  expect(getLargestStep(screen.history)).toBeLessThan(0.05)
})

it('restores the brightness afterwards', async () => {
  await setLight(true)

  await setLight(false)

  expect([screen.history.at(-1), screen.isOverridden]).toEqual([SYSTEM_BRIGHTNESS, false])
})

it('restores the night light after a restart with no network', async () => {
  await setLight(true)
  await hub.setNetwork('offline')

  await hub.restart()
  await hub.advance(SETTLE_MS)

  expect(screen.history.at(-1)).toBe(0.3)
})

it('turns the night light off when the Hub is unpaired', async () => {
  await setLight(true)

  hub.runtime.unpair()

  expect(hub.getPlayback().isLightOn).toBe(false)
})
