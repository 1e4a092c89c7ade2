import { useKeepAwake } from 'expo-keep-awake'

import { useHubRuntime, useHubState } from '@/hub/hub-runtime-context'
import { selectCanPair } from '@/stores/hub-store'
import { endSession } from '@/stores/session-store'

import { HubPairingView } from './HubPairingView'
import { PairingRequestContainer } from './PairingRequestContainer'
import { usePairingCode } from './use-pairing-code'

export function HubPairingContainer() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  const runtime = useHubRuntime()
  const request = useHubState((state) => state.pairingRequest)
  const { codeState, renewCode } = usePairingCode(useHubState(selectCanPair))

  function handleRequestClosed() {
    runtime.clearPairingRequest()
    // The declined claimant knows the old code.
    renewCode()
  }

  if (request) {
    return (
      <PairingRequestContainer
        key={request.claimId}
        request={request}
        onClosed={handleRequestClosed}
      />
    )
  }
  return <HubPairingView codeState={codeState} onRetry={renewCode} onUseAsRemote={endSession} />
}
