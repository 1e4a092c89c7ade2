import type { AudioSession } from '@/services/audio-session'

import { subscribeToDeviceEvent } from './device-events'

export function createPreviewAudioSession(): AudioSession {
  let isInterrupted = false

  subscribeToDeviceEvent('tiptoe:audio', ({ type }) => {
    if (type === 'interruptionBegan') isInterrupted = true
    if (type === 'interruptionEnded') isInterrupted = false
  })

  return {
    async activate() {
      if (isInterrupted) throw new Error('Cannot activate the audio session while interrupted.')
    },
    hold: async () => () => {},
    setNowPlaying() {},
    subscribe(listener) {
      queueMicrotask(() => {
        listener({ type: 'outputChanged', output: 'speaker' })
        listener({ type: 'systemVolumeChanged', systemVolume: 1 })
      })
      return subscribeToDeviceEvent('tiptoe:audio', listener)
    },
  }
}
