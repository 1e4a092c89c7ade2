import CreditCard from 'lucide-react-native/icons/credit-card'
import ExternalLink from 'lucide-react-native/icons/external-link'
import House from 'lucide-react-native/icons/house'
import Sparkles from 'lucide-react-native/icons/sparkles'
import UserRound from 'lucide-react-native/icons/user-round'

import { Button } from '@/components/ui/button'
import { FormScreen } from '@/components/ui/form-screen'
import { ListButton } from '@/components/ui/list-button'
import { ListRow } from '@/components/ui/list-row'
import { ListSection } from '@/components/ui/list-section'

type DeleteAccountViewProps = {
  isDeleting: boolean
  onManageSubscription: () => void
  onDelete: () => void
}

export function DeleteAccountView({
  isDeleting,
  onManageSubscription,
  onDelete,
}: DeleteAccountViewProps) {
  return (
    <FormScreen
      hasHeader
      actions={
        <Button
          label="Delete my account"
          variant="danger"
          isPending={isDeleting}
          onPress={onDelete}
        />
      }
    >
      <ListSection>
        <ListRow
          title="Subscribed? Cancel first"
          subtitle="Deleting your account doesn’t stop Monthly. Only your app store can cancel it."
          icon={CreditCard}
        />
        <ListButton
          label="Manage subscription"
          role="link"
          icon={ExternalLink}
          onPress={onManageSubscription}
        />
      </ListSection>
      <ListSection
        title="Deleted right away, for good"
        footer="A sound that’s playing carries on until its timer ends or you pause it on the Hub."
      >
        <ListRow
          title="Your Nurseries"
          subtitle="With their routines and Insights. Their Hubs and caregivers lose access."
          icon={House}
        />
        <ListRow
          title="Your lullabies and credits"
          subtitle="Unused credits can’t be restored."
          icon={Sparkles}
        />
        <ListRow
          title="Your name and email"
          subtitle="You also leave the Nurseries you joined."
          icon={UserRound}
        />
      </ListSection>
    </FormScreen>
  )
}
