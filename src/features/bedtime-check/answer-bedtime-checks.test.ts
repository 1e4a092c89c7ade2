import type { BedtimeReport } from '@/api/generated/types.gen'
import { bundledSoundLibrary, type SoundLibrary } from '@/hub/sound-library'

import { createFakeMicrophone, type FakeMicrophone } from '../../../test/fakes/microphone'
import { startTestHub, type TestHub, waitUntil } from '../../../test/start-test-hub'
import { answerBedtimeChecks } from './answer-bedtime-checks'
import { PROBE_TIMEOUT_MS } from './check-microphone'

const soundLibrary: SoundLibrary = {
  ...bundledSoundLibrary,
  findSource: (soundId) =>
    soundId === 'streamed'
      ? { type: 'stream', soundId, uri: 'http://api.test/audio' }
      : bundledSoundLibrary.findSource(soundId),
}

let hub: TestHub
let microphone: FakeMicrophone

function requestReport(): Promise<BedtimeReport> {
  const [socket] = hub.server.io.sockets.sockets.values()
  return socket!.emitWithAck('bedtime:check', {})
}

async function startProbe() {
  await hub.runtime.setCaptureConsent('microphone', true)
  const report = requestReport()
  await waitUntil(microphone.isOpen)
  return { report }
}

beforeEach(async () => {
  microphone = createFakeMicrophone()
  hub = await startTestHub({ microphone, soundLibrary }, [answerBedtimeChecks])
})

afterEach(async () => {
  await hub.close()
  expect(hub.errors).toEqual([])
})

it('leaves playback untouched', async () => {
  const playback = hub.getPlayback()

  await requestReport()

  expect(hub.getPlayback()).toBe(playback)
})

it.each([
  ['heartbeat', 'stored'],
  ['streamed', 'streamed'],
  ['deleted', 'missing'],
])('reports the Go-To Sound %s as %s', async (goToSoundId, expected) => {
  await hub.configure({ goToSoundId })

  expect((await requestReport()).soundAvailability).toBe(expected)
})

it('does not open a microphone that nobody enabled', async () => {
  expect([(await requestReport()).microphone, microphone.openCount]).toEqual(['unused', 0])
})

it('does not open the microphone under a playing sound', async () => {
  await hub.runtime.setCaptureConsent('microphone', true)
  await hub.play()

  expect([(await requestReport()).microphone, microphone.openCount]).toEqual(['busy', 0])
})

it('takes the microphone’s state from cry detection while that runs', async () => {
  hub.runtime.store.setState(({ device }) => ({ device: { ...device, cryDetection: 'lost' } }))

  expect((await requestReport()).microphone).toBe('silent')
})

it('passes a microphone that picks up noise, and closes it', async () => {
  const { report } = await startProbe()

  microphone.emitSamples(Float32Array.of(0, 0.001))

  expect([(await report).microphone, microphone.isOpen()]).toEqual(['working', false])
})

it('fails a microphone that gives only zeros, and closes it', async () => {
  const { report } = await startProbe()

  microphone.emitSamples(new Float32Array(16))
  hub.clock.advance(PROBE_TIMEOUT_MS)

  expect([(await report).microphone, microphone.isOpen()]).toEqual(['silent', false])
})
