import LogOut from 'lucide-react-native/icons/log-out'

import { Illustration } from '@/components/artwork/illustration'
import { Button } from '@/components/ui/button'
import { FormScreen } from '@/components/ui/form-screen'
import { EmptyState } from '@/components/ui/states'

type CaregiverViewProps = { nurseryName: string; isLeaving: boolean; onLeave: () => void }

/** Members, as a caregiver sees it. */
export function CaregiverView({ nurseryName, isLeaving, onLeave }: CaregiverViewProps) {
  return (
    <FormScreen
      hasHeader
      actions={
        <Button
          label="Leave Nursery"
          icon={LogOut}
          variant="danger"
          isPending={isLeaving}
          onPress={onLeave}
        />
      }
    >
      <EmptyState
        illustration={<Illustration soundId="paper-boats" />}
        title="You’re a caregiver"
        message={`You control the sound and the monitor in ${nurseryName}. To add or remove someone, ask the Nursery’s owner.`}
      />
    </FormScreen>
  )
}
