import type { PlayPeriod, RecordedCry } from '@/api/generated/types.gen'
import { findBundledSound } from '@/lib/bundled-sounds'
import { defineFixtures, noop } from '@/lib/fixtures'

import { groupNights } from './insights-model'
import { InsightsView, type InsightsViewProps } from './InsightsView'

const NOW = new Date(2027, 0, 10, 8, 14)

/** `hours` counts from the midnight before the evening, so 26 is 2 AM. */
function getTime(nightsAgo: number, hours: number): string {
  return new Date(2027, 0, 9 - nightsAgo, 0, Math.round(hours * 60)).toISOString()
}

function createPeriod(nightsAgo: number, soundId: string, from: number, to: number): PlayPeriod {
  return {
    soundId,
    soundTitle: findBundledSound(soundId)?.title ?? soundId,
    startedAt: getTime(nightsAgo, from),
    endedAt: getTime(nightsAgo, to),
  }
}

function createCry(nightsAgo: number, hours: number): RecordedCry {
  return { at: getTime(nightsAgo, hours), wasHubOffline: false }
}

function createNights(playPeriods: PlayPeriod[], cries: RecordedCry[]) {
  return groupNights({ playPeriods, cries, serverTime: NOW.toISOString() }, NOW)
}

const recorded: InsightsViewProps = {
  isOwner: true,
  isEnabled: true,
  isSaving: false,
  nights: createNights(
    [
      createPeriod(0, 'ocean-waves', 19.43, 22.43),
      createPeriod(0, 'white-noise', 26.15, 27.65),
      createPeriod(1, 'night-rain', 19.7, 29.53),
      createPeriod(2, 'brahms-lullaby', 19.3, 19.8),
      createPeriod(2, 'heartbeat', 23.4, 23.9),
      createPeriod(2, 'ocean-waves', 27.5, 28.5),
    ],
    [createCry(0, 26.07), createCry(2, 23.38), createCry(2, 27.48)],
  ),
  errorMessage: null,
  isRetrying: false,
  isDeleting: false,
  onEnabledChange: noop,
  onRetry: noop,
  onDelete: noop,
}

const createRange = (length: number) => Array.from({ length }, (_, index) => index)

const denseNights = createNights(
  createRange(30).flatMap((night) =>
    createRange(night === 0 ? 2 : 12).map((index) =>
      createPeriod(night, index % 2 ? 'night-rain' : 'heartbeat', 19 + index, 19.6 + index),
    ),
  ),
  createRange(30).flatMap((night) =>
    createRange(night === 0 ? 1 : 40).map((index) =>
      createCry(night, 20 + ((index * 7 + night) % 9) + index / 90),
    ),
  ),
)

const OFFLINE_MESSAGE = 'Couldn’t connect. Check your connection and try again.'

export const insights = defineFixtures(
  InsightsView,
  {
    recorded,
    largeData: { ...recorded, nights: denseNights },
    longestText: {
      ...recorded,
      nights: createNights(
        [
          createPeriod(0, 'Slow snowfall over a quiet mountain village at dusk', 13, 24.75),
          { ...createPeriod(0, 'white-noise', 25, 25), endedAt: null },
          { ...createPeriod(0, 'night-rain', 29, 29), endedAt: null, isPlaying: true },
          createPeriod(12, 'forest-birds', 20, 20.5),
        ],
        [{ ...createCry(0, 26), wasHubOffline: true }, createCry(0, 28.9)],
      ),
    },
    off: { ...recorded, isEnabled: false, nights: [] },
    offWithNights: { ...recorded, isEnabled: false, isDeleting: true },
    empty: { ...recorded, nights: [] },
    loading: { ...recorded, nights: undefined, isSaving: true },
    error: { ...recorded, nights: undefined, errorMessage: OFFLINE_MESSAGE },
    offline: { ...recorded, errorMessage: OFFLINE_MESSAGE },
    caregiver: { ...recorded, isOwner: false },
  },
  { header: 'Insights' },
)
