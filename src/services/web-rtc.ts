import type { IceCandidate, IceServer } from '@/api/generated/types.gen'

export type CameraFacing = 'user' | 'environment'

export interface PeerOptions {
  iceServers: IceServer[]
  onCandidate(candidate: IceCandidate): void
  /** The data channel is ready. */
  onOpen(): void
  onMessage(message: string): void
  /** The other side has closed the connection, or stopped answering for a few seconds. */
  onLost(): void
}

export interface IncomingStats {
  frameCount: number
  audioPacketCount: number
  /** Linear amplitude, from 0 to 1. */
  audioLevel: number
}

/** Video from the answering side, audio both ways and a data channel. Incoming audio starts muted. */
export interface Peer {
  createOffer(): Promise<string>
  /** Resolves to the answer. */
  acceptOffer(sdp: string): Promise<string>
  acceptAnswer(sdp: string): Promise<void>
  addCandidate(candidate: IceCandidate): Promise<void>
  /** Null sends nothing of that kind. */
  sendTrack(kind: 'audio' | 'video', track: MediaStreamTrack | null): Promise<void>
  /** Drops the message unless the data channel is open. */
  sendMessage(message: string): void
  setIncomingAudioMuted(isMuted: boolean): void
  /** A gain from 0 to 1. */
  setIncomingVolume(volume: number): void
  getIncomingVideo(): MediaStreamTrack | null
  getIncomingStats(): Promise<IncomingStats>
  /** No callback is called afterwards. */
  close(): void
}

export interface WebRtc {
  createPeer(options: PeerOptions): Peer
  openCamera(facing: CameraFacing): Promise<MediaStreamTrack>
  openMicrophone(): Promise<MediaStreamTrack>
  /** Turns off the device behind `track`. */
  releaseTrack(track: MediaStreamTrack): void
}

/** Fills its parent with the whole picture, uncropped. */
export type VideoViewProps = { track: MediaStreamTrack }
