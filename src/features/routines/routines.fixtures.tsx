import type { RoutineDetails } from '@/api/generated/types.gen'
import { BUNDLED_SOUNDS, findBundledSound } from '@/lib/bundled-sounds'
import { defineFixtures, noop } from '@/lib/fixtures'
import {
  createSampleStatus,
  SAMPLE_NURSERY,
  SAMPLE_PAID_NURSERY,
  SAMPLE_STATUSES,
} from '@/remote/nursery-status.samples'
import { createSampleLullabies } from '@/remote/sound.samples'

import { QuickTimerSettingView } from './QuickTimerSettingView'
import { RoutineEditorView, type RoutineEditorViewProps } from './RoutineEditorView'
import { createDraft, MISSING_NAME_MESSAGE } from './routines-model'
import { RoutinesView, type RoutinesViewProps } from './RoutinesView'
import { ScheduleFields } from './ScheduleFields'
import { SoundPickerSheet, type SoundPickerSheetProps } from './SoundPickerSheet'

const BEDTIME: RoutineDetails = {
  id: 'bedtime',
  name: 'Bedtime',
  soundId: 'brahms-lullaby',
  volume: 0.35,
  timerMin: 60,
  allNight: false,
  fadeSec: 120,
  isQuick: false,
}
const ROUTINES: RoutineDetails[] = [
  BEDTIME,
  { ...BEDTIME, id: 'nap', name: 'Nap', soundId: 'goTo', timerMin: 30, isQuick: true },
  {
    ...BEDTIME,
    id: 'storm',
    name: 'Noisy street',
    soundId: 'night-rain',
    timerMin: null,
    allNight: true,
  },
]
const MANY_ROUTINES = Array.from({ length: 50 }, (_, index) => ({
  ...BEDTIME,
  id: `routine-${index}`,
  name: `Routine ${index + 1}`,
}))
const LONGEST_NAME = 'Weekend afternoon wind-down ok'
const CONNECTION_MESSAGE = 'Couldn’t connect. Check your connection and try again.'
const LOAD_ERROR = { message: CONNECTION_MESSAGE, isRetrying: false, onRetry: noop }
const GO_TO_CHOICE = { id: 'ocean-waves', title: 'Go-To Sound', subtitle: 'Now Ocean waves' }

const routineList = {
  routines: ROUTINES,
  loadError: null,
  getSoundTitle: (soundId: string) => findBundledSound(soundId)?.title ?? soundId,
}

const list: RoutinesViewProps = {
  ...routineList,
  nursery: { ...SAMPLE_PAID_NURSERY, goToSoundId: 'ocean-waves' },
  quickRoutineId: null,
  status: createSampleStatus({
    playback: { routineId: 'bedtime', soundId: 'brahms-lullaby', soundTitle: 'Brahms’ Lullaby' },
  }),
  pendingActions: [],
  onCommand: noop,
  onOpenPlayer: noop,
  onCreate: noop,
  onEdit: noop,
}
const idle = { ...list, status: SAMPLE_STATUSES.idle }

export const routines = defineFixtures(
  RoutinesView,
  {
    playing: list,
    empty: { ...idle, nursery: SAMPLE_NURSERY, routines: [] },
    locked: {
      ...idle,
      nursery: SAMPLE_NURSERY,
      quickRoutineId: 'bedtime',
      pendingActions: [{ type: 'startRoutine', routineId: 'nap' }],
    },
    loading: { ...idle, routines: null },
    error: { ...idle, routines: null, loadError: LOAD_ERROR },
    hubOffline: { ...list, status: SAMPLE_STATUSES.hubOffline },
    largeData: { ...list, routines: MANY_ROUTINES },
    longestText: {
      ...list,
      routines: [
        {
          ...BEDTIME,
          name: LONGEST_NAME,
          timerMin: 180,
          volume: 1,
          lightBrightness: 0.4,
          schedule: { time: '19:30', weekdays: [0, 1, 2, 4, 5, 6] },
        },
      ],
    },
  },
  { tab: 'Routines' },
)

const blank: RoutineEditorViewProps = {
  nursery: SAMPLE_NURSERY,
  draft: createDraft(SAMPLE_NURSERY),
  sound: GO_TO_CHOICE,
  errors: {},
  pendingRequest: null,
  onChange: noop,
  onOpenSounds: noop,
  onSelectTimer: noop,
  onSave: noop,
}
const saved = {
  ...blank,
  nursery: SAMPLE_PAID_NURSERY,
  draft: BEDTIME,
  sound: { id: 'brahms-lullaby', title: 'Brahms’ Lullaby' },
  onDelete: noop,
}

export const routineEditor = defineFixtures(
  RoutineEditorView,
  {
    blank,
    saved,
    scheduled: {
      ...saved,
      nursery: { ...saved.nursery, volumeLimit: 0.6 },
      draft: {
        ...BEDTIME,
        lightBrightness: 0.4,
        schedule: { time: '19:30', weekdays: [1, 2, 3, 4, 5] },
      },
    },
    lapsedPlan: { ...saved, nursery: SAMPLE_NURSERY, pendingRequest: 'save' },
    missingName: { ...blank, errors: { name: MISSING_NAME_MESSAGE } },
    failedSave: {
      ...saved,
      draft: { ...BEDTIME, name: LONGEST_NAME, timerMin: null, allNight: true },
      errors: { form: CONNECTION_MESSAGE },
    },
  },
  { header: 'Routine' },
)

export const scheduleFields = defineFixtures(
  ScheduleFields,
  {
    off: { schedule: null, onChange: noop },
    weekdays: { schedule: { time: '19:30', weekdays: [1, 2, 3, 4, 5] }, onChange: noop },
  },
  { isPartial: true },
)

const picker: SoundPickerSheetProps = {
  isOpen: true,
  selectedSoundId: 'night-rain',
  goTo: GO_TO_CHOICE,
  soundsByTab: { bundled: BUNDLED_SOUNDS, catalog: null, generated: [] },
  loadError: null,
  onSelect: noop,
  onClose: noop,
}

function createPickerProps(bundled: SoundPickerSheetProps['soundsByTab']['bundled']) {
  return { ...picker, soundsByTab: { ...picker.soundsByTab, bundled } }
}

export const soundPicker = defineFixtures(SoundPickerSheet, {
  open: picker,
  loading: createPickerProps(null),
  empty: createPickerProps([]),
  error: { ...createPickerProps(null), loadError: LOAD_ERROR },
  largeData: createPickerProps(createSampleLullabies(500)),
})

const setting = {
  ...routineList,
  goToSoundId: null,
  volumeLimit: SAMPLE_NURSERY.volumeLimit,
  quickRoutineId: 'bedtime',
  isOpen: true,
  onOpenChange: noop,
  onSelect: noop,
}

export const quickTimerSetting = defineFixtures(
  QuickTimerSettingView,
  {
    closed: { ...setting, isOpen: false },
    open: setting,
    empty: { ...setting, routines: [] },
    loading: { ...setting, routines: null },
    largeData: { ...setting, routines: MANY_ROUTINES },
    error: { ...setting, routines: null, loadError: LOAD_ERROR },
  },
  { header: 'Settings', isPartial: true },
)
