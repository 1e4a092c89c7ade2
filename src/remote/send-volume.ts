import { addPendingCommand } from '@/stores/pending-command-store'

import { sendCommand } from './send-command'

const MIN_SEND_INTERVAL_MS = 250

/** Holds an entry only while a Nursery's volume commands are being sent. */
const requestedVolumes = new Map<string, number>()

/**
 * Coalesces a drag into one command at a time, so that the last `volume` wins. A failure drops the
 * waiting value, because commands are never queued for an unreachable Hub.
 */
export async function sendVolume(nurseryId: string, volume: number): Promise<void> {
  const isSending = requestedVolumes.has(nurseryId)
  requestedVolumes.set(nurseryId, volume)
  if (isSending) return

  // Spans the pauses between commands, so that the slider does not fall back to an earlier value.
  const clearPending = addPendingCommand(nurseryId, { type: 'setVolume', volume })
  await sendUntilCurrent(nurseryId, volume)
  requestedVolumes.delete(nurseryId)
  clearPending()
}

async function sendUntilCurrent(nurseryId: string, volume: number): Promise<void> {
  const [playback] = await Promise.all([
    sendCommand(nurseryId, { type: 'setVolume', volume }),
    new Promise((resolve) => setTimeout(resolve, MIN_SEND_INTERVAL_MS)),
  ])
  const requestedVolume = requestedVolumes.get(nurseryId) ?? volume
  if (playback && requestedVolume !== volume) await sendUntilCurrent(nurseryId, requestedVolume)
}
