import { ERROR_MESSAGES } from '@/api/error-messages'
import { client } from '@/api/generated/client.gen'
import type { CommandAction } from '@/api/generated/types.gen'
import { configureHttpClient } from '@/api/http-client'
import { useToastStore } from '@/lib/toast'
import { getNurseryStatus, type NurseryStatus } from '@/remote/nursery-status'
import { openRemoteConnection } from '@/remote/open-remote-connection'
import { sendCommand } from '@/remote/send-command'
import { getLiveNursery, useLiveNurseryStore } from '@/stores/live-nursery-store'

export type CommandOutcome = 'acked' | 'refused' | 'unreachable'

export interface RemoteApp {
  /** Resolves to what the parent is told. */
  sendAction(action: CommandAction): Promise<CommandOutcome>
  /** What the screen shows now. */
  getStatus(): NurseryStatus
}

/** The entry point of a simulated Remote process. */
export function startRemoteApp(nurseryId: string): RemoteApp {
  const connectionOptions = { apiUrl: 'http://api.test', onSessionRefused() {} }
  configureHttpClient(client, { ...connectionOptions, getToken: () => 'remote' })
  openRemoteConnection({ ...connectionOptions, token: 'remote', onNurseriesChanged() {} })

  return {
    async sendAction(action) {
      if (await sendCommand(nurseryId, action)) return 'acked'
      const message = useToastStore.getState().toast?.message
      return message === ERROR_MESSAGES.hubUnreachable ? 'unreachable' : 'refused'
    },
    getStatus() {
      const { connectionStatus, clock } = useLiveNurseryStore.getState()
      return getNurseryStatus({
        hasHub: true,
        live: getLiveNursery(nurseryId),
        connectionStatus,
        nowMs: Date.now(),
        clockOffsetMs: clock?.getOffsetMs() ?? 0,
      })
    },
  }
}
