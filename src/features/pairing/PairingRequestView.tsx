import { Button } from '@/components/ui/button'
import { FieldMessage } from '@/components/ui/field-message'
import { FormScreen } from '@/components/ui/form-screen'

import { PairingStep } from './PairingStep'

type PairingRequestViewProps = {
  claimantName: string
  nurseryName: string
  /** The answer that is on its way to the server. */
  pendingAnswer: 'approve' | 'decline' | null
  error: string | null
  onAnswer: (isApproved: boolean) => void
}

export function PairingRequestView({
  claimantName,
  nurseryName,
  pendingAnswer,
  error,
  onAnswer,
}: PairingRequestViewProps) {
  return (
    <FormScreen
      actions={
        <>
          <FieldMessage error={error} />
          <Button
            label="Pair"
            isDisabled={pendingAnswer === 'decline'}
            isPending={pendingAnswer === 'approve'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label="Don’t pair"
            variant="secondary"
            isDisabled={pendingAnswer === 'approve'}
            isPending={pendingAnswer === 'decline'}
            onPress={() => onAnswer(false)}
          />
        </>
      }
    >
      <PairingStep
        title={`Pair with “${nurseryName}”?`}
        message={`“${claimantName}” entered this Hub’s code from another network. Pair only if that was you or someone you trust.`}
      />
    </FormScreen>
  )
}
