import BatteryCharging from 'lucide-react-native/icons/battery-charging'
import BatteryFull from 'lucide-react-native/icons/battery-full'
import BatteryLow from 'lucide-react-native/icons/battery-low'
import BatteryMedium from 'lucide-react-native/icons/battery-medium'
import MicOff from 'lucide-react-native/icons/mic-off'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import type { HubStatus } from '@/api/generated/types.gen'
import { Pill, type PillProps } from '@/components/ui/pill'
import { findCryDetectionFault } from '@/remote/describe-cry-detection'
import { isBatteryLow, type NurseryStatus, type Reachability } from '@/remote/nursery-status'

import { AUDIO_OUTPUTS } from './audio-outputs'

const REACHABILITY_PILLS: Record<Reachability, PillProps> = {
  online: { label: 'Hub online', tone: 'success', hasDot: true },
  hubOffline: { label: 'Hub offline', tone: 'danger', hasDot: true },
  phoneOffline: { label: 'No connection', tone: 'warning', hasDot: true },
  connecting: { label: 'Connecting', hasDot: true },
  unpaired: { label: 'No Hub', hasDot: true },
}

function getBatteryPills(hub: HubStatus): PillProps[] {
  if (hub.batteryPct === null) return []
  const isLow = isBatteryLow(hub)
  const label = isLow ? `${hub.batteryPct}%, plug in` : `${hub.batteryPct}%`
  const accessibilityLabel = `Battery ${label}${hub.charging ? ', charging' : ''}`
  if (isLow) return [{ label, accessibilityLabel, icon: BatteryLow, tone: 'warning' }]
  const levelIcon = hub.batteryPct > 66 ? BatteryFull : BatteryMedium
  return [{ label, accessibilityLabel, icon: hub.charging ? BatteryCharging : levelIcon }]
}

/** Battery and output appear only while the Hub is online, because otherwise they are stale. */
export function getStatusPills(
  { reachability, hub }: NurseryStatus,
  { hasOutput }: { hasOutput: boolean },
): PillProps[] {
  const reachabilityPill = REACHABILITY_PILLS[reachability]
  if (reachability !== 'online' || !hub) return [reachabilityPill]
  const outputPills = hasOutput ? [AUDIO_OUTPUTS[hub.output]] : []
  return [reachabilityPill, ...getBatteryPills(hub), ...outputPills]
}

/** For a surface that has no room for the fault's banner. */
export function getCryDetectionPills(status: NurseryStatus): PillProps[] {
  if (!findCryDetectionFault(status)) return []
  const isPaused = status.hub?.cryDetection === 'paused'
  return [
    {
      label: isPaused ? 'Cry detection paused' : 'Can’t hear crying',
      icon: MicOff,
      tone: 'warning',
    },
  ]
}

type StatusPillsProps = { pills: PillProps[]; style?: StyleProp<ViewStyle> }

export function StatusPills({ pills, style }: StatusPillsProps) {
  return (
    <View style={[styles.pills, style]}>
      {pills.map((pill) => (
        <Pill key={pill.label} {...pill} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } })
