import { router } from 'expo-router'

import { useHubSignIn } from './use-hub-sign-in'
import { WelcomeView } from './WelcomeView'

export function WelcomeContainer() {
  const hubSignIn = useHubSignIn()

  return (
    <WelcomeView
      isHubPending={hubSignIn.isPending}
      error={hubSignIn.error}
      onContinueWithEmail={() => router.navigate('/sign-in/email')}
      onUseAsHub={hubSignIn.signIn}
    />
  )
}
