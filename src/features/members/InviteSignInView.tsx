import { Illustration } from '@/components/artwork/illustration'
import { Button } from '@/components/ui/button'
import { FormScreen } from '@/components/ui/form-screen'
import { EmptyState } from '@/components/ui/states'

export function InviteSignInView({ onContinue }: { onContinue: () => void }) {
  return (
    <FormScreen hasHeader actions={<Button label="Continue" onPress={onContinue} />}>
      <EmptyState
        illustration={<Illustration soundId="paper-boats" />}
        title="Sign in to join"
        message="You’re invited to a Nursery. Sign in and choose Use as Remote. Your invite will be waiting."
      />
    </FormScreen>
  )
}
