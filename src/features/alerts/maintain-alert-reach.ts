import { QueryObserver } from '@tanstack/react-query'
import { millisecondsInMinute } from 'date-fns/constants'
import { randomUUID } from 'expo-crypto'
import { AppState } from 'react-native'

import { listNurseriesOptions } from '@/api/generated/@tanstack/react-query.gen'
import { isPlaybackActive } from '@/playback/playback-state'
import { getAlertReachOptions } from '@/remote/alert-reach'
import type { RemoteExtension } from '@/remote/remote-session'
import { getLiveNursery, useLiveNurseryStore } from '@/stores/live-nursery-store'

/** Longer than a change of network or a server restart. */
export const CONNECTION_WARNING_DELAY_MS = 3 * millisecondsInMinute

const CONNECTION_WARNING = {
  title: 'Cry alerts can’t reach this phone',
  body: 'Tiptoe has lost its connection. Check this phone’s Wi-Fi or mobile data.',
  target: null,
}

/** Keeps a locked phone reachable: an iPhone's token registered, or Android's service running. */
export const maintainAlertReach: RemoteExtension = ({ socket }, services, queryClient) => {
  const { alertNotifications, reportError } = services
  const delivery = alertNotifications.lockedDelivery
  const nurseryObserver = new QueryObserver(queryClient, listNurseriesOptions())
  const reachObserver = new QueryObserver(queryClient, getAlertReachOptions(alertNotifications))
  let isServiceRequired: boolean | undefined
  let hasRequestedPermission = false
  let warningTimeout: ReturnType<typeof setTimeout> | undefined

  const getNurseries = () => nurseryObserver.getCurrentResult().data
  const hasCryAlerts = () => getNurseries()?.some((nursery) => nursery.cryAlertsEnabled) ?? false

  function isPlaying({ id }: { id: string }) {
    const { playback } = getLiveNursery(id)
    return playback !== null && isPlaybackActive(playback)
  }

  /** The server also reports a Hub's faults while a sound plays. */
  const isAlertPossible = () => hasCryAlerts() || (getNurseries()?.some(isPlaying) ?? false)

  function updateService() {
    if (delivery.type !== 'service' || !getNurseries()) return
    const isRequired = isAlertPossible()
    if (isRequired === isServiceRequired) return
    isServiceRequired = isRequired
    delivery.setRunning(isRequired).catch(reportError)
  }

  /** Another member may have turned alerts on, so the prompt cannot belong to the switch. */
  async function requestPermission() {
    const isRequired = reachObserver.getCurrentResult().data === 'permissionRequired'
    if (hasRequestedPermission || !isRequired || !isAlertPossible()) return
    if (AppState.currentState !== 'active') return
    hasRequestedPermission = true
    await alertNotifications.requestPermission()
    await reachObserver.refetch()
  }

  function updateReach() {
    updateService()
    requestPermission().catch(reportError)
  }

  function warnOfLostConnection() {
    if (!hasCryAlerts()) return
    alertNotifications.present({ id: randomUUID(), ...CONNECTION_WARNING }).catch(reportError)
  }

  function handleDisconnect() {
    if (delivery.type !== 'service') return
    warningTimeout ??= setTimeout(warnOfLostConnection, CONNECTION_WARNING_DELAY_MS)
  }

  function handleConnect() {
    clearTimeout(warningTimeout)
    warningTimeout = undefined
    void reachObserver.refetch({ cancelRefetch: false })
  }

  socket.on('connect', handleConnect).on('disconnect', handleDisconnect)
  const unsubscribers = [
    nurseryObserver.subscribe(updateReach),
    reachObserver.subscribe(updateReach),
    useLiveNurseryStore.subscribe(updateReach),
  ]
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return
    // Android may have refused or stopped the service in the background.
    isServiceRequired = undefined
    updateReach()
  })
  handleDisconnect()
  updateReach()

  return () => {
    socket.off('connect', handleConnect).off('disconnect', handleDisconnect)
    unsubscribers.forEach((unsubscribe) => unsubscribe())
    appStateSubscription.remove()
    clearTimeout(warningTimeout)
    if (delivery.type === 'service') delivery.setRunning(false).catch(reportError)
    if (delivery.type === 'push') delivery.unregister().catch(reportError)
  }
}
