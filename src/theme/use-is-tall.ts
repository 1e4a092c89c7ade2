import { useWindowDimensions } from 'react-native'

const MIN_TALL_HEIGHT = 1000

/** True on a tablet in portrait. */
export function useIsTall(): boolean {
  return useWindowDimensions().height >= MIN_TALL_HEIGHT
}
