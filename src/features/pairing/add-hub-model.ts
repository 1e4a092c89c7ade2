import { ApiError } from '@/api/api-error'
import { getErrorMessage, INVALID_NAME_MESSAGE } from '@/api/error-messages'
import type { ClaimStatus } from '@/api/generated/types.gen'

import { PAIRING_CODE_LENGTH } from './pairing-code'

/** `form` holds an error that belongs to no field. */
export type AddHubErrors = {
  code?: string
  name?: string
  form?: string
  /** Paid access would remove the `form` error. */
  isLocked?: boolean
}

const FREE_NURSERY_COUNT = 1

const MISSING_CODE_MESSAGE = 'Enter the 4 digits shown on the Hub.'
const MISSING_NAME_MESSAGE = 'Give this Nursery a name.'

export function findMissingInput(code: string, name: string): AddHubErrors | null {
  const errors = {
    code: code.length < PAIRING_CODE_LENGTH ? MISSING_CODE_MESSAGE : undefined,
    name: name.trim() === '' ? MISSING_NAME_MESSAGE : undefined,
  }
  return errors.code || errors.name ? errors : null
}

export function getClaimErrors(error: unknown): AddHubErrors {
  const message = getErrorMessage(error)
  if (!(error instanceof ApiError)) return { form: message }
  if (error.code === 'pairingCodeInvalid' || error.code === 'pairingCodeExpired') {
    return { code: message }
  }
  if (error.code === 'nurseryLimitReached') {
    return { form: message, isLocked: error.details.maxNurseryCount === FREE_NURSERY_COUNT }
  }
  if (error.code === 'invalidRequest' && 'body.name' in error.details)
    return { name: INVALID_NAME_MESSAGE }
  return { form: message }
}

export function getClaimStatusErrors(status: ClaimStatus | undefined): AddHubErrors {
  if (status === 'declined') return { code: 'The Hub declined. Check its code and try again.' }
  if (status === 'expired') return { code: 'Nobody confirmed on the Hub in time. Try again.' }
  return {}
}
