import type { ErrorCode, ErrorResponse } from './generated/types.gen'

/**
 * `refusal`: the server answered with an error code. `network` and `timeout`: no answer came,
 * so the request may or may not have taken effect.
 */
export type ApiErrorKind = 'refusal' | 'network' | 'timeout'

/** What every call through the generated client rejects with. */
export class ApiError extends Error {
  override readonly name = 'ApiError'
  readonly kind: ApiErrorKind
  readonly code: ErrorCode | null
  readonly details: ErrorResponse['details']

  constructor(reason: ErrorResponse | 'network' | 'timeout', options?: ErrorOptions) {
    const isRefusal = typeof reason === 'object'
    super(isRefusal ? reason.message : `The request got no response: ${reason}.`, options)
    this.kind = isRefusal ? 'refusal' : reason
    this.code = isRefusal ? reason.code : null
    this.details = isRefusal ? reason.details : {}
  }
}

/** The server's error code, or null for any other failure. */
export function getErrorCode(error: unknown): ErrorCode | null {
  return error instanceof ApiError ? error.code : null
}

export function isErrorResponse(value: unknown): value is ErrorResponse {
  return typeof value === 'object' && value !== null && 'code' in value && 'details' in value
}
