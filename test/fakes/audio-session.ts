import type {
  AudioSession,
  AudioSessionEvent,
  AudioUse,
  NowPlaying,
} from '@/services/audio-session'

export interface FakeAudioSession extends AudioSession {
  /** While true, `activate` rejects, as it does during a call. */
  isDenied: boolean
  nowPlaying: NowPlaying | null
  /** The uses that are held now. */
  holds: AudioUse[]
  emit(event: AudioSessionEvent): void
}

export function createFakeAudioSession(): FakeAudioSession {
  const listeners = new Set<(event: AudioSessionEvent) => void>()
  const session: FakeAudioSession = {
    isDenied: false,
    nowPlaying: null,
    holds: [],
    async activate() {
      if (session.isDenied) throw new Error('The audio session is held by another app')
    },
    async hold(use) {
      await session.activate()
      session.holds.push(use)
      let isHeld = true
      return () => {
        if (isHeld) session.holds.splice(session.holds.indexOf(use), 1)
        isHeld = false
      }
    },
    setNowPlaying(nowPlaying) {
      session.nowPlaying = nowPlaying
    },
    subscribe(listener) {
      listeners.add(listener)
      listener({ type: 'outputChanged', output: 'speaker' })
      listener({ type: 'systemVolumeChanged', systemVolume: 0.6 })
      return () => listeners.delete(listener)
    },
    emit: (event) => listeners.forEach((listener) => listener(event)),
  }
  return session
}
