import { router } from 'expo-router'

import { BUNDLED_SOUNDS } from '@/lib/bundled-sounds'
import { useNursery } from '@/remote/nursery-context'
import { useNurseryControl } from '@/remote/use-nursery-control'

import { SoundsView } from './SoundsView'

export function SoundsContainer() {
  const nursery = useNursery()
  const control = useNurseryControl(nursery)

  return (
    <SoundsView
      {...control}
      sounds={BUNDLED_SOUNDS}
      onOpenPlayer={() => router.navigate(`/nurseries/${nursery.id}`)}
    />
  )
}
