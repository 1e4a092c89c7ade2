import { CRY_SAMPLE_RATE } from '@/cry/cry-detector'
import type { Microphone } from '@/services/microphone'

import { subscribeToDeviceEvent } from './device-events'

const BUFFER_LENGTH = 4096

// Unprocessed, like the phone's input.
const CONSTRAINTS = { autoGainControl: false, echoCancellation: false, noiseSuppression: false }

export function createPreviewMicrophone(): Microphone {
  let gain = 1

  subscribeToDeviceEvent('tiptoe:microphone', ({ isSilenced }) => (gain = isSilenced ? 0 : 1))

  return {
    async open({ onSamples, onError }) {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: CONSTRAINTS })
      const context = new AudioContext({ sampleRate: CRY_SAMPLE_RATE })
      const processor = context.createScriptProcessor(BUFFER_LENGTH, 1, 1)
      processor.onaudioprocess = ({ inputBuffer }) =>
        onSamples(inputBuffer.getChannelData(0).map((sample) => sample * gain))
      // A processor runs only while it is connected to the destination. Its output is silence.
      context.createMediaStreamSource(stream).connect(processor).connect(context.destination)
      for (const track of stream.getTracks()) {
        track.onended = () => onError(new Error('The microphone track ended.'))
      }

      return () => {
        processor.onaudioprocess = null
        stream.getTracks().forEach((track) => track.stop())
        void context.close()
      }
    },
  }
}
