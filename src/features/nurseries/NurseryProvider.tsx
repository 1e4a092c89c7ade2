import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { getErrorMessage } from '@/api/error-messages'
import { listNurseriesOptions } from '@/api/generated/@tanstack/react-query.gen'
import { NurseryContext } from '@/remote/nursery-context'

import { NurseryUnavailableView } from './NurseryUnavailableView'

type NurseryProviderProps = { nurseryId: string; children: ReactNode }

/** Renders `children`, which can then call `useNursery`, only while the Nursery is available. */
export function NurseryProvider({ nurseryId, children }: NurseryProviderProps) {
  const query = useQuery(listNurseriesOptions())
  const nursery = query.data?.find(({ id }) => id === nurseryId)

  if (nursery) return <NurseryContext value={nursery}>{children}</NurseryContext>
  return (
    <NurseryUnavailableView
      isLoading={query.isFetching}
      errorMessage={query.isError ? getErrorMessage(query.error) : null}
      onRetry={() => void query.refetch()}
      onBack={() => router.dismissTo('/nurseries')}
    />
  )
}
