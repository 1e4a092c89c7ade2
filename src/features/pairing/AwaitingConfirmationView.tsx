import Hourglass from 'lucide-react-native/icons/hourglass'
import WifiOff from 'lucide-react-native/icons/wifi-off'

import { Button } from '@/components/ui/button'
import { FormScreen } from '@/components/ui/form-screen'
import { Pill } from '@/components/ui/pill'
import { useAnnouncement } from '@/components/ui/use-announcement'

import { PairingStep } from './PairingStep'

const OFFLINE_LABEL = 'Not connected. Still trying'

type AwaitingConfirmationViewProps = { isOffline: boolean; onChangeCode: () => void }

export function AwaitingConfirmationView({
  isOffline,
  onChangeCode,
}: AwaitingConfirmationViewProps) {
  useAnnouncement(isOffline ? OFFLINE_LABEL : null)

  return (
    <FormScreen
      hasHeader
      actions={<Button label="Enter a different code" variant="plain" onPress={onChangeCode} />}
    >
      <PairingStep
        title="Confirm on the Hub"
        message="The Hub is on another network, so it asks first. Tap Pair on its screen. If it isn’t asking, check the code."
      >
        {isOffline ? (
          <Pill icon={WifiOff} tone="warning" label={OFFLINE_LABEL} />
        ) : (
          <Pill icon={Hourglass} label="Waiting for the Hub" />
        )}
      </PairingStep>
    </FormScreen>
  )
}
