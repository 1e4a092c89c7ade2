import type { TabNavigatorProps } from '@/services/tab-navigator'

import type * as StandIn from '../../dev/stand-ins/tab-navigator'

/** Loads the preview's navigator on first use, so that other tests do not pay for the router. */
export function FakeTabNavigator(props: TabNavigatorProps) {
  const { TabNavigator } = jest.requireActual<typeof StandIn>('../../dev/stand-ins/tab-navigator')
  return <TabNavigator {...props} />
}
