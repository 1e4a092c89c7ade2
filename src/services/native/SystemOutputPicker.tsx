import { captureException } from '@sentry/react-native'
import { Platform, Pressable, StyleSheet, View } from 'react-native'

import { audioRouteModule } from '../../../modules/audio-route'
import { RoutePickerView } from '../../../modules/audio-route/RoutePickerView'
import type { OutputPickerProps } from '../output-picker'

export function SystemOutputPicker({ label, isDisabled, children }: OutputPickerProps) {
  if (Platform.OS === 'ios') {
    return (
      <View pointerEvents={isDisabled ? 'none' : 'auto'}>
        <View aria-hidden>{children}</View>
        <RoutePickerView buttonLabel={label} style={StyleSheet.absoluteFill} />
      </View>
    )
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => audioRouteModule.showOutputSwitcher().catch(captureException)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      {children}
    </Pressable>
  )
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } })
