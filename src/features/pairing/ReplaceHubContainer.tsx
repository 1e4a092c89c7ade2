import { useQuery } from '@tanstack/react-query'

import { ERROR_MESSAGES, getErrorMessage } from '@/api/error-messages'
import { listNurseriesOptions } from '@/api/generated/@tanstack/react-query.gen'
import { Screen } from '@/components/ui/screen'
import { ErrorState, LoadingState } from '@/components/ui/states'

import { AddHubContainer } from './AddHubContainer'

/** Add Hub for an existing Nursery. Its current Hub, if any, stays paired until the new one is. */
export function ReplaceHubContainer({ nurseryId }: { nurseryId: string }) {
  const { data, error, isFetching, refetch } = useQuery(listNurseriesOptions())
  const nursery = data?.find(({ id }) => id === nurseryId)

  if (nursery) return <AddHubContainer nursery={nursery} />
  return (
    <Screen hasHeader>
      {isFetching ? (
        <LoadingState />
      ) : (
        <ErrorState
          message={error ? getErrorMessage(error) : ERROR_MESSAGES.nurseryNotFound}
          onRetry={() => void refetch()}
        />
      )}
    </Screen>
  )
}
