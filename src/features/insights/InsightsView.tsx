import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Lock from 'lucide-react-native/icons/lock'
import MoonStar from 'lucide-react-native/icons/moon-star'
import { FlatList, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { ListSection } from '@/components/ui/list-section'
import { Screen } from '@/components/ui/screen'
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { LIST_WINDOW_SIZE, sizes, spacing } from '@/theme/tokens'
import { useIsLandscape } from '@/theme/use-is-landscape'

import type { Night } from './insights-model'
import { NightCard } from './NightCard'

const INITIAL_CARD_COUNT = 4

export type InsightsViewProps = {
  isOwner: boolean
  isEnabled: boolean
  isSaving: boolean
  /** Undefined until loaded. */
  nights: Night[] | undefined
  errorMessage: string | null
  isRetrying: boolean
  isDeleting: boolean
  onEnabledChange: (isEnabled: boolean) => void
  onRetry: () => void
  onDelete: () => void
}

export function InsightsView(props: InsightsViewProps) {
  const insets = useSafeAreaInsets()
  const isLandscape = useIsLandscape()
  const { nights = [] } = props

  if (!props.isOwner) {
    return (
      <Screen hasHeader>
        <EmptyState
          icon={Lock}
          title="Insights are private"
          message="Only this Nursery’s owner can see them."
        />
      </Screen>
    )
  }

  return (
    <Screen hasHeader isScrollable={false} isWide={!isLandscape} contentStyle={styles.screen}>
      <FlatList
        data={nights}
        keyExtractor={(night) => String(night.dayMs)}
        renderItem={({ item, index }) => (
          <NightCard night={item} isInitiallyExpanded={index === 0} />
        )}
        initialNumToRender={INITIAL_CARD_COUNT}
        maxToRenderPerBatch={INITIAL_CARD_COUNT}
        windowSize={LIST_WINDOW_SIZE}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.md }]}
        ListHeaderComponent={<Header {...props} />}
        ListEmptyComponent={<EmptyContent {...props} />}
        ListFooterComponent={nights.length > 0 ? <Footer {...props} /> : undefined}
      />
    </Screen>
  )
}

function Header({ nights, errorMessage, ...props }: InsightsViewProps) {
  return (
    <View style={styles.header}>
      <ListSection>
        <SwitchRow
          icon={ChartNoAxesGantt}
          title="Record Night Insights"
          subtitle="Only you see them. Kept for 30 days."
          value={props.isEnabled}
          isPending={props.isSaving}
          onChange={props.onEnabledChange}
        />
      </ListSection>
      {nights && errorMessage !== null && (
        <Banner
          icon={CloudOff}
          tone="warning"
          title="This may be out of date"
          message={errorMessage}
          action={{ label: 'Try again', onPress: props.onRetry, isPending: props.isRetrying }}
        />
      )}
    </View>
  )
}

function EmptyContent({ nights, errorMessage, isEnabled, ...props }: InsightsViewProps) {
  if (!nights && errorMessage === null) return <LoadingState label="Loading nights" />
  if (!nights && errorMessage !== null) {
    return (
      <ErrorState
        title="Couldn’t load Insights"
        message={errorMessage}
        isRetrying={props.isRetrying}
        onRetry={props.onRetry}
      />
    )
  }
  return (
    <EmptyState
      icon={MoonStar}
      title={isEnabled ? 'Nothing recorded yet' : 'See how the night went'}
      message={
        isEnabled
          ? 'The next sound or cry alert will appear here.'
          : 'Turn on Night Insights for a timeline of sounds and cry alerts. No audio is kept.'
      }
    />
  )
}

function Footer({ isDeleting, onDelete }: InsightsViewProps) {
  return (
    <View style={styles.footer}>
      <Text variant="secondary" isCentered>
        Shows what the Hub played. It does not measure sleep.
      </Text>
      <Button label="Delete Insights" variant="danger" isPending={isDeleting} onPress={onDelete} />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { paddingBottom: 0, paddingTop: 0 },
  list: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.sm },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  footer: {
    alignSelf: 'center',
    gap: spacing.md,
    maxWidth: sizes.contentMaxWidth,
    paddingTop: spacing.sm,
    width: '100%',
  },
})
