import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { useToastStore } from '@/lib/toast'
import { SAMPLE_NURSERY } from '@/remote/nursery-status.samples'

import { renderInNursery } from '../../../test/render-in-nursery'
import { createEmptyResponse, stubApi } from '../../../test/stub-api'
import { PlayerContainer } from './PlayerContainer'

const GO_TO_ROUTE = `PUT /nurseries/${SAMPLE_NURSERY.id}/go-to-sound`

const getStar = () => screen.getByRole('checkbox', { name: 'Go-To Sound' })

afterEach(() => jest.restoreAllMocks())

it.each([
  [null, 'ocean-waves'],
  ['heartbeat', 'ocean-waves'],
  ['ocean-waves', null],
])('changes the Go-To Sound from %s to %s with the star', async (goToSoundId, soundId) => {
  const requests = stubApi({ [GO_TO_ROUTE]: createEmptyResponse })
  await renderInNursery(<PlayerContainer />, { nursery: { ...SAMPLE_NURSERY, goToSoundId } })

  await fireEvent.press(getStar())

  await waitFor(() => expect(requests).toMatchObject([{ body: { soundId } }]))
})

it('leaves the star empty and says so when the save fails', async () => {
  stubApi({})
  await renderInNursery(<PlayerContainer />)

  await fireEvent.press(getStar())

  await waitFor(() => expect(useToastStore.getState().toast?.message).toMatch(/connection/))
  expect(getStar()).not.toBeChecked()
})

it('says that a routine’s timer was shortened', async () => {
  await renderInNursery(<PlayerContainer />, { playback: { isTimerShortened: true } })

  expect(screen.getByText('This routine plays for 30 min')).toBeOnTheScreen()
})

it('shows no slider and promises no fade for Apple Music', async () => {
  await renderInNursery(<PlayerContainer />, { playback: { soundId: 'music:apple:album:1' } })

  expect(screen.queryByRole('adjustable')).not.toBeOnTheScreen()
  expect(screen.getByText(/^Stops at/)).toBeOnTheScreen()
})
