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
  const restoration = restoreAppState(services, queryClient).then(() =>
    watchRemoteSession(services, queryClient, [presentAlerts, maintainAlertReach]),
  )
  startQuickActions(services, queryClient, restoration).catch(services.reportError)

  registerRootComponent(() => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <Suspense>
          <Await promise={restoration}>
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
