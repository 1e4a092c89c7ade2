import { getErrorCode } from '@/api/api-error'
import { getErrorMessage } from '@/api/error-messages'
import type { Generation } from '@/api/generated/types.gen'
import { formatPercent } from '@/lib/format-percent'

const MIN_MOOD_LENGTH = 5

export const MOOD_SUGGESTIONS = [
  'Soft rain on the window',
  'A music box by starlight',
  'Slow harp by the ocean',
  'Warm piano, very sleepy',
]

export const FAILURE_NOTICE = {
  title: 'That lullaby didn’t work out',
  message: 'Your credit is back.',
}

/** `form` holds an error that belongs to no field. */
export type GenerateErrors = { mood?: string; form?: string }

/** The server checks the upper limit, since it can count an emoji as one character. */
export function findMoodErrors(mood: string): GenerateErrors | null {
  const isTooShort = [...mood.trim()].length < MIN_MOOD_LENGTH
  return isTooShort ? { mood: 'Add a few more words: at least 5 characters.' } : null
}

export function getRequestErrors(error: unknown): GenerateErrors {
  const isInvalid = getErrorCode(error) === 'invalidRequest'
  return isInvalid ? { mood: 'Use 5 to 200 characters.' } : { form: getErrorMessage(error) }
}

export function formatCredits(creditCount: number): string {
  if (creditCount === 0) return 'No credits'
  return creditCount === 1 ? '1 credit' : `${creditCount} credits`
}

export function formatProgress({ progress }: Generation): string {
  return progress === 0 ? 'Getting ready…' : `Composing… ${formatPercent(progress)}`
}
