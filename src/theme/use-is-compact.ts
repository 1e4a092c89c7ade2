import { useWindowDimensions } from 'react-native'

const COMPACT_HEIGHT = 700

/** True in a window so short that artwork gives way to the controls. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT
}
