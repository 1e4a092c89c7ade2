import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'

import type { Generation, GenerationRequest } from '@/api/generated/types.gen'
import { createSampleLullaby } from '@/remote/sound.samples'

import { renderInNursery } from '../../../test/render-in-nursery'
import { createErrorResponse, stubApi, type StubRequest } from '../../../test/stub-api'
import { GenerateContainer } from './GenerateContainer'
import { GenerationSummaryContainer } from './GenerationSummaryContainer'
import { setMoodDraft } from './mood-draft-store'

jest.mock('expo-router', () => ({ router: { push: jest.fn() }, useFocusEffect: jest.fn() }))

const MOOD = 'Soft rain'
const CREATE_ROUTE = 'POST /generations'
const AFTER_POLL = { timeout: 10_000 }

let credits: number
let generations: Generation[]

function createGeneration({ body }: StubRequest) {
  const request = body as GenerationRequest
  credits -= 1
  generations = [{ ...request, status: 'pending', progress: 0.4, soundId: null }]
  return Response.json(generations[0])
}

function stubServer(handleCreation = createGeneration) {
  const requests = stubApi({
    'GET /me': () => Response.json({ plan: { credits } }),
    'GET /generations': () => Response.json(generations),
    'GET /sounds/lullaby-1': () => Response.json(createSampleLullaby('lullaby-1', 'Moonlit Waltz')),
    [CREATE_ROUTE]: handleCreation,
  })
  return () => requests.filter(({ route }) => route === CREATE_ROUTE).map(({ body }) => body)
}

function updateGeneration(changes: Partial<Generation>) {
  generations = generations.map((generation) => ({ ...generation, ...changes }))
}

const getMoodField = () => screen.getByLabelText('Describe the mood')

async function submitMood(mood = MOOD) {
  const result = await renderInNursery(<GenerateContainer />)
  await screen.findByText(/You have 1 credit/)
  await fireEvent.changeText(getMoodField(), mood)
  await fireEvent.press(screen.getByRole('button', { name: 'Generate' }))
  return result
}

beforeEach(() => {
  credits = 1
  generations = []
  setMoodDraft('')
  jest.mocked(router.push).mockClear()
})

afterEach(() => jest.restoreAllMocks())

it('shows the progress and then the lullaby', async () => {
  stubServer()
  await submitMood()
  await screen.findByText('Composing… 40%')

  updateGeneration({ status: 'done', soundId: 'lullaby-1' })

  expect(await screen.findByText('Moonlit Waltz', {}, AFTER_POLL)).toBeOnTheScreen()
})

it('returns to the same mood and the refunded balance after a failure', async () => {
  stubServer()
  const { queryClient } = await submitMood()
  await screen.findByText('Composing… 40%')
  await waitFor(() => expect(queryClient.isFetching()).toBe(0))

  credits = 1
  updateGeneration({ status: 'failed' })

  expect(await screen.findByText(/You have 1 credit/, {}, AFTER_POLL)).toBeOnTheScreen()
  expect(getMoodField()).toHaveDisplayValue(MOOD)
})

it('still shows the progress after the screen is left', async () => {
  stubServer()
  const { unmount } = await submitMood()
  await screen.findByText('Composing… 40%')
  await unmount()

  await renderInNursery(<GenerationSummaryContainer />)

  expect(await screen.findByText('Composing… 40%')).toBeOnTheScreen()
})

it('sends nothing for a mood that is too short', async () => {
  const getCreations = stubServer()

  await submitMood(' hi ')

  expect(screen.getByText(/at least 5 characters/)).toBeOnTheScreen()
  expect(getCreations()).toEqual([])
})

it('leads to the Store with zero credits', async () => {
  credits = 0
  stubServer()
  await renderInNursery(<GenerateContainer />)

  await fireEvent.press(await screen.findByRole('button', { name: 'Get credits' }))

  expect(router.push).toHaveBeenCalledWith('/store/credits')
})

it('leads to the Store when the last credit was spent elsewhere', async () => {
  stubServer(() => createErrorResponse(402, 'noCredits'))

  await submitMood()

  await waitFor(() => expect(router.push).toHaveBeenCalledWith('/store/credits'))
})

it('repeats an unanswered request under the same id', async () => {
  const getCreations = stubServer(() => {
    throw new TypeError('Network request failed')
  })
  await submitMood()
  await screen.findByText(/Couldn’t connect/)
  const [firstCreation] = getCreations()

  await fireEvent.press(screen.getByRole('button', { name: 'Generate' }))
  await screen.findByText(/Couldn’t connect/)

  expect(getCreations().length).toBeGreaterThan(2)
  expect(getCreations().at(-1)).toEqual(firstCreation)
})

it('does not let a suggestion overwrite a typed mood', async () => {
  stubServer()
  await renderInNursery(<GenerateContainer />)
  await screen.findByText(/You have 1 credit/)
  await fireEvent.changeText(getMoodField(), MOOD)

  await fireEvent.press(screen.getByRole('button', { name: 'Slow harp by the ocean' }))

  expect(getMoodField()).toHaveDisplayValue(MOOD)
})

it('keeps the typed mood when the screen is opened again', async () => {
  stubServer()
  const { unmount } = await renderInNursery(<GenerateContainer />)
  await screen.findByText(/You have 1 credit/)
  await fireEvent.changeText(getMoodField(), MOOD)
  await unmount()

  await renderInNursery(<GenerateContainer />)

  await screen.findByText(/You have 1 credit/)
  expect(getMoodField()).toHaveDisplayValue(MOOD)
})
