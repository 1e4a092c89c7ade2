import type { Socket } from 'socket.io'

import type { CryDetection, HubConfig } from '@/api/generated/types.gen'
import { CRY_SAMPLE_RATE } from '@/cry/cry-detector'

import { BUNDLED_LOOP_FILE_NAMES, readBundledLoop } from '../../../test/cry/bundled-loops'
import { createRandom, simulateRoom } from '../../../test/cry/simulate-room'
import { readSynthesizedCry } from '../../../test/cry/synthesized-cry'
import { createFakeCapturePermissions } from '../../../test/fakes/capture-permissions'
import { createFakeMicrophone, type FakeMicrophone } from '../../../test/fakes/microphone'
import { startTestHub, type TestHub, waitUntil } from '../../../test/start-test-hub'
import { detectCries } from './detect-cries'

const CRY = readSynthesizedCry()
const SILENCE = new Float32Array(CRY_SAMPLE_RATE)
const random = createRandom(1)
const ROOM_NOISE = SILENCE.map(() => 0.001 * (random() - 0.5))

let hub: TestHub
let microphone: FakeMicrophone
let permissions: ReturnType<typeof createFakeCapturePermissions>
let detections: CryDetection[]

const getStatus = () => hub.getState().device.cryDetection

async function updateConfig(changes: Partial<HubConfig>) {
  const previousConfig = hub.getState().config
  hub.server.updateConfig(changes)
  await waitUntil(() => hub.getState().config !== previousConfig)
  await hub.advance(0)
}

async function startListening() {
  await hub.runtime.setCaptureConsent('microphone', true)
  await updateConfig({ cryAlertsEnabled: true })
  microphone.emitSamples(ROOM_NOISE)
}

/** Delivers `samples` a second at a time, `repeatCount` times over. */
async function captureSamples(samples: Float32Array, repeatCount = 1) {
  for (let repeat = 0; repeat < repeatCount; repeat++) {
    for (let start = 0; start < samples.length; start += CRY_SAMPLE_RATE) {
      await hub.advance(1000)
      microphone.emitSamples(samples.subarray(start, start + CRY_SAMPLE_RATE))
    }
  }
  await hub.advance(0)
}

beforeEach(async () => {
  microphone = createFakeMicrophone()
  permissions = createFakeCapturePermissions()
  hub = await startTestHub({ microphone, capturePermissions: permissions }, [detectCries])
  detections = []
  const recordDetections = (socket: Socket) =>
    socket.on('cry:detected', (detection: CryDetection) => detections.push(detection))
  hub.server.io.on('connection', recordDetections)
  hub.server.io.sockets.sockets.forEach(recordDetections)
})

afterEach(() => hub.close())

describe('the microphone', () => {
  it('stays closed while cry alerts are off', async () => {
    await hub.runtime.setCaptureConsent('microphone', true)
    await hub.advance(1000)

    expect([microphone.openCount, getStatus()]).toEqual([0, 'off'])
  })

  it('stays closed until it is enabled on the Hub', async () => {
    await updateConfig({ cryAlertsEnabled: true })

    expect([microphone.openCount, getStatus()]).toEqual([0, 'unavailable'])
  })

  it('is reported to the server as listening once samples arrive', async () => {
    await startListening()

    await waitUntil(() => hub.server.getState().hub.cryDetection === 'listening')

    expect(hub.audioSession.holds).toEqual(['recording'])
  })

  it.each([{ cryAlertsEnabled: false }, { nursery: null }])('closes on %j', async (changes) => {
    await startListening()

    await updateConfig(changes)

    expect([microphone.isOpen(), hub.audioSession.holds]).toEqual([false, []])
  })

  it('closes when it is disabled while still opening', async () => {
    await hub.runtime.setCaptureConsent('microphone', true)
    const { config } = hub.getState()

    hub.runtime.store.setState({ config: { ...config!, cryAlertsEnabled: true } })
    hub.runtime.store.setState({ config })
    await hub.advance(0)

    expect([microphone.isOpen(), hub.audioSession.holds]).toEqual([false, []])
  })

  it('is lost when it delivers only zeros', async () => {
    await startListening()

    await captureSamples(SILENCE, 21)

    expect(getStatus()).toBe('lost')
  })

  it('is lost when it fails and cannot be opened again', async () => {
    await startListening()
    microphone.isBusy = true

    microphone.emitError()
    await hub.advance(31_000)

    expect([getStatus(), hub.errors.length]).toEqual(['lost', 1])
  })

  it('is lost when the system withdraws its permission', async () => {
    await startListening()

    permissions.granted.microphone = false
    await hub.advance(31_000)

    expect([getStatus(), microphone.isOpen()]).toEqual(['lost', false])
  })

  it('recovers without a touch', async () => {
    await startListening()
    microphone.isBusy = true
    await hub.advance(31_000)

    microphone.isBusy = false
    await captureSamples(ROOM_NOISE, 12)

    expect([getStatus(), hub.audioSession.holds]).toEqual(['listening', ['recording']])
  })
})

