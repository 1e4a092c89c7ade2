import { useQueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState } from 'react'

import { listNurseriesQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import { deleteNursery, revokeHub } from '@/api/generated/sdk.gen'
import { NameSheet } from '@/components/common/name-sheet'
import { showToast } from '@/lib/toast'
import { useNursery } from '@/remote/nursery-context'
import { useConfirmedAction } from '@/remote/use-confirmed-action'
import { useNurseryStatus } from '@/remote/use-nursery-control'
import { useUpdateNursery } from '@/remote/use-update-nursery'

import { closeNursery } from './close-nursery'
import { getConfirmation, type ManageAction } from './manage-nursery-model'
import { ManageNurseryView } from './ManageNurseryView'

export function ManageNurseryContainer() {
  const nursery = useNursery()
  const status = useNurseryStatus(nursery)
  const queryClient = useQueryClient()
  const update = useUpdateNursery(nursery.id)
  const [isRenaming, setIsRenaming] = useState(false)
  const { pendingId, confirmAndRun } = useConfirmedAction<ManageAction>()
  const path = { nurseryId: nursery.id }

  function openAddHub() {
    router.push({ pathname: '/add-hub', params: path })
  }

  function saveName(name: string) {
    update.mutate(
      { name },
      {
        onSuccess() {
          setIsRenaming(false)
          showToast('Name saved', 'success')
        },
      },
    )
  }

  const actions: Record<ManageAction, () => Promise<void>> = {
    replaceHub: async () => openAddHub(),
    async removeHub() {
      await revokeHub({ path, throwOnError: true })
      await queryClient.invalidateQueries({ queryKey: listNurseriesQueryKey() })
      showToast('Hub removed', 'success')
    },
    async delete() {
      await deleteNursery({ path, throwOnError: true })
      closeNursery(queryClient, nursery.id)
      showToast('Nursery deleted')
    },
  }

  return (
    <>
      <ManageNurseryView
        nursery={nursery}
        status={status}
        pendingAction={pendingId}
        onRename={() => setIsRenaming(true)}
        onPairHub={openAddHub}
        onAction={(id) =>
          confirmAndRun({ id, confirmation: getConfirmation(id, nursery), run: actions[id] })
        }
      />
      <NameSheet
        isOpen={isRenaming}
        title="Rename Nursery"
        subtitle="Everyone in it sees the new name."
        savedName={nursery.name}
        isSaving={update.isPending}
        error={update.error}
        onSave={saveName}
        onClose={() => setIsRenaming(false)}
      />
    </>
  )
}
