import type { Socket } from 'socket.io-client'

import { waitUntil } from '../../../test/start-test-hub'
import {
  startTestMonitor,
  type TestMonitor,
  type TestViewer,
} from '../../../test/start-test-monitor'

let monitor: TestMonitor
let viewer: TestViewer

/** Lets time pass a second at a time, with the Hub's messages answered in between. */
async function advanceSeconds(secondCount: number) {
  for (let index = 0; index < secondCount; index += 1) {
    await monitor.hub.advance(1000)
    await (monitor.hub.runtime.hubSocket.socket as Socket).emitWithAck('clock:sync')
  }
}

beforeEach(async () => {
  monitor = await startTestMonitor()
  await monitor.hub.play()
  viewer = await monitor.connectViewer()
  await viewer.confirmListening(true)
  await advanceSeconds(1)
})

afterEach(async () => {
  await monitor.close()
  expect(monitor.hub.errors).toEqual([])
})

describe('live', () => {
  it('is true while frames and sound arrive', () => {
    expect(viewer.getState()).toMatchObject({ isVideoLive: true, isAudioLive: true })
  })

  it('is gone 3 s after media stops without notice', async () => {
    monitor.network.isStalled = true

    await advanceSeconds(3)

    expect(viewer.getState()).toMatchObject({ isVideoLive: false, isAudioLive: false })
  })

  it('is false for the last frame from before the Remote was locked', async () => {
    viewer.setVisible(false)
    monitor.network.isStalled = true

    viewer.setVisible(true)
    await advanceSeconds(1)

    expect(viewer.getState().isVideoLive).toBe(false)
  })
})

describe('the lease', () => {
  it('keeps a viewer connected while it is renewed', async () => {
    await advanceSeconds(40)

    expect(monitor.network.peers.map(({ isClosed }) => isClosed)).toEqual([false, false])
  })

  it.each(['fail', 'ignore'] as const)('ends within 15 s when renewals %s', async (leaseMode) => {
    const [hubPeer] = monitor.hubWebRtc.getOpenPeers()
    monitor.signalling.leaseMode = leaseMode

    await advanceSeconds(15)

    expect(hubPeer?.isClosed).toBe(true)
  })

  it('ends at the next renewal when a revocation was missed', async () => {
    monitor.signalling.removedNames.add('Parent')

    await advanceSeconds(5)

    expect(monitor.hubWebRtc.getOpenPeers()).toEqual([])
  })
})

it('restores the volume and stops capturing when the listener’s phone dies', async () => {
  monitor.network.isStalled = true

  monitor.hubWebRtc.getOpenPeers()[0]?.options.onLost()
  await advanceSeconds(2)

  expect(monitor.hub.speaker.getOutputVolume()).toBeCloseTo(0.5)
  expect(monitor.getHubCapture()).toEqual([])
})

it('ends picture and sound for a revoked viewer only', async () => {
  await monitor.connectViewer('Grandparent')

  monitor.revokeViewer('Parent')

  await waitUntil(() => viewer.getState().report === null)
  expect(monitor.hub.getState().monitorViewers).toMatchObject([{ name: 'Grandparent' }])
})

it('ends when the Hub is unpaired', async () => {
  monitor.hub.runtime.unpair()

  await waitUntil(() => monitor.getHubCapture().length === 0)
  expect(monitor.hubWebRtc.getOpenPeers()).toEqual([])
})

it('ends when the Hub loses the server, which could no longer revoke the viewer', async () => {
  monitor.network.isStalled = true

  await monitor.hub.setNetwork('offline')

  expect(monitor.hubWebRtc.getOpenPeers()).toEqual([])
})

it('resumes picture and Listen after the router restarts', async () => {
  await monitor.hub.setNetwork('offline')
  await waitUntil(() => viewer.getState().report === null)

  await monitor.hub.setNetwork('online')
  await advanceSeconds(4)

  await waitUntil(() => viewer.getState().report?.isListening === true)
  expect(monitor.getHubCapture()).toEqual(['audio', 'video'])
})

it('notifies a listener once when the sound stays away', async () => {
  await monitor.hub.setNetwork('offline')
  await waitUntil(() => viewer.getState().report === null)

  await monitor.hub.advance(60_000)

  expect(viewer.alertNotifications.presented).toMatchObject([
    { title: 'You can’t hear the nursery' },
  ])
})

it('notifies a locked listener whose connection carries no sound', async () => {
  viewer.setVisible(false)
  monitor.network.isStalled = true

  await advanceSeconds(25)

  expect(viewer.alertNotifications.presented).toHaveLength(1)
})

it('does not notify a locked listener whose sound continues', async () => {
  viewer.setVisible(false)

  await advanceSeconds(30)

  expect(viewer.alertNotifications.presented).toEqual([])
})

describe('a third viewer', () => {
  let thirdViewer: TestViewer

  beforeEach(async () => {
    await monitor.connectViewer('Grandparent')
    thirdViewer = monitor.createViewer('Babysitter')
    await waitUntil(() => thirdViewer.getState().failure !== null)
  })

  it('is refused', () => {
    expect(thirdViewer.getState().failure).toBe('viewerLimit')
  })

  it('joins when one of the two leaves', async () => {
    viewer.stop()

    await advanceSeconds(4)

    await waitUntil(() => thirdViewer.getState().report !== null)
    expect(monitor.hub.getState().monitorViewers).toHaveLength(2)
  })
})
