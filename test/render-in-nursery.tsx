import type { ReactElement } from 'react'

import type { NurseryDetails, PlaybackState } from '@/api/generated/types.gen'
import { createServerClock } from '@/api/server-clock'
import { hideToast } from '@/lib/toast'
import { NurseryContext } from '@/remote/nursery-context'
import {
  SAMPLE_HUB,
  SAMPLE_NOW_MS,
  SAMPLE_NURSERY,
  SAMPLE_PLAYBACK,
} from '@/remote/nursery-status.samples'
import {
  applyHubStatus,
  applyPlaybackState,
  markConnected,
  resetLiveNurseries,
} from '@/stores/live-nursery-store'

import { renderWithProviders } from './render-with-providers'

export const COMMANDS_ROUTE = `POST /nurseries/${SAMPLE_NURSERY.id}/commands`

type NurseryOverrides = { nursery?: NurseryDetails; playback?: Partial<PlaybackState> }

/** Renders a screen of the sample Nursery, whose Hub is online and playing. */
export async function renderInNursery(
  element: ReactElement,
  { nursery = SAMPLE_NURSERY, playback }: NurseryOverrides = {},
) {
  const clock = createServerClock()
  await clock.measure(async () => new Date(SAMPLE_NOW_MS).toISOString())
  hideToast()
  resetLiveNurseries()
  markConnected(clock)
  applyHubStatus(nursery.id, SAMPLE_HUB)
  applyPlaybackState(nursery.id, { ...SAMPLE_PLAYBACK, ...playback })
  return renderWithProviders(<NurseryContext value={nursery}>{element}</NurseryContext>)
}

/** The server's answer to a command that leaves the Hub in the sample state plus `changes`. */
export function createCommandResponse(changes: Partial<PlaybackState> = {}): Response {
  return Response.json({ playback: { ...SAMPLE_PLAYBACK, revision: 2, ...changes } })
}
