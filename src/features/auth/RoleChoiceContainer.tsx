import { chooseRemoteRole, endSession, useSessionStore } from '@/stores/session-store'

import { RoleChoiceView } from './RoleChoiceView'
import { useHubSignIn } from './use-hub-sign-in'

export function RoleChoiceContainer() {
  const session = useSessionStore((state) => state.session)
  const hubSignIn = useHubSignIn()

  if (session?.kind !== 'user') return null
  return (
    <RoleChoiceView
      email={session.user.email}
      isHubPending={hubSignIn.isPending}
      error={hubSignIn.error}
      onUseAsRemote={chooseRemoteRole}
      onUseAsHub={hubSignIn.signIn}
      onSignOut={endSession}
    />
  )
}
