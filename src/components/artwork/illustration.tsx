import { StyleSheet } from 'react-native'

import { radius } from '@/theme/tokens'

import { SoundArtwork } from './sound-artwork'

/** A sound's scene in a circle, for an `EmptyState`. */
export function Illustration({ soundId }: { soundId: string }) {
  return <SoundArtwork soundId={soundId} style={styles.circle} />
}

const styles = StyleSheet.create({ circle: { borderRadius: radius.full, height: 132, width: 132 } })
