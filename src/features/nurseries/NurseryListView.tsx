import Lock from 'lucide-react-native/icons/lock'
import Plus from 'lucide-react-native/icons/plus'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import type { NurseryDetails } from '@/api/generated/types.gen'
import { Illustration } from '@/components/artwork/illustration'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { spacing } from '@/theme/tokens'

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
  return (
    <Screen
      title="Nurseries"
      contentStyle={styles.content}
      action={<IconButton label="Account" icon={UserRound} onPress={props.onOpenAccount} />}
      footer={
        nurseries && (
          <>
            <AddNurseryButton {...props} nurseries={nurseries} />
            <Button label="Join with invite code" variant="plain" onPress={props.onJoin} />
          </>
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
  if (nurseries?.length) return nurseries.map(renderCard)
  if (nurseries) {
    return (
      <EmptyState
        illustration={<Illustration soundId="brahms-lullaby" />}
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
})
