import { useQuery } from '@tanstack/react-query'
import { router, useIsFocused } from 'expo-router'
import { type ReactNode, useEffect, useRef } from 'react'

import { getErrorMessage } from '@/api/error-messages'
import { listNurseriesOptions } from '@/api/generated/@tanstack/react-query.gen'
import type { NurseryDetails } from '@/api/generated/types.gen'
import { showPlanLimit } from '@/remote/plan-limit'
import { useNurseryControl } from '@/remote/use-nursery-control'

import { findLaunchNursery } from './nursery-list-model'
import { NurseryCard } from './NurseryCard'
import { NurseryListView } from './NurseryListView'

type NurseryListContainerProps = { renderAdvice?: (nurseries: NurseryDetails[]) => ReactNode }

export function NurseryListContainer({ renderAdvice }: NurseryListContainerProps) {
  const query = useQuery(listNurseriesOptions())
  useOpenLaunchNursery(query.data)

  return (
    <NurseryListView
      nurseries={query.data}
      errorMessage={query.isError ? getErrorMessage(query.error) : null}
      isRetrying={query.isFetching}
      renderCard={(nursery) => <NurseryCardContainer nursery={nursery} />}
      onRetry={() => void query.refetch()}
      onJoin={() => router.push('/join')}
      onOpenAccount={() => router.push('/account')}
      onAdd={() => router.push('/add-hub')}
      onLockedAdd={() => showPlanLimit('extraNursery', 'owner', () => router.push('/add-hub'))}
    >
      {query.data && renderAdvice?.(query.data)}
    </NurseryListView>
  )
}

function NurseryCardContainer({ nursery }: { nursery: NurseryDetails }) {
  return (
    <NurseryCard
      {...useNurseryControl(nursery)}
      nursery={nursery}
      onOpen={() => router.push(`/nurseries/${nursery.id}`)}
      onPairHub={() => router.push({ pathname: '/add-hub', params: { nurseryId: nursery.id } })}
    />
  )
}

/** Decides once, on the first list, so that Back and a first pairing both stay on the list. */
function useOpenLaunchNursery(nurseries: NurseryDetails[] | undefined) {
  const isFocused = useIsFocused()
  const hasDecided = useRef(false)

  useEffect(() => {
    if (!nurseries || hasDecided.current) return
    hasDecided.current = true
    const nursery = findLaunchNursery(nurseries)
    if (nursery && isFocused) router.push(`/nurseries/${nursery.id}`)
  }, [isFocused, nurseries])
}
