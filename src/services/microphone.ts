export interface MicrophoneListener {
  /** Mono samples at `CRY_SAMPLE_RATE`. The array is valid only during the call. */
  onSamples(samples: Float32Array): void
  onError(error: Error): void
}

export interface Microphone {
  /**
   * Starts capturing, and resolves to the function that stops it. The caller holds the audio
   * session for `recording` first, so that reopening does not disturb the output.
   */
  open(listener: MicrophoneListener): Promise<() => void>
}
