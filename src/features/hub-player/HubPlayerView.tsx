import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Video from 'lucide-react-native/icons/video'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { clamp } from '@/lib/clamp'
import { hasVolumeControl } from '@/playback/music-sound'
import type { PlaybackState } from '@/playback/playback-state'
import type { OutputPicker } from '@/services/output-picker'
import type { HubDeviceStatus, HubState, MonitorViewer } from '@/stores/hub-store'
import { sizes, spacing } from '@/theme/tokens'

import { CaptureSheet, type CaptureSheetProps } from './CaptureSheet'
import {
  formatConnectionLine,
  getTransportCommand,
  summarizePlayback,
  type TransportCommand,
} from './hub-player-model'
import { HubNotices } from './HubNotices'
import { HubSoundControls } from './HubSoundControls'
import { type HubAccessibilityAction, HubStatusLine } from './HubStatusLine'
import { HubSurface } from './HubSurface'
import { TimerRing } from './TimerRing'
import { UnpairConfirmation } from './UnpairConfirmation'
import type { ScreenMode } from './use-screen-mode'

export type HubPlayerViewProps = {
  playback: PlaybackState
  nowMs: number
  /** Null when the Hub was unpaired while its sound was playing. */
  nurseryName: string | null
  connection: HubState['connection']
  device: HubDeviceStatus
  viewers: MonitorViewer[]
  captureSheet: CaptureSheetProps
  /** A question from another feature, shown below the notices. */
  prompt?: ReactNode
  /** Draws over the whole screen. It must show `notices` for as long as it hides the rest. */
  renderCover?: (cover: { areControlsShown: boolean; notices: ReactNode }) => ReactNode
  mode: ScreenMode
  OutputPicker: OutputPicker
  onTransport: (command: TransportCommand) => void
  onVolumeChange: (volume: number) => void
  onTouch: () => void
  onAccessibilityAction: (action: HubAccessibilityAction) => void
  onOpenCaptureSheet: () => void
  onUnpairRequest: () => void
  onUnpairCancel: () => void
  onUnpair: () => void
}

const TRANSPORT_BUTTONS = {
  play: { label: 'Play', icon: Play },
  resume: { label: 'Resume', icon: Play },
  pause: { label: 'Pause', icon: Pause },
}

function getRingSize(width: number, height: number): number {
  const fittingSize = width > height ? height * 0.72 : Math.min(width * 0.72, height * 0.4)
  return Math.round(clamp(fittingSize, 200, 440))
}

export function HubPlayerView(props: HubPlayerViewProps) {
  const { playback, nowMs, nurseryName, connection, device, mode } = props
  const { width, height } = useWindowDimensions()
  const isPaired = nurseryName !== null
  const command = getTransportCommand(playback)

  const notices =
    mode === 'unpair' ? (
      <Button
        label="Camera and mic"
        icon={Video}
        variant="secondary"
        isCompact
        onPress={props.onOpenCaptureSheet}
      />
    ) : (
      <HubNotices device={device} viewers={props.viewers} isInterrupted={playback.isInterrupted}>
        {props.prompt}
      </HubNotices>
    )
  const ring = (
    <TimerRing
      soundId={playback.soundId}
      summary={summarizePlayback(playback, nowMs)}
      size={getRingSize(width, height)}
    />
  )
  const transportButton = (
    <IconButton
      {...TRANSPORT_BUTTONS[command]}
      variant="fill"
      size={64}
      isIconFilled
      onPress={() => props.onTransport(command)}
    />
  )
  const footer = (
    <View style={styles.footer}>
      {mode === 'unpair' ? (
        <UnpairConfirmation onUnpair={props.onUnpair} onCancel={props.onUnpairCancel} />
      ) : (
        <>
          <HubSoundControls
            isShown={mode === 'controls'}
            volume={hasVolumeControl(playback.soundId) ? playback.volume : null}
            volumeLimit={playback.volumeLimit}
            output={device.output}
            OutputPicker={props.OutputPicker}
            onVolumeChange={props.onVolumeChange}
          />
          <HubStatusLine
            text={formatConnectionLine(nurseryName, connection, device.batteryPct)}
            isPaired={isPaired}
            onAction={props.onAccessibilityAction}
          />
        </>
      )}
    </View>
  )

  return (
    <HubSurface
      isDimmed={mode === 'dimmed'}
      cover={props.renderCover?.({
        areControlsShown: mode === 'controls' || mode === 'unpair',
        notices,
      })}
      onTouch={props.onTouch}
      onLongPress={isPaired ? props.onUnpairRequest : props.onTouch}
    >
      {width > height ? (
        <View style={styles.row}>
          {ring}
          <View style={[styles.column, styles.sideColumn]}>
            {notices}
            <View style={styles.center}>{transportButton}</View>
            {footer}
          </View>
        </View>
      ) : (
        <View style={styles.column}>
          {notices}
          <View style={[styles.center, { gap: height * 0.045 }]}>
            {ring}
            {transportButton}
          </View>
          {footer}
        </View>
      )}
      <CaptureSheet {...props.captureSheet} />
    </HubSurface>
  )
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.xl,
    justifyContent: 'space-evenly',
  },
  column: { alignSelf: 'center', flexGrow: 1, maxWidth: sizes.contentMaxWidth, width: '100%' },
  sideColumn: { flexGrow: 0, flexShrink: 1, maxWidth: 360, minHeight: 296 },
  center: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.row,
  },
  // As tall as its tallest content, so that the play button does not move under a finger.
  footer: { gap: spacing.row, justifyContent: 'flex-end', minHeight: 108 },
})
