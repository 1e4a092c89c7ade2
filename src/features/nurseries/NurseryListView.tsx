import Lock from 'lucide-react-native/icons/lock'
import Plus from 'lucide-react-native/icons/plus'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { NurseryDetails } from '@/api/generated/types.gen'
import { Illustration } from '@/components/artwork/illustration'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { spacing } from '@/theme/tokens'
import { useIsCompact } from '@/theme/use-is-compact'
import { useIsLandscape } from '@/theme/use-is-landscape'
import { useIsWide } from '@/theme/use-is-wide'

import { getAddAvailability, MAX_NURSERY_COUNT } from './nursery-list-model'

export type NurseryListViewProps = {
  /** Undefined until the list has loaded once. */
  nurseries: NurseryDetails[] | undefined
  errorMessage: string | null
  isRetrying: boolean
  renderCard: (nursery: NurseryDetails) => ReactNode
  /** Shown below the cards. */
  children?: ReactNode
  onRetry: () => void
  onAdd: () => void
  onLockedAdd: () => void
  onJoin: () => void
  onOpenAccount: () => void
}

export function NurseryListView(props: NurseryListViewProps) {
  const { nurseries } = props
  const isLandscape = useIsLandscape()
  return (
    <Screen
      title="Nurseries"
      isWide
      contentStyle={styles.content}
      action={<IconButton label="Account" icon={UserRound} onPress={props.onOpenAccount} />}
      footer={
        nurseries && (
          <View style={[styles.actions, isLandscape && styles.actionRow]}>
            <View style={isLandscape && styles.actionCell}>
              <AddNurseryButton {...props} nurseries={nurseries} />
            </View>
            <View style={isLandscape && styles.actionCell}>
              <Button label="Join with invite code" variant="plain" onPress={props.onJoin} />
            </View>
          </View>
        )
      }
    >
      <NurseryListContent {...props} />
      {props.children}
    </Screen>
  )
}

function NurseryListContent(props: NurseryListViewProps) {
  const { nurseries, errorMessage, isRetrying, renderCard, onRetry } = props
  const isCompact = useIsCompact()
  const isLandscape = useIsLandscape()
  if (nurseries?.length) return <CardGrid nurseries={nurseries} renderCard={renderCard} />
  if (nurseries) {
    return (
      <EmptyState
        illustration={!(isCompact && isLandscape) && <Illustration soundId="brahms-lullaby" />}
        title="Set up your first Nursery"
        message="Open Tiptoe on a spare phone or tablet and choose Use as Hub. Then add its code here."
      />
    )
  }
  if (errorMessage === null) return <LoadingState label="Loading Nurseries" />
  return (
    <ErrorState
      title="Couldn’t load your Nurseries"
      message={errorMessage}
      isRetrying={isRetrying}
      onRetry={onRetry}
    />
  )
}

type CardGridProps = Pick<NurseryListViewProps, 'renderCard'> & { nurseries: NurseryDetails[] }

/** Two full-width cards fit a tablet in portrait. More cards, or landscape, take two columns. */
function CardGrid({ nurseries, renderCard }: CardGridProps) {
  const isLandscape = useIsLandscape()
  const isWide = useIsWide()
  const hasTwoColumns = isLandscape || (isWide && nurseries.length > 2)
  return (
    <View style={styles.grid}>
      {nurseries.map((nursery) => (
        <View key={nursery.id} style={[styles.cell, { width: hasTwoColumns ? '50%' : '100%' }]}>
          {renderCard(nursery)}
        </View>
      ))}
    </View>
  )
}

function AddNurseryButton({
  nurseries,
  onAdd,
  onLockedAdd,
}: NurseryListViewProps & { nurseries: NurseryDetails[] }) {
  const availability = getAddAvailability(nurseries)
  const isLocked = availability === 'locked'
  if (availability === 'full') {
    return (
      <Text variant="secondary" isCentered>
        An account holds up to {MAX_NURSERY_COUNT} Nurseries.
      </Text>
    )
  }
  return (
    <Button
      label={isLocked ? 'Add Nursery' : 'Nursery'}
      aria-label={isLocked ? 'Add Nursery, locked' : 'Add Nursery'}
      icon={isLocked ? Lock : Plus}
      variant={nurseries.length === 0 ? 'primary' : 'secondary'}
      onPress={isLocked ? onLockedAdd : onAdd}
    />
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.row },
  actions: { gap: spacing.sm },
  actionRow: { alignItems: 'center', flexDirection: 'row' },
  actionCell: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.row / 2 },
  cell: { padding: spacing.row / 2 },
})
