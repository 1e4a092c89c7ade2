import BellOff from 'lucide-react-native/icons/bell-off'
import Ear from 'lucide-react-native/icons/ear'
import MicOff from 'lucide-react-native/icons/mic-off'
import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { Banner } from '@/components/ui/banner'
import { useCardStyle } from '@/components/ui/card'
import { Screen } from '@/components/ui/screen'
import { SwitchRow } from '@/components/ui/switch-row'
import { describeCryDetection } from '@/remote/describe-cry-detection'
import type { NurseryStatus } from '@/remote/nursery-status'

import { getListenControl, getPictureState, getTalkState } from './monitor-model'
import type { MonitorState } from './remote-monitor'
import { TalkButton } from './TalkButton'
import { VideoTile } from './VideoTile'

export type MonitorViewProps = {
  status: NurseryStatus
  monitor: MonitorState
  /** Fills the tile. It is covered unless frames are arriving. */
  video: ReactNode
  onListenChange: (isListening: boolean) => void
  onTalkHoldChange: (isHeld: boolean) => void
  onSwitchCamera: () => void
  onOpenSettings: () => void
}

/** Below this height the talk button would not fit above the tab bar. */
const COMPACT_HEIGHT = 660

export function MonitorView({ status, monitor, video, ...callbacks }: MonitorViewProps) {
  const cardStyle = useCardStyle()
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT
  const areAlertsPaused = status.reachability === 'online' && status.hub?.cryDetection === 'paused'

  return (
    <Screen title="Monitor">
      <VideoTile
        picture={getPictureState(status, monitor)}
        monitor={monitor}
        video={video}
        isCompact={isCompact}
        onSwitchCamera={callbacks.onSwitchCamera}
      />
      {areAlertsPaused && <Banner icon={BellOff} {...describeCryDetection(status)} />}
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
      <View style={cardStyle}>
        <SwitchRow
          icon={Ear}
          title="Listen"
          {...getListenControl(status, monitor)}
          onChange={callbacks.onListenChange}
        />
      </View>
      <TalkButton
        isCompact={isCompact}
        state={getTalkState(monitor)}
        onHoldChange={callbacks.onTalkHoldChange}
      />
    </Screen>
  )
}
