import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

import { nightLightColor, radius } from '@/theme/tokens'

const COLORS = {
  wall: '#171229',
  floor: '#241d44',
  wood: '#3d3170',
  line: '#8f78d6',
  moon: '#f6dfa8',
}
const HALO_RADII = [250, 185, 130, 85, 52]
const STARS = [
  [52, 112],
  [98, 160],
  [62, 168],
] as const

/** A Hub on a dresser in a dark room. `glowOpacity` is 0 while the light is off. */
export function RoomPreview({ glowOpacity }: { glowOpacity: number }) {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" viewBox="10 72 330 276">
        {/* Extends beyond the view box, which is fitted inside a frame of any shape. */}
        <Rect x={-2000} y={318} width={4350} height={1000} fill={COLORS.floor} />
        <G opacity={glowOpacity}>
          {HALO_RADII.map((haloRadius) => (
            <Circle
              key={haloRadius}
              cx={195}
              cy={200}
              r={haloRadius}
              fill={nightLightColor}
              opacity={0.2}
            />
          ))}
        </G>
        <Rect
          x={34}
          y={92}
          width={80}
          height={96}
          rx={10}
          fill="#0f1633"
          stroke={COLORS.wood}
          strokeWidth={5}
        />
        <Path d="M84 110a14 14 0 1 0 13 20a11 11 0 0 1-13-20" fill={COLORS.moon} />
        {STARS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={1.4} fill={COLORS.moon} />
        ))}
        <Rect x={120} y={240} width={150} height={78} rx={8} fill={COLORS.wood} />
        <Path
          d="M183 262h24M183 296h24"
          stroke={COLORS.line}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Path d="M120 279h150" stroke={COLORS.floor} strokeWidth={2} />
        <Rect
          x={172}
          y={158}
          width={46}
          height={81}
          rx={9}
          fill="#07050f"
          stroke={COLORS.line}
          strokeWidth={2}
        />
        <Rect
          x={176}
          y={162}
          width={38}
          height={73}
          rx={6}
          fill="#ffc46b"
          opacity={Math.sqrt(glowOpacity)}
        />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    backgroundColor: COLORS.wall,
    borderRadius: radius.artwork,
    flex: 1,
    minHeight: 96,
    overflow: 'hidden',
  },
})
