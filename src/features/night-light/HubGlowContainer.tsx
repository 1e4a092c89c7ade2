import { useHubState } from '@/hub/hub-runtime-context'
import { useNow } from '@/lib/use-now'
import { getLightGain } from '@/playback/night-light'

import { HubGlowView, type HubGlowViewProps } from './HubGlowView'
import { getGlowOpacity } from './night-light-model'

export function HubGlowContainer(props: Pick<HubGlowViewProps, 'areControlsShown' | 'notices'>) {
  const playback = useHubState((state) => state.playback)
  const glowOpacity = getGlowOpacity(playback.lightBrightness) * getLightGain(playback, useNow())
  return <HubGlowView {...props} isOn={playback.isLightOn} glowOpacity={glowOpacity} />
}