describe('while the monitor uses the microphone', () => {
  beforeEach(async () => {
    await startListening()
    hub.runtime.store.setState({ isMonitorUsingMicrophone: true })
  })

  it('keeps detecting if the platform shares it', async () => {
    await captureSamples(CRY)

    expect([getStatus(), hub.getState().cryDetectionCount]).toEqual(['listening', 1])
  })

  it('pauses, without taking the input back, if the platform does not share it', async () => {
    await captureSamples(SILENCE, 30)

    expect([getStatus(), microphone.openCount]).toEqual(['paused', 1])
  })

  it('reopens as soon as the monitor is done, and reports no loss', async () => {
    await captureSamples(SILENCE, 30)

    hub.runtime.store.setState({ isMonitorUsingMicrophone: false })
    await hub.advance(0)

    expect([getStatus(), microphone.openCount]).toEqual(['starting', 2])
  })
})

describe('a cry', () => {
  beforeEach(startListening)

  it('is sent to the server as a time and nothing else', async () => {
    await captureSamples(CRY)

    await waitUntil(() => detections.length > 0)

    expect(detections).toEqual([{ detectedAt: expect.any(String) }])
  })

  it('is sent when the Hub reconnects within 20 s', async () => {
    await hub.setNetwork('offline')
    await captureSamples(CRY)

    await hub.setNetwork('online')

    await waitUntil(() => detections.length > 0)
    expect(detections).toHaveLength(1)
  })

  it('is counted while the Hub is offline, and not sent once it is 20 s old', async () => {
    await hub.setNetwork('offline')
    await captureSamples(CRY)
    await hub.advance(20_000)

    await hub.setNetwork('online')
    await hub.sendCommand({ type: 'setVolume', volume: 0.4 })

    expect([hub.getState().cryDetectionCount, detections]).toEqual([1, []])
  })
})

it('keeps the output and the level while cry alerts are toggled 20 times', async () => {
  await hub.runtime.setCaptureConsent('microphone', true)
  hub.audioSession.emit({ type: 'outputChanged', output: 'bluetooth' })
  await hub.play()
  const volumes: number[] = []

  for (let index = 0; index < 20; index++) {
    await updateConfig({ cryAlertsEnabled: index % 2 === 0 })
    volumes.push(...(await hub.advance(300)))
  }

  expect(new Set(volumes)).toEqual(new Set([0.5]))
  expect([hub.getState().device.output, hub.audioSession.holds]).toEqual(['bluetooth', []])
})

it('raises no alert while the Hub’s own sounds follow one another', async () => {
  await startListening()
  await updateConfig({ crySensitivity: 'high' })

  for (const fileName of BUNDLED_LOOP_FILE_NAMES) {
    microphone.emitSamples(simulateRoom(readBundledLoop(fileName).subarray(0, CRY.length), random))
  }

  expect([getStatus(), hub.getState().cryDetectionCount]).toEqual(['listening', 0])
})
