import Eye from 'lucide-react-native/icons/eye'
import Hourglass from 'lucide-react-native/icons/hourglass'
import MicOff from 'lucide-react-native/icons/mic-off'
import Plug from 'lucide-react-native/icons/plug'
import VolumeX from 'lucide-react-native/icons/volume-x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui/text'
import { useChangeAnnouncement } from '@/components/ui/use-announcement'
import type { HubDeviceStatus, MonitorViewer } from '@/stores/hub-store'
import { radius, sizes, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { describeViewers } from './hub-player-model'

type HubNoticesProps = {
  device: HubDeviceStatus
  viewers: MonitorViewer[]
  isInterrupted: boolean
  children: ReactNode
}

export function HubNotices({ device, viewers, isInterrupted, children }: HubNoticesProps) {
  const { colors } = useTheme()
  const { cryDetection } = device
  const notices = [
    { isShown: viewers.length > 0, Icon: Eye, text: describeViewers(viewers) },
    { isShown: isInterrupted, Icon: Hourglass, text: 'The sound will resume by itself' },
    { isShown: device.isMuted, Icon: VolumeX, text: 'Muted. Press volume up' },
    {
      isShown: cryDetection === 'unavailable',
      Icon: MicOff,
      text: 'Turn on the mic to hear crying',
    },
    { isShown: cryDetection === 'lost', Icon: MicOff, text: 'Can’t hear crying. Check the mic' },
    { isShown: !device.charging, Icon: Plug, text: 'Keep open & plugged in' },
  ].filter((notice) => notice.isShown)
  useChangeAnnouncement(notices.map(({ text }) => text).join('. '))

  return (
    <View role="status" style={styles.notices}>
      {notices.map(({ Icon, text }) => (
        <View key={text} style={[styles.notice, { backgroundColor: colors.fill }]}>
          <Icon color={colors.text} size={18} />
          <Text variant="label" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, minHeight: sizes.target },
  notice: {
    alignItems: 'center',
    borderRadius: radius.button,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.target,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
})
