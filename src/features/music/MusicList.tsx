import Music from 'lucide-react-native/icons/music'
import SearchX from 'lucide-react-native/icons/search-x'
import { FlatList, StyleSheet, View } from 'react-native'

import type { MusicItem, MusicKind, MusicProvider } from '@/api/generated/types.gen'
import { FixedVolumeNote } from '@/components/common/fixed-volume-note'
import { ChipGroup } from '@/components/ui/chip-group'
import { SearchField } from '@/components/ui/search-field'
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states'
import { hasProviderVolumeControl } from '@/playback/music-sound'
import { getSoundActivity, isSoundPending } from '@/remote/sound-activity'
import type { NurseryControl } from '@/remote/use-nursery-control'
import { LIST_WINDOW_SIZE, spacing } from '@/theme/tokens'
import { useIsCompact } from '@/theme/use-is-compact'
import { useIsWide } from '@/theme/use-is-wide'

import { MusicRow } from './MusicRow'

const MAX_SEARCH_LENGTH = 100

const KINDS: { kind: MusicKind; label: string }[] = [
  { kind: 'playlist', label: 'Playlists' },
  { kind: 'album', label: 'Albums' },
  { kind: 'song', label: 'Songs' },
]

export type MusicListProps = NurseryControl & {
  kind: MusicKind
  search: string
  provider: MusicProvider | undefined
  /** Null until the first page has been loaded. */
  items: MusicItem[] | null
  isLoading: boolean
  /** Why the first or a later page could not be loaded. */
  errorMessage: string | null
  onKindChange: (kind: MusicKind) => void
  onSearchChange: (search: string) => void
  onLoadMore: () => void
  onReload: () => void
}

export function MusicList(props: MusicListProps) {
  const { status, pendingActions } = props
  return (
    <FlatList
      data={props.items ?? []}
      keyExtractor={({ soundId }) => soundId}
      renderItem={({ item }) => (
        <MusicRow
          item={item}
          activity={getSoundActivity(item.soundId, status)}
          isPending={isSoundPending(item.soundId, pendingActions)}
          onCommand={props.onCommand}
        />
      )}
      windowSize={LIST_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={props.onLoadMore}
      ListHeaderComponent={<ListHeader {...props} />}
      ListFooterComponent={<ListStatus {...props} />}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
      style={styles.list}
    />
  )
}

function ListHeader({ kind, search, provider, onKindChange, onSearchChange }: MusicListProps) {
  const isWide = useIsWide()
  return (
    <View style={styles.header}>
      <View style={[styles.filters, isWide && styles.wideFilters]}>
        <View style={isWide && styles.wideFilter}>
          <ChipGroup
            label="Kinds of music"
            options={KINDS.map((option) => ({ ...option, isSelected: option.kind === kind }))}
            onSelect={(option) => onKindChange(option.kind)}
          />
        </View>
        <View style={isWide && styles.wideFilter}>
          <SearchField
            label="Search the Hub’s music"
            value={search}
            maxLength={MAX_SEARCH_LENGTH}
            onChange={onSearchChange}
          />
        </View>
      </View>
      {!hasProviderVolumeControl(provider) && <FixedVolumeNote />}
    </View>
  )
}

function ListStatus({ kind, search, items, isLoading, errorMessage, onReload }: MusicListProps) {
  const isCompact = useIsCompact()
  if (errorMessage !== null) {
    const title = 'Couldn’t load the music'
    return (
      <ErrorState title={title} message={errorMessage} isRetrying={isLoading} onRetry={onReload} />
    )
  }
  if (items === null || isLoading) return <LoadingState label="Loading music" />
  if (items.length > 0) return null
  if (search.trim() !== '') {
    return (
      <EmptyState
        icon={isCompact ? undefined : SearchX}
        title={`No ${kind}s match`}
        message="Try fewer words."
      />
    )
  }
  return (
    <EmptyState
      icon={isCompact ? undefined : Music}
      title={`No ${kind}s on the Hub`}
      message="Add music to that phone’s library."
      action={{ label: 'Check again', onPress: onReload }}
    />
  )
}

const styles = StyleSheet.create({
  // Rows bring their own padding, so the list spans the screen's.
  list: { marginHorizontal: -spacing.screen },
  content: { flexGrow: 1, paddingHorizontal: spacing.screen - spacing.md },
  filters: { gap: spacing.sm },
  wideFilters: { flexDirection: 'row' },
  wideFilter: { flex: 1 },
  header: { gap: spacing.sm, paddingBottom: spacing.sm, paddingHorizontal: spacing.md },
  footer: { flexGrow: 1, paddingHorizontal: spacing.md },
})
