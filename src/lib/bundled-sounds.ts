export type SoundAccent = 'ocean' | 'rain' | 'forest' | 'heartbeat' | 'noise' | 'lullaby'

/** The sounds that ship with the app, in the order that Next steps through them. */
export const BUNDLED_SOUNDS = [
  { id: 'white-noise', title: 'White noise', subtitle: 'Steady', accent: 'noise' },
  { id: 'ocean-waves', title: 'Ocean waves', subtitle: 'Nature', accent: 'ocean' },
  { id: 'night-rain', title: 'Night rain', subtitle: 'Nature', accent: 'rain' },
  { id: 'forest-birds', title: 'Forest birds', subtitle: 'Nature', accent: 'forest' },
  { id: 'heartbeat', title: 'Heartbeat', subtitle: 'Womb', accent: 'heartbeat' },
  { id: 'brahms-lullaby', title: 'Brahms’ Lullaby', subtitle: 'Lullaby', accent: 'lullaby' },
  { id: 'twinkle-twinkle', title: 'Twinkle, Twinkle', subtitle: 'Lullaby', accent: 'rain' },
  { id: 'rock-a-bye-baby', title: 'Rock-a-bye Baby', subtitle: 'Lullaby', accent: 'forest' },
  {
    id: 'all-through-the-night',
    title: 'All Through the Night',
    subtitle: 'Lullaby',
    accent: 'ocean',
  },
  { id: 'frere-jacques', title: 'Frère Jacques', subtitle: 'Lullaby', accent: 'heartbeat' },
  {
    id: 'au-clair-de-la-lune',
    title: 'Au clair de la lune',
    subtitle: 'Lullaby',
    accent: 'lullaby',
  },
] as const satisfies readonly { id: string; title: string; subtitle: string; accent: SoundAccent }[]

export type BundledSound = (typeof BUNDLED_SOUNDS)[number]
export type BundledSoundId = BundledSound['id']

export const DEFAULT_SOUND_ID = 'white-noise' satisfies BundledSoundId

export function findBundledSound(soundId: string): BundledSound | undefined {
  return BUNDLED_SOUNDS.find((sound) => sound.id === soundId)
}
