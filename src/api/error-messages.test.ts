import { ApiError } from './api-error'
import { getErrorMessage } from './error-messages'
import type { ErrorCode } from './generated/types.gen'

function createRefusal(code: string, details = {}) {
  return new ApiError({ code: code as ErrorCode, message: 'Technical text.', details })
}

describe('getErrorMessage', () => {
  it.each([
    [20, 'Too many tries. Try again in a minute.'],
    [601, 'Too many tries. Try again in 11 minutes.'],
  ])('says how long a rate limit of %d seconds lasts', (retryAfterSec, expected) => {
    expect(getErrorMessage(createRefusal('rateLimited', { retryAfterSec }))).toBe(expected)
  })

  it('has a message for a code from a newer server', () => {
    expect(getErrorMessage(createRefusal('addedLater'))).toBe('Something went wrong. Try again.')
  })

  it('does not show the text of an unexpected error', () => {
    expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
      'Something went wrong. Try again.',
    )
  })
})
