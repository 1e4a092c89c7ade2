import { startHeartbeat } from '@/hub/heartbeat'
import type { HubExtension } from '@/hub/hub-runtime'
import {
  advanceStreak,
  decideOnCry,
  getAutoSootheStatus,
  isAutoSootheActive,
  NO_SOOTHE_STREAK,
} from '@/playback/auto-soothe'

/** Starts the Quick Timer when cry detection hears crying, and reports what it would do next. */
export const runAutoSoothe: HubExtension = ({ store, hubSocket, dispatch }, { clock }) => {
  function handleCry() {
    const { config, playback, sootheStreak } = store.getState()
    if (!isAutoSootheActive(config)) return
    const { streak, shouldStart } = decideOnCry(sootheStreak, playback, clock.getNow())
    if (streak.tryCount > 0) store.setState({ sootheStreak: streak })
    if (shouldStart) dispatch({ type: 'startSoothing' })
  }

  function updateStatus() {
    const { config, device, playback, sootheStreak } = store.getState()
    const nowMs = clock.getNow()
    const isActive = isAutoSootheActive(config)
    const streak = isActive ? advanceStreak(sootheStreak, playback, nowMs) : NO_SOOTHE_STREAK
    const autoSoothe = isActive ? getAutoSootheStatus(streak, playback, nowMs) : 'off'
    if (streak !== sootheStreak) store.setState({ sootheStreak: streak })
    if (autoSoothe !== device.autoSoothe) store.setState({ device: { ...device, autoSoothe } })
  }

  const unsubscribe = store.subscribe((state, previous) => {
    const hasNewDetection = state.cryDetectionCount !== previous.cryDetectionCount
    if (hasNewDetection) handleCry()
    if (
      hasNewDetection ||
      state.playback !== previous.playback ||
      state.config !== previous.config
    ) {
      updateStatus()
    }
  })
  const stopHeartbeat = startHeartbeat(hubSocket, clock, updateStatus)
  updateStatus()

  return () => {
    unsubscribe()
    stopHeartbeat()
  }
}
