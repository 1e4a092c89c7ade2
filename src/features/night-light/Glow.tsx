import Svg, { Circle, Rect } from 'react-native-svg'

import { nightLightColor } from '@/theme/tokens'

/** From the edge inwards. */
const RINGS = [
  { radius: 46, color: '#e2761e' },
  { radius: 33, color: nightLightColor },
  { radius: 21, color: '#fb9f3c' },
  { radius: 11, color: '#ffb554' },
]

export function Glow() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
      <Rect width={100} height={100} fill="#d26414" />
      {RINGS.map(({ radius, color }) => (
        <Circle key={radius} cx={50} cy={50} r={radius} fill={color} />
      ))}
    </Svg>
  )
}
