import { StyleSheet, View } from 'react-native'

import { AUDIO_OUTPUTS } from '@/components/common/audio-outputs'
import { useCardStyle } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { VolumeSlider } from '@/components/ui/volume-slider'
import type { AudioOutput } from '@/services/audio-session'
import type { OutputPicker } from '@/services/output-picker'
import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

type HubSoundControlsProps = {
  isShown: boolean
  /** Null for music whose volume only the system sets. */
  volume: number | null
  volumeLimit: number
  output: AudioOutput
  OutputPicker: OutputPicker
  onVolumeChange: (volume: number) => void
}

const CONTROL_HEIGHT = 50

/** The picker stays mounted while hidden, because the list that iOS opens belongs to its view. */
export function HubSoundControls({
  isShown,
  volume,
  volumeLimit,
  output,
  OutputPicker,
  onVolumeChange,
}: HubSoundControlsProps) {
  const { colors } = useTheme()
  const cardStyle = useCardStyle()
  const { label, icon: Icon } = AUDIO_OUTPUTS[output]

  return (
    <View aria-hidden={!isShown} style={[styles.row, !isShown && styles.hidden]}>
      <View style={styles.slider}>
        {volume === null && (
          <Text variant="secondary">
            Use this phone’s volume buttons. The timer stops Apple Music without a fade.
          </Text>
        )}
        {isShown && volume !== null && (
          <VolumeSlider
            value={volume}
            limit={volumeLimit}
            onDrag={onVolumeChange}
            onChange={onVolumeChange}
          />
        )}
      </View>
      <OutputPicker label={`Change output, now ${label}`} isDisabled={!isShown}>
        <View style={[cardStyle, styles.output]}>
          <Icon color={colors.text} size={20} />
        </View>
      </OutputPicker>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  hidden: { opacity: 0 },
  slider: { flex: 1 },
  output: {
    alignItems: 'center',
    height: CONTROL_HEIGHT,
    justifyContent: 'center',
    width: CONTROL_HEIGHT,
  },
})
