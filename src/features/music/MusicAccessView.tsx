import Music from 'lucide-react-native/icons/music'

import { Banner } from '@/components/ui/banner'

type MusicAccessViewProps = { isDenied: boolean; onAllow: () => void; onOpenSettings: () => void }

export function MusicAccessView({ isDenied, onAllow, onOpenSettings }: MusicAccessViewProps) {
  return isDenied ? (
    <Banner
      icon={Music}
      title="Allow music in Settings"
      message="Then come back to Tiptoe."
      action={{ label: 'Open Settings', onPress: onOpenSettings }}
    />
  ) : (
    <Banner
      icon={Music}
      title="Play this phone’s music?"
      message="This Nursery’s members can then see and play it."
      action={{ label: 'Allow', onPress: onAllow }}
    />
  )
}
