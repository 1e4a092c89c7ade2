import type { LucideIcon } from 'lucide-react-native'
import Baby from 'lucide-react-native/icons/baby'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt'
import House from 'lucide-react-native/icons/house'
import Lamp from 'lucide-react-native/icons/lamp'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Settings from 'lucide-react-native/icons/settings'
import Users from 'lucide-react-native/icons/users'
import Volume1 from 'lucide-react-native/icons/volume-1'

import type { NurseryDetails } from '@/api/generated/types.gen'
import { formatPercent } from '@/lib/format-percent'
import { NO_VOLUME_LIMIT } from '@/playback/playback-state'
import type { NurseryStatus } from '@/remote/nursery-status'

/** The name of a route below `/nurseries/[nurseryId]`. */
export type MoreRouteName =
  | 'bedtime-check'
  | 'night-light'
  | 'schedule'
  | 'auto-soothe'
  | 'volume-limit'
  | 'members'
  | 'insights'
  | 'settings'
  | 'manage'

export type MoreRow = {
  routeName: MoreRouteName
  title: string
  subtitle?: string
  value?: string
  icon: LucideIcon
}

const OWNER_ROUTE_NAMES: MoreRouteName[] = ['insights', 'manage']

function describeAutoSootheSetting({ autoSootheEnabled, cryAlertsEnabled }: NurseryDetails) {
  if (!autoSootheEnabled) return { value: 'Off' }
  return cryAlertsEnabled ? { value: 'On' } : { subtitle: 'Needs cry alerts' }
}

export function listBedtimeRows(
  nursery: NurseryDetails,
  { reachability, playback }: NurseryStatus,
): MoreRow[] {
  const { volumeLimit } = nursery
  const lightValue = playback?.isLightOn ? 'On' : 'Off'
  return [
    {
      routeName: 'bedtime-check',
      title: 'Bedtime check',
      subtitle: 'A silent test that all is ready',
      icon: ListChecks,
    },
    {
      routeName: 'night-light',
      title: 'Night light',
      value: reachability === 'online' ? lightValue : undefined,
      icon: Lamp,
    },
    { routeName: 'schedule', title: 'Schedule', icon: CalendarClock },
    {
      routeName: 'auto-soothe',
      title: 'Auto-soothe',
      ...describeAutoSootheSetting(nursery),
      icon: Baby,
    },
    {
      routeName: 'volume-limit',
      title: 'Volume limit',
      value: volumeLimit === NO_VOLUME_LIMIT ? 'Off' : formatPercent(volumeLimit),
      icon: Volume1,
    },
  ]
}

export function listNurseryRows({ role }: NurseryDetails): MoreRow[] {
  const isOwner = role === 'owner'
  const rows: MoreRow[] = [
    {
      routeName: 'members',
      title: 'Members',
      subtitle: isOwner ? 'Invite a partner or caregiver' : 'You’re a caregiver here',
      icon: Users,
    },
    {
      routeName: 'insights',
      title: 'Insights',
      subtitle: 'Sounds and cry alerts, night by night',
      icon: ChartNoAxesGantt,
    },
    {
      routeName: 'settings',
      title: 'Settings',
      subtitle: 'Cry alerts, timers and fade length',
      icon: Settings,
    },
    {
      routeName: 'manage',
      title: 'Manage Nursery',
      subtitle: 'Rename it, replace its Hub or delete it',
      icon: House,
    },
  ]
  return rows.filter(({ routeName }) => isOwner || !OWNER_ROUTE_NAMES.includes(routeName))
}
