import { Redirect } from 'expo-router'

import { FIRST_ROUTE_NAMES, useAppArea } from '@/features/app-shell/app-area'

export default function IndexRoute() {
  const area = useAppArea()
  return <Redirect href={`/${FIRST_ROUTE_NAMES[area]}`} />
}
