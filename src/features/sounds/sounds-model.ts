import { isConfirmedPlaying, type NurseryStatus } from '@/remote/nursery-status'

export interface SoundItem {
  id: string
  title: string
  subtitle: string
}

/** "Playing" or "Paused" for the sound that a reachable Hub has started, and otherwise null. */
export function getSoundActivity(soundId: string, status: NurseryStatus): string | null {
  if (status.reachability !== 'online' || status.soundId !== soundId) return null
  if (isConfirmedPlaying(status)) return 'Playing'
  return status.playback?.status === 'paused' ? 'Paused' : null
}
