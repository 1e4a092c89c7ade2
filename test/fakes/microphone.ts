import type { Microphone, MicrophoneListener } from '@/services/microphone'

export interface FakeMicrophone extends Microphone {
  /** While true, `open` rejects. */
  isBusy: boolean
  openCount: number
  isOpen(): boolean
  emitSamples(samples: Float32Array): void
  emitError(): void
}

export function createFakeMicrophone(): FakeMicrophone {
  const listeners = new Set<MicrophoneListener>()
  const microphone: FakeMicrophone = {
    isBusy: false,
    openCount: 0,
    async open(listener) {
      if (microphone.isBusy) throw new Error('The microphone is held by another app')
      microphone.openCount++
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    isOpen: () => listeners.size > 0,
    emitSamples: (samples) => [...listeners].forEach((listener) => listener.onSamples(samples)),
    emitError: () => [...listeners].forEach((listener) => listener.onError(new Error('No input'))),
  }
  return microphone
}
