import Lock from 'lucide-react-native/icons/lock'
import LogOut from 'lucide-react-native/icons/log-out'

import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { EmptyState } from '@/components/ui/states'

type CaregiverViewProps = { nurseryName: string; isLeaving: boolean; onLeave: () => void }

/** Members, as a caregiver sees it. */
export function CaregiverView({ nurseryName, isLeaving, onLeave }: CaregiverViewProps) {
  return (
    <Screen
      hasHeader
      footer={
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
        icon={Lock}
        title="The owner invites people"
        message={`You’re a caregiver in ${nurseryName}. To add or remove someone, ask the Nursery’s owner.`}
      />
    </Screen>
  )
}
