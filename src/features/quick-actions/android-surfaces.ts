import { millisecondsInMinute } from 'date-fns/constants'

import { getErrorCode } from '@/api/api-error'
import { ERROR_MESSAGES, getErrorMessage } from '@/api/error-messages'
import type { NurseryState } from '@/api/generated/types.gen'
import { clamp } from '@/lib/clamp'
import { isRefusal } from '@/remote/post-command'
import type {
  AndroidHost,
  QuickAction,
  SurfaceContent,
  SurfaceRequest,
} from '@/services/quick-action-host'

import {
  type ContentContext,
  createStatusContent,
  createUnknownContent,
  getResponseStatus,
  NO_NURSERY_CONTENT,
  replaceStatus,
  SIGNED_OUT_CONTENT,
} from './surface-content'
import { fetchState, sendAction, type SurfaceTarget } from './surface-requests'
import type { SurfaceSettings } from './surface-settings'

/** An older tap leaves too little of its 5 s for a command. QuickActionTask.kt has the same value. */
const MAX_TAP_AGE_MS = 3000
const FAILURE_DURATION_MS = millisecondsInMinute
const REFRESH_INTERVAL_MS = 15 * millisecondsInMinute
const MIN_REFRESH_DELAY_MS = 5000

type Snapshot = { content: SurfaceContent; endsAtMs?: number | null }

export type AndroidSurfaces = {
  refreshSurfaces: () => Promise<void>
  handleRequest: (request: SurfaceRequest) => Promise<void>
}

/** Drives the widget, the notification and the launcher shortcuts, with or without a screen. */
export function createAndroidSurfaces(
  host: AndroidHost,
  getSettings: () => SurfaceSettings | null,
): AndroidSurfaces {
  let failure: { message: string; expiresAtMs: number } | null = null
  let shownContent: SurfaceContent | null = null
  /** Lets the latest request win over an earlier one that answers after it. */
  let requestCount = 0

  function findTarget(): SurfaceTarget | null {
    const settings = getSettings()
    const nursery = settings?.nurseries.find(({ id }) => id === settings.defaultNurseryId)
    return settings && nursery ? { settings, nursery } : null
  }

  const getEmptyContent = () => (getSettings() ? NO_NURSERY_CONTENT : SIGNED_OUT_CONTENT)

  async function isAnySurfaceShown(): Promise<boolean> {
    return getSettings()?.isNotificationEnabled || host.hasWidget()
  }

  async function showSnapshot({ content, endsAtMs }: Snapshot): Promise<void> {
    const hasButtons = content.buttons.length > 0
    const recentFailure = hasButtons && failure && Date.now() < failure.expiresAtMs ? failure : null
    const shown = recentFailure ? replaceStatus(content, recentFailure.message, 'danger') : content
    const changeAtMs = Math.min(endsAtMs ?? Infinity, recentFailure?.expiresAtMs ?? Infinity)
    const delayMs = clamp(changeAtMs - Date.now(), MIN_REFRESH_DELAY_MS, REFRESH_INTERVAL_MS)
    shownContent = content
    await Promise.all([
      host.showWidget(shown),
      host.showNotification(getSettings()?.isNotificationEnabled && findTarget() ? shown : null),
    ])
    await host.scheduleRefresh(findTarget() && (await isAnySurfaceShown()) ? delayMs : null)
  }

  async function refreshSurfaces(): Promise<void> {
    const requestNumber = ++requestCount
    const target = (await isAnySurfaceShown()) ? findTarget() : null
    const snapshot = target
      ? await fetchState(target).then(
          (state) => describeState(state, target),
          (error: unknown) => describeError(error, target),
        )
      : { content: getEmptyContent() }
    if (requestNumber === requestCount) await showSnapshot(snapshot)
  }

  async function performAction(action: QuickAction, request: SurfaceRequest): Promise<void> {
    const showToast = (message: string) => request.isShortcut && host.showToast(message)
    const target = findTarget()
    if (!target) {
      showToast(getEmptyContent().status)
      return refreshSurfaces()
    }

    const pendingContent = shownContent?.buttons.length
      ? shownContent
      : createUnknownContent('', createContext(target))

    async function showFailure(message: string, snapshot: Snapshot): Promise<void> {
      failure = { message, expiresAtMs: Date.now() + FAILURE_DURATION_MS }
      showToast(message)
      if (findTarget()) await showSnapshot(snapshot)
      await refreshSurfaces()
    }

    const tapAgeMs = Date.now() - request.requestedAtMs
    if (tapAgeMs >= MAX_TAP_AGE_MS) {
      return showFailure('Tiptoe was slow to start. Try again.', { content: pendingContent })
    }

    failure = null
    const requestNumber = ++requestCount
    const [result] = await Promise.allSettled([
      sendAction(action, target, tapAgeMs),
      showSnapshot({ content: replaceStatus(pendingContent, 'Sending…', 'secondaryText') }),
    ])
    if (result.status === 'rejected') {
      const error: unknown = result.reason
      const message = isRefusal(error) ? getErrorMessage(error) : ERROR_MESSAGES.hubUnreachable
      return showFailure(message, describeError(error, target))
    }
    const snapshot = describeState(result.value, target)
    showToast(`${snapshot.content.headline} · ${snapshot.content.status}`)
    await (requestNumber === requestCount ? showSnapshot(snapshot) : refreshSurfaces())
  }

  return {
    refreshSurfaces,
    handleRequest: (request) =>
      request.action === 'refresh' ? refreshSurfaces() : performAction(request.action, request),
  }
}

function createContext({ settings, nursery }: SurfaceTarget): ContentContext {
  return { title: nursery.name, addStepMin: settings.addStepMin, nowMs: Date.now() }
}

function describeState(state: NurseryState, target: SurfaceTarget): Snapshot {
  const context = createContext(target)
  const status = getResponseStatus(state, context.nowMs)
  const isTimerRunning = status.reachability === 'online' && status.isPlaying
  return {
    content: createStatusContent(status, context),
    endsAtMs: isTimerRunning ? status.endsAtMs : null,
  }
}

function describeError(error: unknown, target: SurfaceTarget): Snapshot {
  const code = getErrorCode(error)
  if (code === 'unauthenticated') return { content: SIGNED_OUT_CONTENT }
  if (code === 'nurseryNotFound') return { content: NO_NURSERY_CONTENT }
  const reason = isRefusal(error) ? getErrorMessage(error) : 'No connection'
  return { content: createUnknownContent(reason, createContext(target)) }
}
