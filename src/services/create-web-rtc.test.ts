import { createWebRtc } from './create-web-rtc'

const MICROPHONE_TRACK = { kind: 'audio' } as MediaStreamTrack

/** A peer whose audio sender starts active and without a track, as libwebrtc's does. */
function createTestPeer() {
  let encodings = [{ active: true }]
  const sender = {
    track: null as MediaStreamTrack | null,
    replaceTrack: async (track: MediaStreamTrack | null) => (sender.track = track),
    getParameters: () => ({ encodings: encodings.map((encoding) => ({ ...encoding })) }),
    setParameters: async (parameters: { encodings: typeof encodings }) =>
      (encodings = parameters.encodings),
  }
  const connection = {
    addTransceiver: jest.fn(),
    createAnswer: async () => ({ type: 'answer', sdp: 'answer' }),
    createDataChannel: () => ({}),
    createOffer: async () => ({ type: 'offer', sdp: 'offer' }),
    getTransceivers: () => [{ sender, receiver: { track: { kind: 'audio' } } }],
    setLocalDescription: jest.fn(),
    setRemoteDescription: jest.fn(),
  }
  const peer = createWebRtc({
    createConnection: () => connection as unknown as RTCPeerConnection,
    getUserMedia: jest.fn(),
    playAudio: jest.fn(),
    releaseTrack: jest.fn(),
  }).createPeer({
    iceServers: [],
    onCandidate: jest.fn(),
    onLost: jest.fn(),
    onMessage: jest.fn(),
    onOpen: jest.fn(),
  })
  return { peer, isSendingAudio: () => encodings.some(({ active }) => active) }
}

it('sends no audio after making an offer', async () => {
  const { peer, isSendingAudio } = createTestPeer()

  await peer.createOffer()

  expect(isSendingAudio()).toBe(false)
})

it('sends no audio after answering an offer', async () => {
  const { peer, isSendingAudio } = createTestPeer()

  await peer.acceptOffer('offer')

  expect(isSendingAudio()).toBe(false)
})

it('sends audio once it has a microphone track', async () => {
  const { peer, isSendingAudio } = createTestPeer()
  await peer.createOffer()

  await peer.sendTrack('audio', MICROPHONE_TRACK)

  expect(isSendingAudio()).toBe(true)
})

it('stops sending audio when the track is removed', async () => {
  const { peer, isSendingAudio } = createTestPeer()
  await peer.createOffer()
  await peer.sendTrack('audio', MICROPHONE_TRACK)

  await peer.sendTrack('audio', null)

  expect(isSendingAudio()).toBe(false)
})
