import Unlink from 'lucide-react-native/icons/unlink'

import { Screen } from '@/components/ui/screen'
import { EmptyState } from '@/components/ui/states'

type NotFoundViewProps = { onGoHome: () => void }

export function NotFoundView({ onGoHome }: NotFoundViewProps) {
  return (
    <Screen>
      <EmptyState
        icon={Unlink}
        title="This link doesn’t open anything"
        message="It may be incomplete, or made for a newer version of Tiptoe."
        action={{ label: 'Back to Tiptoe', onPress: onGoHome }}
      />
    </Screen>
  )
}
