import { router } from 'expo-router'

import { FIRST_ROUTE_NAMES, useAppArea } from './app-area'
import { NotFoundView } from './NotFoundView'

export function NotFoundContainer() {
  const area = useAppArea()
  return <NotFoundView onGoHome={() => router.dismissTo(`/${FIRST_ROUTE_NAMES[area]}`)} />
}
