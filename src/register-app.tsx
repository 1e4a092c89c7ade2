import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'

import type { Services } from '@/services/services'
import { ServicesContext } from '@/services/services-context'

const routes = require.context('../app')

export function registerApp(services: Services): void {
  function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    )
  }

  registerRootComponent(App)
}
