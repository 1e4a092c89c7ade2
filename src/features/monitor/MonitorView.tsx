import BellOff from 'lucide-react-native/icons/bell-off'
import Ear from 'lucide-react-native/icons/ear'
import MicOff from 'lucide-react-native/icons/mic-off'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Banner } from '@/components/ui/banner'
import { useCardStyle } from '@/components/ui/card'
import { MediaScreen } from '@/components/ui/media-screen'
import { SwitchRow } from '@/components/ui/switch-row'
import { useChangeAnnouncement } from '@/components/ui/use-announcement'
import { findCryDetectionFault } from '@/remote/describe-cry-detection'
import type { NurseryStatus } from '@/remote/nursery-status'
import { useIsLandscape } from '@/theme/use-is-landscape'

import { getListenControl, getPictureState, getTalkState } from './monitor-model'
import type { MonitorState } from './remote-monitor'
import { TalkButton } from './TalkButton'
import { VideoTile } from './VideoTile'

export type MonitorViewProps = {
  nurseryName: string
  status: NurseryStatus
  monitor: MonitorState
  /** Fills the tile. It is covered unless frames are arriving. */
  video: ReactNode
  onListenChange: (isListening: boolean) => void
  onTalkHoldChange: (isHeld: boolean) => void
  onSwitchCamera: () => void
  onOpenSettings: () => void
}

export function MonitorView({
  nurseryName,
  status,
  monitor,
  video,
  ...callbacks
}: MonitorViewProps) {
  const cardStyle = useCardStyle()
  const isLandscape = useIsLandscape()
  const cryDetectionFault = findCryDetectionFault(status)
  const listenControl = getListenControl(status, monitor)
  // Not while talking, because the open microphone would send the announcement to the Hub.
  useChangeAnnouncement(
    monitor.isListenRequested && !monitor.isTalkHeld ? listenControl.subtitle : null,
  )

  const listenRow = (
    <View style={cardStyle}>
      <SwitchRow icon={Ear} title="Listen" {...listenControl} onChange={callbacks.onListenChange} />
    </View>
  )
  const controls = (
    <>
      {isLandscape && listenRow}
      <TalkButton state={getTalkState(monitor)} onHoldChange={callbacks.onTalkHoldChange} />
    </>
  )

  return (
    <MediaScreen title="Monitor" caption={nurseryName} controls={controls}>
      {cryDetectionFault && <Banner icon={BellOff} {...cryDetectionFault} />}
      {monitor.talkFailure === 'permissionDenied' && (
        <Banner
          icon={MicOff}
          tone="warning"
          title="Allow the microphone to talk"
          action={{ label: 'Settings', onPress: callbacks.onOpenSettings }}
        />
      )}
      {monitor.talkFailure === 'microphoneBusy' && (
        <Banner
          icon={MicOff}
          tone="warning"
          title="Your microphone is busy"
          message="End any call, then try again."
        />
      )}
      <VideoTile
        picture={getPictureState(status, monitor)}
        monitor={monitor}
        video={video}
        onSwitchCamera={callbacks.onSwitchCamera}
      />
      {!isLandscape && listenRow}
    </MediaScreen>
  )
}
