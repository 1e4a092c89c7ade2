import Hourglass from 'lucide-react-native/icons/hourglass'
import WifiOff from 'lucide-react-native/icons/wifi-off'

import { Button } from '@/components/ui/button'
import { Pill } from '@/components/ui/pill'
import { Screen } from '@/components/ui/screen'

import { PairingStep } from './PairingStep'

type AwaitingConfirmationViewProps = { isOffline: boolean; onChangeCode: () => void }

export function AwaitingConfirmationView({
  isOffline,
  onChangeCode,
}: AwaitingConfirmationViewProps) {
  return (
    <Screen hasHeader>
      <PairingStep
        title="Confirm on the Hub"
        message="The Hub is on another network, so it asks first. Tap Pair on its screen. If it isn’t asking, check the code."
      >
        {isOffline ? (
          <Pill icon={WifiOff} tone="warning" label="Not connected. Still trying" />
        ) : (
          <Pill icon={Hourglass} label="Waiting for the Hub" />
        )}
      </PairingStep>
      <Button label="Enter a different code" variant="plain" onPress={onChangeCode} />
    </Screen>
  )
}
