import { getSoundAccent } from '@/components/artwork/sound-accent'
import type { NurseryStatus } from '@/remote/nursery-status'
import { useTheme } from '@/theme/use-theme'

/** The current sound's accent, or grey while the state on screen is not confirmed by the Hub. */
export function useStatusColor({ reachability, soundId }: NurseryStatus): string {
  const { accents, colors } = useTheme()
  return reachability === 'online' ? accents[getSoundAccent(soundId)] : colors.secondaryText
}
