import type { Peer, PeerOptions, WebRtc } from './web-rtc'

/** The standard WebRTC API, and the two things that its implementations do differently. */
export interface WebRtcPlatform {
  createConnection(configuration: RTCConfiguration): RTCPeerConnection
  getUserMedia(constraints: MediaStreamConstraints): Promise<MediaStream>
  releaseTrack(track: MediaStreamTrack): void
  /** Makes an incoming track audible until the returned function is called. */
  playAudio(track: MediaStreamTrack, volume: number): () => void
}

/** Low enough for an old phone to encode for two viewers all night. */
const CAMERA_FORMAT = { width: 640, height: 480, frameRate: 15 }

/** Speech filters would remove breathing and rustling. Talk-back is half duplex, so has no echo. */
const MICROPHONE_CONSTRAINTS = { echoCancellation: false, noiseSuppression: false }

/**
 * On a phone, libwebrtc opens the microphone and feeds it to every active audio sender, with or
 * without a track. Only an inactive encoding keeps the microphone closed.
 */
async function setSenderActive(sender: RTCRtpSender, isActive: boolean): Promise<void> {
  const parameters = sender.getParameters()
  parameters.encodings.forEach((encoding) => (encoding.active = isActive))
  await sender.setParameters(parameters)
}

function createPeer(platform: WebRtcPlatform, options: PeerOptions): Peer {
  const connection = platform.createConnection({
    iceServers: options.iceServers,
    bundlePolicy: 'max-bundle',
  })
  const channel = connection.createDataChannel('control', { negotiated: true, id: 0 })
  let isClosed = false
  let incomingVolume = 1
  let stopAudio: (() => void) | undefined

  connection.onicecandidate = ({ candidate }) => {
    if (isClosed || !candidate) return
    options.onCandidate({ candidate: candidate.candidate, sdpMid: candidate.sdpMid })
  }
  connection.onconnectionstatechange = () => {
    const isLost = ['disconnected', 'failed', 'closed'].includes(connection.connectionState)
    if (isLost && !isClosed) options.onLost()
  }
  channel.onopen = () => isClosed || options.onOpen()
  channel.onmessage = ({ data }) => isClosed || options.onMessage(data)
  channel.onclose = () => isClosed || options.onLost()

  function findTransceiver(kind: 'audio' | 'video') {
    return connection.getTransceivers().find(({ receiver }) => receiver.track?.kind === kind)
  }

  function setIncomingAudioMuted(isMuted: boolean) {
    const track = findTransceiver('audio')?.receiver.track
    if (isClosed || !track) return
    track.enabled = !isMuted
    if (isMuted) {
      stopAudio?.()
      stopAudio = undefined
    } else {
      stopAudio ??= platform.playAudio(track, incomingVolume)
    }
  }

  async function applyLocalDescription(description: RTCSessionDescriptionInit) {
    await connection.setLocalDescription(description)
    // No media flows before the other side has this description.
    const sender = findTransceiver('audio')?.sender
    if (sender && !sender.track) await setSenderActive(sender, false)
    return description.sdp ?? ''
  }

  async function applyRemoteDescription(description: RTCSessionDescriptionInit) {
    await connection.setRemoteDescription(description)
    setIncomingAudioMuted(true)
  }

  return {
    async createOffer() {
      connection.addTransceiver('video', { direction: 'recvonly' })
      connection.addTransceiver('audio', { direction: 'sendrecv' })
      return applyLocalDescription(await connection.createOffer())
    },
    async acceptOffer(sdp) {
      await applyRemoteDescription({ type: 'offer', sdp })
      const [video, audio] = [findTransceiver('video'), findTransceiver('audio')]
      if (video) video.direction = 'sendonly'
      if (audio) audio.direction = 'sendrecv'
      return applyLocalDescription(await connection.createAnswer())
    },
    acceptAnswer: (sdp) => applyRemoteDescription({ type: 'answer', sdp }),
    addCandidate: (candidate) => connection.addIceCandidate(candidate),
    async sendTrack(kind, track) {
      const sender = findTransceiver(kind)?.sender
      if (isClosed || !sender || sender.track === track) return
      await sender.replaceTrack(track)
      if (kind === 'audio' && !isClosed) await setSenderActive(sender, track !== null)
    },
    sendMessage(message) {
      if (!isClosed && channel.readyState === 'open') channel.send(message)
    },
    setIncomingAudioMuted,
    setIncomingVolume(volume) {
      if (volume === incomingVolume) return
      incomingVolume = volume
      if (!stopAudio) return
      setIncomingAudioMuted(true)
      setIncomingAudioMuted(false)
    },
    getIncomingVideo: () => findTransceiver('video')?.receiver.track ?? null,
    async getIncomingStats() {
      const stats = { frameCount: 0, audioPacketCount: 0, audioLevel: 0 }
      const reports = await connection.getStats()
      reports.forEach((report: RTCInboundRtpStreamStats) => {
        if (report.type !== 'inbound-rtp') return
        if (report.kind === 'video') {
          stats.frameCount += Number(report.framesDecoded ?? 0)
        } else {
          stats.audioPacketCount += Number(report.packetsReceived ?? 0)
          stats.audioLevel = Number(report.audioLevel ?? 0)
        }
      })
      return stats
    },
    close() {
      setIncomingAudioMuted(true)
      isClosed = true
      connection.close()
    },
  }
}

export function createWebRtc(platform: WebRtcPlatform): WebRtc {
  async function openTrack(constraints: MediaStreamConstraints) {
    const [track] = (await platform.getUserMedia(constraints)).getTracks()
    if (!track) throw new Error(`getUserMedia gave no track for ${JSON.stringify(constraints)}.`)
    return track
  }

  return {
    createPeer: (options) => createPeer(platform, options),
    openCamera: (facingMode) => openTrack({ video: { ...CAMERA_FORMAT, facingMode } }),
    openMicrophone: () => openTrack({ audio: MICROPHONE_CONSTRAINTS }),
    releaseTrack: platform.releaseTrack,
  }
}
