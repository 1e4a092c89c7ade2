import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { Linking } from 'react-native'

import { listNurseriesOptions } from '@/api/generated/@tanstack/react-query.gen'
import { useServices } from '@/services/services-context'

import { findDefaultNursery, useQuickActionStore } from './quick-action-store'
import { QuickActionSettingsView } from './QuickActionSettingsView'

export function QuickActionSettingsContainer() {
  const { quickActionHost: host } = useServices()
  const { data: nurseries = [] } = useQuery(listNurseriesOptions())
  const chosenNurseryId = useQuickActionStore((state) => state.chosenNurseryId)
  const isNotificationEnabled = useQuickActionStore((state) => state.isNotificationEnabled)
  const [isPermissionDenied, setIsPermissionDenied] = useState(false)

  async function changeNotification(isRequested: boolean) {
    const isEnabled =
      isRequested && host.platform === 'android' && (await host.requestNotificationPermission())
    setIsPermissionDenied(isRequested && !isEnabled)
    useQuickActionStore.setState({ isNotificationEnabled: isEnabled })
  }

  return (
    <QuickActionSettingsView
      platform={host.platform}
      nurseries={nurseries}
      defaultNurseryId={findDefaultNursery(nurseries, chosenNurseryId)?.id ?? null}
      isNotificationEnabled={isNotificationEnabled}
      isPermissionDenied={isPermissionDenied}
      onNurseryChange={(id) => useQuickActionStore.setState({ chosenNurseryId: id })}
      onNotificationChange={(isRequested) => void changeNotification(isRequested)}
      onOpenSystemSettings={() => void Linking.openSettings()}
    />
  )
}
