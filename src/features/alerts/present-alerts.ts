import { randomUUID } from 'expo-crypto'
import { AppState } from 'react-native'

import type { PushMessage } from '@/api/generated/types.gen'
import { showToast } from '@/lib/toast'
import type { RemoteExtension } from '@/remote/remote-session'

/** Turns the socket's alerts into notifications. The ack tells the server not to push a copy. */
export const presentAlerts: RemoteExtension = (connection, services) => {
  const { alertNotifications, reportError } = services
  // The server sends an unexpired alert again on each connection, with the same id.
  const receivedIds = new Set<string>()

  async function showAlert({ title, body, data }: PushMessage) {
    if ((await alertNotifications.getPermission()) === 'granted') {
      const target = data && { nurseryId: data.nurseryId, kind: data.kind }
      await alertNotifications.present({ id: data?.id ?? randomUUID(), title, body, target })
    } else if (AppState.currentState === 'active') {
      showToast(title)
    }
  }

  async function presentAlert(message: PushMessage, acknowledge?: () => void) {
    const { data } = message
    await connection.refreshClock()
    // A suspended app or a stalled connection delivers its messages when it recovers.
    if (data && connection.clock.getServerNow() > Date.parse(data.expiresAt)) return
    if (data && receivedIds.has(data.id)) return acknowledge?.()
    if (data) receivedIds.add(data.id)
    try {
      await showAlert(message)
    } catch (error) {
      // Otherwise a resend would be acknowledged without ever having been shown.
      if (data) receivedIds.delete(data.id)
      throw error
    }
    acknowledge?.()
  }

  function handleAlert(message: PushMessage, acknowledge?: () => void) {
    presentAlert(message, acknowledge && connection.bindAck(acknowledge)).catch(reportError)
  }

  connection.socket.on('cry:alert', handleAlert).on('status:alert', handleAlert)
  return () => connection.socket.off('cry:alert', handleAlert).off('status:alert', handleAlert)
}
