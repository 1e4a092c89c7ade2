import type { QueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'

import { listNurseriesOptions } from '@/api/generated/@tanstack/react-query.gen'

/** Returns to the Nursery List, without the Nursery that the user has left or deleted. */
export function closeNursery(queryClient: QueryClient, nurseryId: string): void {
  router.dismissTo('/nurseries')
  queryClient.setQueryData(listNurseriesOptions().queryKey, (nurseries) =>
    nurseries?.filter(({ id }) => id !== nurseryId),
  )
}
