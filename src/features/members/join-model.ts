import { getErrorCode } from '@/api/api-error'
import { getErrorMessage } from '@/api/error-messages'

import { INVITE_CODE_LENGTH } from './invite-model'

/** `form` holds an error that does not concern the code. */
export type JoinErrors = { code?: string; codeAdvice?: string; form?: string }

export const INCOMPLETE_CODE_ERRORS: JoinErrors = {
  code: `Enter all ${INVITE_CODE_LENGTH} characters of the code.`,
}

export function getJoinErrors(error: unknown): JoinErrors {
  if (!error) return {}
  if (getErrorCode(error) !== 'inviteInvalid') return { form: getErrorMessage(error) }
  return {
    code: getErrorMessage(error),
    codeAdvice: 'An invite works once, for 48 hours. Check the code, or ask for a new one.',
  }
}
