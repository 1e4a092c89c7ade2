import { getRemainingMs } from '@/playback/get-remaining-ms'
import { FREE_LIMITS } from '@/playback/playback-state'
import { selectCanPair, selectHubScreen } from '@/stores/hub-store'

import { startTestHub, type TestHub, waitUntil } from '../../test/start-test-hub'

const MINUTE_MS = 60_000
const ACK_PACKET_TYPE = '3'

let hub: TestHub

beforeEach(async () => {
  hub = await startTestHub()
})

afterEach(() => hub.close())

function getServerSocket() {
  return [...hub.server.io.sockets.sockets.values()][0]!
}

function waitForServerEvent(name: string) {
  return new Promise((resolve) => getServerSocket().once(name, resolve))
}

describe('device status', () => {
  it('is sent every 10 s', async () => {
    const heartbeat = waitForServerEvent('hub:status')

    hub.clock.advance(10_000)

    expect(await heartbeat).toEqual({
      batteryPct: 80,
      charging: true,
      output: 'speaker',
      isMuted: false,
      isCameraAvailable: false,
      isMicrophoneAvailable: false,
      cryDetection: 'off',
    })
  })

  it('is sent on a ping while timers are suspended, with a fresh battery level', async () => {
    hub.clock.areTimersSuspended = true
    hub.battery.status = { batteryPct: 15, charging: false }
    hub.clock.advance(MINUTE_MS)
    const heartbeat = waitForServerEvent('hub:status')

    getServerSocket().conn['sendPacket']('ping')

    expect(await heartbeat).toMatchObject({ batteryPct: 15, charging: false })
  })

  it.each([
    { event: { type: 'systemVolumeChanged', systemVolume: 0 }, expected: { isMuted: true } },
    { event: { type: 'outputChanged', output: 'streaming' }, expected: { output: 'streaming' } },
  ] as const)('is sent at once on $event.type', async ({ event, expected }) => {
    const heartbeat = waitForServerEvent('hub:status')

    hub.audioSession.emit(event)

    expect(await heartbeat).toMatchObject(expected)
  })
})

describe('playback reports', () => {
  it('tell the server about a pause on the Hub', async () => {
    await hub.play()

    hub.runtime.dispatch({ type: 'pause' })
    await waitUntil(() => hub.getReportedPlayback().status === 'paused')

    expect(hub.getReportedPlayback()).toMatchObject({ pausedBy: 'hub', remainingMs: 1_798_000 })
  })

  it('do not say playing before the player has started', async () => {
    hub.speaker.startStatuses.set('white-noise', 'loading')
    const firstReport = waitForServerEvent('playback:state')

    hub.runtime.dispatch({ type: 'play' })
    await hub.advance(2500)

    expect(await firstReport).toMatchObject({ isInterrupted: true })
  })

  it('correct the end time after a clock change, without waiting for a heartbeat', async () => {
    await hub.play()
    await waitUntil(() => hub.getReportedPlayback().status === 'playing')
    const report = waitForServerEvent('playback:state')

    hub.clock.shiftWallClock(10 * MINUTE_MS)
    await report

    expect(getRemainingMs(hub.getReportedPlayback(), hub.getServerNow())).toBe(1_198_000)
  })

  it('carry the result of a command whose ack was lost', async () => {
    hub.server.setCommandMode('dropAck')
    const report = waitForServerEvent('playback:state')

    void hub.sendCommand({ type: 'play' })

    expect(await report).toMatchObject({ status: 'playing' })
  })
})

describe('a network outage', () => {
  it('does not touch the sound', async () => {
    await hub.play()

    await hub.setNetwork('offline')
    const volumes = await hub.advance(MINUTE_MS)
    await hub.setNetwork('online')

    expect(new Set([...volumes, hub.speaker.getOutputVolume()])).toEqual(new Set([0.5]))
  })

  it('ends with a snapshot of what happened meanwhile', async () => {
    await hub.setNetwork('offline')
    await hub.play('heartbeat')

    await hub.setNetwork('online')
    await waitUntil(() => hub.getReportedPlayback().status === 'playing')

    expect(hub.getReportedPlayback().soundId).toBe('heartbeat')
  })
})

