import { FADE_IN_MS } from '@/playback/automatic-start'

import { getLargestStep, startTestHub, type TestHub, waitUntil } from '../../../test/start-test-hub'
import { runAutoSoothe } from './run-auto-soothe'

const TIMER_MS = 30 * 60_000

let hub: TestHub

function simulateCryDetection() {
  hub.runtime.store.setState(({ cryDetectionCount }) => ({
    cryDetectionCount: cryDetectionCount + 1,
  }))
}

async function completeTry() {
  simulateCryDetection()
  await hub.restart({ downtimeMs: TIMER_MS })
}

beforeEach(async () => {
  hub = await startTestHub({}, [runAutoSoothe])
  await hub.configure({ autoSootheEnabled: true, cryAlertsEnabled: true })
})

afterEach(async () => {
  await hub.close()
  expect(hub.errors).toEqual([])
})

it('plays with no network', async () => {
  await hub.setNetwork('offline')

  simulateCryDetection()

  expect((await hub.advance(FADE_IN_MS + 2000)).at(-1)).toBe(0.5)
})

it('raises the sound in small steps', async () => {
  simulateCryDetection()

  expect(getLargestStep(await hub.advance(FADE_IN_MS + 2000))).toBeLessThan(0.01)
})

it('tells the server why the sound started', async () => {
  simulateCryDetection()
  await hub.advance(1000)

  await waitUntil(() => hub.getReportedPlayback().status === 'playing')
  expect(hub.getReportedPlayback().startReason).toBe('autoSoothe')
})

it.each([{ autoSootheEnabled: false }, { cryAlertsEnabled: false }])(
  'stays silent with %j',
  async (changes) => {
    await hub.configure(changes)

    simulateCryDetection()

    expect(hub.getPlayback().status).toBe('idle')
  },
)

it('respects a stop across a restart', async () => {
  simulateCryDetection()
  hub.runtime.dispatch({ type: 'stop' })
  await hub.restart()

  simulateCryDetection()

  expect([hub.getPlayback().status, hub.getState().device.autoSoothe]).toEqual([
    'idle',
    'recentlyStopped',
  ])
})

it('counts its tries across restarts, and says that it has given up', async () => {
  await completeTry()
  await completeTry()
  await completeTry()

  simulateCryDetection()

  expect([hub.getPlayback().status, hub.getState().device.autoSoothe]).toEqual([
    'idle',
    'exhausted',
  ])
})
