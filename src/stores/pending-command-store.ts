import { create } from 'zustand'
import { useShallow } from 'zustand/shallow'

import type { CommandAction } from '@/api/generated/types.gen'

interface PendingCommand {
  nurseryId: string
  action: CommandAction
}

const usePendingCommandStore = create<{ commands: PendingCommand[] }>(() => ({ commands: [] }))

/** Marks `action` as awaiting the Hub, and returns the function that clears the mark. */
export function addPendingCommand(nurseryId: string, action: CommandAction): () => void {
  const command = { nurseryId, action }
  usePendingCommandStore.setState(({ commands }) => ({ commands: [...commands, command] }))
  return () =>
    usePendingCommandStore.setState(({ commands }) => ({
      commands: commands.filter((other) => other !== command),
    }))
}

/** The actions that this phone has sent to the Nursery and the Hub has not yet answered. */
export function usePendingActions(nurseryId: string): CommandAction[] {
  return usePendingCommandStore(
    useShallow(({ commands }) =>
      commands.filter((command) => command.nurseryId === nurseryId).map(({ action }) => action),
    ),
  )
}
