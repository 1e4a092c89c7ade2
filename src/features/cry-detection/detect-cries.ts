import { createCryDetector } from '@/cry/cry-detector'
import { startHeartbeat } from '@/hub/heartbeat'
import type { HubExtension } from '@/hub/hub-runtime'
import { type MicrophoneStream, openMicrophoneStream } from '@/hub/microphone-stream'
import { type HubState, selectIsCryDetectionEnabled } from '@/stores/hub-store'

import { getCryDetectionStatus, SIGNAL_TIMEOUT_MS } from './cry-detection-status'

const DETECTION_INTERVAL_MS = 5000
/** The server ignores an older detection. */
const MAX_DETECTION_AGE_MS = 20_000

const selectSensitivity = ({ config }: HubState) => config?.crySensitivity ?? 'med'

/** The samples go to the detector and nowhere else. The server learns only when a cry was heard. */
export const detectCries: HubExtension = ({ store, hubSocket }, dependencies) => {
  const { clock, reportError } = dependencies
  let detector = createCryDetector({ sensitivity: selectSensitivity(store.getState()) })
  let stream: MicrophoneStream | null = null
  let lastSignalMs = -Infinity
  let lastOpenMs = -Infinity
  let lastDetectionMs = -Infinity
  let ownedSinceMs = clock.getMonotonicMs()

  async function reportDetection(detectionMs: number) {
    await hubSocket.refreshClock()
    const detectedAtMs = hubSocket.clock.getServerNow() - (clock.getMonotonicMs() - detectionMs)
    hubSocket.emitIfConnected('cry:detected', { detectedAt: new Date(detectedAtMs).toISOString() })
  }

  /** A cry may have ended during a reconnection. The server's rate limit absorbs a repeat. */
  function reportRecentDetection() {
    const isRecent = clock.getMonotonicMs() - lastDetectionMs < MAX_DETECTION_AGE_MS
    if (isRecent) reportDetection(lastDetectionMs).catch(reportError)
  }

  function handleSamples(samples: Float32Array) {
    const nowMs = clock.getMonotonicMs()
    if (samples.some((sample) => sample !== 0)) lastSignalMs = nowMs
    if (detector.processSamples(samples) && nowMs - lastDetectionMs >= DETECTION_INTERVAL_MS) {
      lastDetectionMs = nowMs
      const { config, cryDetectionCount } = store.getState()
      if (config?.cryAlertsEnabled) reportDetection(nowMs).catch(reportError)
      store.setState({ cryDetectionCount: cryDetectionCount + 1 })
    }
    updateCapture()
  }

  function updateStream(state: HubState, nowMs: number) {
    if (!selectIsCryDetectionEnabled(state) || !state.device.isMicrophoneAvailable) {
      stream?.close()
      stream = null
      lastSignalMs = -Infinity
      return
    }
    const isStalled = nowMs - Math.max(lastSignalMs, lastOpenMs) >= SIGNAL_TIMEOUT_MS
    // Android gives the input to the newest recorder, which would cut off a listening parent.
    if (stream && (!isStalled || state.isMonitorUsingMicrophone)) return
    lastOpenMs = nowMs
    detector.reset()
    if (stream) stream.reopen()
    else stream = openMicrophoneStream(dependencies, handleSamples)
  }

  function updateCapture() {
    const state = store.getState()
    const nowMs = clock.getMonotonicMs()
    updateStream(state, nowMs)
    if (['off', 'unavailable', 'paused'].includes(state.device.cryDetection)) ownedSinceMs = nowMs
    const cryDetection = getCryDetectionStatus(state, {
      silenceMs: nowMs - lastSignalMs,
      ownershipMs: nowMs - ownedSinceMs,
    })
    if (cryDetection !== state.device.cryDetection) {
      store.setState({ device: { ...state.device, cryDetection } })
    }
  }

  const unsubscribe = store.subscribe((state, previous) => {
    const sensitivity = selectSensitivity(state)
    if (sensitivity !== selectSensitivity(previous)) detector = createCryDetector({ sensitivity })
    updateCapture()
  })
  const stopHeartbeat = startHeartbeat(hubSocket, clock, updateCapture)
  hubSocket.socket.on('connect', reportRecentDetection)
  updateCapture()

  return () => {
    unsubscribe()
    stopHeartbeat()
    hubSocket.socket.off('connect', reportRecentDetection)
    stream?.close()
  }
}
