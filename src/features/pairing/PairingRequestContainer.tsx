import { useMutation } from '@tanstack/react-query'

import { getErrorCode } from '@/api/api-error'
import { getErrorMessage } from '@/api/error-messages'
import { decideClaimMutation } from '@/api/generated/@tanstack/react-query.gen'
import type { PairRequestEvent } from '@/api/generated/types.gen'
import { showToast } from '@/lib/toast'

import { PairingRequestView } from './PairingRequestView'

type PairingRequestContainerProps = {
  request: PairRequestEvent
  /** The request ended without a pairing. */
  onClosed: () => void
}

export function PairingRequestContainer({ request, onClosed }: PairingRequestContainerProps) {
  const decision = useMutation(decideClaimMutation())

  function handleAnswer(isApproved: boolean) {
    decision.mutate(
      { path: { claimId: request.claimId }, body: { isApproved } },
      {
        onSuccess() {
          if (!isApproved) onClosed()
        },
        onError(error) {
          if (getErrorCode(error) === null) return
          showToast(getErrorMessage(error), 'danger')
          onClosed()
        },
      },
    )
  }

  // An approval stays pending until the Hub's new configuration replaces this screen.
  const isAnswered = decision.isPending || decision.isSuccess
  const answer = decision.variables?.body.isApproved ? 'approve' : 'decline'

  return (
    <PairingRequestView
      claimantName={request.claimantName}
      nurseryName={request.nurseryName}
      pendingAnswer={isAnswered ? answer : null}
      error={decision.error && getErrorMessage(decision.error)}
      onAnswer={handleAnswer}
    />
  )
}
