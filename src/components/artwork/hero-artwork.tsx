import { useWindowDimensions } from 'react-native'

import { SoundArtwork } from './sound-artwork'

const HEIGHT_FRACTION = 0.2

/** A sound's scene across the top of a screen, in proportion to the window's height. */
export function HeroArtwork(props: { soundId: string; isDimmed?: boolean }) {
  const { height } = useWindowDimensions()
  return <SoundArtwork {...props} style={{ height: Math.round(height * HEIGHT_FRACTION) }} />
}
