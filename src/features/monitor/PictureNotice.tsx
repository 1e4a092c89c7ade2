import type { LucideIcon } from 'lucide-react-native'
import Lock from 'lucide-react-native/icons/lock'
import RouteOff from 'lucide-react-native/icons/route-off'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Users from 'lucide-react-native/icons/users'
import VideoOff from 'lucide-react-native/icons/video-off'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { StyleSheet, View } from 'react-native'

import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import { useAnnouncement } from '@/components/ui/use-announcement'
import { ENABLE_CAPTURE_ADVICE } from '@/remote/describe-cry-detection'
import { radius, spacing } from '@/theme/tokens'
import { useIsCompact } from '@/theme/use-is-compact'
import { useTheme } from '@/theme/use-theme'

import type { PictureState } from './monitor-model'

type NoticeState = Exclude<PictureState, 'live'>

/** A notice without an icon shows a spinner. */
const NOTICES: Record<NoticeState, { title: string; message?: string; icon?: LucideIcon }> = {
  connecting: { title: 'Connecting to the Hub' },
  reconnecting: { title: 'Reconnecting', message: 'The picture comes back by itself.' },
  waiting: { title: 'Waiting for the picture', message: 'Tiptoe must be open on the Hub.' },
  cameraOff: {
    title: 'Enable the camera on the Hub',
    message: ENABLE_CAPTURE_ADVICE,
    icon: VideoOff,
  },
  cameraFailed: {
    title: 'The Hub’s camera is busy',
    message: 'Close other apps on the Hub, and keep Tiptoe open.',
    icon: VideoOff,
  },
  captureDisabled: {
    title: 'Enable camera/mic on the Hub',
    message: ENABLE_CAPTURE_ADVICE,
    icon: VideoOff,
  },
  viewerLimit: {
    title: 'Two people are already watching',
    message: 'You’ll join as soon as one of them leaves.',
    icon: Users,
  },
  noRoute: {
    title: 'No picture on this network',
    message: 'Join the same Wi-Fi as the Hub. Tiptoe keeps trying.',
    icon: RouteOff,
  },
  accessEnded: {
    title: 'You no longer have access',
    message: 'Ask the Nursery’s owner for a new invite.',
    icon: Lock,
  },
  hubOffline: {
    title: 'The Hub is offline',
    message: 'Check its power and Wi-Fi. The picture comes back by itself.',
    icon: WifiOff,
  },
  phoneOffline: {
    title: 'No connection',
    message: 'Check this phone’s Wi-Fi or mobile data.',
    icon: WifiOff,
  },
  unpaired: {
    title: 'No Hub in this Nursery',
    message: 'Pair one from the Player.',
    icon: Smartphone,
  },
}

export function PictureNotice({ state }: { state: NoticeState }) {
  const { colors } = useTheme()
  const isCompact = useIsCompact()
  const { title, message, icon: Icon } = NOTICES[state]
  useAnnouncement(title)

  return (
    <View role="status" style={styles.notice}>
      <View style={!isCompact && [styles.icon, { backgroundColor: colors.fill }]}>
        {Icon ? <Icon color={colors.secondaryText} size={24} /> : <Spinner />}
      </View>
      <Text variant="cardTitle" isCentered>
        {title}
      </Text>
      {message ? (
        <Text variant="secondary" isCentered style={styles.message}>
          {message}
        </Text>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.md },
  icon: {
    alignItems: 'center',
    borderRadius: radius.full,
    height: 56,
    justifyContent: 'center',
    marginBottom: spacing.sm,
    width: 56,
  },
  message: { maxWidth: 280 },
})
