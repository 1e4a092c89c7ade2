import Baby from 'lucide-react-native/icons/baby'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Lamp from 'lucide-react-native/icons/lamp'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Volume1 from 'lucide-react-native/icons/volume-1'

import type { NurseryDetails } from '@/api/generated/types.gen'
import { formatPercent } from '@/lib/format-percent'
import { NO_VOLUME_LIMIT } from '@/playback/playback-state'
import type { NurseryStatus } from '@/remote/nursery-status'

import type { MoreRow } from './MoreView'

type BedtimeScreen = 'bedtime-check' | 'night-light' | 'schedule' | 'auto-soothe' | 'volume-limit'

function describeAutoSootheSetting({ autoSootheEnabled, cryAlertsEnabled }: NurseryDetails) {
  if (!autoSootheEnabled) return 'Off'
  return cryAlertsEnabled ? 'On' : 'Needs cry alerts'
}

export function listBedtimeRows(
  nursery: NurseryDetails,
  { reachability, playback }: NurseryStatus,
  openScreen: (screen: BedtimeScreen) => void,
): MoreRow[] {
  const { volumeLimit } = nursery
  const lightValue = playback?.isLightOn ? 'On' : 'Off'
  return [
    {
      title: 'Bedtime check',
      subtitle: 'A silent test that all is ready',
      icon: ListChecks,
      onPress: () => openScreen('bedtime-check'),
    },
    {
      title: 'Night light',
      value: reachability === 'online' ? lightValue : undefined,
      icon: Lamp,
      onPress: () => openScreen('night-light'),
    },
    { title: 'Schedule', icon: CalendarClock, onPress: () => openScreen('schedule') },
    {
      title: 'Auto-soothe',
      value: describeAutoSootheSetting(nursery),
      icon: Baby,
      onPress: () => openScreen('auto-soothe'),
    },
    {
      title: 'Volume limit',
      value: volumeLimit === NO_VOLUME_LIMIT ? 'Off' : formatPercent(volumeLimit),
      icon: Volume1,
      onPress: () => openScreen('volume-limit'),
    },
  ]
}
