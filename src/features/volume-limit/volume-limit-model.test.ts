import type { Reachability } from '@/remote/nursery-status'
import { createSampleStatus, SAMPLE_STATUSES } from '@/remote/nursery-status.samples'

import { describeVolumeLimit } from './volume-limit-model'

it('confirms a limit that the Hub has reported', () => {
  const status = createSampleStatus({ playback: { volumeLimit: 0.6 } })

  expect(describeVolumeLimit(0.6, status).title).toBe('The Hub stays at or below 60%')
})

it.each<[Reachability, string]>([
  ['hubOffline', 'The Hub doesn’t have this limit yet'],
  ['phoneOffline', 'Can’t check the Hub’s limit'],
  ['connecting', 'Checking the Hub'],
])('describes an unreported limit with reachability=%s as "%s"', (reachability, expectedTitle) => {
  const status = { ...SAMPLE_STATUSES.playing, reachability }

  expect(describeVolumeLimit(0.6, status).title).toBe(expectedTitle)
})
