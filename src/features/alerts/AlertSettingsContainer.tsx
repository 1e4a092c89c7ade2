import { useMutation } from '@tanstack/react-query'

import { getErrorMessage } from '@/api/error-messages'
import { sendTestAlertMutation } from '@/api/generated/@tanstack/react-query.gen'
import { showToast } from '@/lib/toast'
import { useNursery } from '@/remote/nursery-context'
import { useAlertReach } from '@/remote/use-alert-reach'
import { useNurseryStatus } from '@/remote/use-nursery-control'
import { useUpdateNursery } from '@/remote/use-update-nursery'

import { AlertSettingsView } from './AlertSettingsView'

const LOCK_DELAY_SEC = 5

export function AlertSettingsContainer() {
  const nursery = useNursery()
  const status = useNurseryStatus(nursery)
  const { reach, fix } = useAlertReach()
  const update = useUpdateNursery(nursery.id)
  const testAlert = useMutation({
    ...sendTestAlertMutation(),
    onSuccess(_, { body }) {
      if (body.delaySec) showToast(`Lock this phone. It arrives in ${body.delaySec} seconds.`)
    },
    onError: (error) => showToast(getErrorMessage(error), 'danger'),
  })
  const updatedField = update.variables?.crySensitivity ? 'crySensitivity' : 'cryAlertsEnabled'

  function sendTestAlert() {
    const canArriveLocked = reach === 'reachable' || reach === 'batteryRestricted'
    const delaySec = canArriveLocked ? LOCK_DELAY_SEC : 0
    testAlert.mutate({ path: { nurseryId: nursery.id }, body: { delaySec } })
  }

  return (
    <AlertSettingsView
      status={status}
      cryAlertsEnabled={nursery.cryAlertsEnabled}
      crySensitivity={nursery.crySensitivity}
      savingField={update.isPending ? updatedField : null}
      reach={reach}
      isSendingTest={testAlert.isPending}
      onCryAlertsChange={(cryAlertsEnabled) => update.mutate({ cryAlertsEnabled })}
      onSensitivityChange={(crySensitivity) => update.mutate({ crySensitivity })}
      onFixReach={fix}
      onSendTest={sendTestAlert}
    />
  )
}
