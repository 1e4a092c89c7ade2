import { useNursery } from '@/remote/nursery-context'
import { useNurseryControl } from '@/remote/use-nursery-control'

import { NightLightView } from './NightLightView'

export function NightLightContainer() {
  return <NightLightView {...useNurseryControl(useNursery())} />
}
