import { QueryClientProvider } from '@tanstack/react-query'
import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { type PropsWithChildren, Suspense, use } from 'react'

import { createQueryClient } from '@/api/query-client'
import { maintainAlertReach } from '@/features/alerts/maintain-alert-reach'
import { presentAlerts } from '@/features/alerts/present-alerts'
import { startQuickActions } from '@/features/quick-actions/start-quick-actions'
import { watchRemoteSession } from '@/remote/remote-session'
import type { Services } from '@/services/services'
import { ServicesContext } from '@/services/services-context'
import { restoreAppState } from '@/stores/restore-app-state'

const routes = require.context('../app')

export function registerApp(services: Services): void {
  void preventAutoHideAsync()
  const queryClient = createQueryClient()
  const restoration = restoreAppState(services, queryClient)
  let remoteStart: Promise<unknown> | undefined

  // Android also loads the bundle only to refresh its widget, which needs no socket. So the session
  // starts with the first screen, a button outside the app, or the alert service.
  function startRemoteSession() {
    remoteStart ??= restoration.then(() =>
      watchRemoteSession(services, queryClient, [presentAlerts, maintainAlertReach]),
    )
    return remoteStart
  }

  async function resumeAlertService() {
    const delivery = services.alertNotifications.lockedDelivery
    if (delivery.type === 'service' && (await delivery.isRequested())) await startRemoteSession()
  }

  resumeAlertService().catch(services.reportError)
  startQuickActions(services, queryClient, restoration, startRemoteSession).catch(
    services.reportError,
  )

  registerRootComponent(() => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <Suspense>
          <Await promise={startRemoteSession()}>
            <ExpoRoot context={routes} />
          </Await>
        </Suspense>
      </QueryClientProvider>
    </ServicesContext>
  ))
}

function Await({ promise, children }: PropsWithChildren<{ promise: Promise<unknown> }>) {
  use(promise)
  return children
}
