import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { SAMPLE_HUB, SAMPLE_NURSERY, SAMPLE_PAID_NURSERY } from '@/remote/nursery-status.samples'
import { applyHubStatus } from '@/stores/live-nursery-store'

import {
  COMMANDS_ROUTE,
  createCommandResponse,
  renderInNursery,
} from '../../../test/render-in-nursery'
import { createErrorResponse, stubApi } from '../../../test/stub-api'
import { MusicContainer } from './MusicContainer'

jest.mock('expo-router', () => ({ useIsFocused: () => true }))

const MUSIC_ROUTE = `GET /nurseries/${SAMPLE_NURSERY.id}/music`
const ITEM = { soundId: 'music:device:playlist:1', title: 'Evening songs', subtitle: '' }

const createPage = (changes = {}) =>
  Response.json({ provider: 'device', items: [ITEM], nextOffset: null, ...changes })
const renderMusic = (nursery = SAMPLE_PAID_NURSERY) =>
  renderInNursery(<MusicContainer tabBar={null} />, { nursery })
const getLastUrl = () => String(jest.mocked(fetch).mock.lastCall?.[0])

afterEach(() => jest.restoreAllMocks())

it('plays a tapped item on the Hub', async () => {
  const requests = stubApi({
    [MUSIC_ROUTE]: () => createPage(),
    [COMMANDS_ROUTE]: () => createCommandResponse({ soundId: ITEM.soundId }),
  })
  await renderMusic()

  await fireEvent.press(await screen.findByRole('button', { name: 'Evening songs' }))

  expect(await screen.findByText('Playing')).toBeOnTheScreen()
  expect(requests.at(-1)?.body).toMatchObject({ action: { type: 'play', soundId: ITEM.soundId } })
})

it('appends the next page at the end of the list', async () => {
  const secondItem = { ...ITEM, soundId: 'music:device:playlist:2', title: 'Nap time' }
  stubApi({
    [MUSIC_ROUTE]: () =>
      createPage(getLastUrl().includes('offset=40') ? { items: [secondItem] } : { nextOffset: 40 }),
  })
  await renderMusic()

  await fireEvent(await screen.findByText('Evening songs'), 'endReached')

  expect(await screen.findByText('Nap time')).toBeOnTheScreen()
  expect(screen.getByText('Evening songs')).toBeOnTheScreen()
})

it('searches the chosen kind on the Hub', async () => {
  stubApi({ [MUSIC_ROUTE]: () => createPage() })
  await renderMusic()
  await fireEvent.press(screen.getByRole('radio', { name: 'Songs' }))

  await fireEvent.changeText(screen.getByLabelText('Search the Hub’s music'), ' harp ')

  await waitFor(() => expect(getLastUrl()).toContain('kind=song&search=harp&'))
})

it('says what the timer does when the Hub has no volume control', async () => {
  stubApi({ [MUSIC_ROUTE]: () => createPage({ provider: 'apple' }) })

  await renderMusic()

  expect(await screen.findByText(/without a fade/)).toBeOnTheScreen()
})

it('says what to do on the Hub when music is not authorized', async () => {
  stubApi({ [MUSIC_ROUTE]: () => createErrorResponse(409, 'musicNotAuthorized') })

  await renderMusic()

  expect(await screen.findByText('Allow music on the Hub')).toBeOnTheScreen()
})

it('offers the paid plan without asking the Hub', async () => {
  const requests = stubApi({})

  await renderMusic(SAMPLE_NURSERY)

  expect(screen.getByRole('button', { name: 'See Tiptoe Plus' })).toBeOnTheScreen()
  expect(requests).toEqual([])
})

it('does not offer the paid plan for a tablet Hub', async () => {
  await renderMusic(SAMPLE_NURSERY)

  await act(() => applyHubStatus(SAMPLE_NURSERY.id, { ...SAMPLE_HUB, platform: 'tablet' }))

  expect(screen.getByText('Music needs a phone Hub')).toBeOnTheScreen()
})
