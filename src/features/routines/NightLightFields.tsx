import Lamp from 'lucide-react-native/icons/lamp'
import Sun from 'lucide-react-native/icons/sun'
import { StyleSheet, View } from 'react-native'

import { ListSection } from '@/components/ui/list-section'
import { SwitchRow } from '@/components/ui/switch-row'
import { VolumeSlider } from '@/components/ui/volume-slider'
import { MIN_LIGHT_BRIGHTNESS } from '@/playback/night-light'
import { INITIAL_PLAYBACK } from '@/playback/playback-state'
import { nightLightColor, spacing } from '@/theme/tokens'

type NightLightFieldsProps = {
  brightness: number | null
  onChange: (brightness: number | null) => void
}

export function NightLightFields({ brightness, onChange }: NightLightFieldsProps) {
  return (
    <View style={styles.fields}>
      <ListSection>
        <SwitchRow
          icon={Lamp}
          title="Night light"
          subtitle="The Hub glows until the sound ends"
          value={brightness !== null}
          onChange={(isOn) => onChange(isOn ? INITIAL_PLAYBACK.lightBrightness : null)}
        />
      </ListSection>
      {brightness !== null && (
        <VolumeSlider
          label="Brightness"
          icon={Sun}
          color={nightLightColor}
          minimum={MIN_LIGHT_BRIGHTNESS}
          value={brightness}
          onChange={onChange}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ fields: { gap: spacing.sm } })
