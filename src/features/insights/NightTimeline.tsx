import { StyleSheet, View } from 'react-native'

import { getSoundAccent } from '@/components/artwork/sound-accent'
import { Text } from '@/components/ui/text'
import { useTheme } from '@/theme/use-theme'

import type { Night } from './insights-model'
import { formatHour, mergeMarkers } from './timeline-model'

const MARKER_SIZE = 7
const LABEL_WIDTH = 72

/** Hidden from screen readers, because the card's entries list the same events. */
export function NightTimeline({ night: { entries, axisMs } }: { night: Night }) {
  const { colors, accents } = useTheme()
  const startMs = Math.min(...axisMs)
  const endMs = Math.max(...axisMs)
  const getPct = (timeMs: number) => (100 * (timeMs - startMs)) / (endMs - startMs)
  const cries = entries.filter((entry) => entry.type === 'cry')
  const markers = mergeMarkers(cries.map((cry) => getPct(cry.startMs)))

  return (
    <View aria-hidden style={styles.timeline}>
      <View style={styles.markers}>
        {markers.map(({ startPct, endPct }) => (
          <View
            key={startPct}
            style={[
              styles.marker,
              { backgroundColor: colors.warning, left: `${startPct}%`, right: `${100 - endPct}%` },
            ]}
          />
        ))}
      </View>
      <View style={[styles.track, { backgroundColor: colors.fill }]}>
        {entries.map(
          (entry, index) =>
            entry.type === 'play' && (
              <View
                key={index}
                style={[
                  styles.bar,
                  {
                    backgroundColor: accents[getSoundAccent(entry.soundId)],
                    left: `${getPct(entry.startMs)}%`,
                    width: `${getPct(entry.endMs) - getPct(entry.startMs)}%`,
                  },
                ]}
              />
            ),
        )}
      </View>
      <View style={styles.axis}>
        <AxisLabel timeMs={startMs} />
        {axisMs.slice(1, -1).map((timeMs) => (
          <View key={timeMs} style={[styles.innerLabel, { left: `${getPct(timeMs)}%` }]}>
            <AxisLabel timeMs={timeMs} />
          </View>
        ))}
        <AxisLabel timeMs={endMs} />
      </View>
    </View>
  )
}

function AxisLabel({ timeMs }: { timeMs: number }) {
  return (
    <Text variant="pill" color="secondaryText" maxFontSizeMultiplier={1.3} numberOfLines={1}>
      {formatHour(timeMs)}
    </Text>
  )
}

const styles = StyleSheet.create({
  timeline: { gap: 5 },
  markers: { height: MARKER_SIZE },
  marker: {
    borderRadius: MARKER_SIZE,
    height: MARKER_SIZE,
    marginHorizontal: -MARKER_SIZE / 2,
    position: 'absolute',
  },
  track: { borderRadius: 5, height: 14, overflow: 'hidden' },
  bar: { borderRadius: 5, height: '100%', minWidth: 3, position: 'absolute' },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  innerLabel: {
    alignItems: 'center',
    marginLeft: -LABEL_WIDTH / 2,
    position: 'absolute',
    width: LABEL_WIDTH,
  },
})
