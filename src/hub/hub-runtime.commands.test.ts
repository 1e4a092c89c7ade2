import { getRemainingMs } from '@/playback/get-remaining-ms'

import { startTestHub, type TestHub, waitUntil } from '../../test/start-test-hub'

const MINUTE_MS = 60_000
const ADD_TIME = { type: 'addTime', minutes: 15 } as const

let hub: TestHub

beforeEach(async () => {
  hub = await startTestHub()
})

afterEach(() => hub.close())

it('acks Play once the player is playing', async () => {
  const { data } = await hub.sendCommand({ type: 'play', soundId: 'heartbeat' })

  expect(data?.playback).toMatchObject({ status: 'playing', isInterrupted: false })
  expect(hub.speaker.getPlayingSoundIds()).toEqual(['heartbeat'])
})

it('acks Play as interrupted during a call', async () => {
  hub.audioSession.isDenied = true

  const { data } = await hub.sendCommand({ type: 'play' })

  expect(data?.playback.isInterrupted).toBe(true)
})

it('acks Play as interrupted when the player does not start', async () => {
  hub.speaker.startStatuses.set('white-noise', 'loading')
  const response = hub.sendCommand({ type: 'play' })
  await waitUntil(() => hub.getPlayback().status === 'playing')

  await hub.advance(2500)

  expect((await response).data?.playback.isInterrupted).toBe(true)
})

it('acks by the deadline when a late command finds a slow player', async () => {
  hub.speaker.startStatuses.set('white-noise', 'loading')
  hub.server.setCommandMode('delay')
  const response = hub.sendCommand({ type: 'play' })
  await waitUntil(() => hub.server.commandRequests.length === 1)
  await hub.advance(3000)
  hub.server.setCommandMode('ack')
  await waitUntil(() => hub.getPlayback().status === 'playing')

  await hub.advance(500)

  expect((await response).data?.playback.isInterrupted).toBe(true)
})

it('marks a pause from a command as made on a Remote', async () => {
  await hub.play()

  const { data } = await hub.sendCommand({ type: 'pause' })

  expect(data?.playback.pausedBy).toBe('remote')
})

it('refuses an unknown sound and keeps the current one', async () => {
  await hub.play('heartbeat')

  const { error } = await hub.sendCommand({ type: 'play', soundId: 'missing' })

  expect(error).toMatchObject({ code: 'soundNotFound' })
  expect(hub.getPlayback().soundId).toBe('heartbeat')
})

it('passes on the refusal of the state machine', async () => {
  const { error } = await hub.sendCommand(ADD_TIME)

  expect(error).toMatchObject({ code: 'nothingPlaying' })
})

describe('the deadline', () => {
  it.each([0, -60 * MINUTE_MS, 10 * MINUTE_MS])(
    'drops a Pause that arrives 15 s late when the wall clock has shifted by %d ms',
    async (shiftMs) => {
      await hub.play()
      hub.server.setCommandMode('delay')
      const response = hub.sendCommand({ type: 'pause' })
      await waitUntil(() => hub.server.commandRequests.length === 1)
      await hub.advance(15_000)

      hub.clock.shiftWallClock(shiftMs)
      hub.server.setCommandMode('ack')

      expect((await response).error).toMatchObject({ code: 'commandExpired' })
      expect(hub.getPlayback().status).toBe('playing')
    },
  )

  it('accepts a command right after the wall clock was set forward', async () => {
    hub.clock.shiftWallClock(60 * MINUTE_MS)

    const { data } = await hub.sendCommand({ type: 'play' })

    expect(data?.playback.status).toBe('playing')
  })
})

describe('a repeated id', () => {
  function getAddedMinutes() {
    return hub.getPlayback().durationMs! / MINUTE_MS - 30
  }

  beforeEach(() => hub.play())

  it('adds time once and gets the same answer', async () => {
    const first = await hub.sendCommand(ADD_TIME, 'command-1')

    const second = await hub.sendCommand(ADD_TIME, 'command-1')

    expect(second.data?.playback).toEqual(first.data?.playback)
    expect(getAddedMinutes()).toBe(15)
  })

  it('adds time once when both requests arrive together', async () => {
    await Promise.all([
      hub.sendCommand(ADD_TIME, 'command-1'),
      hub.sendCommand(ADD_TIME, 'command-1'),
    ])

    expect(getAddedMinutes()).toBe(15)
  })

  it('adds time once across an app restart', async () => {
    await hub.sendCommand(ADD_TIME, 'command-1')
    await hub.restart()
    await waitUntil(() => hub.getState().connection === 'online')

    const { data } = await hub.sendCommand(ADD_TIME, 'command-1')

    expect(data?.playback.durationMs).toBe(45 * MINUTE_MS)
  })

  it('gets the first refusal although it would now be accepted', async () => {
    hub.runtime.dispatch({ type: 'stop' })
    await hub.sendCommand(ADD_TIME, 'command-1')
    await hub.play()

    const { error } = await hub.sendCommand(ADD_TIME, 'command-1')

    expect(error).toMatchObject({ code: 'nothingPlaying' })
  })
})

it('acks the end time in server time when the wall clock is wrong', async () => {
  hub.clock.shiftWallClock(-3 * 60 * MINUTE_MS)

  const { data } = await hub.sendCommand({ type: 'play' })

  expect(getRemainingMs(data!.playback, hub.getServerNow())).toBe(30 * MINUTE_MS)
})
