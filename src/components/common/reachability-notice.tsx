import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Unplug from 'lucide-react-native/icons/unplug'
import WifiOff from 'lucide-react-native/icons/wifi-off'

import { Banner } from '@/components/ui/banner'
import type { Reachability } from '@/remote/nursery-status'

const NOTICES = {
  hubOffline: { icon: WifiOff, tone: 'danger', title: 'The Hub is offline' },
  phoneOffline: { icon: CloudOff, tone: 'warning', title: 'This phone can’t connect' },
  connecting: { icon: CircleEllipsis, tone: 'neutral', title: 'Checking the Hub' },
  unpaired: { icon: Unplug, tone: 'warning', title: 'No Hub in this Nursery' },
} as const

type ReachabilityNoticeProps = {
  reachability: Reachability
  /** What an outage means for the screen's feature. */
  offlineMessage: string
}

export function ReachabilityNotice({ reachability, offlineMessage }: ReachabilityNoticeProps) {
  if (reachability === 'online') return null
  const messages = {
    hubOffline: offlineMessage,
    phoneOffline: offlineMessage,
    connecting: undefined,
    unpaired: 'Pair one from the Player to use this.',
  }
  return <Banner {...NOTICES[reachability]} message={messages[reachability]} />
}
