import { useInfiniteQuery } from '@tanstack/react-query'
import { router, useIsFocused } from 'expo-router'
import { type ReactNode, useEffect, useState } from 'react'

import { getErrorCode } from '@/api/api-error'
import { getErrorMessage } from '@/api/error-messages'
import { listMusicInfiniteQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import { listMusic } from '@/api/generated/sdk.gen'
import type { MusicKind } from '@/api/generated/types.gen'
import { useNursery } from '@/remote/nursery-context'
import { showPlanLimit } from '@/remote/plan-limit'
import { useNurseryControl } from '@/remote/use-nursery-control'

import { findMusicBlocker } from './music-model'
import { MusicView } from './MusicView'

const SEARCH_DELAY_MS = 300
const AUTHORIZATION_POLL_MS = 2000

const isAuthorizationError = (error: unknown) => getErrorCode(error) === 'musicNotAuthorized'

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text)
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedText(text), SEARCH_DELAY_MS)
    return () => clearTimeout(timeout)
  }, [text])
  return debouncedText
}

export function MusicContainer({ tabBar }: { tabBar: ReactNode }) {
  const nursery = useNursery()
  const control = useNurseryControl(nursery)
  const isFocused = useIsFocused()
  const [kind, setKind] = useState<MusicKind>('playlist')
  const [search, setSearch] = useState('')
  const debouncedSearch = useDebouncedText(search.trim())
  const blocker = findMusicBlocker(nursery, control.status)

  const path = { nurseryId: nursery.id }
  const filter = { kind, search: debouncedSearch }
  const query = useInfiniteQuery({
    queryKey: listMusicInfiniteQueryKey({ path, query: filter }),
    async queryFn({ pageParam: offset, signal }) {
      const { data } = await listMusic({
        path,
        query: { ...filter, offset },
        signal,
        throwOnError: true,
      })
      return data
    },
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    enabled: blocker === null,
    // Without a subscriber the retries stop.
    subscribed: isFocused,
    // The list belongs to one Hub, which may be replaced.
    gcTime: 0,
    // As a retry, the wait for authorization keeps its reason; a refetch would clear the error.
    retry: (_, error) => isAuthorizationError(error),
    retryDelay: AUTHORIZATION_POLL_MS,
  })
  const pages = query.data?.pages
  const isAwaitingAuthorization = isAuthorizationError(query.failureReason)

  return (
    <MusicView
      {...control}
      nurseryName={nursery.name}
      tabBar={tabBar}
      blocker={blocker ?? (isAwaitingAuthorization ? 'notAuthorized' : null)}
      isOwner={nursery.role === 'owner'}
      kind={kind}
      search={search}
      provider={pages?.[0]?.provider}
      items={pages?.flatMap((page) => page.items) ?? null}
      isLoading={query.isFetching}
      errorMessage={query.isError ? getErrorMessage(query.error) : null}
      onKindChange={setKind}
      onSearchChange={setSearch}
      onLoadMore={() => {
        if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage()
      }}
      onReload={() => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch())}
      onUnlock={() => showPlanLimit('music', nursery.role)}
      onOpenPlayer={() => router.navigate(`/nurseries/${nursery.id}`)}
    />
  )
}
