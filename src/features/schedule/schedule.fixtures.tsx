import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants'
import { StyleSheet } from 'react-native'

import type { RoutineDetails, UpcomingStart } from '@/api/generated/types.gen'
import { SoundArtwork } from '@/components/artwork/sound-artwork'
import { defineFixtures, noop } from '@/lib/fixtures'
import { createSampleStatus, getSampleTime, SAMPLE_STATUSES } from '@/remote/nursery-status.samples'

import { NextStartView } from './NextStartView'
import { listStartSummaries } from './schedule-model'
import { ScheduleView, type ScheduleViewProps } from './ScheduleView'

const LONGEST_NAME = 'Wind-down after the long nap 🌙'
const DELAY_MS = 46 * millisecondsInMinute

const bedtime: RoutineDetails = {
  id: 'routine-1',
  name: 'Bedtime',
  soundId: 'night-rain',
  volume: 0.3,
  timerMin: 30,
  allNight: false,
  fadeSec: 60,
  isQuick: false,
  schedule: { time: '21:00', weekdays: [0, 1, 2, 3, 4, 5, 6] },
}
const routines = [
  bedtime,
  {
    ...bedtime,
    id: 'routine-2',
    name: 'Nap',
    soundId: 'forest-birds',
    schedule: { time: '13:00', weekdays: [1, 3, 5] },
  },
  { ...bedtime, id: 'routine-3', name: 'Car ride', soundId: 'heartbeat', schedule: null },
]

const tonight: UpcomingStart = {
  id: 'start-1',
  routineName: 'Bedtime',
  localTime: '2027-01-09T21:00',
  startsAt: getSampleTime(DELAY_MS),
  isSkipped: false,
}
const tomorrow = {
  ...tonight,
  id: 'start-2',
  localTime: '2027-01-10T21:00',
  startsAt: getSampleTime(DELAY_MS + millisecondsInDay),
}

const createStatus = (...upcomingStarts: UpcomingStart[]) =>
  createSampleStatus({ hub: { upcomingStarts } })
const otherZone = createStatus({
  ...tonight,
  routineName: LONGEST_NAME,
  startsAt: getSampleTime(DELAY_MS + 3 * millisecondsInHour),
})
const blocked = createSampleStatus({
  hub: { upcomingStarts: [tonight] },
  playback: { startReason: 'person', endsAt: null },
})

const next: ScheduleViewProps = {
  status: createStatus(tonight),
  pendingActions: [],
  routines,
  loadError: null,
  goToSoundId: null,
  onCommand: noop,
  onCreate: noop,
  onEdit: noop,
}
const loading = { ...next, status: createStatus(), routines: null }

export const schedule = defineFixtures(
  ScheduleView,
  {
    next,
    skipping: {
      ...next,
      pendingActions: [{ type: 'skipStart', startId: tonight.id, isSkipped: true }],
    },
    skipped: { ...next, status: createStatus({ ...tonight, isSkipped: true }, tomorrow) },
    blocked: { ...next, status: blocked },
    otherZone: { ...next, status: otherZone, routines: [{ ...bedtime, name: LONGEST_NAME }] },
    hubOffline: { ...next, status: SAMPLE_STATUSES.hubOffline },
    phoneOffline: { ...next, status: SAMPLE_STATUSES.phoneOffline },
    largeData: {
      ...next,
      routines: Array.from({ length: 50 }, (_, index) => ({ ...bedtime, id: `routine-${index}` })),
    },
    empty: { ...loading, routines: [] },
    loading,
    error: {
      ...loading,
      loadError: {
        message: 'Check your connection and try again.',
        isRetrying: false,
        onRetry: noop,
      },
    },
  },
  { header: 'Schedule' },
)

function ArtworkWithNextStart({ status }: Pick<ScheduleViewProps, 'status'>) {
  return (
    <SoundArtwork soundId="ocean-waves" style={styles.artwork}>
      {listStartSummaries(status).map((start) => (
        <NextStartView key={start.id} start={start} onPress={noop} />
      ))}
    </SoundArtwork>
  )
}

export const nextStart = defineFixtures(
  ArtworkWithNextStart,
  { tonight: next, otherZone: { status: otherZone }, blocked: { status: blocked } },
  { isPartial: true },
)

const styles = StyleSheet.create({ artwork: { height: 300 } })
