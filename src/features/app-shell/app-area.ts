import { type Session, useSessionStore } from '@/stores/session-store'

/** The group of screens that a session may open. */
export type AppArea = 'signIn' | 'roleChoice' | 'remote' | 'hub'

export const FIRST_ROUTE_NAMES = {
  signIn: 'welcome',
  roleChoice: 'role',
  remote: 'nurseries',
  hub: 'hub',
} as const satisfies Record<AppArea, string>

function getAppArea(session: Session | null): AppArea {
  if (!session) return 'signIn'
  if (session.kind === 'hub') return 'hub'
  return session.role ?? 'roleChoice'
}

export function useAppArea(): AppArea {
  return useSessionStore(({ session }) => getAppArea(session))
}
