import Smartphone from 'lucide-react-native/icons/smartphone'

import { Banner } from '@/components/ui/banner'

/** Stands where a volume slider would, for music that the Hub can neither lower nor fade. */
export function FixedVolumeNote() {
  return (
    <Banner
      icon={Smartphone}
      title="Volume is set on the Hub"
      message="Use its volume buttons. The timer stops Apple Music without a fade."
    />
  )
}
