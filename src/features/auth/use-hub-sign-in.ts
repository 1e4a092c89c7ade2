import { useMutation } from '@tanstack/react-query'

import { getErrorMessage } from '@/api/error-messages'
import { useServices } from '@/services/services-context'
import { signInAsHub } from '@/stores/session-store'

type HubSignIn = { isPending: boolean; error: string | null; signIn: () => void }

export function useHubSignIn(): HubSignIn {
  const { deviceKind } = useServices()
  const { isPending, error, mutate } = useMutation({ mutationFn: () => signInAsHub(deviceKind) })

  return {
    isPending,
    error: error && getErrorMessage(error),
    signIn: () => mutate(),
  }
}
