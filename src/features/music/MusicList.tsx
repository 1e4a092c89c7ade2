import Music from 'lucide-react-native/icons/music'
import Play from 'lucide-react-native/icons/play'
import SearchX from 'lucide-react-native/icons/search-x'
import { FlatList, StyleSheet, View } from 'react-native'

import type { MusicItem, MusicKind, MusicProvider } from '@/api/generated/types.gen'
import { FixedVolumeNote } from '@/components/common/fixed-volume-note'
import { SoundRow } from '@/components/common/sound-row'
import { ChipGroup } from '@/components/ui/chip-group'
import { Pill } from '@/components/ui/pill'
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states'
import { TextField } from '@/components/ui/text-field'
import { hasProviderVolumeControl } from '@/playback/music-sound'
import { getSoundActivity } from '@/remote/sound-activity'
import type { NurseryControl } from '@/remote/use-nursery-control'
import { LIST_WINDOW_SIZE, spacing } from '@/theme/tokens'
import { useIsCompact } from '@/theme/use-is-compact'
import { useTheme } from '@/theme/use-theme'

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
  const { colors } = useTheme()

  function renderItem({ item: { soundId, title, subtitle } }: { item: MusicItem }) {
    const activity = getSoundActivity(soundId, status)
    return (
      <SoundRow
        label={[title, subtitle, activity].filter(Boolean).join(', ')}
        accessibilityHint="Plays on the Hub"
        {...{ soundId, title, subtitle }}
        isPending={pendingActions.some(
          (action) => action.type === 'play' && action.soundId === soundId,
        )}
        trailing={
          activity ? (
            <Pill label={activity} tone={activity === 'Playing' ? 'success' : 'neutral'} />
          ) : (
            <Play color={colors.secondaryText} size={18} />
          )
        }
        onPress={() => props.onCommand({ type: 'play', soundId })}
      />
    )
  }

  return (
    <FlatList
      data={props.items ?? []}
      keyExtractor={({ soundId }) => soundId}
      renderItem={renderItem}
      windowSize={LIST_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={props.onLoadMore}
      ListHeaderComponent={
        <View style={styles.header}>
          <ChipGroup
            label="Kinds of music"
            options={KINDS.map((option) => ({ ...option, isSelected: option.kind === props.kind }))}
            onSelect={({ kind }) => props.onKindChange(kind)}
          />
          <TextField
            label="Search the Hub’s music"
            placeholder="Title or artist"
            value={props.search}
            maxLength={MAX_SEARCH_LENGTH}
            autoCorrect={false}
            clearButtonMode="while-editing"
            returnKeyType="search"
            onChangeText={props.onSearchChange}
          />
          {!hasProviderVolumeControl(props.provider) && <FixedVolumeNote />}
        </View>
      }
      ListFooterComponent={<ListStatus {...props} />}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
      style={styles.list}
    />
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
  header: { gap: spacing.row, paddingBottom: spacing.sm, paddingHorizontal: spacing.md },
  footer: { flexGrow: 1, paddingHorizontal: spacing.md },
})
