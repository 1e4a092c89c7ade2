import Baby from 'lucide-react-native/icons/baby'
import Bell from 'lucide-react-native/icons/bell'
import Hand from 'lucide-react-native/icons/hand'
import Repeat from 'lucide-react-native/icons/repeat'
import Volume1 from 'lucide-react-native/icons/volume-1'

import type { NurseryDetails, NurseryUpdate } from '@/api/generated/types.gen'
import { HeroArtwork } from '@/components/artwork/hero-artwork'
import { StatusRow } from '@/components/common/status-row'
import { ListButton } from '@/components/ui/list-button'
import { ListRow } from '@/components/ui/list-row'
import { ListSection } from '@/components/ui/list-section'
import { Screen } from '@/components/ui/screen'
import { SwitchRow } from '@/components/ui/switch-row'
import { MAX_SOOTHE_TRY_COUNT } from '@/playback/auto-soothe'
import { SILENCE_HOLD_MIN } from '@/playback/automatic-start'
import type { NurseryStatus } from '@/remote/nursery-status'

import { describeAutoSoothe } from './auto-soothe-model'

const RULES = [
  {
    icon: Volume1,
    title: 'Starts gently',
    subtitle: 'The Quick Timer rises from silence, even with no Wi-Fi.',
  },
  { icon: Bell, title: 'You’re still alerted', subtitle: 'The Player says why the sound started.' },
  {
    icon: Hand,
    title: 'You come first',
    subtitle: `Never during a pause, or within ${SILENCE_HOLD_MIN} minutes of a stop.`,
  },
  {
    icon: Repeat,
    title: 'Knows when to give up',
    subtitle: `It stops after ${MAX_SOOTHE_TRY_COUNT} tries in a row.`,
  },
]

export type AutoSootheViewProps = {
  nursery: NurseryDetails
  status: NurseryStatus
  isSaving: boolean
  onChange: (changes: NurseryUpdate) => void
}

export function AutoSootheView({ nursery, status, isSaving, onChange }: AutoSootheViewProps) {
  const { autoSootheEnabled, cryAlertsEnabled } = nursery
  const enableAutoSoothe = () => onChange({ autoSootheEnabled: true, cryAlertsEnabled: true })

  return (
    <Screen hasHeader>
      <HeroArtwork soundId="rock-a-bye-baby" isDimmed={!autoSootheEnabled} />
      <ListSection>
        <SwitchRow
          icon={Baby}
          title="Auto-soothe"
          subtitle={
            cryAlertsEnabled || autoSootheEnabled
              ? 'Plays a sound when the Hub hears crying'
              : 'Plays a sound when the Hub hears crying. This also turns on cry alerts, which it needs.'
          }
          value={autoSootheEnabled}
          isPending={isSaving}
          onChange={(isOn) => (isOn ? enableAutoSoothe() : onChange({ autoSootheEnabled: false }))}
        />
        {autoSootheEnabled && <StatusRow {...describeAutoSoothe(nursery, status)} />}
        {autoSootheEnabled && !cryAlertsEnabled && (
          <ListButton label="Turn on cry alerts" isPending={isSaving} onPress={enableAutoSoothe} />
        )}
      </ListSection>
      <ListSection
        title="How it works"
        footer="The Hub can miss a cry, or mistake another sound for one. Auto-soothe doesn’t replace supervision."
      >
        {RULES.map((rule) => (
          <ListRow key={rule.title} {...rule} />
        ))}
      </ListSection>
    </Screen>
  )
}
