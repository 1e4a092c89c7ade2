import { useWindowDimensions } from 'react-native'

const MAX_REGULAR_FONT_SCALE = 1.4

/** True when a name needs the width of the thumbnail beside it. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE
}
