import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg'

import { radius } from '@/theme/tokens'
import { fonts } from '@/theme/typography'

const COLORS = {
  wall: '#1e1838',
  floor: '#2f2659',
  line: '#bda8f5',
  light: '#f6dfa8',
  wood: '#8f78d6',
}
const CRIB_BARS = [244, 256, 268, 280, 292, 304].map((x) => `M${x} 70v38`).join('')
const STARS = [
  [24, 20],
  [92, 16],
  [148, 28],
  [204, 14],
  [330, 26],
] as const

/** A Hub on a dresser, 2 metres from a crib. */
export function PlacementDiagram() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 350 140">
        <Rect y={122} width={350} height={18} fill={COLORS.floor} />
        {STARS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={1.2} fill={COLORS.light} opacity={0.6} />
        ))}
        <Path d="M282 16a14 14 0 1 0 13 20a11 11 0 0 1-13-20" fill={COLORS.light} />
        <Rect x={30} y={82} width={56} height={40} rx={4} fill="#54448f" />
        <Path d="M53 94h10M53 109h10" stroke={COLORS.line} strokeWidth={3} strokeLinecap="round" />
        <Rect
          x={48}
          y={48}
          width={20}
          height={34}
          rx={4}
          fill="#0d0a1a"
          stroke={COLORS.line}
          strokeWidth={1.5}
        />
        <Circle cx={58} cy={64} r={5} fill="none" stroke="#e0a04a" strokeWidth={2} />
        <Rect x={232} y={98} width={84} height={10} rx={3} fill={COLORS.light} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M76 58q5 7 0 14M83 53q8 12 0 24"
            stroke={COLORS.line}
            strokeWidth={2}
            opacity={0.6}
          />
          <Path d={CRIB_BARS} stroke={COLORS.wood} strokeWidth={2.5} />
          <Path
            d="M232 62v59M316 62v59M232 70h84M232 110h84"
            stroke={COLORS.wood}
            strokeWidth={4}
          />
          <Path
            d="M100 100h118M106 95l-6 5l6 5M212 95l6 5l-6 5"
            stroke={COLORS.light}
            strokeWidth={1.5}
          />
        </G>
        <Text
          x={159}
          y={90}
          fill={COLORS.light}
          fontFamily={fonts.medium}
          fontSize={14}
          textAnchor="middle"
        >
          2 m or more
        </Text>
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 2.5,
    backgroundColor: COLORS.wall,
    borderRadius: radius.card - 4,
    overflow: 'hidden',
  },
})
