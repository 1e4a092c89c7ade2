import type { HubState } from '@/stores/hub-store'

/** The sounds that the Hub downloads, in this order, and never evicts. */
export function selectPinnedSoundIds({ playback }: HubState): string[] {
  return [playback.soundId]
}
