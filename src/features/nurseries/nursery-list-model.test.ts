import {
  SAMPLE_NURSERY,
  SAMPLE_PAID_NURSERY,
  SAMPLE_STATUSES,
} from '@/remote/nursery-status.samples'

import { getAddAvailability, getCardSummary } from './nursery-list-model'

const joinedNursery = { ...SAMPLE_PAID_NURSERY, role: 'caregiver' } as const

it.each([
  ['no Nursery', [], 'available'],
  ['one Nursery on the free plan', [SAMPLE_NURSERY], 'locked'],
  ['one Nursery on a paid plan', [SAMPLE_PAID_NURSERY], 'available'],
  ['five Nurseries', Array(5).fill(SAMPLE_PAID_NURSERY), 'full'],
  ['only a Nursery that someone else owns', [joinedNursery], 'available'],
  [
    'a free Nursery and a paid one that someone else owns',
    [SAMPLE_NURSERY, joinedNursery],
    'locked',
  ],
])('with %s, adding is as the plan allows', (_situation, nurseries, expected) => {
  expect(getAddAvailability(nurseries)).toBe(expected)
})

it('names the sound and the time left while the Hub is online', () => {
  expect(getCardSummary(SAMPLE_STATUSES.playing)).toBe('Ocean waves · 25 min left')
})

it('does not present the state of an offline Hub as current', () => {
  expect(getCardSummary(SAMPLE_STATUSES.hubOffline)).toBe('May still be playing')
})
