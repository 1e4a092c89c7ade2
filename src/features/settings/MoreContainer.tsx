import { router } from 'expo-router'
import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt'
import House from 'lucide-react-native/icons/house'
import Settings from 'lucide-react-native/icons/settings'
import Users from 'lucide-react-native/icons/users'

import { useNursery } from '@/remote/nursery-context'
import { useNurseryStatus } from '@/remote/use-nursery-control'

import { listBedtimeRows } from './bedtime-rows'
import { type MoreRow, MoreView } from './MoreView'

export function MoreContainer() {
  const nursery = useNursery()
  const status = useNurseryStatus(nursery)
  const isOwner = nursery.role === 'owner'

  const rows: MoreRow[] = [
    {
      title: 'Members',
      subtitle: isOwner ? 'Invite a partner or caregiver' : 'You’re a caregiver here',
      icon: Users,
      onPress: () => router.push(`/nurseries/${nursery.id}/members`),
    },
    {
      title: 'Settings',
      subtitle: 'Cry alerts, timers and fade length',
      icon: Settings,
      onPress: () => router.push(`/nurseries/${nursery.id}/settings`),
    },
  ]
  if (isOwner) {
    rows.splice(1, 0, {
      title: 'Insights',
      subtitle: 'Sounds and cry alerts, night by night',
      icon: ChartNoAxesGantt,
      onPress: () => router.push(`/nurseries/${nursery.id}/insights`),
    })
    rows.push({
      title: 'Manage Nursery',
      subtitle: 'Rename it, replace its Hub or delete it',
      icon: House,
      onPress: () => router.push(`/nurseries/${nursery.id}/manage`),
    })
  }

  const bedtimeRows = listBedtimeRows(nursery, status, (screen) =>
    router.push(`/nurseries/${nursery.id}/${screen}`),
  )

  return (
    <MoreView nurseryName={nursery.name} status={status} bedtimeRows={bedtimeRows} rows={rows} />
  )
}
