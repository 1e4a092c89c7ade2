import { useWindowDimensions } from 'react-native'

import { SoundArtwork } from './sound-artwork'

const HEIGHT_FRACTION = 0.18
const MIN_HEIGHT = 114
/** On a phone in landscape, the strip would be too low to show the scene. */
const MIN_WINDOW_HEIGHT = 480

/** A sound's scene across the top of a screen, in proportion to the window's height. */
export function HeroArtwork(props: { soundId: string; isDimmed?: boolean }) {
  const { height } = useWindowDimensions()
  if (height < MIN_WINDOW_HEIGHT) return null
  return (
    <SoundArtwork {...props} style={{ height: Math.max(MIN_HEIGHT, height * HEIGHT_FRACTION) }} />
  )
}
