import Baby from 'lucide-react-native/icons/baby'
import CirclePause from 'lucide-react-native/icons/circle-pause'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Download from 'lucide-react-native/icons/download'
import Ear from 'lucide-react-native/icons/ear'
import Lock from 'lucide-react-native/icons/lock'
import MicOff from 'lucide-react-native/icons/mic-off'
import PhoneCall from 'lucide-react-native/icons/phone-call'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import VolumeX from 'lucide-react-native/icons/volume-x'
import WifiOff from 'lucide-react-native/icons/wifi-off'

import { Banner } from '@/components/ui/banner'

import type { PlayerNotice } from './player-notices'

const APPEARANCES = {
  phoneOffline: { icon: CloudOff, tone: 'warning' },
  hubOffline: { icon: WifiOff, tone: 'danger' },
  cryDetectionFault: { icon: MicOff, tone: 'warning' },
  pausedOnHub: { icon: CirclePause, tone: 'warning' },
  interrupted: { icon: PhoneCall, tone: 'warning' },
  soundFailed: { icon: TriangleAlert, tone: 'warning' },
  soundPending: { icon: Download, tone: 'neutral' },
  timerShortened: { icon: Lock, tone: 'neutral' },
  autoSoothe: { icon: Baby, tone: 'neutral' },
  autoSootheExhausted: { icon: Baby, tone: 'warning' },
  ducked: { icon: Ear, tone: 'neutral' },
  muted: { icon: VolumeX, tone: 'warning' },
} as const

type PlayerNoticesProps = { notices: PlayerNotice[]; isResuming: boolean; onResume: () => void }

export function PlayerNotices({ notices, isResuming, onResume }: PlayerNoticesProps) {
  const resumeAction = { label: 'Resume', isPending: isResuming, onPress: onResume }
  return notices.map(({ kind, title, message }) => (
    <Banner
      key={kind}
      {...APPEARANCES[kind]}
      title={title}
      message={message}
      action={kind === 'pausedOnHub' ? resumeAction : undefined}
    />
  ))
}
