import { AppState } from 'react-native'
import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import { getErrorCode } from '@/api/api-error'
import { signOut } from '@/api/generated/sdk.gen'

import { createPersistOptions } from './store-persistence'

const RETRY_INTERVAL_MS = 60_000

/** The tokens of sessions that were left on this device and that the server has yet to end. */
export const useRevocationStore = create<{ tokens: string[] }>()(
  persist((): { tokens: string[] } => ({ tokens: [] }), createPersistOptions('revocations', 1)),
)

/** Ends the session of `token`, and with it its extension token and its alerts. */
export function revokeToken(token: string): void {
  useRevocationStore.setState(({ tokens }) => ({ tokens: [...tokens, token] }))
  void requestRevocation(token)
}

/** Repeats unconfirmed revocations now, periodically and on return to the app, until stopped. */
export function retryRevocations(): () => void {
  const requestAll = () => useRevocationStore.getState().tokens.forEach(requestRevocation)
  const interval = setInterval(requestAll, RETRY_INTERVAL_MS)
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') requestAll()
  })
  requestAll()
  return () => {
    clearInterval(interval)
    subscription.remove()
  }
}

async function requestRevocation(token: string): Promise<void> {
  const { error } = await signOut({ auth: token, retry: 1 })
  if (error && getErrorCode(error) !== 'unauthenticated') return
  useRevocationStore.setState(({ tokens }) => ({
    tokens: tokens.filter((pendingToken) => pendingToken !== token),
  }))
}
