import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import { signInDevice } from '@/api/generated/sdk.gen'
import type { HubPlatform, HubSession, UserSession } from '@/api/generated/types.gen'

import { revokeToken } from './revocation-store'
import { createPersistOptions } from './store-persistence'

export type Session =
  /** `role` is null until the user has chosen one. Choosing Hub replaces the session. */
  (UserSession & { kind: 'user'; role: 'remote' | null }) | (HubSession & { kind: 'hub' })

type SessionState = {
  /** Null while signed out. */
  session: Session | null
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ session: null }), createPersistOptions('session', 1)),
)

export function startUserSession({ token, user }: UserSession): void {
  useSessionStore.setState({ session: { kind: 'user', token, user, role: null } })
}

export function chooseRemoteRole(): void {
  useSessionStore.setState(({ session }) => ({
    session: session?.kind === 'user' ? { ...session, role: 'remote' } : session,
  }))
}

/** Replaces any personal session: a Hub is left unattended, so it keeps no user's token. */
export function startHubSession({ token, hubId }: HubSession): void {
  revokeCurrentToken()
  useSessionStore.setState({ session: { kind: 'hub', token, hubId } })
}

export async function signInAsHub(platform: HubPlatform): Promise<void> {
  // Safe to retry: a device identity whose response was lost is never paired.
  const { data } = await signInDevice({ body: { platform }, retry: 1, throwOnError: true })
  startHubSession(data)
}

/** Forgets a session that the server has already ended. */
export function clearSession(): void {
  useSessionStore.setState({ session: null })
}

/** Signs out at once, online or not, and revokes the token as soon as the server is reachable. */
export function endSession(): void {
  revokeCurrentToken()
  clearSession()
}

function revokeCurrentToken(): void {
  const { session } = useSessionStore.getState()
  if (session) revokeToken(session.token)
}
