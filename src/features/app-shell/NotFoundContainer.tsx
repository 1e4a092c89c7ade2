import { router } from 'expo-router'

import { FIRST_ROUTES, useAppArea } from './app-area'
import { NotFoundView } from './NotFoundView'

export function NotFoundContainer() {
  const area = useAppArea()
  return <NotFoundView onGoHome={() => router.dismissTo(FIRST_ROUTES[area])} />
}
