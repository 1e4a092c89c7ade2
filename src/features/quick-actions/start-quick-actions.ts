import type { QueryClient } from '@tanstack/react-query'

import { createExtensionSession } from '@/api/generated/sdk.gen'
import type { AndroidHost, AppleHost } from '@/services/quick-action-host'
import type { Services } from '@/services/services'
import { useLiveNurseryStore } from '@/stores/live-nursery-store'
import { useSessionStore } from '@/stores/session-store'
import { useSettingsStore } from '@/stores/settings-store'
import { restoreStore } from '@/stores/store-persistence'

import { createAndroidSurfaces } from './android-surfaces'
import { createAppleSettings } from './apple-settings'
import { saveServerTime, useQuickActionStore } from './quick-action-store'
import { createButtons } from './surface-content'
import { getSurfaceSettings, type SurfaceSettings } from './surface-settings'

type Surfaces = {
  applySettings: (settings: SurfaceSettings | null) => Promise<unknown>
  reloadState: () => Promise<void>
}

/**
 * Synchronizes the surfaces outside the app once `restoration` resolves. It runs outside React,
 * because Android starts the bundle without a screen. Resolves to a function that stops it.
 * `onAction` is called for each button pressed on an Android surface, and not for a refresh.
 */
export async function startQuickActions(
  { quickActionHost: host, secureStorage, apiUrl, reportError }: Services,
  queryClient: QueryClient,
  restoration: Promise<unknown>,
  onAction: () => void,
): Promise<() => void> {
  const ready = Promise.all([
    restoration,
    restoreStore(useQuickActionStore, secureStorage, reportError),
  ])
  const surfaces =
    host.platform === 'apple'
      ? connectApple(host, apiUrl)
      : connectAndroid(host, queryClient, ready, onAction)
  await ready

  const updateCredential = createCredentialUpdater()
  let appliedSettingsKey: string | undefined
  let appliedStateKey = getStateKey()

  function synchronizeSettings(): void {
    void updateCredential()
    const settings = getSurfaceSettings(queryClient)
    const [settingsKey, stateKey] = [JSON.stringify(settings), getStateKey()]
    const hasNewSettings = settingsKey !== appliedSettingsKey
    const hasNewState = stateKey !== appliedStateKey
    appliedSettingsKey = settingsKey
    appliedStateKey = stateKey
    if (hasNewSettings) surfaces.applySettings(settings).catch(reportError)
    else if (hasNewState && settings) surfaces.reloadState().catch(reportError)
  }

  const stores = [useSessionStore, useSettingsStore, useQuickActionStore, useLiveNurseryStore]
  const unsubscribers = [
    ...stores.map((store) => store.subscribe(synchronizeSettings)),
    queryClient.getQueryCache().subscribe(synchronizeSettings),
  ]
  synchronizeSettings()
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe())
}

function connectApple(host: AppleHost, apiUrl: string): Surfaces {
  return {
    applySettings(settings) {
      const server = { apiUrl, clockOffsetMs: useQuickActionStore.getState().clockOffsetMs }
      return host.shareSettings(
        settings && { token: settings.token, settings: createAppleSettings(settings, server) },
      )
    },
    reloadState: host.reloadWidgets,
  }
}

function connectAndroid(
  host: AndroidHost,
  queryClient: QueryClient,
  ready: Promise<unknown>,
  onAction: () => void,
): Surfaces {
  const surfaces = createAndroidSurfaces(host, () => getSurfaceSettings(queryClient))
  host.registerHandler(async (request) => {
    if (request.action !== 'refresh') onAction()
    await ready
    await surfaces.handleRequest(request)
  })
  return {
    applySettings(settings) {
      const shortcuts = settings?.defaultNurseryId
        ? createButtons(['startQuickTimer', 'play', 'pause', 'addTime'], settings.addStepMin)
        : []
      return Promise.all([host.setShortcuts(shortcuts), surfaces.refreshSurfaces()])
    },
    reloadState: surfaces.refreshSurfaces,
  }
}

/** Changes when something that a surface shows has changed, and not with volume or heartbeats. */
function getStateKey(): string {
  const nurseries = Object.values(useLiveNurseryStore.getState().nurseries)
  return JSON.stringify(
    nurseries.map(({ hub, playback }) => [
      hub?.online,
      hub?.isMuted,
      playback?.status,
      playback?.soundId,
      playback?.endsAt,
      playback?.remainingMs,
      playback?.isInterrupted,
    ]),
  )
}

/** The returned function fetches a missing extension token. After a failure, the next call retries. */
function createCredentialUpdater(): () => Promise<void> {
  let requestedParentToken: string | null = null

  return async function updateCredential() {
    const { session } = useSessionStore.getState()
    const parentToken = session?.kind === 'user' && session.role ? session.token : null
    const { credential } = useQuickActionStore.getState()
    if (credential) {
      if (credential.parentToken === parentToken) return
      useQuickActionStore.setState({ credential: null, chosenNurseryId: null })
    }
    if (!parentToken || parentToken === requestedParentToken) return

    requestedParentToken = parentToken
    const { data } = await createExtensionSession({ auth: parentToken })
    if (data && useSessionStore.getState().session?.token === parentToken) {
      saveServerTime(data.serverTime)
      useQuickActionStore.setState({ credential: { token: data.token, parentToken } })
    }
    if (requestedParentToken === parentToken) requestedParentToken = null
  }
}
