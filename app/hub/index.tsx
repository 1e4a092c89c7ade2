import { HubPlayerContainer } from '@/features/hub-player/HubPlayerContainer'
import { MusicAccessContainer } from '@/features/music/MusicAccessContainer'
import { HubGlowContainer } from '@/features/night-light/HubGlowContainer'
import { HubPairingContainer } from '@/features/pairing/HubPairingContainer'
import { useHubState } from '@/hub/hub-runtime-context'
import { selectHubScreen } from '@/stores/hub-store'

export default function HubRoute() {
  const screen = useHubState(selectHubScreen)
  return screen === 'playing' ? (
    <HubPlayerContainer
      prompt={<MusicAccessContainer />}
      renderCover={(cover) => <HubGlowContainer {...cover} />}
    />
  ) : (
    <HubPairingContainer />
  )
}
