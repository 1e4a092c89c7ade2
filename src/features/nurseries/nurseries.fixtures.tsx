import type { NurseryDetails } from '@/api/generated/types.gen'
import { defineFixtures, noop } from '@/lib/fixtures'
import type { NurseryStatus } from '@/remote/nursery-status'
import {
  createSampleStatus,
  LONGEST_NURSERY_NAME,
  SAMPLE_NURSERY,
  SAMPLE_PAID_NURSERY,
  SAMPLE_STATUSES,
} from '@/remote/nursery-status.samples'

import { NurseryCard } from './NurseryCard'
import { NurseryListView, type NurseryListViewProps } from './NurseryListView'
import { NurseryUnavailableView } from './NurseryUnavailableView'

const ERROR_MESSAGE = 'Couldn’t connect. Check your connection and try again.'

function createListProps(
  statusByName: Record<string, NurseryStatus>,
  baseNursery: NurseryDetails = SAMPLE_PAID_NURSERY,
): NurseryListViewProps {
  return {
    nurseries: Object.keys(statusByName).map((name) => ({ ...baseNursery, id: name, name })),
    errorMessage: null,
    isRetrying: false,
    renderCard: (nursery) => (
      <NurseryCard
        nursery={nursery}
        status={statusByName[nursery.name] ?? SAMPLE_STATUSES.connecting}
        pendingActions={[]}
        onCommand={noop}
        onOpen={noop}
        onPairHub={noop}
      />
    ),
    onRetry: noop,
    onAdd: noop,
    onLockedAdd: noop,
    onJoin: noop,
    onOpenAccount: noop,
  }
}

const { playing, lowBattery, hubOffline, phoneOffline, unpaired, pausedOnHub, muted, longestText } =
  SAMPLE_STATUSES
const empty = createListProps({})

export const nurseryList = defineFixtures(NurseryListView, {
  loading: { ...empty, nurseries: undefined },
  error: { ...empty, nurseries: undefined, errorMessage: ERROR_MESSAGE },
  empty,
  twoNurseries: createListProps({ 'Upstairs room': playing, 'Twins’ room': lowBattery }),
  locked: createListProps({ 'Upstairs room': pausedOnHub }, SAMPLE_NURSERY),
  hubProblems: createListProps({ 'Upstairs room': hubOffline, 'Twins’ room': unpaired }),
  cryDetectionFaults: createListProps({
    'Upstairs room': createSampleStatus({ hub: { cryDetection: 'lost' } }),
    'Twins’ room': createSampleStatus({ hub: { cryDetection: 'paused' } }),
  }),
  phoneOffline: createListProps({ 'Upstairs room': phoneOffline }),
  largeData: createListProps({
    Attic: muted,
    Den: playing,
    Loft: playing,
    Studio: playing,
    Cabin: playing,
  }),
  longestText: createListProps({ [LONGEST_NURSERY_NAME]: longestText }),
})

const notFound = { isLoading: false, errorMessage: null, onRetry: noop, onBack: noop }

export const nurseryUnavailable = defineFixtures(NurseryUnavailableView, {
  loading: { ...notFound, isLoading: true },
  error: { ...notFound, errorMessage: ERROR_MESSAGE },
  notFound,
})
