import { createFakeCapturePermissions } from '../../test/fakes/capture-permissions'
import { startTestHub, type TestHub, waitUntil } from '../../test/start-test-hub'

let hub: TestHub
let capturePermissions: ReturnType<typeof createFakeCapturePermissions>

beforeEach(async () => {
  capturePermissions = createFakeCapturePermissions()
  hub = await startTestHub({ capturePermissions })
})

afterEach(() => hub.close())

it('leaves camera and microphone off after pairing, although the system permits them', () => {
  expect(hub.getState().device).toMatchObject({
    isCameraAvailable: false,
    isMicrophoneAvailable: false,
  })
})

it('reports an enabled camera to the server', async () => {
  await hub.runtime.setCaptureConsent('camera', true)

  await waitUntil(() => hub.server.getState().hub.isCameraAvailable === true)
  expect(hub.server.getState().hub.isMicrophoneAvailable).toBe(false)
})

it('stores no consent when the system permission is refused', async () => {
  capturePermissions.granted.camera = false

  const isApplied = await hub.runtime.setCaptureConsent('camera', true)

  expect([isApplied, hub.getState().captureConsent.camera]).toEqual([false, false])
})

it('notices a withdrawn system permission with the next heartbeat', async () => {
  await hub.runtime.setCaptureConsent('microphone', true)
  capturePermissions.granted.microphone = false

  await hub.advance(10_100)

  expect(hub.getState().device.isMicrophoneAvailable).toBe(false)
})

it('keeps the consent through a restart', async () => {
  await hub.runtime.setCaptureConsent('camera', true)

  await hub.restart()
  await hub.advance(100)

  expect(hub.getState().device.isCameraAvailable).toBe(true)
})

it('clears the consent on unpairing', async () => {
  await hub.runtime.setCaptureConsent('camera', true)

  hub.runtime.unpair()

  expect(hub.getState()).toMatchObject({
    captureConsent: { camera: false },
    device: { isCameraAvailable: false },
  })
})
