import { router, useNavigation, usePreventRemove } from 'expo-router'
import { useState } from 'react'

import { useServices } from '@/services/services-context'

/** Asks before the screen closes with unsaved changes. Returns a function that closes it without asking. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { dialogs } = useServices()
  const navigation = useNavigation()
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
    // The user may have left while a request was running.
    if (!navigation.isFocused()) return
    setIsClosing(true)
    disablePrevention()
    router.back()
  }
}
