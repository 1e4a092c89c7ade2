import type { ShareText } from '@/services/share-text'

import { dialogs } from './dialogs'

export const shareText: ShareText = async (message) => {
  const isConfirmed = await dialogs.confirm({ title: 'Share', message, confirmLabel: 'Copy' })
  if (isConfirmed) await navigator.clipboard.writeText(message)
}
