import { SAMPLE_HUB, SAMPLE_PLAYBACK } from '@/remote/nursery-status.samples'

import {
  applyHubStatus,
  applyPlaybackState,
  getLiveNursery,
  markConnectionLost,
  resetLiveNurseries,
} from './live-nursery-store'

beforeEach(() => {
  resetLiveNurseries()
  applyHubStatus('a', SAMPLE_HUB)
  applyPlaybackState('a', { ...SAMPLE_PLAYBACK, revision: 5 })
})

it('ignores a state with a lower revision', () => {
  applyPlaybackState('a', { ...SAMPLE_PLAYBACK, revision: 4, status: 'idle' })

  expect(getLiveNursery('a').playback?.status).toBe('playing')
})

it('takes a state with the same revision, whose times the Hub may have corrected', () => {
  applyPlaybackState('a', { ...SAMPLE_PLAYBACK, revision: 5, endsAt: '2027-01-10T21:00:00Z' })

  expect(getLiveNursery('a').playback?.endsAt).toBe('2027-01-10T21:00:00Z')
})

it('orders each Nursery separately', () => {
  applyPlaybackState('b', { ...SAMPLE_PLAYBACK, revision: 1 })

  expect(getLiveNursery('b').playback?.revision).toBe(1)
})

it('keeps the last state, marked as not synchronized, when the connection is lost', () => {
  markConnectionLost('disconnected')

  expect(getLiveNursery('a')).toMatchObject({ hub: SAMPLE_HUB, isSynchronized: false })
})
