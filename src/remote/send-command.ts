import { ERROR_MESSAGES, getErrorMessage } from '@/api/error-messages'
import type { CommandAction, PlaybackState } from '@/api/generated/types.gen'
import { showToast } from '@/lib/toast'
import { applyPlaybackState } from '@/stores/live-nursery-store'
import { addPendingCommand } from '@/stores/pending-command-store'

import { isRefusal, postCommand } from './post-command'

/**
 * Keeps `action` pending until the Hub answers, then stores and returns the Hub's state. Never
 * rejects: a failure is shown as a toast and returns null.
 */
export async function sendCommand(
  nurseryId: string,
  action: CommandAction,
): Promise<PlaybackState | null> {
  const clearPending = addPendingCommand(nurseryId, action)
  try {
    const { playback } = await postCommand(nurseryId, action)
    applyPlaybackState(nurseryId, playback)
    return playback
  } catch (error) {
    showToast(isRefusal(error) ? getErrorMessage(error) : ERROR_MESSAGES.hubUnreachable, 'danger')
    return null
  } finally {
    clearPending()
  }
}
