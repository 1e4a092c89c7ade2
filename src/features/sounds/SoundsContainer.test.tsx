import { act, fireEvent, screen } from '@testing-library/react-native'

import { markConnectionLost } from '@/stores/live-nursery-store'

import {
  COMMANDS_ROUTE,
  createCommandResponse,
  renderInNursery,
} from '../../../test/render-in-nursery'
import { stubApi } from '../../../test/stub-api'
import { SoundsContainer } from './SoundsContainer'

jest.mock('expo-router', () => ({ useFocusEffect: jest.fn() }))

afterEach(() => jest.restoreAllMocks())

it('plays a tapped sound on the Hub', async () => {
  const requests = stubApi({
    [COMMANDS_ROUTE]: () => createCommandResponse({ soundId: 'night-rain' }),
  })
  await renderInNursery(<SoundsContainer generatedHeader={null} />)

  await fireEvent.press(screen.getByRole('button', { name: 'Night rain' }))

  expect(await screen.findByRole('button', { name: 'Night rain, Playing' })).toBeOnTheScreen()
  expect(requests).toMatchObject([{ body: { action: { type: 'play', soundId: 'night-rain' } } }])
})

it('marks no sound as playing once the connection is lost', async () => {
  await renderInNursery(<SoundsContainer generatedHeader={null} />)

  await act(() => markConnectionLost('disconnected'))

  expect(screen.queryByText('Playing')).toBeNull()
  expect(screen.getByText('No connection')).toBeOnTheScreen()
})
