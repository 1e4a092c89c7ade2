import type { Socket } from 'socket.io-client'

import { waitUntil } from '../../../test/start-test-hub'
import {
  startTestMonitor,
  type TestMonitor,
  type TestViewer,
} from '../../../test/start-test-monitor'

let room: TestMonitor
let viewer: TestViewer

/** Lets time pass a second at a time, with the Hub's messages answered in between. */
async function advanceSeconds(secondCount: number) {
  for (let index = 0; index < secondCount; index += 1) {
    await room.hub.advance(1000)
    await (room.hub.runtime.hubSocket.socket as Socket).emitWithAck('clock:sync')
  }
}

beforeEach(async () => {
  room = await startTestMonitor()
  await room.hub.play()
  viewer = await room.connectViewer()
  await viewer.confirmListening(true)
  await advanceSeconds(1)
})

afterEach(async () => {
  await room.close()
  expect(room.hub.errors).toEqual([])
})

describe('live', () => {
  it('is true while frames and sound arrive', () => {
    expect(viewer.getState()).toMatchObject({ isVideoLive: true, isAudioLive: true })
  })

  it('is gone 3 s after media stops without notice', async () => {
    room.network.isStalled = true

    await advanceSeconds(3)

    expect(viewer.getState()).toMatchObject({ isVideoLive: false, isAudioLive: false })
  })

  it('is false for the last frame from before the Remote was locked', async () => {
    viewer.setVisible(false)
    room.network.isStalled = true

    viewer.setVisible(true)
    await advanceSeconds(1)

    expect(viewer.getState().isVideoLive).toBe(false)
  })
})

describe('the lease', () => {
  it('keeps a viewer connected while it is renewed', async () => {
    await advanceSeconds(40)

    expect(room.network.peers.map(({ isClosed }) => isClosed)).toEqual([false, false])
  })

  it.each(['fail', 'ignore'] as const)('ends within 15 s when renewals %s', async (leaseMode) => {
    const [hubPeer] = room.hubWebRtc.getOpenPeers()
    room.signalling.leaseMode = leaseMode

    await advanceSeconds(15)

    expect(hubPeer?.isClosed).toBe(true)
  })

  it('ends at the next renewal when a revocation was missed', async () => {
    room.signalling.removedNames.add('Parent')

    await advanceSeconds(5)

    expect(room.hubWebRtc.getOpenPeers()).toEqual([])
  })
})

it('restores the volume and stops capturing when the listener’s phone dies', async () => {
  room.network.isStalled = true

  room.hubWebRtc.getOpenPeers()[0]?.options.onLost()
  await advanceSeconds(2)

  expect(room.hub.speaker.getOutputVolume()).toBeCloseTo(0.5)
  expect(room.getHubCapture()).toEqual([])
})

it('ends picture and sound for a revoked viewer only', async () => {
  await room.connectViewer('Grandparent')

  room.revokeViewer('Parent')

  await waitUntil(() => viewer.getState().report === null)
  expect(room.hub.getState().monitorViewers).toMatchObject([{ name: 'Grandparent' }])
})

it('ends when the Hub is unpaired', async () => {
  room.hub.runtime.unpair()

  await waitUntil(() => room.getHubCapture().length === 0)
  expect(room.hubWebRtc.getOpenPeers()).toEqual([])
})

it('ends when the Hub loses the server, which could no longer revoke the viewer', async () => {
  room.network.isStalled = true

  await room.hub.setNetwork('offline')

  expect(room.hubWebRtc.getOpenPeers()).toEqual([])
})

it('resumes picture and Listen after the router restarts', async () => {
  await room.hub.setNetwork('offline')
  await waitUntil(() => viewer.getState().report === null)

  await room.hub.setNetwork('online')
  await advanceSeconds(4)

  await waitUntil(() => viewer.getState().report?.isListening === true)
  expect(room.getHubCapture()).toEqual(['audio', 'video'])
})

it('notifies a listener once when the sound stays away', async () => {
  await room.hub.setNetwork('offline')
  await waitUntil(() => viewer.getState().report === null)

  await room.hub.advance(60_000)

  expect(viewer.alertNotifications.presented).toMatchObject([
    { title: 'You can’t hear the nursery' },
  ])
})

it('notifies a locked listener whose connection carries no sound', async () => {
  viewer.setVisible(false)
  room.network.isStalled = true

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
    await room.connectViewer('Grandparent')
    thirdViewer = room.createViewer('Babysitter')
    await waitUntil(() => thirdViewer.getState().failure !== null)
  })

  it('is refused', () => {
    expect(thirdViewer.getState().failure).toBe('viewerLimit')
  })

  it('joins when one of the two leaves', async () => {
    viewer.stop()

    await advanceSeconds(4)

    await waitUntil(() => thirdViewer.getState().report !== null)
    expect(room.hub.getState().monitorViewers).toHaveLength(2)
  })
})
