import { useMutation } from '@tanstack/react-query'

import { getErrorMessage } from '@/api/error-messages'
import { signInDeviceMutation } from '@/api/generated/@tanstack/react-query.gen'
import { useServices } from '@/services/services-context'
import { startHubSession } from '@/stores/session-store'

type HubSignIn = { isPending: boolean; error: string | null; signIn: () => void }

export function useHubSignIn(): HubSignIn {
  const { deviceKind } = useServices()
  const { isPending, error, mutate } = useMutation({
    // Safe to retry: a device identity whose response was lost is never paired.
    ...signInDeviceMutation({ retry: 1 }),
    onSuccess: startHubSession,
  })

  return {
    isPending,
    error: error && getErrorMessage(error),
    signIn: () => mutate({ body: { platform: deviceKind } }),
  }
}
