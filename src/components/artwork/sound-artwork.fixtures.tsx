import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui/text'
import { BUNDLED_SOUNDS, findBundledSound } from '@/lib/bundled-sounds'
import { defineFixtures } from '@/lib/fixtures'
import { radius, spacing } from '@/theme/tokens'

import { SCENES_BY_SOUND_ID } from './scenes'
import { SoundArtwork } from './sound-artwork'

function SceneGrid({ soundIds }: { soundIds: string[] }) {
  return (
    <View style={styles.grid}>
      {soundIds.map((soundId) => (
        <View key={soundId} style={styles.tile}>
          <SoundArtwork soundId={soundId} style={styles.tileArtwork} />
          <Text variant="pill">{soundId}</Text>
        </View>
      ))}
    </View>
  )
}

function SceneCrops({ soundId }: { soundId: string }) {
  return (
    <View style={styles.grid}>
      <SoundArtwork soundId={soundId} style={{ aspectRatio: 1, width: '100%' }} />
      <SoundArtwork soundId={soundId} style={{ height: 138, width: '100%' }} isDimmed />
      <SoundArtwork
        soundId={soundId}
        style={{ borderRadius: radius.full, height: 132, width: 132 }}
      />
      <SoundArtwork
        soundId={soundId}
        style={{ borderRadius: radius.thumbnail, height: 42, width: 42 }}
      />
    </View>
  )
}

const catalogIds = [...SCENES_BY_SOUND_ID.keys()].filter((soundId) => !findBundledSound(soundId))

export const scenes = defineFixtures(
  SceneGrid,
  {
    bundled: { soundIds: BUNDLED_SOUNDS.map((sound) => sound.id) },
    catalogFirst: { soundIds: catalogIds.slice(0, 10) },
    catalogSecond: { soundIds: catalogIds.slice(10, 20) },
    catalogThird: { soundIds: catalogIds.slice(20) },
    seeded: { soundIds: Array.from({ length: 10 }, (_, index) => `generated-${index}`) },
  },
  { isPartial: true },
)

export const crops = defineFixtures(
  SceneCrops,
  { lullaby: { soundId: 'rock-a-bye-baby' } },
  { isPartial: true },
)

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { width: '48%' },
  tileArtwork: { aspectRatio: 1.43, borderRadius: radius.card },
})
