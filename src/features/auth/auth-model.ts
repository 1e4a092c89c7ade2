import { getErrorCode } from '@/api/api-error'
import { getErrorMessage } from '@/api/error-messages'

export const EMAIL_CODE_LENGTH = 6
export const RESEND_COOLDOWN_MS = 30_000
export const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.'

/**
 * Returns the address in typed or pasted `text`, or null if it cannot be one. The server makes
 * the full check.
 */
export function parseEmail(text: string): string | null {
  const email = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase()
  return /^[^\s@]+@[^\s@]+$/.test(email) ? email : null
}

export function getEmailErrorMessage(error: unknown): string {
  return getErrorCode(error) === 'invalidRequest' ? INVALID_EMAIL_MESSAGE : getErrorMessage(error)
}
