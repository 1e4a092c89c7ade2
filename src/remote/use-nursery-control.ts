import type { CommandAction, NurseryDetails } from '@/api/generated/types.gen'
import { useNow } from '@/lib/use-now'
import { selectLiveNursery, useLiveNurseryStore } from '@/stores/live-nursery-store'
import { usePendingActions } from '@/stores/pending-command-store'

import { announcePlayback } from './announce-playback'
import { getNurseryStatus, type NurseryStatus } from './nursery-status'
import { sendCommand } from './send-command'

/** The props of every View that shows a Nursery's sound and controls it. */
export type NurseryControl = {
  status: NurseryStatus
  pendingActions: CommandAction[]
  onCommand: (action: CommandAction) => void
}

/** Updates on every socket event and once a second. */
export function useNurseryStatus({ id, hasHub }: NurseryDetails): NurseryStatus {
  const nowMs = useNow()
  const live = useLiveNurseryStore((state) => selectLiveNursery(state, id))
  const connectionStatus = useLiveNurseryStore((state) => state.connectionStatus)
  // Selectors also run on each tick's render, which picks up an offset that was measured again.
  const clockOffsetMs = useLiveNurseryStore((state) => state.clock?.getOffsetMs() ?? 0)
  return getNurseryStatus({ hasHub, live, connectionStatus, nowMs, clockOffsetMs })
}

export function useNurseryControl(nursery: NurseryDetails): NurseryControl {
  async function sendAndAnnounce(action: CommandAction) {
    if (await sendCommand(nursery.id, action)) announcePlayback(nursery, action.type)
  }

  return {
    status: useNurseryStatus(nursery),
    pendingActions: usePendingActions(nursery.id),
    onCommand: (action) => void sendAndAnnounce(action),
  }
}
