import { formatClockTime } from '@/lib/format-time'
import { isLightFollowingTimer } from '@/playback/night-light'
import type { NurseryStatus } from '@/remote/nursery-status'

const MIN_GLOW_OPACITY = 0.25

/** The picture dims along with the backlight, whose lowest setting is too bright for a dark room. */
export function getGlowOpacity(brightness: number): number {
  return MIN_GLOW_OPACITY + (1 - MIN_GLOW_OPACITY) * brightness
}

export function describeNightLight({ reachability, playback, endsAtMs }: NurseryStatus): string {
  if (reachability !== 'online') return playback?.isLightOn ? 'Last seen on' : 'Last seen off'
  if (!playback?.isLightOn) return 'Off'
  if (!isLightFollowingTimer(playback)) return 'On'
  return endsAtMs === null
    ? 'On until the sound stops'
    : `Fades out at ${formatClockTime(endsAtMs)}`
}
