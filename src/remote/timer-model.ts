import type { PlanLimits, PlaybackState } from '@/api/generated/types.gen'
import { formatSeconds } from '@/lib/format-time'
import { isTimerAllowed } from '@/playback/sleep-timer'

/** Null is All Night. */
const TIMER_PRESETS_MIN = [30, 60, 90, 120, 180, null]

export const FADE_RANGE_SEC = { minimum: 10, maximum: 300, step: 10 }

export interface TimerOption {
  timerMin: number | null
  label: string
  isSelected: boolean
  isLocked: boolean
}

export function formatTimerLabel(timerMin: number | null): string {
  return timerMin === null ? 'All Night' : `${timerMin} min`
}

export function getTimerOptions(
  chosen: Pick<PlaybackState, 'timerMin'> | null,
  limits: PlanLimits,
): TimerOption[] {
  return TIMER_PRESETS_MIN.map((timerMin) => ({
    timerMin,
    label: formatTimerLabel(timerMin),
    isSelected: chosen?.timerMin === timerMin,
    isLocked: !isTimerAllowed({ timerMin }, limits),
  }))
}

/** `fadeSec` is null for music that cannot fade. */
export function describeFade(fadeSec: number | null): string {
  if (fadeSec === null) return 'The music stops when the timer ends, without a fade.'
  return `The sound fades out over the last ${fadeSec === 60 ? 'minute' : formatSeconds(fadeSec)}.`
}
