import Plug from 'lucide-react-native/icons/plug'

import { Banner } from '@/components/ui/banner'
import { defineFixtures, noop } from '@/lib/fixtures'
import { createSampleStatus, SAMPLE_STATUSES } from '@/remote/nursery-status.samples'
import type { NurseryControl } from '@/remote/use-nursery-control'
import { ThemeProvider } from '@/theme/use-theme'

import { HubGlowView, type HubGlowViewProps } from './HubGlowView'
import { NightLightView } from './NightLightView'

const off: NurseryControl = { status: SAMPLE_STATUSES.idle, pendingActions: [], onCommand: noop }
const light = { isLightOn: true, lightBrightness: 0.6, isLightTimed: true }

export const nightLight = defineFixtures(
  NightLightView,
  {
    off,
    turningOn: { ...off, pendingActions: [{ type: 'setNightLight', isOn: true }] },
    timed: { ...off, status: createSampleStatus({ playback: light }) },
    untimed: {
      ...off,
      status: createSampleStatus({ playback: { ...light, isLightTimed: false } }),
    },
    hubOffline: { ...off, status: createSampleStatus({ hub: { online: false }, playback: light }) },
    phoneOffline: { ...off, status: SAMPLE_STATUSES.phoneOffline },
    connecting: { ...off, status: SAMPLE_STATUSES.connecting },
    unpaired: { ...off, status: SAMPLE_STATUSES.unpaired },
  },
  { header: 'Night light' },
)

function ThemedHubGlow(props: HubGlowViewProps) {
  return (
    <ThemeProvider scheme="hub">
      <HubGlowView {...props} />
    </ThemeProvider>
  )
}

const bright = { isOn: true, glowOpacity: 1, areControlsShown: false, notices: null }

export const hubGlow = defineFixtures(ThemedHubGlow, {
  bright,
  dim: { ...bright, glowOpacity: 0.3 },
  withNotice: { ...bright, notices: <Banner icon={Plug} title="Keep open & plugged in" /> },
})
