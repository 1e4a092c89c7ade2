import type { ErrorCode, ErrorResponse } from '@/api/generated/types.gen'

export type StubRequest = { route: string; body: unknown; authorization: string | null }
type StubHandler = (request: StubRequest, signal: AbortSignal) => Response | Promise<Response>

/**
 * Answers `fetch` from handlers keyed like `POST /pair/claim`, and returns the growing list of
 * requests. A route with no handler fails like an unreachable server.
 */
export function stubApi(handlers: Record<string, StubHandler>): StubRequest[] {
  const requests: StubRequest[] = []
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    const request = {
      route: `${init?.method} ${new URL(String(url)).pathname}`,
      body: typeof init?.body === 'string' ? JSON.parse(init.body) : null,
      authorization: new Headers(init?.headers).get('Authorization'),
    }
    requests.push(request)
    const handler = handlers[request.route]
    if (!handler) throw new TypeError('Network request failed')
    return handler(request, init?.signal ?? new AbortController().signal)
  })
  return requests
}

export function createEmptyResponse(): Response {
  return new Response(null, { status: 204 })
}

export function createErrorResponse(
  status: number,
  code: ErrorCode,
  details: ErrorResponse['details'] = {},
): Response {
  return Response.json({ code, message: code, details } satisfies ErrorResponse, { status })
}

/** A handler for a stalled connection. */
export function waitUntilAborted(_request: StubRequest, signal: AbortSignal): Promise<Response> {
  return new Promise((_resolve, reject) => {
    signal.throwIfAborted()
    signal.addEventListener('abort', () => reject(signal.reason))
  })
}
