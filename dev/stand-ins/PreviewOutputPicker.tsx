import { useState } from 'react'
import { Pressable } from 'react-native'

import type { AudioOutput } from '@/services/audio-session'
import type { OutputPickerProps } from '@/services/output-picker'

import { dispatchDeviceEvent } from './device-events'

const NEXT_OUTPUT: Record<AudioOutput, AudioOutput> = {
  speaker: 'bluetooth',
  bluetooth: 'streaming',
  streaming: 'speaker',
}

/** A browser has no route picker, so each press simulates a change to the next output. */
export function PreviewOutputPicker({ label, isDisabled, children }: OutputPickerProps) {
  const [output, setOutput] = useState<AudioOutput>('speaker')

  function selectNextOutput() {
    setOutput(NEXT_OUTPUT[output])
    dispatchDeviceEvent('tiptoe:audio', { type: 'outputChanged', output: NEXT_OUTPUT[output] })
  }

  return (
    <Pressable role="button" aria-label={label} disabled={isDisabled} onPress={selectNextOutput}>
      {children}
    </Pressable>
  )
}
