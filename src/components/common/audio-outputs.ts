import type { LucideIcon } from 'lucide-react-native'
import Bluetooth from 'lucide-react-native/icons/bluetooth'
import Cast from 'lucide-react-native/icons/cast'
import Speaker from 'lucide-react-native/icons/speaker'

import type { AudioOutput } from '@/services/audio-session'

export const AUDIO_OUTPUTS: Record<AudioOutput, { label: string; icon: LucideIcon }> = {
  speaker: { label: 'Speaker', icon: Speaker },
  bluetooth: { label: 'Bluetooth', icon: Bluetooth },
  streaming: { label: 'Streaming', icon: Cast },
}
