import SwitchCamera from 'lucide-react-native/icons/switch-camera'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useCardStyle } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { Pill } from '@/components/ui/pill'
import { overlayColors, radius, spacing } from '@/theme/tokens'
import { ThemeProvider, useTheme } from '@/theme/use-theme'

import { getLivePill, isReceivingHubAudio, type PictureState } from './monitor-model'
import { PictureNotice } from './PictureNotice'
import type { MonitorState } from './remote-monitor'
import { SoundMeter } from './SoundMeter'

type VideoTileProps = {
  picture: PictureState
  monitor: MonitorState
  video: ReactNode
  onSwitchCamera: () => void
}

export function VideoTile({ picture, monitor, video, onSwitchCamera }: VideoTileProps) {
  const { colors, scheme } = useTheme()
  const cardStyle = useCardStyle()
  const isLive = picture === 'live'
  const pill = getLivePill(picture, monitor)

  return (
    <View style={[cardStyle, styles.tile]}>
      <View
        accessible={isLive}
        aria-hidden={!isLive}
        role="img"
        aria-label="Hub camera picture"
        style={[styles.picture, !isLive && styles.hidden]}
      >
        {video}
      </View>
      {/* Covers the last frame, which the video keeps showing when no more arrive. */}
      <View style={[styles.cover, !isLive && { backgroundColor: colors.card }]}>
        {picture !== 'live' && <PictureNotice state={picture} />}
      </View>
      {pill && (
        <View style={[styles.pill, isLive && styles.pillBacking]}>
          <ThemeProvider scheme={isLive ? 'dark' : scheme}>
            <Pill {...pill} hasDot />
          </ThemeProvider>
        </View>
      )}
      {(isLive || picture === 'cameraFailed') && (
        <View style={styles.switchCamera}>
          <IconButton
            label="Switch camera"
            icon={SwitchCamera}
            variant={isLive ? 'overlay' : 'fill'}
            isPending={monitor.pendingFacing !== null}
            onPress={onSwitchCamera}
          />
        </View>
      )}
      {isReceivingHubAudio(monitor) && (
        <View style={[styles.meter, isLive && { backgroundColor: overlayColors.fill }]}>
          <SoundMeter
            levels={monitor.soundLevels}
            color={isLive ? overlayColors.icon : colors.secondaryText}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.artwork, flexGrow: 1, overflow: 'hidden' },
  picture: { ...StyleSheet.absoluteFill, backgroundColor: '#000000' },
  cover: { flexGrow: 1, justifyContent: 'center', minHeight: 112, paddingVertical: 44 },
  hidden: { opacity: 0 },
  pill: { borderRadius: radius.full, left: spacing.row, position: 'absolute', top: spacing.row },
  pillBacking: { backgroundColor: '#000000d9' },
  switchCamera: { position: 'absolute', right: spacing.sm, top: spacing.sm },
  meter: {
    borderRadius: radius.card,
    bottom: spacing.sm,
    left: spacing.sm,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.xs,
    position: 'absolute',
    right: spacing.sm,
  },
})
