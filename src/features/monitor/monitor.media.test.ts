import { getLargestStep, waitUntil } from '../../../test/start-test-hub'
import {
  startTestMonitor,
  type TestMonitor,
  type TestViewer,
} from '../../../test/start-test-monitor'

const VOLUME = 0.5
const DUCKED_VOLUME = VOLUME * 0.3

let monitor: TestMonitor
let viewer: TestViewer

async function getSettledVolume() {
  return (await monitor.hub.advance(2000)).at(-1)
}

beforeEach(async () => {
  monitor = await startTestMonitor()
  await monitor.hub.play()
  viewer = await monitor.connectViewer()
})

afterEach(async () => {
  await monitor.close()
  expect(monitor.hub.errors).toEqual([])
})

describe('watching', () => {
  it('opens the camera and leaves the microphone closed', () => {
    expect(monitor.getHubCapture()).toEqual(['video'])
  })

  it('is shown on the Hub with the viewer’s name', () => {
    expect(monitor.hub.getState().monitorViewers).toEqual([
      { name: 'Parent', isListening: false, isTalking: false },
    ])
  })

  it('switches the camera', async () => {
    viewer.switchCamera()

    await waitUntil(() => viewer.getState().report?.facing === 'user')
    expect([...monitor.hubWebRtc.openTracks]).toMatchObject([{ label: 'user' }])
  })

  it('releases the camera when the viewer leaves', async () => {
    viewer.setVisible(false)

    await waitUntil(() => monitor.hubWebRtc.openTracks.size === 0)
    expect(monitor.hub.getState().monitorViewers).toEqual([])
  })
})

describe('Listen', () => {
  it('ramps the sound to 30%', async () => {
    await viewer.confirmListening(true)

    const volumes = await monitor.hub.advance(2000)

    expect(volumes.at(-1)).toBeCloseTo(DUCKED_VOLUME)
    expect(getLargestStep([VOLUME, ...volumes])).toBeLessThan(0.08)
  })

  it('reports the ducking in the Hub’s device status while it lasts', async () => {
    await viewer.confirmListening(true)
    const isDuckedWhileListening = monitor.hub.getState().device.isDucked

    await viewer.confirmListening(false)

    expect([isDuckedWhileListening, monitor.hub.getState().device.isDucked]).toEqual([true, false])
  })

  it('leaves output, level and session as they were after 20 toggles', async () => {
    monitor.hub.audioSession.emit({ type: 'outputChanged', output: 'bluetooth' })

    for (let toggleCount = 0; toggleCount < 20; toggleCount += 1) {
      await viewer.confirmListening(toggleCount % 2 === 0)
      await monitor.hub.advance(200)
    }

    expect(await getSettledVolume()).toBeCloseTo(VOLUME)
    expect(monitor.hub.getState().device.output).toBe('bluetooth')
    expect([monitor.hub.audioSession.holds, viewer.audioSession.holds]).toEqual([[], []])
  })

  it('keeps the sound at 30% until the second listener stops too', async () => {
    const secondViewer = await monitor.connectViewer('Grandparent')
    await viewer.confirmListening(true)
    await secondViewer.confirmListening(true)

    await viewer.confirmListening(false)
    const volumeWithOneListener = await getSettledVolume()
    await secondViewer.confirmListening(false)

    expect(volumeWithOneListener).toBeCloseTo(DUCKED_VOLUME)
    expect(await getSettledVolume()).toBeCloseTo(VOLUME)
  })

  it('returns to the fading level when it ends during a fade', async () => {
    monitor.hub.clock.shiftWallClock(29 * 60_000 + 4000)
    await viewer.confirmListening(true)
    const duckedVolume = await getSettledVolume()

    await viewer.confirmListening(false)

    expect(duckedVolume).toBeCloseTo((DUCKED_VOLUME * 52) / 60)
    expect(await getSettledVolume()).toBeCloseTo((VOLUME * 50) / 60)
  })

  it('sends no audio to a viewer who only watches', async () => {
    await monitor.connectViewer('Grandparent')

    await viewer.confirmListening(true)

    expect(monitor.hubWebRtc.getOpenPeers()[1]?.sentTracks.audio).toBeNull()
  })

  it('continues without the camera when the Remote is locked', async () => {
    await viewer.confirmListening(true)

    viewer.setVisible(false)

    await waitUntil(() => monitor.hubWebRtc.openTracks.size === 1)
    expect(monitor.getHubCapture()).toEqual(['audio'])
    expect(viewer.audioSession.holds).toEqual(['listening'])
  })

  it('asks for the permission that its outage notification needs', async () => {
    viewer.alertNotifications.permission = 'required'

    await viewer.confirmListening(true)

    expect(viewer.alertNotifications.permission).toBe('granted')
  })

  it('tells cry detection that the microphone is in use', async () => {
    await viewer.confirmListening(true)

    expect(monitor.hub.getState().isMonitorUsingMicrophone).toBe(true)
  })

  it('does not lower the sound when the Hub’s microphone fails', async () => {
    monitor.hubWebRtc.isCaptureFailing = true

    viewer.setListening(true)

    await waitUntil(() => viewer.getState().report?.hasMicrophoneFailed === true)
    expect(await getSettledVolume()).toBeCloseTo(VOLUME)
  })

  it('ends when the microphone is disabled on the Hub', async () => {
    await viewer.confirmListening(true)

    await monitor.hub.runtime.setCaptureConsent('microphone', false)

    await waitUntil(() => viewer.getState().report?.isListening === false)
    expect(monitor.getHubCapture()).toEqual(['video'])
  })
})

