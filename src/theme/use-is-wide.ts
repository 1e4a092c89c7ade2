import { useWindowDimensions } from 'react-native'

const MIN_WIDE_WIDTH = 700

/** True on a tablet, and on most phones in landscape. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_WIDTH
}
