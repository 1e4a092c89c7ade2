import type { AudioSession, AudioUse } from '@/services/audio-session'
import type { CameraFacing, WebRtc } from '@/services/web-rtc'

interface Resource {
  track?: MediaStreamTrack
  release(): void
}

/** Holds at most one device. `update` must not be called again before it has resolved. */
export interface MediaSlot<Key> {
  track: MediaStreamTrack | null
  /** The latest attempt to open the device failed. The next `update` tries again. */
  hasFailed: boolean
  /** Opens the device that `key` names, unless it is open, and releases any other. */
  update(key: Key | null): Promise<void>
}

function createSlot<Key>(open: (key: Key) => Promise<Resource>): MediaSlot<Key> {
  let current: { key: Key; resource: Resource } | null = null

  const slot: MediaSlot<Key> = {
    track: null,
    hasFailed: false,
    async update(key) {
      if (current?.key === key && slot.track?.readyState !== 'ended') return
      current?.resource.release()
      current = slot.track = null
      const resource = key === null ? null : await open(key).catch(() => null)
      slot.hasFailed = key !== null && resource === null
      if (key === null || resource === null) return
      current = { key, resource }
      slot.track = resource.track ?? null
    },
  }
  return slot
}

export function createCameraSlot(webRtc: WebRtc): MediaSlot<CameraFacing> {
  return createSlot(async (facing: CameraFacing) => {
    const track = await webRtc.openCamera(facing)
    return { track, release: () => webRtc.releaseTrack(track) }
  })
}

export function createMicrophoneSlot(webRtc: WebRtc, audioSession: AudioSession): MediaSlot<'on'> {
  return createSlot(async () => {
    const releaseHold = await audioSession.hold('recording')
    try {
      const track = await webRtc.openMicrophone()
      return {
        track,
        release() {
          webRtc.releaseTrack(track)
          releaseHold()
        },
      }
    } catch (error) {
      releaseHold()
      throw error
    }
  })
}

export function createSpeakerSlot(audioSession: AudioSession): MediaSlot<AudioUse> {
  return createSlot(async (use: AudioUse) => ({ release: await audioSession.hold(use) }))
}
