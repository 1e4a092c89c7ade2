import type { CommandAction } from '@/api/generated/types.gen'

import { isConfirmedPlaying, type NurseryStatus } from './nursery-status'

/** "Playing" or "Paused" for the sound that a reachable Hub has started, and otherwise null. */
export function getSoundActivity(soundId: string, status: NurseryStatus): string | null {
  if (status.reachability !== 'online' || status.soundId !== soundId) return null
  if (isConfirmedPlaying(status)) return 'Playing'
  return status.playback?.status === 'paused' ? 'Paused' : null
}

export function isSoundPending(soundId: string, pendingActions: CommandAction[]): boolean {
  return pendingActions.some((action) => action.type === 'play' && action.soundId === soundId)
}
