import { EventEmitter, once } from 'node:events'

import type { CommandEvent, CommandRequest } from '@/api/generated/types.gen'
import type { CommandAnswer } from '@/hub/hub-socket'

/**
 * `ack` delivers at once, `delay` holds commands until the mode is set to `ack`, `drop` never
 * delivers, and `dropAck` delivers but loses the answer.
 */
export type CommandMode = 'ack' | 'delay' | 'drop' | 'dropAck'

export interface CommandRelay {
  setMode(mode: CommandMode): void
  /** Resolves to null when no answer arrives within `ackTimeoutMs`. */
  relayCommand(request: CommandRequest): Promise<CommandAnswer | null>
}

interface CommandRelayOptions {
  ackTimeoutMs: number
  getNow(): number
  deliverCommand(event: CommandEvent): Promise<CommandAnswer | null>
}

const COMMAND_LIFETIME_MS = 3500
const SENDER_ID = 'user-1'

export function createCommandRelay(options: CommandRelayOptions): CommandRelay {
  const modeEvents = new EventEmitter()
  let currentMode: CommandMode = 'ack'

  async function deliverInMode(event: CommandEvent, mode: CommandMode) {
    if (mode === 'drop') return null
    if (mode === 'delay') await once(modeEvents, 'ack')
    const answer = await options.deliverCommand(event)
    return mode === 'dropAck' ? null : answer
  }

  return {
    setMode(mode) {
      currentMode = mode
      modeEvents.emit(mode)
    },
    relayCommand({ id, action, deadline: requestDeadline }) {
      const deadlineMs = Math.min(
        options.getNow() + COMMAND_LIFETIME_MS,
        requestDeadline ? Date.parse(requestDeadline) : Infinity,
      )
      const event = { id, userId: SENDER_ID, action, deadline: new Date(deadlineMs).toISOString() }
      return new Promise((resolve) => {
        const timeout = setTimeout(() => resolve(null), options.ackTimeoutMs).unref()
        void deliverInMode(event, currentMode).then((answer) => {
          if (answer === null) return
          clearTimeout(timeout)
          resolve(answer)
        })
      })
    },
  }
}
