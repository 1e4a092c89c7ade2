import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import {
  getAccountQueryKey,
  listNurseriesQueryKey,
  listSoundsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen'
import { useServices } from '@/services/services-context'
import { clearSession, useSessionStore } from '@/stores/session-store'

import { openRemoteConnection } from './open-remote-connection'

/** Keeps the signed-in user's socket open while the calling layout is mounted. */
export function useRemoteConnection(): void {
  const { apiUrl } = useServices()
  const queryClient = useQueryClient()
  const token = useSessionStore(({ session }) => (session?.kind === 'user' ? session.token : null))

  useEffect(() => {
    if (!token) return
    return openRemoteConnection({
      apiUrl,
      token,
      onSessionRefused: clearSession,
      onNurseriesChanged: () => {
        void queryClient.invalidateQueries({ queryKey: listNurseriesQueryKey() })
        // A change of the user's plan is announced as a change of the user's Nurseries.
        void queryClient.invalidateQueries({ queryKey: getAccountQueryKey() })
        void queryClient.invalidateQueries({ queryKey: listSoundsQueryKey() })
        void queryClient.invalidateQueries({ queryKey: [{ _id: 'listMembers' }] })
        void queryClient.invalidateQueries({ queryKey: [{ _id: 'listInvites' }] })
      },
    })
  }, [apiUrl, queryClient, token])
}
