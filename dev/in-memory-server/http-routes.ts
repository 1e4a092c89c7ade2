import type { RequestListener } from 'node:http'
import { text } from 'node:stream/consumers'

import type { ErrorCode, ErrorResponse } from '@/api/generated/types.gen'

export interface RouteResponse {
  status: number
  body?: unknown
}

/** Keyed by method and path, such as `GET /nurseries`. A handler gets the request's body. */
export type Routes = Record<string, (body: string) => RouteResponse | Promise<RouteResponse>>

export function createErrorBody(code: ErrorCode): ErrorResponse {
  return { code, message: `Refused with code ${code}`, details: {} }
}

export function createRequestListener(routes: Routes): RequestListener {
  return async (request, response) => {
    const handleRequest = routes[`${request.method} ${request.url}`]
    const { status, body } = handleRequest
      ? await handleRequest(await text(request))
      : { status: 404, body: createErrorBody('notFound') }
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body))
  }
}
