import { useMutation } from '@tanstack/react-query'

import { ApiError } from '@/api/api-error'
import { ERROR_MESSAGES, getErrorMessage } from '@/api/error-messages'
import { createSignInNonce, signInWithPlatform } from '@/api/generated/sdk.gen'
import type { PlatformSignIn } from '@/services/platform-sign-in'
import { useServices } from '@/services/services-context'
import { startUserSession } from '@/stores/session-store'

type PlatformSignInState = {
  isPending: boolean
  error: string | null
  signIn: () => void
  reset: () => void
}

export function usePlatformSignIn(): PlatformSignInState {
  const { platformSignIn } = useServices()
  const { isPending, error, mutate, reset } = useMutation({ mutationFn: exchangeCredential })

  return {
    isPending,
    error:
      error && (error instanceof ApiError ? getErrorMessage(error) : ERROR_MESSAGES.idTokenInvalid),
    signIn: () => platformSignIn && mutate(platformSignIn),
    reset,
  }
}

async function exchangeCredential({ provider, requestCredential }: PlatformSignIn): Promise<void> {
  const { data } = await createSignInNonce({ retry: 1, throwOnError: true })
  const credential = await requestCredential(data.nonce)
  if (!credential) return
  const { data: session } = await signInWithPlatform({
    body: { provider, ...credential },
    throwOnError: true,
  })
  startUserSession(session)
}
