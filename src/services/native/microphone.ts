import { captureException } from '@sentry/react-native'
import { AudioRecorder } from 'react-native-audio-api'

import { CRY_SAMPLE_RATE } from '@/cry/cry-detector'

import type { Microphone } from '../microphone'

// The recorder converts from the hardware's rate and channel count.
const CALLBACK_OPTIONS = {
  sampleRate: CRY_SAMPLE_RATE,
  bufferLength: CRY_SAMPLE_RATE / 4,
  channelCount: 1,
}

// iOS recorders share one input node, so a late stop would detach the next recorder.
let pendingStop: Promise<unknown> = Promise.resolve()

/** File output is never enabled, so the samples exist only in memory. */
export const microphone: Microphone = {
  async open({ onSamples, onError }) {
    await pendingStop
    const recorder = new AudioRecorder()

    function removeListeners() {
      recorder.clearOnAudioReady()
      recorder.clearOnError()
    }

    recorder.onError(({ message }) => onError(new Error(message)))
    const subscription = recorder.onAudioReady(CALLBACK_OPTIONS, ({ buffer, numFrames }) =>
      onSamples(buffer.getChannelData(0).subarray(0, numFrames)),
    )
    const result = subscription.status === 'error' ? subscription : await recorder.start()
    if (result.status === 'error') {
      removeListeners()
      throw new Error(`AudioRecorder did not start: ${result.message}`)
    }

    return () => {
      removeListeners()
      pendingStop = recorder.stop().catch(captureException)
    }
  },
}
