import { Redirect } from 'expo-router'

import { FIRST_ROUTES, useAppArea } from '@/features/app-shell/app-area'

export default function IndexRoute() {
  return <Redirect href={FIRST_ROUTES[useAppArea()]} />
}
