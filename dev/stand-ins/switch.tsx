import { Pressable, StyleSheet, type SwitchProps, View } from 'react-native'

import { DISABLED_OPACITY, radius } from '@/theme/tokens'

/** Looks like the phone's switch. The browser's is too small to tap and ignores `thumbColor` when on. */
export function Switch({
  value = false,
  onValueChange,
  disabled,
  thumbColor,
  trackColor,
  'aria-label': label,
}: SwitchProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange?.(!value)}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View
        style={[
          styles.track,
          value && styles.trackOn,
          { backgroundColor: trackColor?.[`${value}`] ?? undefined },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  target: { marginVertical: -7, paddingVertical: 7 },
  disabled: { opacity: DISABLED_OPACITY },
  track: { borderRadius: radius.full, padding: 2, width: 50 },
  trackOn: { alignItems: 'flex-end' },
  thumb: { borderRadius: radius.full, height: 26, width: 26 },
})
