import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants'

import type { Insights } from '@/api/generated/types.gen'
import { NurseryContext } from '@/remote/nursery-context'
import { SAMPLE_NURSERY } from '@/remote/nursery-status.samples'

import { createFakeDialogs } from '../../../test/fakes/dialogs'
import { renderWithProviders } from '../../../test/render-with-providers'
import { createEmptyResponse, stubApi } from '../../../test/stub-api'
import { InsightsContainer } from './InsightsContainer'

const NURSERY = { ...SAMPLE_NURSERY, insightsEnabled: true }
const PATH = `/nurseries/${NURSERY.id}`
const NOW_MS = new Date(2027, 0, 10, 8).getTime()

function createInsights(nightCount: number, criesPerNight: number): Insights {
  const cries = Array.from({ length: nightCount * criesPerNight }, (_, index) => {
    const ageMs =
      (index % nightCount) * millisecondsInDay +
      Math.floor(index / nightCount) * millisecondsInMinute
    return { at: new Date(NOW_MS - ageMs).toISOString(), wasHubOffline: false }
  })
  return { playPeriods: [], cries, serverTime: new Date(NOW_MS).toISOString() }
}

function stubInsights(initialInsights: Insights) {
  let insights = initialInsights
  return stubApi({
    [`GET ${PATH}/insights`]: () => Response.json(insights),
    [`PATCH ${PATH}`]: () => Response.json(SAMPLE_NURSERY),
    [`DELETE ${PATH}/insights`]: () => {
      insights = createInsights(0, 0)
      return createEmptyResponse()
    },
  })
}

function renderInsights({ nursery = NURSERY, dialogs = createFakeDialogs() } = {}) {
  return renderWithProviders(
    <NurseryContext value={nursery}>
      <InsightsContainer />
    </NurseryContext>,
    { dialogs },
  )
}

async function turnInsightsOff() {
  await screen.findByText('Last night')
  await fireEvent(screen.getByLabelText('Record Night Insights'), 'valueChange', false)
}

afterEach(() => jest.restoreAllMocks())

it('requests nothing for a caregiver who follows a link', async () => {
  const requests = stubInsights(createInsights(1, 1))

  await renderInsights({ nursery: { ...NURSERY, role: 'caregiver' } })

  expect(screen.getByText('Insights are private')).toBeOnTheScreen()
  expect(requests).toEqual([])
})

it('mounts the rows of the latest of 30 busy nights only', async () => {
  stubInsights(createInsights(30, 40))

  await renderInsights()

  expect(await screen.findAllByText('Cry alert')).toHaveLength(40)
})

it('lists an earlier night’s events when it is tapped', async () => {
  stubInsights(createInsights(2, 1))
  await renderInsights()

  await fireEvent.press(await screen.findByRole('button', { name: 'Friday, 1 alert' }))

  expect(screen.getAllByText('Cry alert')).toHaveLength(2)
})

it('deletes the nights when the offer after turning off is accepted', async () => {
  stubInsights(createInsights(1, 1))
  await renderInsights({ dialogs: createFakeDialogs(true) })

  await turnInsightsOff()

  await waitFor(() => expect(screen.queryByText('Last night')).toBeNull())
})

it('keeps the nights when the offer after turning off is declined', async () => {
  const requests = stubInsights(createInsights(1, 1))
  const dialogs = createFakeDialogs(false)
  await renderInsights({ dialogs })

  await turnInsightsOff()

  await waitFor(() => expect(dialogs.requests).toHaveLength(1))
  expect(requests.map(({ route }) => route)).not.toContain(`DELETE ${PATH}/insights`)
})

it('loads the nights on retry', async () => {
  stubApi({})
  await renderInsights()
  const retryButton = await screen.findByRole('button', { name: 'Try again' })
  stubInsights(createInsights(1, 1))

  await fireEvent.press(retryButton)

  expect(await screen.findByText('Last night')).toBeOnTheScreen()
})
