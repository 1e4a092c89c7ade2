import { INVALID_NAME_MESSAGE } from '@/api/error-messages'
import { BUNDLED_SOUNDS } from '@/lib/bundled-sounds'
import { defineFixtures, noop } from '@/lib/fixtures'
import {
  LONGEST_NURSERY_NAME,
  SAMPLE_NURSERY,
  SAMPLE_STATUSES,
} from '@/remote/nursery-status.samples'
import {
  createSampleLullabies,
  createSampleLullaby,
  SAMPLE_CATALOG,
  SAMPLE_LULLABIES,
} from '@/remote/sound.samples'

import { EditLullabyView, type EditLullabyViewProps } from './EditLullabyView'
import { SoundsView, type SoundsViewProps } from './SoundsView'

const LONGEST_TITLE = 'Wintertime Moonbeam Wonderland'

const goTo = { soundId: 'ocean-waves', pendingSoundId: null, onToggle: noop }

const playing: SoundsViewProps = {
  nurseryName: SAMPLE_NURSERY.name,
  tab: 'bundled',
  sounds: BUNDLED_SOUNDS,
  loadError: null,
  status: SAMPLE_STATUSES.playing,
  pendingActions: [],
  preview: null,
  goTo,
  generatedHeader: null,
  renderMusicTab: (tabBar) => tabBar,
  onTabChange: noop,
  onPlay: noop,
  onTogglePreview: noop,
  onEdit: noop,
  onCommand: noop,
  onOpenPlayer: noop,
}
const catalog: SoundsViewProps = { ...playing, tab: 'catalog', sounds: SAMPLE_CATALOG }
const generated: SoundsViewProps = { ...playing, tab: 'generated', sounds: SAMPLE_LULLABIES }

export const sounds = defineFixtures(
  SoundsView,
  {
    playing,
    idle: { ...playing, status: SAMPLE_STATUSES.idle },
    pending: {
      ...playing,
      pendingActions: [{ type: 'play', soundId: 'night-rain' }],
      goTo: { ...goTo, pendingSoundId: 'forest-birds' },
    },
    previewing: { ...playing, preview: { soundId: 'night-rain', isLoading: false } },
    pausedOnHub: { ...playing, status: SAMPLE_STATUSES.pausedOnHub },
    connecting: { ...playing, status: SAMPLE_STATUSES.connecting },
    hubOffline: { ...playing, status: SAMPLE_STATUSES.hubOffline },
    unpaired: { ...playing, status: SAMPLE_STATUSES.unpaired },
    catalog,
    catalogFallback: { ...catalog, status: SAMPLE_STATUSES.soundFailed },
    catalogLoading: { ...catalog, sounds: null },
    catalogEmpty: { ...catalog, sounds: [] },
    catalogError: {
      ...catalog,
      sounds: null,
      status: SAMPLE_STATUSES.phoneOffline,
      loadError: {
        message: 'Couldn’t connect. Check your connection and try again.',
        isRetrying: false,
        onRetry: noop,
      },
    },
    generated,
    largeData: { ...generated, sounds: createSampleLullabies(500) },
    generatedEmpty: { ...generated, sounds: [] },
    longestText: {
      ...generated,
      sounds: [
        createSampleLullaby('lullaby-4', LONGEST_TITLE, 'Nylon guitar and heartbeat'),
        ...SAMPLE_LULLABIES,
      ],
      nurseryName: LONGEST_NURSERY_NAME,
      status: SAMPLE_STATUSES.longestText,
    },
  },
  { tab: 'Sounds' },
)

const editing: EditLullabyViewProps = {
  title: 'Moonlit Waltz',
  pendingChange: null,
  renameError: null,
  deleteError: null,
  onTitleChange: noop,
  onSave: noop,
  onDelete: noop,
  onClose: noop,
}

export const editLullaby = defineFixtures(EditLullabyView, {
  editing,
  saving: { ...editing, title: LONGEST_TITLE, pendingChange: 'rename' },
  invalidName: { ...editing, title: '', renameError: INVALID_NAME_MESSAGE },
  deleteFailed: {
    ...editing,
    deleteError: 'Couldn’t connect. Check your connection and try again.',
  },
})
