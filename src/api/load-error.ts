import type { UseQueryResult } from '@tanstack/react-query'

import { getErrorMessage } from './error-messages'

/** The props of an `ErrorState`. */
export type LoadError = { message: string; isRetrying: boolean; onRetry: () => void }

export function getLoadError(query: UseQueryResult<unknown, unknown>): LoadError | null {
  if (!query.isError) return null
  return {
    message: getErrorMessage(query.error),
    isRetrying: query.isFetching,
    onRetry: () => void query.refetch(),
  }
}
