import { randomUUID } from 'expo-crypto'
import { AppState } from 'react-native'

import type { PushMessage } from '@/api/generated/types.gen'
import { showToast } from '@/lib/toast'
import type { RemoteExtension } from '@/remote/remote-session'

import { createShownAlerts } from './shown-alerts'

/** Turns the socket's alerts into notifications. The ack tells the server not to push a copy. */
export const presentAlerts: RemoteExtension = (connection, services) => {
  const { alertNotifications, reportError } = services
  const shownAlerts = createShownAlerts(services)

  async function showAlert(id: string, { title, body, data }: PushMessage) {
    if ((await alertNotifications.getPermission()) === 'granted') {
      const target = data && { nurseryId: data.nurseryId, kind: data.kind }
      await alertNotifications.present({ id, title, body, target })
    } else if (AppState.currentState === 'active') {
      showToast(title)
    }
  }

  async function presentAlert(message: PushMessage, acknowledge?: () => void) {
    const { data } = message
    await connection.refreshClock()
    // A suspended app or a stalled connection delivers its messages when it recovers.
    if (data && connection.clock.getServerNow() > Date.parse(data.expiresAt)) return
    const id = data?.id ?? randomUUID()
    await shownAlerts.showOnce(id, () => showAlert(id, message))
    acknowledge?.()
  }

  function handleAlert(message: PushMessage, acknowledge?: () => void) {
    presentAlert(message, acknowledge && connection.bindAck(acknowledge)).catch(reportError)
  }

  connection.socket.on('cry:alert', handleAlert).on('status:alert', handleAlert)
  return () => connection.socket.off('cry:alert', handleAlert).off('status:alert', handleAlert)
}
