import { router, usePreventRemove } from 'expo-router'
import { useState } from 'react'

import { useServices } from '@/services/services-context'

/** Asks before the screen closes with unsaved changes. The result closes it without asking. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { dialogs } = useServices()
  const [isClosing, setIsClosing] = useState(false)

  const disablePrevention = usePreventRemove(hasChanges && !isClosing, async ({ repeat }) => {
    const isConfirmed = await dialogs.confirm({
      title: 'Discard your changes?',
      message: 'They haven’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    })
    if (!isConfirmed) return
    setIsClosing(true)
    repeat()
  })

  return () => {
    setIsClosing(true)
    disablePrevention()
    router.back()
  }
}
