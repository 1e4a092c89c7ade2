import type { HubDependencies } from './hub-dependencies'

export interface MicrophoneStream {
  /** Replaces the recorder. Does nothing while an earlier call is in progress. */
  reopen(): void
  close(): void
}

/**
 * Holds the audio session until `close`, also between recorders: releasing it would switch the
 * iOS category under the playing sound, and Android does not grant it again in the background.
 */
export function openMicrophoneStream(
  { audioSession, microphone, reportError }: HubDependencies,
  onSamples: (samples: Float32Array) => void,
): MicrophoneStream {
  let releaseSession: (() => void) | undefined
  let closeRecorder: (() => void) | undefined
  let isOpening = false
  let isClosed = false
  let hasReportedError = false

  // Attempts repeat every few seconds for as long as the cause lasts.
  function reportFirstError(error: unknown) {
    if (!hasReportedError) reportError(error)
    hasReportedError = true
  }

  const listener = {
    onSamples(samples: Float32Array) {
      if (!isClosed) onSamples(samples)
    },
    onError: reportFirstError,
  }

  function stopRecorder() {
    closeRecorder?.()
    closeRecorder = undefined
  }

  function releaseResources() {
    stopRecorder()
    releaseSession?.()
    releaseSession = undefined
  }

  async function reopen() {
    if (isOpening) return
    isOpening = true
    stopRecorder()
    try {
      // A second hold activates the session again, which iOS requires after an interruption.
      const releasePreviousHold = releaseSession
      releaseSession = await audioSession.hold('recording')
      releasePreviousHold?.()
      if (!isClosed) closeRecorder = await microphone.open(listener)
    } catch (error) {
      reportFirstError(error)
    }
    isOpening = false
    if (isClosed) releaseResources()
  }

  void reopen()
  return {
    reopen: () => void reopen(),
    close() {
      isClosed = true
      if (!isOpening) releaseResources()
    },
  }
}
