import { act, fireEvent, screen } from '@testing-library/react-native'

import type { SoundDetails } from '@/api/generated/types.gen'
import { createSampleLullaby, SAMPLE_CATALOG, SAMPLE_LULLABIES } from '@/remote/sound.samples'
import { markConnectionLost } from '@/stores/live-nursery-store'

import {
  COMMANDS_ROUTE,
  createCommandResponse,
  renderInNursery,
} from '../../../test/render-in-nursery'
import { createEmptyResponse, createErrorResponse, stubApi } from '../../../test/stub-api'
import { SoundsContainer } from './SoundsContainer'

jest.mock('expo-router', () => ({ useFocusEffect: jest.fn() }))

afterEach(() => jest.restoreAllMocks())

const SOUNDS = [...SAMPLE_CATALOG, ...SAMPLE_LULLABIES]

function stubSounds(handlers: Parameters<typeof stubApi>[0] = {}, sounds: SoundDetails[] = SOUNDS) {
  return stubApi({ 'GET /sounds': () => Response.json(sounds), ...handlers })
}

async function renderTab(name: string) {
  const result = await renderInNursery(<SoundsContainer generatedHeader={null} />)
  await fireEvent.press(screen.getByRole('tab', { name }))
  return result
}

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }))
}

it('plays a tapped sound on the Hub', async () => {
  const requests = stubApi({
    [COMMANDS_ROUTE]: () => createCommandResponse({ soundId: 'night-rain' }),
  })
  await renderInNursery(<SoundsContainer generatedHeader={null} />)

  await fireEvent.press(screen.getByRole('button', { name: 'Night rain' }))

  expect(await screen.findByRole('button', { name: 'Night rain, Playing' })).toBeOnTheScreen()
  expect(requests.filter(({ route }) => route === COMMANDS_ROUTE)).toMatchObject([
    { body: { action: { type: 'play', soundId: 'night-rain' } } },
  ])
})

it('marks no sound as playing once the connection is lost', async () => {
  stubApi({})
  await renderInNursery(<SoundsContainer generatedHeader={null} />)

  await act(() => markConnectionLost('disconnected'))

  expect(screen.queryByText('Playing')).toBeNull()
  expect(screen.getByText('No connection')).toBeOnTheScreen()
})

it('lists the catalog under its categories, without the lullabies', async () => {
  stubSounds()

  await renderTab('Catalog')

  expect(await screen.findByRole('heading', { name: 'Nature' })).toBeOnTheScreen()
  expect(screen.queryByText('Moonlit Waltz')).toBeNull()
})

it('loads the catalog again after a failure', async () => {
  stubApi({})
  await renderTab('Catalog')
  await screen.findByText('Couldn’t load these sounds')
  stubSounds()

  await pressButton('Try again')

  expect(await screen.findByText('Pink noise')).toBeOnTheScreen()
})

it('mounts only the first rows of 500 lullabies', async () => {
  const lullabies = Array.from({ length: 500 }, (_, index) =>
    createSampleLullaby(`lullaby-${index}`, `Lullaby ${index}`),
  )
  stubSounds({}, lullabies)

  await renderTab('Generated')

  expect((await screen.findAllByText(/^Lullaby \d+$/)).length).toBeLessThan(40)
})

it('previews a sound without sending a command', async () => {
  const requests = stubSounds()
  await renderTab('Catalog')

  await pressButton('Preview Pink noise')

  expect(await screen.findByText('Preview on this phone')).toBeOnTheScreen()
  expect(requests.map(({ route }) => route)).not.toContain(COMMANDS_ROUTE)
})

it('ends the preview when a sound is played on the Hub', async () => {
  stubSounds({ [COMMANDS_ROUTE]: () => createCommandResponse({ soundId: 'pink-noise' }) })
  await renderTab('Catalog')
  await pressButton('Preview Pink noise')

  await pressButton('Pink noise')

  await screen.findByRole('button', { name: 'Pink noise, Playing' })
  expect(screen.queryByRole('button', { name: /^Stop preview/ })).toBeNull()
})

it('shows a renamed lullaby under its new name', async () => {
  stubSounds({
    'PATCH /sounds/lullaby-1': () => Response.json(createSampleLullaby('lullaby-1', 'Bedtime')),
  })
  await renderTab('Generated')
  await pressButton('Rename or delete Moonlit Waltz')

  await fireEvent.changeText(screen.getByLabelText('Name'), 'Bedtime')
  await pressButton('Save')

  expect(await screen.findByRole('button', { name: 'Bedtime' })).toBeOnTheScreen()
})

it('keeps a refused name in its field, with the reason', async () => {
  stubSounds({ 'PATCH /sounds/lullaby-1': () => createErrorResponse(422, 'invalidRequest') })
  await renderTab('Generated')
  await pressButton('Rename or delete Moonlit Waltz')

  await fireEvent.changeText(screen.getByLabelText('Name'), 'a'.repeat(31))
  await pressButton('Save')

  expect(await screen.findByText('Use a name of 1 to 30 characters.')).toBeOnTheScreen()
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('a'.repeat(31))
})

it('removes a lullaby after a confirmation', async () => {
  stubSounds({ 'DELETE /sounds/lullaby-1': createEmptyResponse }, SAMPLE_LULLABIES.slice(0, 1))
  const { services } = await renderTab('Generated')
  const confirm = jest.spyOn(services.dialogs, 'confirm').mockResolvedValue(true)
  await pressButton('Rename or delete Moonlit Waltz')

  await pressButton('Delete lullaby')

  expect(await screen.findByText('No lullabies yet')).toBeOnTheScreen()
  expect(confirm).toHaveBeenCalledWith(expect.objectContaining({ isDestructive: true }))
})
