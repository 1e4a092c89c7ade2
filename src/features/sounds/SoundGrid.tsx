import type { ReactNode } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui/text'
import { getSoundActivity, isSoundPending } from '@/remote/sound-activity'
import type { NurseryControl } from '@/remote/use-nursery-control'
import type { SoundSummary } from '@/remote/use-sounds'
import { LIST_WINDOW_SIZE, spacing } from '@/theme/tokens'
import { useIsLandscape } from '@/theme/use-is-landscape'
import { useIsWide } from '@/theme/use-is-wide'

import { buildGridRows } from './sounds-model'
import { type SoundActions, SoundTile, TILE_INSET } from './SoundTile'

const INITIAL_ROW_COUNT = 4
const CELL_PADDING = 2

type SoundGridProps = SoundActions &
  Pick<NurseryControl, 'status' | 'pendingActions'> & {
    sounds: readonly SoundSummary[]
    hasHeadings: boolean
    header: ReactNode
    emptyState: ReactNode
  }

export function SoundGrid({
  sounds,
  hasHeadings,
  header,
  emptyState,
  status,
  pendingActions,
  ...actions
}: SoundGridProps) {
  const isLandscape = useIsLandscape()
  const isWide = useIsWide()
  const columnCount = isLandscape ? 4 : isWide ? 3 : 2

  return (
    <FlatList
      data={buildGridRows(sounds, hasHeadings, columnCount)}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={LIST_WINDOW_SIZE}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : undefined}
      ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
      renderItem={({ item: row }) => (
        <View style={styles.section}>
          {row.heading && (
            <Text variant="cardTitle" role="heading" style={styles.heading}>
              {row.heading}
            </Text>
          )}
          <View style={styles.row}>
            {row.sounds.map((sound) => (
              <View key={sound.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
                <SoundTile
                  {...actions}
                  sound={sound}
                  activity={getSoundActivity(sound.id, status)}
                  isPending={isSoundPending(sound.id, pendingActions)}
                />
              </View>
            ))}
          </View>
        </View>
      )}
      contentContainerStyle={styles.content}
      style={styles.list}
    />
  )
}

const styles = StyleSheet.create({
  // The list spans the screen's padding, which holds its scroll indicator and the tiles' rings.
  list: { marginHorizontal: -spacing.screen },
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
  header: { gap: spacing.sm, paddingBottom: spacing.row, paddingTop: TILE_INSET },
  emptyState: { flexGrow: 1 },
  section: { paddingBottom: spacing.sm },
  heading: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', marginHorizontal: -(TILE_INSET + CELL_PADDING) },
  cell: { paddingHorizontal: CELL_PADDING },
})
