import { router } from 'expo-router'
import Settings from 'lucide-react-native/icons/settings'

import { useNursery } from '@/remote/nursery-context'
import { useNurseryStatus } from '@/remote/use-nursery-control'

import { type MoreRow, MoreView } from './MoreView'

export function MoreContainer() {
  const nursery = useNursery()
  const status = useNurseryStatus(nursery)

  const rows: MoreRow[] = [
    {
      title: 'Settings',
      subtitle: 'Add-time step and fade length',
      icon: Settings,
      onPress: () => router.push(`/nurseries/${nursery.id}/settings`),
    },
  ]

  return <MoreView nurseryName={nursery.name} status={status} rows={rows} />
}
