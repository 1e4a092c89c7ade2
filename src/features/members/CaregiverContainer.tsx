import { useQueryClient } from '@tanstack/react-query'

import { leaveNursery } from '@/api/generated/sdk.gen'
import { showToast } from '@/lib/toast'
import { useNursery } from '@/remote/nursery-context'
import { useConfirmedAction } from '@/remote/use-confirmed-action'

import { CaregiverView } from './CaregiverView'
import { closeNursery } from './close-nursery'

export function CaregiverContainer() {
  const { id, name } = useNursery()
  const queryClient = useQueryClient()
  const { pendingId, confirmAndRun } = useConfirmedAction()

  function handleLeave() {
    void confirmAndRun({
      id,
      confirmation: {
        title: `Leave ${name}?`,
        message: 'You lose its controls, monitor and alerts. Coming back takes a new invite.',
        confirmLabel: 'Leave',
      },
      async run() {
        await leaveNursery({ path: { nurseryId: id }, throwOnError: true })
        closeNursery(queryClient, id)
        showToast(`You left ${name}`)
      },
    })
  }

  return <CaregiverView nurseryName={name} isLeaving={pendingId !== null} onLeave={handleLeave} />
}
