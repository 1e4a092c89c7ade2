import { millisecondsInMinute } from 'date-fns/constants'
import { randomUUID } from 'expo-crypto'

import { isErrorResponse } from '@/api/api-error'
import { startHeartbeat } from '@/hub/heartbeat'
import type { HubDependencies } from '@/hub/hub-dependencies'
import type { HubExtension, HubRuntime } from '@/hub/hub-runtime'
import { isPlaybackActive } from '@/playback/playback-state'

import {
  createInsightLog,
  type InsightEvent,
  type InsightLog,
  loadInsightLog,
  saveInsightLog,
} from './insight-log'

const MAX_PENDING_EVENT_COUNT = 3000
const BATCH_SIZE = 25
const MAX_TITLE_LENGTH = 100
const UPLOAD_TIMEOUT_MS = 8000
const CHECKPOINT_INTERVAL_MS = millisecondsInMinute
/** The server's limit on cry alerts. */
const CRY_ALERT_INTERVAL_MS = 2 * millisecondsInMinute

/** Records play periods and cry alerts, online or offline, and uploads them until they are acked. */
export const recordInsights: HubExtension = (runtime, dependencies) => {
  let isStopped = false
  let stopRecorder: (() => void) | undefined
  void loadInsightLog(dependencies).then((log) => {
    if (!isStopped) stopRecorder = startRecorder(runtime, dependencies, log)
  })
  return () => {
    isStopped = true
    stopRecorder?.()
  }
}

function startRecorder(
  { store, hubSocket }: HubRuntime,
  dependencies: HubDependencies,
  storedLog: InsightLog,
): () => void {
  const { clock, reportError } = dependencies
  const { getServerNow } = hubSocket.clock
  let log = storedLog
  let lastSentAlertMs = -Infinity
  let lastRecordedAlertMs = -Infinity
  let isUploading = false

  function updateLog(changes: Partial<InsightLog>) {
    log = { ...log, ...changes }
    saveInsightLog(dependencies, log)
  }

  function recordEvent(event: InsightEvent, changes: Partial<InsightLog> = {}) {
    const pendingEvents = [...log.pendingEvents, event].slice(-MAX_PENDING_EVENT_COUNT)
    updateLog({ ...changes, pendingEvents })
    void uploadEvents()
  }

  const createStamp = (atMs: number) => ({ id: randomUUID(), at: new Date(atMs).toISOString() })

  function closePeriod(atMs: number) {
    if (!log.openPeriod) return
    const { startId } = log.openPeriod
    recordEvent({ ...createStamp(atMs), type: 'playStop', startId }, { openPeriod: null })
  }

  function synchronizeNursery() {
    const { config } = store.getState()
    const nurseryId = (config?.insightsEnabled && config.nursery?.id) || null
    if (nurseryId !== log.nurseryId) updateLog(createInsightLog(nurseryId))
  }

  function synchronizePlayback() {
    const { playback } = store.getState()
    const isAudible = isPlaybackActive(playback) && !playback.isInterrupted
    const soundId = log.nurseryId !== null && isAudible ? playback.soundId : undefined
    if (soundId === log.openPeriod?.soundId) return
    const nowMs = getServerNow()
    closePeriod(nowMs)
    if (soundId === undefined) return
    const stamp = createStamp(nowMs)
    const soundTitle = [...playback.soundTitle].slice(0, MAX_TITLE_LENGTH).join('')
    recordEvent(
      { ...stamp, type: 'playStart', soundId, soundTitle },
      { openPeriod: { startId: stamp.id, soundId, lastSeenAt: nowMs } },
    )
  }

  function recordCryAlert() {
    const { config, connection } = store.getState()
    if (log.nurseryId === null || !config?.cryAlertsEnabled) return
    const nowMs = clock.getMonotonicMs()
    const wasHubOffline = connection !== 'online'
    // A missed alert does not count towards the server's limit, so it delays no sent one.
    const previousAlertMs = wasHubOffline ? lastRecordedAlertMs : lastSentAlertMs
    if (nowMs - previousAlertMs < CRY_ALERT_INTERVAL_MS) return
    lastRecordedAlertMs = nowMs
    if (!wasHubOffline) lastSentAlertMs = nowMs
    recordEvent({ ...createStamp(getServerNow()), type: 'cryAlert', wasHubOffline })
  }

  /** A failed upload is repeated with the next heartbeat, and the server ignores repeated ids. */
  async function uploadEvents() {
    const { nurseryId } = log
    const events = log.pendingEvents.slice(0, BATCH_SIZE)
    if (isUploading || !nurseryId || events.length === 0 || !hubSocket.socket.connected) return
    isUploading = true
    const reply: unknown = await hubSocket.socket
      .timeout(UPLOAD_TIMEOUT_MS)
      .emitWithAck('insights:upload', { nurseryId, events })
      .catch((error: Error) => error)
    isUploading = false
    const isInvalid = isErrorResponse(reply) && reply.code === 'invalidRequest'
    if (reply && !isInvalid) return
    // An invalid batch can never succeed, and would block every later event.
    if (isInvalid) reportError(new Error(`The server refused insights:upload: ${reply.message}`))
    updateLog({ pendingEvents: log.pendingEvents.filter((event) => !events.includes(event)) })
    await uploadEvents()
  }

  function handleHeartbeat() {
    const { openPeriod } = log
    if (openPeriod && getServerNow() - openPeriod.lastSeenAt >= CHECKPOINT_INTERVAL_MS) {
      updateLog({ openPeriod: { ...openPeriod, lastSeenAt: getServerNow() } })
    }
    void uploadEvents()
  }

  synchronizeNursery()
  if (log.openPeriod) closePeriod(log.openPeriod.lastSeenAt)
  synchronizePlayback()

  const unsubscribe = store.subscribe((state, previous) => {
    synchronizeNursery()
    synchronizePlayback()
    if (state.cryDetectionCount !== previous.cryDetectionCount) recordCryAlert()
    if (state.connection !== previous.connection) void uploadEvents()
  })
  const stopHeartbeat = startHeartbeat(hubSocket, clock, handleHeartbeat)

  return () => {
    unsubscribe()
    stopHeartbeat()
  }
}
