import CloudMoon from 'lucide-react-native/icons/cloud-moon'

import { Screen } from '@/components/ui/screen'
import { EmptyState } from '@/components/ui/states'

type CrashViewProps = { onRetry: () => void }

export function CrashView({ onRetry }: CrashViewProps) {
  return (
    <Screen>
      <EmptyState
        icon={CloudMoon}
        title="Something went wrong"
        message="Tiptoe couldn’t show this screen. If it keeps happening, close the app and open it again."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </Screen>
  )
}
