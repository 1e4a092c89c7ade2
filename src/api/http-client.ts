import { createFetch, FetchError } from 'ofetch'

import { ApiError, isErrorResponse } from './api-error'
import type { Client } from './generated/client'

const REQUEST_TIMEOUT_MS = 8000

type HttpClientOptions = {
  apiUrl: string
  getToken: () => string | undefined
  /** Called when the server refuses the token that `getToken` currently returns. */
  onSessionRefused: () => void
}

/**
 * Makes `client` send the bearer token, time out and reject with `ApiError`. A GET that gets no
 * response is retried once. A write is retried only if its call passes `retry: 1`.
 */
export function configureHttpClient(
  client: Client,
  { apiUrl, getToken, onSessionRefused }: HttpClientOptions,
): void {
  client.setConfig({
    baseUrl: apiUrl,
    auth: getToken,
    timeout: REQUEST_TIMEOUT_MS,
    ofetch: createFetch({ fetch: fetchWithTimeout }),
  })

  client.interceptors.error.clear()
  client.interceptors.error.use((error, _response, request) => {
    const apiError = toApiError(error, request)
    // A late refusal of an earlier session must not end the current one.
    const hasCurrentToken = request?.headers.get('Authorization') === `Bearer ${getToken()}`
    if (apiError.code === 'unauthenticated' && hasCurrentToken) onSessionRefused()
    return apiError
  })
}

/** ofetch ignores `timeout` when a request has a signal, and the generated client always adds one. */
async function fetchWithTimeout(
  input: RequestInfo | URL,
  { timeout = REQUEST_TIMEOUT_MS, signal, ...init }: RequestInit & { timeout?: number } = {},
): Promise<Response> {
  const timeoutSignal = AbortSignal.timeout(timeout)
  try {
    return await fetch(input, {
      ...init,
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    })
  } catch (error) {
    throw new ApiError(timeoutSignal.aborted ? 'timeout' : 'network', { cause: error })
  }
}

function toApiError(error: unknown, request: Request | undefined): ApiError {
  if (request?.signal.aborted) return new ApiError('timeout', { cause: error })
  if (error instanceof FetchError && error.cause instanceof ApiError) return error.cause
  // An error page from a proxy says nothing about the request, so it counts as no response.
  return isErrorResponse(error) ? new ApiError(error) : new ApiError('network', { cause: error })
}
