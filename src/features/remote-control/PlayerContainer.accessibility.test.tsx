import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { ToastHost } from '@/components/ui/toast-host'
import { getSampleTime, SAMPLE_PAID_NURSERY } from '@/remote/nursery-status.samples'

import {
  COMMANDS_ROUTE,
  createCommandResponse,
  renderInNursery,
} from '../../../test/render-in-nursery'
import { createErrorResponse, stubApi } from '../../../test/stub-api'
import { PlayerContainer } from './PlayerContainer'

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility)

function renderPlayer() {
  return renderInNursery(
    <>
      <PlayerContainer />
      <ToastHost />
    </>,
    { nursery: SAMPLE_PAID_NURSERY },
  )
}

afterEach(() => jest.restoreAllMocks())

it.each([
  ['Pause', { status: 'paused', endsAt: null, remainingMs: 600_000 }, 'Ocean waves, Paused'],
  ['Next', { soundId: 'night-rain' }, 'Night rain, 25 min left'],
  ['Add 15 minutes', { endsAt: getSampleTime(2_400_000) }, 'Ocean waves, 40 min left'],
] as const)('announces the confirmed result of %s', async (name, playback, expectedMessage) => {
  stubApi({ [COMMANDS_ROUTE]: () => createCommandResponse(playback) })
  await renderPlayer()

  await fireEvent.press(screen.getByRole('button', { name }))

  await waitFor(() => expect(announce.mock.calls).toEqual([[expectedMessage]]))
})

it('announces only the failure of an unconfirmed command', async () => {
  stubApi({ [COMMANDS_ROUTE]: () => createErrorResponse(504, 'hubUnreachable') })
  await renderPlayer()

  await fireEvent.press(screen.getByRole('button', { name: 'Pause' }))

  await waitFor(() => expect(announce.mock.calls).toEqual([["Couldn't reach the Hub"]]))
})

it('sets the volume with the increment action', async () => {
  const requests = stubApi({ [COMMANDS_ROUTE]: () => createCommandResponse({ volume: 0.5 }) })
  await renderPlayer()

  await fireEvent(screen.getByRole('adjustable', { name: 'Volume' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  })

  await screen.findByRole('adjustable', { busy: false, value: { now: 50 } })
  expect(requests).toMatchObject([{ body: { action: { type: 'setVolume', volume: 0.5 } } }])
})

it('announces a notice with its advice', async () => {
  await renderInNursery(<PlayerContainer />, { playback: { isInterrupted: true } })

  expect(announce).toHaveBeenCalledWith(expect.stringMatching(/interrupted\. .* keeps trying/))
})
