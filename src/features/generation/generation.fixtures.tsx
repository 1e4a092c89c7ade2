import type { Generation } from '@/api/generated/types.gen'
import { defineFixtures, noop } from '@/lib/fixtures'
import { createSampleLullaby } from '@/remote/sound.samples'

import { ComposingView } from './ComposingView'
import { GenerateView, type GenerateViewProps } from './GenerateView'
import { GenerationSummaryView, type GenerationSummaryViewProps } from './GenerationSummaryView'
import { LullabyReadyView, type LullabyReadyViewProps } from './LullabyReadyView'

const FRAME = { header: 'New lullaby' }
const MOOD = 'A music box under the stars'
const LONGEST_MOOD = 'Slow waves on a warm evening, a harp far away. '.repeat(5).slice(0, 200)

const generation: Generation = {
  id: 'generation-1',
  mood: MOOD,
  status: 'pending',
  progress: 0.45,
  soundId: null,
}

const form: GenerateViewProps = {
  mood: MOOD,
  creditCount: 5,
  errors: {},
  isSubmitting: false,
  hasFailed: false,
  onMoodChange: noop,
  onGenerate: noop,
  onGetCredits: noop,
}

export const generate = defineFixtures(
  GenerateView,
  {
    empty: { ...form, mood: '' },
    balanceUnknown: { ...form, creditCount: null },
    submitting: { ...form, isSubmitting: true },
    noCredits: { ...form, mood: '', creditCount: 0 },
    tooShort: {
      ...form,
      mood: 'Hi',
      errors: { mood: 'Add a few more words: at least 5 characters.' },
    },
    offline: {
      ...form,
      errors: { form: 'Couldn’t connect. Check your connection and try again.' },
    },
    failed: { ...form, creditCount: 1, hasFailed: true },
    longestText: { ...form, mood: LONGEST_MOOD },
  },
  FRAME,
)

const progress = { generation, isDisconnected: false, onClose: noop }

export const composing = defineFixtures(
  ComposingView,
  {
    queued: { ...progress, generation: { ...generation, progress: 0 } },
    progress,
    offline: {
      ...progress,
      isDisconnected: true,
      generation: { ...generation, mood: LONGEST_MOOD },
    },
  },
  FRAME,
)

const ready: LullabyReadyViewProps = {
  sound: createSampleLullaby('lullaby-1', 'Moonlit Waltz', 'Music box'),
  isPreviewing: false,
  isPlayPending: false,
  onPlay: noop,
  onTogglePreview: noop,
  onRestart: noop,
}

export const lullabyReady = defineFixtures(
  LullabyReadyView,
  {
    ready,
    longestText: {
      ...ready,
      sound: createSampleLullaby(
        'lullaby-4',
        'Wintertime Moonbeam Wonderland',
        'Nylon guitar and heartbeat',
      ),
    },
    previewing: { ...ready, isPreviewing: true },
    pending: { ...ready, isPlayPending: true },
  },
  FRAME,
)

const summary: GenerationSummaryViewProps = {
  generations: [],
  creditCount: 5,
  isDisconnected: false,
  onCreate: noop,
  onRetry: noop,
}

export const generationSummary = defineFixtures(
  GenerationSummaryView,
  {
    idle: summary,
    composing: { ...summary, creditCount: 0, generations: [generation] },
    failed: { ...summary, creditCount: 1, generations: [{ ...generation, status: 'failed' }] },
  },
  { isPartial: true },
)
