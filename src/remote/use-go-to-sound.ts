import { useMutation, useQueryClient } from '@tanstack/react-query'

import { getErrorMessage } from '@/api/error-messages'
import { listNurseriesOptions } from '@/api/generated/@tanstack/react-query.gen'
import { setGoToSound } from '@/api/generated/sdk.gen'
import { showToast } from '@/lib/toast'

import { useNursery } from './nursery-context'

export type GoToControl = {
  soundId: string | null
  /** The sound whose star was tapped, until the server has answered. */
  pendingSoundId: string | null
  /** Makes `soundId` the Go-To Sound, or clears it if it already is. */
  onToggle: (soundId: string) => void
}

export function useGoToSound(): GoToControl {
  const { id: nurseryId, goToSoundId } = useNursery()
  const queryClient = useQueryClient()
  const { mutate, isPending, variables } = useMutation({
    scope: { id: `go-to-sound:${nurseryId}` },
    mutationFn: ({ soundId }: { soundId: string | null; tappedSoundId: string }) =>
      setGoToSound({ path: { nurseryId }, body: { soundId }, throwOnError: true }),
    onSuccess(_, { soundId }) {
      queryClient.setQueryData(listNurseriesOptions().queryKey, (nurseries) =>
        nurseries?.map((nursery) =>
          nursery.id === nurseryId ? { ...nursery, goToSoundId: soundId } : nursery,
        ),
      )
      if (soundId === null) showToast('Go-To Sound cleared')
      else showToast('Go-To Sound set. The Quick Timer plays it.', 'success')
    },
    onError: (error) => showToast(getErrorMessage(error), 'danger'),
  })

  return {
    soundId: goToSoundId,
    pendingSoundId: isPending ? variables.tappedSoundId : null,
    onToggle: (tappedSoundId) =>
      mutate({ tappedSoundId, soundId: tappedSoundId === goToSoundId ? null : tappedSoundId }),
  }
}
