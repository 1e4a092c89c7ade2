import type { QueryClient } from '@tanstack/react-query'

import { client } from '@/api/generated/client.gen'
import { configureHttpClient } from '@/api/http-client'
import { persistQueryCache } from '@/api/query-client'
import type { Services } from '@/services/services'

import { setPendingInvite, usePendingInviteStore } from './pending-invite-store'
import { retryRevocations, useRevocationStore } from './revocation-store'
import { clearSession, type Session, useSessionStore } from './session-store'
import { useSettingsStore } from './settings-store'
import { restoreStore } from './store-persistence'

/** Points the generated client at the server, with the token of whichever session is current. */
export function connectHttpClient(apiUrl: string): void {
  configureHttpClient(client, {
    apiUrl,
    getToken: () => useSessionStore.getState().session?.token,
    onSessionRefused() {
      // The Hub runtime ends a refused Hub session itself, once no sound is playing.
      if (useSessionStore.getState().session?.kind === 'user') clearSession()
    },
  })
}

/**
 * Restores the session, the settings and the last fetched lists, with no network. Resolves to a
 * function that stops storing the lists and retrying sign-outs.
 */
export async function restoreAppState(
  { apiUrl, reportError, secureStorage, storage }: Services,
  queryClient: QueryClient,
): Promise<() => void> {
  connectHttpClient(apiUrl)
  await Promise.all([
    restoreStore(useSessionStore, secureStorage, reportError),
    restoreStore(usePendingInviteStore, secureStorage, reportError),
    restoreStore(useRevocationStore, secureStorage, reportError),
    restoreStore(useSettingsStore, storage, reportError),
  ])

  const ownerId = getOwnerId(useSessionStore.getState().session)
  let persistence = persistQueryCache(queryClient, storage, ownerId)
  await persistence.restored

  const unsubscribe = useSessionStore.subscribe(({ session }, previous) => {
    if (getOwnerId(session) === getOwnerId(previous.session)) return
    if (session?.kind !== 'user') setPendingInvite(null)
    useSettingsStore.setState({ quickRoutineIds: {} })
    // Cleared while still subscribed, so that the empty cache overwrites the stored one.
    queryClient.clear()
    persistence.stop()
    persistence = persistQueryCache(queryClient, storage, getOwnerId(session))
  })

  const stopRevocations = retryRevocations()

  return () => {
    stopRevocations()
    unsubscribe()
    persistence.stop()
  }
}

function getOwnerId(session: Session | null): string | null {
  if (!session) return null
  return session.kind === 'user' ? session.user.id : session.hubId
}
