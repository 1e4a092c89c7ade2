import DoorClosed from 'lucide-react-native/icons/door-closed'

import { NurseryHeader } from '@/components/common/nursery-header'
import { Screen } from '@/components/ui/screen'
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states'

type NurseryUnavailableViewProps = {
  isLoading: boolean
  /** Null when the list loaded and the Nursery is not in it. */
  errorMessage: string | null
  onRetry: () => void
  onBack: () => void
}

export function NurseryUnavailableView(props: NurseryUnavailableViewProps) {
  return (
    <Screen isWide>
      <NurseryHeader name="Nursery" onBack={props.onBack} />
      <UnavailableReason {...props} />
    </Screen>
  )
}

function UnavailableReason({
  isLoading,
  errorMessage,
  onRetry,
  onBack,
}: NurseryUnavailableViewProps) {
  if (isLoading) return <LoadingState label="Loading Nursery" />
  if (errorMessage !== null) {
    return (
      <ErrorState title="Couldn’t load this Nursery" message={errorMessage} onRetry={onRetry} />
    )
  }
  return (
    <EmptyState
      icon={DoorClosed}
      title="Nursery not available"
      message="It was deleted, or you’re no longer a member."
      action={{ label: 'See your Nurseries', onPress: onBack }}
    />
  )
}
