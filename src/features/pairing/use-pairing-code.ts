import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import { ApiError, getErrorCode } from '@/api/api-error'
import { getErrorMessage } from '@/api/error-messages'
import { useNow } from '@/lib/use-now'

import { registerPairingCode } from './pairing-code'

const RETRY_INTERVAL_SEC = 10

export type PairingCodeState =
  | { status: 'loading' }
  | { status: 'offline' }
  | { status: 'failed'; message: string }
  | { status: 'live'; code: string; remainingMs: number }

/** Keeps a code registered while `isConnected`, and reports one only while a Remote can claim it. */
export function usePairingCode(isConnected: boolean): {
  codeState: PairingCodeState
  renewCode: () => void
} {
  const nowMs = useNow()
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery({
    queryKey: ['pairingCode'],
    queryFn: () => registerPairingCode(),
    enabled: isConnected,
    // Each fetch replaces the code, which someone may be typing.
    staleTime: Infinity,
    gcTime: 0,
    refetchInterval: ({ state }) => state.error !== null && getRetryDelayMs(state.error),
  })

  // `nowMs` lags by up to a second, which would start the countdown at 10:01.
  const remainingMs = data ? data.expiresAtMs - Math.max(nowMs, dataUpdatedAt) : 0
  const isExpired = data !== undefined && remainingMs <= 0

  useEffect(() => {
    if (isConnected && isExpired) void refetch()
  }, [isConnected, isExpired, refetch])

  function getCodeState(): PairingCodeState {
    if (!isConnected) return { status: 'offline' }
    if (isFetching) return { status: 'loading' }
    // The server has lost this Hub's socket, which the Hub has yet to notice.
    if (getErrorCode(error) === 'hubUnreachable') return { status: 'offline' }
    if (error) return { status: 'failed', message: getErrorMessage(error) }
    if (!data || isExpired) return { status: 'loading' }
    return { status: 'live', code: data.code, remainingMs }
  }

  return { codeState: getCodeState(), renewCode: () => void refetch() }
}

function getRetryDelayMs(error: Error): number {
  const retryAfterSec = error instanceof ApiError ? error.details.retryAfterSec : undefined
  return Math.max(Number(retryAfterSec ?? 0), RETRY_INTERVAL_SEC) * 1000
}
