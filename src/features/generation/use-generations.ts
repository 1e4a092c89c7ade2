import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import {
  getAccountOptions,
  getAccountQueryKey,
  listGenerationsOptions,
  listSoundsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen'
import type { Generation } from '@/api/generated/types.gen'

const POLL_INTERVAL_MS = 700

interface Generations {
  /** Newest first. */
  generations: Generation[]
  /** Null while the balance is unknown. */
  creditCount: number | null
  /** True while the latest poll has failed, so that progress is out of date. */
  isDisconnected: boolean
}

/** Polls while a generation is pending, and refetches the balance and the sounds on a status change. */
export function useGenerations(): Generations {
  const queryClient = useQueryClient()
  const { data: account } = useQuery(getAccountOptions())
  const { data: generations = [], isError } = useQuery({
    ...listGenerationsOptions(),
    refetchInterval: ({ state }) =>
      state.data?.some(({ status }) => status === 'pending') ? POLL_INTERVAL_MS : false,
  })
  const statusKey = generations.map(({ id, status }) => `${id}:${status}`).join()

  useEffect(() => {
    if (statusKey === '') return
    void queryClient.invalidateQueries({ queryKey: getAccountQueryKey() })
    void queryClient.invalidateQueries({ queryKey: listSoundsQueryKey() })
  }, [queryClient, statusKey])

  return { generations, creditCount: account?.plan.credits ?? null, isDisconnected: isError }
}
