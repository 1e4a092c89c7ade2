import type { ComponentProps } from 'react'
import { StyleSheet } from 'react-native'

import { SoundArtwork } from '@/components/artwork/sound-artwork'
import { ListRow } from '@/components/ui/list-row'
import { radius, sizes } from '@/theme/tokens'

type SoundRowProps = ComponentProps<typeof ListRow> & { soundId: string }

/** A `ListRow` that leads with a sound's artwork. */
export function SoundRow({ soundId, ...props }: SoundRowProps) {
  return <ListRow {...props} leading={<SoundArtwork soundId={soundId} style={styles.artwork} />} />
}

const styles = StyleSheet.create({
  artwork: { borderRadius: radius.thumbnail, height: sizes.target, width: sizes.target },
})
