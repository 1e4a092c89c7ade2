import { useMutation, useQuery } from '@tanstack/react-query'

import { getErrorMessage } from '@/api/error-messages'
import {
  createInviteMutation,
  listInvitesOptions,
  listMembersOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { removeMember, revokeInvite } from '@/api/generated/sdk.gen'
import type { InviteDetails, Member } from '@/api/generated/types.gen'
import { showToast } from '@/lib/toast'
import { useNursery } from '@/remote/nursery-context'
import { useConfirmedAction } from '@/remote/use-confirmed-action'
import { useServices } from '@/services/services-context'

import { CaregiverContainer } from './CaregiverContainer'
import { createInviteMessage, formatInviteCode, generateInviteCode } from './invite-model'
import { MembersView } from './MembersView'

export function MembersContainer() {
  return useNursery().role === 'owner' ? <OwnerMembersContainer /> : <CaregiverContainer />
}

function OwnerMembersContainer() {
  const { id: nurseryId, name: nurseryName } = useNursery()
  const { apiUrl, shareText } = useServices()
  const members = useQuery(listMembersOptions({ path: { nurseryId } }))
  const invites = useQuery(listInvitesOptions({ path: { nurseryId } }))
  const { pendingId, confirmAndRun } = useConfirmedAction()
  const creation = useMutation({
    // Safe to retry: the server answers a repeated code with the same invite.
    ...createInviteMutation({ retry: 1 }),
    async onSuccess() {
      await invites.refetch()
      showToast('Invite created', 'success')
    },
    onError: (error) => showToast(getErrorMessage(error), 'danger'),
  })
  const loadError = members.error ?? invites.error

  function refetchLists() {
    return Promise.all([members.refetch(), invites.refetch()])
  }

  function handleShare({ code }: InviteDetails) {
    shareText(createInviteMessage(nurseryName, code, apiUrl)).catch(() =>
      showToast('Couldn’t open sharing. Read the code out instead.', 'danger'),
    )
  }

  function handleRevoke({ id, code }: InviteDetails) {
    void confirmAndRun({
      id,
      confirmation: {
        title: 'Revoke this invite?',
        message: `${formatInviteCode(code)} will stop working.`,
        confirmLabel: 'Revoke invite',
      },
      async run() {
        await revokeInvite({ path: { nurseryId, inviteId: id }, throwOnError: true })
        await refetchLists()
        showToast('Invite revoked')
      },
    })
  }

  function handleRemove({ userId, displayName }: Member) {
    void confirmAndRun({
      id: userId,
      confirmation: {
        title: `Remove ${displayName}?`,
        message: `They lose the controls, the monitor and the alerts for ${nurseryName} right away.`,
        confirmLabel: 'Remove',
      },
      async run() {
        await removeMember({ path: { nurseryId, userId }, throwOnError: true })
        await refetchLists()
        showToast('Caregiver removed')
      },
    })
  }

  return (
    <MembersView
      members={members.data}
      invites={invites.data}
      errorMessage={loadError && getErrorMessage(loadError)}
      isRetrying={members.isFetching || invites.isFetching}
      isCreatingInvite={creation.isPending}
      pendingId={pendingId}
      onRetry={refetchLists}
      onCreateInvite={() => creation.mutate({ body: { nurseryId, code: generateInviteCode() } })}
      onShareInvite={handleShare}
      onRevokeInvite={handleRevoke}
      onRemoveMember={handleRemove}
    />
  )
}
