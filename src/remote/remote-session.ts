import type { QueryClient } from '@tanstack/react-query'

import type * as sdk from '@/api/generated/sdk.gen'
import type { Services } from '@/services/services'
import { clearSession, type Session, useSessionStore } from '@/stores/session-store'

import { openRemoteConnection, type RemoteSocket } from './open-remote-connection'

/** The lists that `nursery:changed` makes out of date. It also announces a change of plan. */
const NURSERY_OPERATIONS: (keyof typeof sdk)[] = [
  'getAccount',
  'listInvites',
  'listMembers',
  'listNurseries',
  'listRoutines',
  'listSounds',
]

/** Behaviour that a feature adds for as long as a Remote is signed in. Returns its stop function. */
export type RemoteExtension = (
  connection: RemoteSocket,
  services: Services,
  queryClient: QueryClient,
) => () => void

function getRemoteToken(session: Session | null): string | null {
  return session?.kind === 'user' && session.role === 'remote' ? session.token : null
}

/**
 * Keeps a signed-in Remote's socket open. It runs outside React, because Android delivers alerts
 * with no activity, and therefore with nothing mounted.
 */
export function watchRemoteSession(
  services: Services,
  queryClient: QueryClient,
  extensions: readonly RemoteExtension[],
): () => void {
  let stopSession: (() => void) | null = null

  function startSession(token: string) {
    const connection = openRemoteConnection({
      apiUrl: services.apiUrl,
      token,
      onSessionRefused: clearSession,
      onNurseriesChanged() {
        for (const _id of NURSERY_OPERATIONS) {
          void queryClient.invalidateQueries({ queryKey: [{ _id }] })
        }
      },
    })
    const stopExtensions = extensions.map((start) => start(connection, services, queryClient))
    return () => {
      stopExtensions.forEach((stopExtension) => stopExtension())
      connection.close()
    }
  }

  function switchSession(token: string | null) {
    stopSession?.()
    stopSession = token === null ? null : startSession(token)
  }

  switchSession(getRemoteToken(useSessionStore.getState().session))
  const unsubscribe = useSessionStore.subscribe(({ session }, previous) => {
    const token = getRemoteToken(session)
    if (token !== getRemoteToken(previous.session)) switchSession(token)
  })

  return () => {
    unsubscribe()
    switchSession(null)
  }
}
