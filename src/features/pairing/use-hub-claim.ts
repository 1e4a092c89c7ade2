import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { getErrorCode } from '@/api/api-error'
import {
  claimHubMutation,
  getClaimOptions,
  listNurseriesQueryKey,
} from '@/api/generated/@tanstack/react-query.gen'
import type { ClaimRequest } from '@/api/generated/types.gen'

import { type AddHubErrors, getClaimErrors, getClaimStatusErrors } from './add-hub-model'

const POLL_INTERVAL_MS = 1000

type HubClaim = {
  phase: 'editing' | 'submitting' | 'awaitingConfirmation' | 'linked'
  errors: AddHubErrors
  /** The last check for the Hub's answer got no response. Checking goes on. */
  isOffline: boolean
  submit: (request: ClaimRequest) => void
  reset: () => void
}

/** Claims a Hub by its code and follows the claim until it is linked or has ended. */
export function useHubClaim(): HubClaim {
  const queryClient = useQueryClient()

  const claim = useMutation({
    // Safe to retry: the server answers a repeated claim with its result.
    ...claimHubMutation({ retry: 1 }),
    // A claim whose response was lost may have succeeded.
    onError: () => void queryClient.invalidateQueries({ queryKey: listNurseriesQueryKey() }),
  })

  const poll = useQuery({
    ...getClaimOptions({ path: { claimId: claim.data?.claimId ?? '' } }),
    enabled: claim.data?.status === 'awaitingConfirmation',
    gcTime: 0,
    refetchInterval: ({ state }) =>
      (state.data?.status ?? 'awaitingConfirmation') === 'awaitingConfirmation' && POLL_INTERVAL_MS,
  })

  const result = poll.data ?? claim.data
  const linkedNursery = result?.nursery

  useEffect(() => {
    if (linkedNursery) void queryClient.invalidateQueries({ queryKey: listNurseriesQueryKey() })
  }, [linkedNursery, queryClient])

  const error = claim.error ?? (getErrorCode(poll.error) === 'notFound' ? poll.error : null)

  function getPhase(): HubClaim['phase'] {
    if (claim.isPending) return 'submitting'
    if (error) return 'editing'
    if (result?.status === 'linked' || result?.status === 'awaitingConfirmation')
      return result.status
    return 'editing'
  }

  return {
    phase: getPhase(),
    errors: error ? getClaimErrors(error) : getClaimStatusErrors(result?.status),
    isOffline: poll.isError,
    submit: (body) => claim.mutate({ body }),
    reset: claim.reset,
  }
}
