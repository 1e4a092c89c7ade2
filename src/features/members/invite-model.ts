import { getRandomValues } from 'expo-crypto'

import { formatClockTime } from '@/lib/format-time'

export const INVITE_CODE_LENGTH = 8

/** The server's alphabet, which has no two characters that look alike. */
export const INVITE_ALPHABET = 'ABCDEFGHJKMNPRSTVWXYZ3479'

export function generateInviteCode(): string {
  const values = getRandomValues(new Uint32Array(INVITE_CODE_LENGTH))
  return Array.from(values, (value) => INVITE_ALPHABET[value % INVITE_ALPHABET.length]).join('')
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)}-${code.slice(INVITE_CODE_LENGTH / 2)}`
}

/** "Tuesday at 8:14 PM". An invite lasts 48 hours, so the weekday is unambiguous. */
export function formatExpiry(expiresAt: string): string {
  const date = new Date(expiresAt)
  const weekday = date.toLocaleDateString(undefined, { weekday: 'long' })
  return `${weekday} at ${formatClockTime(date.getTime())}`
}

/**
 * Links to the server's page that opens the app, because messaging apps do not make `tiptoe://`
 * tappable. The code is in the fragment, which a browser never sends.
 */
export function createInviteMessage(nurseryName: string, code: string, apiUrl: string): string {
  return [
    `Join ${nurseryName} on Tiptoe with the code ${formatInviteCode(code)}. It works once.`,
    `${apiUrl}/join#${code}`,
  ].join('\n')
}
