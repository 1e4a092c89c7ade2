import type { SoundCategory, SoundDetails } from '@/api/generated/types.gen'

function createCatalogSound(
  id: string,
  title: string,
  subtitle: string,
  category: SoundCategory,
): SoundDetails {
  return {
    id,
    title,
    subtitle,
    category,
    source: 'catalog',
    ownerId: null,
    durationSec: null,
    audioFormat: category === 'lullaby' ? 'm4a' : 'wav',
    audioUrl: `/sounds/${id}/audio`,
  }
}

export function createSampleLullaby(id: string, title: string, subtitle = 'Harp'): SoundDetails {
  return {
    ...createCatalogSound(id, title, subtitle, 'lullaby'),
    source: 'generated',
    ownerId: 'user-1',
    durationSec: 180,
  }
}

export function createSampleLullabies(count: number): SoundDetails[] {
  return Array.from({ length: count }, (_, index) =>
    createSampleLullaby(`lullaby-${index}`, `Lullaby ${index + 1}`),
  )
}

export const SAMPLE_CATALOG = [
  createCatalogSound('pink-noise', 'Pink noise', 'Soft and even', 'noise'),
  createCatalogSound('brown-noise', 'Brown noise', 'Deep and warm', 'noise'),
  createCatalogSound('stream', 'Stream', 'Water over pebbles', 'nature'),
  createCatalogSound('crickets', 'Crickets', 'A warm summer night', 'nature'),
  createCatalogSound('campfire', 'Campfire', 'Softly crackling embers', 'nature'),
  createCatalogSound('fan', 'Fan', 'A steady bedside whir', 'home'),
]

export const SAMPLE_LULLABIES = [
  createSampleLullaby('lullaby-1', 'Moonlit Waltz', 'Music box'),
  createSampleLullaby('lullaby-2', 'Raindrop Nocturne', 'Soft piano and rain'),
  createSampleLullaby('lullaby-3', 'Seashell Lullaby', 'Harp and ocean'),
]
