import { INITIAL_PLAYBACK, type PlaybackState } from '@/playback/playback-state'

import { formatConnectionLine, summarizePlayback } from './hub-player-model'

const playing: PlaybackState = {
  ...INITIAL_PLAYBACK,
  status: 'playing',
  updatedAt: 10_000,
  endsAt: 1_810_000,
  durationMs: 1_800_000,
}

describe('summarizePlayback', () => {
  it('reports the remaining fraction of the timer as progress', () => {
    expect(summarizePlayback(playing, 910_000)).toMatchObject({ headline: '15:00', progress: 0.5 })
  })

  it('shows the full timer when playback started after the last clock tick', () => {
    expect(summarizePlayback(playing, 9_200).headline).toBe('30:00')
  })

  it('shows the remaining time of a paused timer', () => {
    const paused: PlaybackState = { ...playing, status: 'paused', endsAt: null, remainingMs: 5_000 }

    expect(summarizePlayback(paused, 99_000)).toMatchObject({
      headline: '0:05',
      statusText: 'Paused',
    })
  })

  it('shows All Night in place of a countdown', () => {
    const allNight = { ...playing, allNight: true, endsAt: null, durationMs: null }

    expect(summarizePlayback(allNight, 10_000).headline).toBe('All Night')
  })

  it('reports an interruption during the fade', () => {
    const interrupted: PlaybackState = { ...playing, status: 'fading', isInterrupted: true }

    expect(summarizePlayback(interrupted, 10_000).statusText).toBe('Interrupted')
  })
})

describe('formatConnectionLine', () => {
  it.each([
    ['Nursery A', 'online', 64, 'Nursery A · Connected · 64%'],
    ['Nursery A', 'offline', null, 'Nursery A · Reconnecting…'],
    ['Nursery A', 'revoked', 0, 'Not paired · 0%'],
    [null, 'online', 64, 'Not paired · 64%'],
  ] as const)('formats %s, %s and %s', (nurseryName, connection, batteryPct, expected) => {
    expect(formatConnectionLine(nurseryName, connection, batteryPct)).toBe(expected)
  })
})
