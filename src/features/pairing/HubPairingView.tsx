import Timer from 'lucide-react-native/icons/timer'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Pill } from '@/components/ui/pill'
import { Screen } from '@/components/ui/screen'
import { formatCountdown } from '@/lib/format-time'
import { sizes } from '@/theme/tokens'

import { PairingCodeDigits } from './PairingCodeDigits'
import { PairingStep } from './PairingStep'
import type { PairingCodeState } from './use-pairing-code'

type HubPairingViewProps = {
  codeState: PairingCodeState
  onRetry: () => void
  onUseAsRemote: () => void
}

export function HubPairingView({ codeState, onRetry, onUseAsRemote }: HubPairingViewProps) {
  return (
    <Screen>
      <PairingStep {...getInstructions(codeState)}>
        <PairingCodeDigits code={codeState.status === 'live' ? codeState.code : null} />
        <View style={styles.status}>
          {codeState.status === 'live' && (
            <Pill icon={Timer} label={`New code in ${formatCountdown(codeState.remainingMs)}`} />
          )}
          {codeState.status === 'loading' && <Pill icon={Timer} label="Getting a code" />}
          {codeState.status === 'offline' && (
            <Pill icon={WifiOff} tone="warning" label="Not connected" />
          )}
          {codeState.status === 'failed' && (
            <Button label="Try again" isCompact onPress={onRetry} />
          )}
        </View>
      </PairingStep>
      <Button label="Use as Remote instead" variant="plain" onPress={onUseAsRemote} />
    </Screen>
  )
}

function getInstructions(codeState: PairingCodeState): { title: string; message: string } {
  switch (codeState.status) {
    case 'offline':
      return {
        title: 'Waiting for a connection',
        message: 'Check this device’s Wi-Fi. The code appears as soon as it’s online.',
      }
    case 'failed':
      return { title: 'No code yet', message: codeState.message }
    case 'loading':
    case 'live':
      return {
        title: 'Enter this code on your phone',
        message:
          'Open Tiptoe there, choose Use as Remote, then tap +\u00a0Nursery or Pair\u00a0a\u00a0Hub.',
      }
  }
}

const styles = StyleSheet.create({
  status: { minHeight: sizes.target },
})
