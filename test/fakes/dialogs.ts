import type { ConfirmOptions, Dialogs } from '@/services/dialogs'

/** Answers every confirmation with `isConfirmed`, and records what was asked. */
export function createFakeDialogs(isConfirmed = true): Dialogs & { requests: ConfirmOptions[] } {
  const requests: ConfirmOptions[] = []
  return {
    requests,
    async confirm(options) {
      requests.push(options)
      return isConfirmed
    },
  }
}
