import type { MicrophoneResult } from '@/api/generated/types.gen'

import { ROUTINE } from '../../test/api-samples'
import {
  inferMicrophoneResult,
  listTonightSoundIds,
  type MicrophoneInput,
  type TonightInput,
} from './bedtime-check'
import { INITIAL_PLAYBACK } from './playback-state'

describe('listTonightSoundIds', () => {
  const SATURDAY = 6
  const SATURDAY_EVENING_MS = new Date(2027, 0, 9, 19).getTime()
  const IDLE_PLAYBACK = { ...INITIAL_PLAYBACK, soundId: 'heartbeat' }

  function createInput(weekday: number, playback = IDLE_PLAYBACK): TonightInput {
    const schedule = { time: '20:00', weekdays: [weekday] }
    return {
      config: {
        routines: [{ ...ROUTINE, soundId: 'night-rain', schedule }],
        goToSoundId: 'ocean-waves',
      },
      playback,
      handledStartIds: [],
      nowMs: SATURDAY_EVENING_MS,
    }
  }

  it('puts a scheduled sound before the Player’s and the Quick Timer’s', () => {
    expect(listTonightSoundIds(createInput(SATURDAY))).toEqual([
      'night-rain',
      'heartbeat',
      'ocean-waves',
    ])
  })

  it('puts a playing sound first', () => {
    const input = createInput(SATURDAY, { ...IDLE_PLAYBACK, status: 'playing' })

    expect(listTonightSoundIds(input)[0]).toBe('heartbeat')
  })

  it('omits a start that is more than a day away', () => {
    expect(listTonightSoundIds(createInput(0))).not.toContain('night-rain')
  })

  it('omits a skipped start', () => {
    const skippedStartIds = [`${ROUTINE.id}:2027-01-09:20:00`]
    const input = createInput(SATURDAY, { ...IDLE_PLAYBACK, skippedStartIds })

    expect(listTonightSoundIds(input)).not.toContain('night-rain')
  })
})

describe('inferMicrophoneResult', () => {
  const IDLE_MICROPHONE: MicrophoneInput = {
    cryDetection: 'off',
    hasConsent: true,
    isAvailable: true,
    isUsedByMonitor: false,
    playback: INITIAL_PLAYBACK,
  }

  it.each<[Partial<MicrophoneInput>, MicrophoneResult | null]>([
    [{}, null],
    [{ cryDetection: 'listening' }, 'working'],
    [{ hasConsent: false }, 'unused'],
    [{ isAvailable: false }, 'silent'],
    [{ isUsedByMonitor: true }, 'busy'],
  ])('with %j returns %s', (changes, expected) => {
    expect(inferMicrophoneResult({ ...IDLE_MICROPHONE, ...changes })).toBe(expected)
  })
})
