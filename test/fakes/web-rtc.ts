import type { Peer, PeerOptions, WebRtc } from '@/services/web-rtc'

export interface FakePeer extends Peer {
  options: PeerOptions
  other: FakePeer | null
  sentTracks: Record<'audio' | 'video', MediaStreamTrack | null>
  isIncomingAudioMuted: boolean
  incomingVolume: number
  isClosed: boolean
}

/** The devices that share one can connect to each other. An SDP is a peer's index in `peers`. */
export interface FakeMediaNetwork {
  peers: FakePeer[]
  /** While true, nothing passes between peers, and neither side is told. */
  isStalled: boolean
}

export interface FakeWebRtc extends WebRtc {
  /** The tracks that have not been released. */
  openTracks: Set<MediaStreamTrack>
  isCaptureFailing: boolean
  /** This device's peers that are not closed. */
  getOpenPeers(): FakePeer[]
}

export function createFakeMediaNetwork(): FakeMediaNetwork {
  return { peers: [], isStalled: false }
}

function createTrack(kind: string, label: string) {
  return { id: label, kind, label, enabled: true, readyState: 'live' } as MediaStreamTrack
}

function createFakePeer(network: FakeMediaNetwork, options: PeerOptions): FakePeer {
  const sdp = String(network.peers.length)
  const incomingVideo = createTrack('video', `incoming-${sdp}`)
  const stats = { frameCount: 0, audioPacketCount: 0, audioLevel: 0 }

  function notifyPeer(recipient: FakePeer | null, callback: (options: PeerOptions) => void) {
    if (network.isStalled) return
    queueMicrotask(() => recipient && !recipient.isClosed && callback(recipient.options))
  }

  const peer: FakePeer = {
    options,
    other: null,
    sentTracks: { audio: null, video: null },
    isIncomingAudioMuted: true,
    incomingVolume: 1,
    isClosed: false,
    createOffer: async () => sdp,
    acceptOffer: async () => sdp,
    async acceptAnswer(answer) {
      const other = network.peers[Number(answer)]!
      peer.other = other
      other.other = peer
      for (const side of [other, peer]) notifyPeer(side, ({ onOpen }) => onOpen())
    },
    async addCandidate() {},
    async sendTrack(kind, track) {
      peer.sentTracks[kind] = track
    },
    sendMessage: (message) => notifyPeer(peer.other, ({ onMessage }) => onMessage(message)),
    setIncomingAudioMuted(isMuted) {
      peer.isIncomingAudioMuted = isMuted
    },
    setIncomingVolume(volume) {
      peer.incomingVolume = volume
    },
    getIncomingVideo: () => incomingVideo,
    async getIncomingStats() {
      const tracks = network.isStalled || peer.other?.isClosed ? null : peer.other?.sentTracks
      if (tracks?.video) stats.frameCount += 1
      if (tracks?.audio) stats.audioPacketCount += 1
      return { ...stats, audioLevel: tracks?.audio?.enabled ? 0.1 : 0 }
    },
    close() {
      peer.isClosed = true
      notifyPeer(peer.other, ({ onLost }) => onLost())
    },
  }
  network.peers.push(peer)
  return peer
}

export function createFakeWebRtc(network = createFakeMediaNetwork()): FakeWebRtc {
  const peers: FakePeer[] = []

  async function openTrack(kind: string, label: string) {
    if (webRtc.isCaptureFailing) throw new Error(`The ${kind} device is in use`)
    const track = createTrack(kind, label)
    webRtc.openTracks.add(track)
    return track
  }

  const webRtc: FakeWebRtc = {
    openTracks: new Set(),
    isCaptureFailing: false,
    getOpenPeers: () => peers.filter((peer) => !peer.isClosed),
    createPeer(options) {
      const peer = createFakePeer(network, options)
      peers.push(peer)
      return peer
    },
    openCamera: (facing) => openTrack('video', facing),
    openMicrophone: () => openTrack('audio', 'microphone'),
    releaseTrack: (track) => void webRtc.openTracks.delete(track),
  }
  return webRtc
}
