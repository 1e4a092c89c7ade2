import { StyleSheet, View } from 'react-native'

import { MiniPlayer, type MiniPlayerProps } from '@/components/common/mini-player'
import { Screen } from '@/components/ui/screen'
import { spacing } from '@/theme/tokens'

import { getSoundActivity, type SoundItem } from './sounds-model'
import { SoundTile, TILE_INSET } from './SoundTile'

export type SoundsViewProps = MiniPlayerProps & { sounds: readonly SoundItem[] }

export function SoundsView({ sounds, ...playerProps }: SoundsViewProps) {
  const { status, pendingActions, onCommand } = playerProps

  return (
    <Screen title="Sounds" footer={<MiniPlayer {...playerProps} />}>
      <View style={styles.grid}>
        {sounds.map((sound) => (
          <View key={sound.id} style={styles.cell}>
            <SoundTile
              sound={sound}
              activity={getSoundActivity(sound.id, status)}
              isPending={pendingActions.some(
                (action) => action.type === 'play' && action.soundId === sound.id,
              )}
              onPress={() => onCommand({ type: 'play', soundId: sound.id })}
            />
          </View>
        ))}
      </View>
    </Screen>
  )
}

const CELL_PADDING = 2

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -(TILE_INSET + CELL_PADDING),
    rowGap: spacing.row,
  },
  cell: { paddingHorizontal: CELL_PADDING, width: '50%' },
})
