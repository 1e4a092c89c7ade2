import { waitFor } from '@testing-library/react-native'

import { hideToast, useToastStore } from '@/lib/toast'
import { getLiveNursery, resetLiveNurseries } from '@/stores/live-nursery-store'
import { connectHttpClient } from '@/stores/restore-app-state'

import {
  type InMemoryServer,
  NURSERY,
  startInMemoryServer,
} from '../../dev/in-memory-server/start-in-memory-server'
import { SAMPLE_NURSERY, SAMPLE_PAID_NURSERY } from './nursery-status.samples'
import { sendAddTime } from './send-add-time'
import { sendCommand } from './send-command'
import { sendVolume } from './send-volume'

const MINUTE_MS = 60_000
const freeNursery = { ...SAMPLE_NURSERY, id: NURSERY.id }
const paidNursery = { ...SAMPLE_PAID_NURSERY, id: NURSERY.id }

let server: InMemoryServer
let serverNowMs: number

const getToastMessage = () => useToastStore.getState().toast?.message
const getSentActions = () => server.commandRequests.map(({ action }) => action)

function loseNextResponse() {
  const realFetch = globalThis.fetch
  jest
    .spyOn(globalThis, 'fetch')
    // With no socket, the first request fetches the server time.
    .mockImplementationOnce(realFetch)
    .mockImplementationOnce(async (...parameters) => {
      await realFetch(...parameters)
      throw new TypeError('Network request failed')
    })
}

beforeEach(async () => {
  serverNowMs = 0
  server = await startInMemoryServer({ ackTimeoutMs: 200, getNow: () => serverNowMs })
  connectHttpClient(server.url)
  resetLiveNurseries()
  hideToast()
})

afterEach(async () => {
  jest.restoreAllMocks()
  await server.close()
})

describe('sendCommand', () => {
  it('stores the state that the Hub acknowledges', async () => {
    await sendCommand(NURSERY.id, { type: 'play', soundId: 'heartbeat' })

    expect(getLiveNursery(NURSERY.id).playback).toMatchObject({
      status: 'playing',
      soundId: 'heartbeat',
    })
  })

  it('says that it could not reach a Hub that drops the command', async () => {
    server.setCommandMode('drop')

    await sendCommand(NURSERY.id, { type: 'play' })

    expect(getToastMessage()).toBe("Couldn't reach the Hub")
    expect(getLiveNursery(NURSERY.id).playback).toBeNull()
  })

  it('says that it could not reach the Hub when the server is unreachable', async () => {
    server.setReachable(false)

    await sendCommand(NURSERY.id, { type: 'play' })

    expect(getToastMessage()).toBe("Couldn't reach the Hub")
  })

  it('shows the reason for a refusal and does not retry it', async () => {
    await sendCommand(NURSERY.id, { type: 'addTime', minutes: 15 })

    expect(getToastMessage()).toBe('Nothing is playing. Tap Play to start.')
    expect(server.commandRequests).toHaveLength(1)
  })

  it('adds time once when the response is lost and the request is retried', async () => {
    server.updateConfig({ limits: paidNursery.limits })
    server.dispatchOnHub({ type: 'play' })
    loseNextResponse()

    const playback = await sendCommand(NURSERY.id, { type: 'addTime', minutes: 15 })

    expect(server.commandRequests).toHaveLength(2)
    expect(playback?.durationMs).toBe(45 * MINUTE_MS)
  })

  it('leaves the sound playing when a failed Pause arrives 15 s late', async () => {
    server.dispatchOnHub({ type: 'play' })
    server.setCommandMode('delay')
    await sendCommand(NURSERY.id, { type: 'pause' })

    serverNowMs += 15_000
    server.setCommandMode('ack')

    await waitFor(() => expect(server.commandAnswers).toEqual([{ errorCode: 'commandExpired' }]))
  })
})

describe('sendVolume', () => {
  it('sends the first and the last value of a drag', async () => {
    await Promise.all([0.4, 0.3, 0.2, 0.1].map((volume) => sendVolume(NURSERY.id, volume)))

    expect(getSentActions()).toMatchObject([{ volume: 0.4 }, { volume: 0.1 }])
    expect(getLiveNursery(NURSERY.id).playback?.volume).toBe(0.1)
  })

  it('drops the waiting value after a failure', async () => {
    server.setCommandMode('drop')

    await Promise.all([sendVolume(NURSERY.id, 0.6), sendVolume(NURSERY.id, 0.9)])

    expect(getSentActions()).toMatchObject([{ volume: 0.6 }])
  })
})

describe('sendAddTime', () => {
  it('says so when the plan limit cuts the step short', async () => {
    server.dispatchOnHub({ type: 'play' })
    serverNowMs += 5 * MINUTE_MS

    await sendAddTime(freeNursery, 15)

    expect(getToastMessage()).toBe('The timer is at its 30-minute limit')
  })

  it('says nothing when the whole step fits', async () => {
    server.dispatchOnHub({ type: 'play' })
    serverNowMs += 20 * MINUTE_MS

    await sendAddTime(freeNursery, 15)

    expect(getToastMessage()).toBeUndefined()
  })

  it('explains that All Night has no timer to add to', async () => {
    server.updateConfig({ limits: paidNursery.limits })
    server.dispatchOnHub({ type: 'setTimer', timerMin: null, allNight: true })
    server.dispatchOnHub({ type: 'play' })

    await sendAddTime(paidNursery, 15)

    expect(getToastMessage()).toBe('All Night plays until you stop it.')
  })
})
