import { EMPTY_ROUTINE_CONFIG, GO_TO, resolveSoundId } from '@/playback/resolve-routine'
import type { HubState } from '@/stores/hub-store'

/** The sounds that the Hub downloads, in this order, and never evicts. */
export function selectPinnedSoundIds({ playback, config }: HubState): string[] {
  const { routines, goToSoundId } = config ?? EMPTY_ROUTINE_CONFIG
  const savedSoundIds = [GO_TO, ...routines.map(({ soundId }) => soundId)]
  const chosenSoundId = playback.pendingSoundId ?? playback.soundId
  return [chosenSoundId, ...savedSoundIds.map((id) => resolveSoundId(id, goToSoundId))]
}
