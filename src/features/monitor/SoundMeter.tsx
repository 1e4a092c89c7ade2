import { StyleSheet, View } from 'react-native'

import { radius } from '@/theme/tokens'

import { SOUND_LEVEL_COUNT } from './watch-incoming-media'

const BAR_WIDTH = 3
const HEIGHT = 28

type SoundMeterProps = { levels: number[]; color: string }

/** The latest level is on the right. */
export function SoundMeter({ levels, color }: SoundMeterProps) {
  const paddedLevels = [...Array<number>(SOUND_LEVEL_COUNT - levels.length).fill(0), ...levels]

  return (
    <View
      accessible
      role="meter"
      aria-label="Sound level"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((levels.at(-1) ?? 0) * 100)}
      style={styles.meter}
    >
      {paddedLevels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { backgroundColor: color, height: Math.max(BAR_WIDTH, level * HEIGHT) },
          ]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  meter: {
    alignItems: 'center',
    flexDirection: 'row',
    height: HEIGHT,
    justifyContent: 'space-between',
  },
  bar: { borderRadius: radius.full, width: BAR_WIDTH },
})