describe('talking', () => {
  const getViewerPeer = () => viewer.webRtc.getOpenPeers()[0]!

  it('mutes the Remote’s playback before its microphone opens', async () => {
    await viewer.confirmListening(true)

    viewer.setTalkHeld(true)

    expect([getViewerPeer().isIncomingAudioMuted, viewer.webRtc.openTracks.size]).toEqual([true, 0])
  })

  it('plays the voice on the Hub', async () => {
    await viewer.confirmTalking(true)

    expect(getViewerPeer().sentTracks.audio).not.toBeNull()
    expect(getViewerPeer().other?.isIncomingAudioMuted).toBe(false)
  })

  it('holds the voice to the volume limit', async () => {
    await monitor.hub.configure({ volumeLimit: 0.4 })

    await viewer.confirmTalking(true)

    expect(getViewerPeer().other?.incomingVolume).toBe(0.4)
  })

  it('lowers a voice that is already playing when the limit drops', async () => {
    await viewer.confirmTalking(true)

    await monitor.hub.configure({ volumeLimit: 0.4 })
    await monitor.hub.advance(0)

    expect(getViewerPeer().other?.incomingVolume).toBe(0.4)
  })

  it('closes the microphone and restores playback on release', async () => {
    await viewer.confirmListening(true)
    await viewer.confirmTalking(true)

    await viewer.confirmTalking(false)

    expect([getViewerPeer().isIncomingAudioMuted, viewer.webRtc.openTracks.size]).toEqual([
      false,
      0,
    ])
  })

  it('silences the Hub’s microphone for the other viewer', async () => {
    const listener = await monitor.connectViewer('Grandparent')
    await listener.confirmListening(true)

    await viewer.confirmTalking(true)

    expect(monitor.hubWebRtc.getOpenPeers()[1]?.sentTracks.audio?.enabled).toBe(false)
  })

  it('reports a refused permission', async () => {
    viewer.capturePermissions.granted.microphone = false

    viewer.setTalkHeld(true)

    await waitUntil(() => !viewer.getState().isTalkHeld)
    expect(viewer.getState().talkFailure).toBe('permissionDenied')
  })
})
