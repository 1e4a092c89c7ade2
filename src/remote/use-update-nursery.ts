import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query'

import { listNurseriesOptions } from '@/api/generated/@tanstack/react-query.gen'
import { updateNursery } from '@/api/generated/sdk.gen'
import type { NurseryDetails, NurseryUpdate } from '@/api/generated/types.gen'
import { showToast } from '@/lib/toast'

/** Saves Nursery settings one request at a time, so that the last change wins. */
export function useUpdateNursery(
  nurseryId: string,
): UseMutationResult<NurseryDetails, Error, NurseryUpdate> {
  const queryClient = useQueryClient()
  return useMutation({
    scope: { id: `update-nursery:${nurseryId}` },
    async mutationFn(body) {
      const { data } = await updateNursery({ path: { nurseryId }, body, throwOnError: true })
      return data
    },
    onSuccess(updated) {
      queryClient.setQueryData(listNurseriesOptions().queryKey, (nurseries) =>
        nurseries?.map((nursery) => (nursery.id === nurseryId ? updated : nursery)),
      )
    },
    // The screen that made the change may have been closed by the time that it fails.
    onError: () => showToast('Your change wasn’t saved', 'danger'),
  })
}
