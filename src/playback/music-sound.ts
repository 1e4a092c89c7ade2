import type { MusicKind, MusicProvider } from '@/api/generated/types.gen'

/** A playlist, an album or a song on the Hub. */
export interface MusicReference {
  provider: MusicProvider
  kind: MusicKind
  itemId: string
}

const MUSIC_SOUND_ID_PATTERN = /^music:(apple|device):(playlist|album|song):(.+)$/

export function formatMusicSoundId({ provider, kind, itemId }: MusicReference): string {
  return `music:${provider}:${kind}:${itemId}`
}

/** Returns null for a sound that is not music. */
export function parseMusicSoundId(soundId: string): MusicReference | null {
  const [, provider, kind, itemId] = MUSIC_SOUND_ID_PATTERN.exec(soundId) ?? []
  return itemId ? { provider: provider as MusicProvider, kind: kind as MusicKind, itemId } : null
}

export function isMusicSound(soundId: string): boolean {
  return parseMusicSoundId(soundId) !== null
}

/** MusicKit plays at the system volume, so its sound cannot be lowered, ramped or faded. */
export function hasProviderVolumeControl(provider: MusicProvider | undefined): boolean {
  return provider !== 'apple'
}

export function hasVolumeControl(soundId: string): boolean {
  return hasProviderVolumeControl(parseMusicSoundId(soundId)?.provider)
}
