import { router } from 'expo-router'

import { useHubSignIn } from './use-hub-sign-in'
import { usePlatformSignIn } from './use-platform-sign-in'
import { WelcomeView } from './WelcomeView'

export function WelcomeContainer() {
  const hubSignIn = useHubSignIn()
  const platformSignIn = usePlatformSignIn()

  function signInAsHub() {
    platformSignIn.reset()
    hubSignIn.signIn()
  }

  return (
    <WelcomeView
      isHubPending={hubSignIn.isPending}
      isPlatformPending={platformSignIn.isPending}
      error={platformSignIn.error ?? hubSignIn.error}
      onContinueWithPlatform={platformSignIn.signIn}
      onContinueWithEmail={() => router.navigate('/sign-in/email')}
      onUseAsHub={signInAsHub}
    />
  )
}
