import Smartphone from 'lucide-react-native/icons/smartphone'

import { Banner } from '@/components/ui/banner'

/** Explains the missing volume slider, for music that the Hub can neither lower nor fade. */
export function FixedVolumeNote({ hasVolumeLimit = false }: { hasVolumeLimit?: boolean }) {
  return (
    <Banner
      icon={Smartphone}
      title="Volume is set on the Hub"
      message={
        hasVolumeLimit
          ? 'Use its volume buttons. The volume limit and the fade don’t apply to Apple Music.'
          : 'Use its volume buttons. The timer stops Apple Music without a fade.'
      }
    />
  )
}
