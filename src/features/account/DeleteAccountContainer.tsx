import { deleteAccount } from '@/api/generated/sdk.gen'
import { showToast } from '@/lib/toast'
import { openUrl } from '@/remote/open-url'
import { useConfirmedAction } from '@/remote/use-confirmed-action'
import { useServices } from '@/services/services-context'
import { clearSession } from '@/stores/session-store'

import { DeleteAccountView } from './DeleteAccountView'

export function DeleteAccountContainer() {
  const { billing } = useServices()
  const { pendingId, confirmAndRun } = useConfirmedAction()

  function handleManageSubscription() {
    openUrl(billing.subscriptionsUrl, 'Open your app store and look under Subscriptions.')
  }

  function handleDelete() {
    void confirmAndRun({
      id: 'delete',
      confirmation: {
        title: 'Delete your account for good?',
        message: 'Your Nurseries, lullabies and credits can’t be brought back.',
        confirmLabel: 'Delete',
      },
      async run() {
        await deleteAccount({ throwOnError: true })
        clearSession()
        showToast('Your account was deleted')
      },
    })
  }

  return (
    <DeleteAccountView
      isDeleting={pendingId !== null}
      onManageSubscription={handleManageSubscription}
      onDelete={handleDelete}
    />
  )
}
