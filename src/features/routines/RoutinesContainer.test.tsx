import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { SAMPLE_NURSERY } from '@/remote/nursery-status.samples'
import { useSettingsStore } from '@/stores/settings-store'

import { ROUTINE } from '../../../test/api-samples'
import {
  COMMANDS_ROUTE,
  createCommandResponse,
  renderInNursery,
} from '../../../test/render-in-nursery'
import { stubApi } from '../../../test/stub-api'
import { QuickTimerSettingContainer } from './QuickTimerSettingContainer'
import { RoutinesContainer } from './RoutinesContainer'

const pressButton = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }))

function stubServer() {
  const requests = stubApi({
    [`GET /nurseries/${SAMPLE_NURSERY.id}/routines`]: () => Response.json([ROUTINE]),
    [COMMANDS_ROUTE]: () => createCommandResponse({ routineId: ROUTINE.id, soundId: 'night-rain' }),
  })
  return () => requests.filter(({ route }) => route === COMMANDS_ROUTE).map(({ body }) => body)
}

beforeEach(() => {
  useSettingsStore.setState({ quickRoutineIds: {} })
})

afterEach(() => jest.restoreAllMocks())

it('starts a routine in one tap, and marks it once the Hub has confirmed', async () => {
  const getCommands = stubServer()
  await renderInNursery(<RoutinesContainer />)

  await pressButton('Start Bedtime')

  expect(await screen.findByText('Playing')).toBeOnTheScreen()
  expect(getCommands()).toMatchObject([{ action: { type: 'startRoutine', routineId: ROUTINE.id } }])
})

it('says that a routine above the free limit plays 30 minutes', async () => {
  stubServer()

  await renderInNursery(<RoutinesContainer />)

  expect(await screen.findByText('Free plan: plays 30 min')).toBeOnTheScreen()
})

it('starts the Quick Timer with the routine chosen in Settings', async () => {
  const getCommands = stubServer()
  await renderInNursery(
    <>
      <QuickTimerSettingContainer />
      <RoutinesContainer />
    </>,
  )
  await pressButton(/^Quick Timer routine/)
  await fireEvent.press(await screen.findByRole('radio', { name: /^Bedtime/ }))

  await pressButton('Start Quick Timer')

  const action = { type: 'startQuickTimer', routineId: ROUTINE.id }
  await waitFor(() => expect(getCommands()).toMatchObject([{ action }]))
})

it('lists a Quick Timer choice at the limited volume', async () => {
  stubServer()
  const nursery = { ...SAMPLE_NURSERY, volumeLimit: 0.2 }
  await renderInNursery(<QuickTimerSettingContainer />, { nursery })

  await pressButton(/^Quick Timer routine/)

  expect(await screen.findByRole('radio', { name: /^Bedtime.*20% volume/ })).toBeOnTheScreen()
})

it('shows the Nursery’s default when the chosen routine has been deleted', async () => {
  stubServer()
  useSettingsStore.setState({ quickRoutineIds: { [SAMPLE_NURSERY.id]: 'deleted' } })

  await renderInNursery(<QuickTimerSettingContainer />)

  expect(await screen.findByText('Nursery default')).toBeOnTheScreen()
})

it('loads the routines again on retry', async () => {
  stubApi({})
  await renderInNursery(<RoutinesContainer />)
  await screen.findByText('Couldn’t load the routines')
  stubServer()

  await pressButton('Try again')

  expect(await screen.findByText('Bedtime')).toBeOnTheScreen()
})
