import { useMutation } from '@tanstack/react-query'

import { getErrorMessage } from '@/api/error-messages'
import { showToast } from '@/lib/toast'
import type { ConfirmOptions } from '@/services/dialogs'
import { useServices } from '@/services/services-context'

type ConfirmedAction<Id> = { id: Id; confirmation: ConfirmOptions; run: () => Promise<unknown> }

type ConfirmedActionRunner<Id> = {
  /** The `id` of the latest action, while it runs. */
  pendingId: Id | null
  confirmAndRun: (action: ConfirmedAction<Id>) => Promise<void>
}

/** Runs destructive requests once the user has confirmed, and shows a failure as a toast. */
export function useConfirmedAction<Id extends string>(): ConfirmedActionRunner<Id> {
  const { dialogs } = useServices()
  const { isPending, variables, mutate } = useMutation({
    mutationFn: ({ run }: ConfirmedAction<Id>) => run(),
    onError: (error) => showToast(getErrorMessage(error), 'danger'),
  })

  return {
    pendingId: isPending ? variables.id : null,
    async confirmAndRun(action) {
      if (await dialogs.confirm({ isDestructive: true, ...action.confirmation })) mutate(action)
    },
  }
}