it('does not ack a command on a later connection than the one that delivered it', async () => {
  hub.speaker.startStatuses.set('white-noise', 'loading')
  void hub.sendCommand({ type: 'play' })
  await waitUntil(() => hub.getPlayback().status === 'playing')
  await hub.setNetwork('offline')
  await hub.setNetwork('online')
  const packets: string[] = []
  getServerSocket().conn.on('data', (packet) => packets.push(packet))

  await hub.advance(2500)
  await waitUntil(() => hub.getReportedPlayback().isInterrupted)

  expect(packets.filter((packet) => packet.startsWith(ACK_PACKET_TYPE))).toEqual([])
})

describe('a new configuration', () => {
  it('changes the fade length', async () => {
    const report = waitForServerEvent('playback:state')

    hub.server.updateConfig({ fadeSec: 120 })

    expect(await report).toMatchObject({ fadeSec: 120 })
  })

  it('keeps All Night playing when the plan lapses', async () => {
    hub.runtime.dispatch({ type: 'setTimer', timerMin: null, allNight: true })
    await hub.play()

    hub.server.updateConfig({ limits: { ...FREE_LIMITS, maxNurseryCount: 1 } })
    await waitUntil(() => hub.getState().config?.limits.isAllNightAllowed === false)
    hub.clock.advance(60 * MINUTE_MS)

    expect(hub.speaker.getOutputVolume()).toBe(0.5)
  })
})

describe('pairing', () => {
  const request = {
    claimId: 'claim-1',
    nurseryName: 'Nursery B',
    claimantName: 'Parent',
    expiresAt: '2027-01-01T20:02:00Z',
  }

  beforeEach(async () => {
    hub.server.updateConfig({ nursery: null })
    getServerSocket().emit('pair:request', request)
    await waitUntil(() => hub.getState().pairingRequest !== null)
  })

  it('holds a request until the Hub is paired', async () => {
    hub.server.updateConfig({ nursery: { id: 'nursery-b', name: 'Nursery B' } })

    await waitUntil(() => hub.getState().config !== null)

    expect(hub.getState().pairingRequest).toBeNull()
  })

  it('drops a request when it expires', () => {
    hub.clock.advance(2 * MINUTE_MS)

    expect(hub.getState().pairingRequest).toBeNull()
  })

  it('sends a snapshot to the new Nursery', async () => {
    const report = waitForServerEvent('playback:state')

    hub.server.updateConfig({ nursery: { id: 'nursery-b', name: 'Nursery B' } })

    expect(await report).toMatchObject({ status: 'idle' })
  })
})

describe('unpairing', () => {
  it('tells the server', async () => {
    hub.runtime.unpair()

    await waitUntil(() => selectCanPair(hub.getState()))

    expect(hub.server.getState().config.nursery).toBeNull()
  })

  it('is completed after an outage and a restart', async () => {
    await hub.setNetwork('offline')
    hub.runtime.unpair()
    await hub.restart()

    await hub.setNetwork('online')
    await waitUntil(() => selectCanPair(hub.getState()))

    expect(hub.server.getState().config.nursery).toBeNull()
  })

  it('refuses commands from the former Nursery', async () => {
    hub.runtime.unpair()

    const { error } = await hub.sendCommand({ type: 'play' })

    expect(error).toMatchObject({ code: 'hubNotPaired' })
  })

  it('keeps the sound and its controls', async () => {
    await hub.play()

    hub.runtime.unpair()
    await hub.advance(5000)

    expect(hub.speaker.getOutputVolume()).toBe(0.5)
    expect(selectHubScreen(hub.getState())).toBe('playing')
  })

  it('makes the next pause final', async () => {
    await hub.play()
    hub.runtime.unpair()

    hub.runtime.dispatch({ type: 'pause' })

    expect(hub.getPlayback().status).toBe('idle')
    expect(selectHubScreen(hub.getState())).toBe('pairing')
  })
})

it('forgets the Nursery but keeps playing when the Hub is revoked', async () => {
  await hub.play()

  hub.server.revokeHub()
  await waitUntil(() => hub.getState().connection === 'revoked')
  await hub.advance(5000)

  expect(hub.getState().config).toBeNull()
  expect(hub.speaker.getOutputVolume()).toBe(0.5)
})
