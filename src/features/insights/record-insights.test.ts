import type { Socket } from 'socket.io'

import type { HubConfig, InsightBatch } from '@/api/generated/types.gen'

import { startTestHub, type TestHub, waitUntil } from '../../../test/start-test-hub'
import type { InsightEvent } from './insight-log'
import { recordInsights } from './record-insights'

let hub: TestHub
let uploadedEvents: InsightEvent[]
let replies: unknown[]

const getTypes = () => uploadedEvents.map(({ type }) => type)
const getDurationMs = () => Date.parse(uploadedEvents[1]!.at) - Date.parse(uploadedEvents[0]!.at)

async function updateConfig(changes: Partial<HubConfig>) {
  const previousConfig = hub.getState().config
  hub.server.updateConfig(changes)
  await waitUntil(() => hub.getState().config !== previousConfig)
}

/** Returns once the server has handled everything that the Hub sent before. */
async function flushSocket() {
  await hub.sendCommand({ type: 'setVolume', volume: 0.5 })
}

function detectCry() {
  hub.runtime.store.setState(({ cryDetectionCount }) => ({
    cryDetectionCount: cryDetectionCount + 1,
  }))
}

beforeEach(async () => {
  hub = await startTestHub({}, [recordInsights])
  uploadedEvents = []
  replies = []
  const acceptUploads = (socket: Socket) =>
    socket.on('insights:upload', ({ events }: InsightBatch, acknowledge) => {
      uploadedEvents.push(...events)
      acknowledge(replies.shift())
    })
  hub.server.io.on('connection', acceptUploads)
  hub.server.io.sockets.sockets.forEach(acceptUploads)
  await updateConfig({ insightsEnabled: true, cryAlertsEnabled: true })
})

afterEach(() => hub.close())

it('records a play period from Play to Pause', async () => {
  await hub.play('ocean-waves')

  hub.runtime.dispatch({ type: 'pause' })

  await waitUntil(() => uploadedEvents.length === 2)
  expect(uploadedEvents).toMatchObject([
    { type: 'playStart', soundTitle: 'Ocean waves' },
    { type: 'playStop', startId: uploadedEvents[0]!.id },
  ])
})

it('starts a new period when the sound changes', async () => {
  await hub.play()

  await hub.play('heartbeat')

  await waitUntil(() => uploadedEvents.length === 3)
  expect(getTypes()).toEqual(['playStart', 'playStop', 'playStart'])
})

it('records nothing while Insights are off', async () => {
  await updateConfig({ insightsEnabled: false })

  await hub.play()
  detectCry()
  await flushSocket()

  expect(uploadedEvents).toEqual([])
})

it('records one cry alert every two minutes', async () => {
  for (let index = 0; index < 5; index++) {
    detectCry()
    hub.clock.advance(40_000)
  }

  await waitUntil(() => uploadedEvents.length >= 2)
  await flushSocket()

  expect(getTypes()).toEqual(['cryAlert', 'cryAlert'])
})

it('records a sent cry alert that follows a missed one within two minutes', async () => {
  await hub.setNetwork('offline')
  detectCry()
  await hub.setNetwork('online')

  detectCry()

  await waitUntil(() => uploadedEvents.length === 2)
  expect(uploadedEvents).toMatchObject([{ wasHubOffline: true }, { wasHubOffline: false }])
})

it('uploads what happened offline once, also across restarts', async () => {
  await hub.setNetwork('offline')
  detectCry()
  await hub.restart()

  await hub.setNetwork('online')
  await waitUntil(() => uploadedEvents.length > 0)
  await flushSocket()
  await hub.restart()
  await hub.setNetwork('online')
  await flushSocket()

  expect(uploadedEvents).toMatchObject([{ type: 'cryAlert', wasHubOffline: true }])
})

it('repeats a failed upload with the same id', async () => {
  replies = [{ code: 'serviceUnavailable', message: '', details: {} }]
  detectCry()
  await flushSocket()

  await hub.advance(10_000)

  await waitUntil(() => uploadedEvents.length === 2)
  expect(uploadedEvents[1]).toEqual(uploadedEvents[0])
})

it('drops a batch that the server calls invalid', async () => {
  replies = [{ code: 'invalidRequest', message: '', details: {} }]
  detectCry()
  await waitUntil(() => hub.errors.length > 0)

  await hub.play()
  await flushSocket()

  expect(getTypes()).toEqual(['cryAlert', 'playStart'])
})

it('ends a period within a minute of when the app was killed', async () => {
  await hub.play()
  await flushSocket()
  await hub.advance(5.5 * 60_000)

  await hub.restart({ downtimeMs: 3 * 3600_000 })

  await waitUntil(() => uploadedEvents.length === 2)
  expect(getDurationMs()).toBeGreaterThan(4.5 * 60_000)
  expect(getDurationMs()).toBeLessThan(5.6 * 60_000)
})

it('does not pass one Nursery’s events to the next', async () => {
  await hub.setNetwork('offline')
  detectCry()

  hub.server.updateConfig({ nursery: { id: 'other-nursery', name: 'Upstairs room' } })
  hub.runtime.store.setState({ config: null })
  await hub.setNetwork('online')
  await flushSocket()

  expect(uploadedEvents).toEqual([])
})
