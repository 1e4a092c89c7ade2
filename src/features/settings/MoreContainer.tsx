import { router } from 'expo-router'

import { useNursery } from '@/remote/nursery-context'
import { useNurseryStatus } from '@/remote/use-nursery-control'

import { MoreView } from './MoreView'

export function MoreContainer() {
  const nursery = useNursery()
  const status = useNurseryStatus(nursery)
  return (
    <MoreView
      nursery={nursery}
      status={status}
      onOpen={(routeName) => router.push(`/nurseries/${nursery.id}/${routeName}`)}
      onOpenAccount={() => router.push('/account')}
    />
  )
}
