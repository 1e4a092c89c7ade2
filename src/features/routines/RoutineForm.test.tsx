import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'

import { useToastStore } from '@/lib/toast'
import { SAMPLE_NURSERY, SAMPLE_PAID_NURSERY } from '@/remote/nursery-status.samples'

import { ROUTINE } from '../../../test/api-samples'
import { renderInNursery } from '../../../test/render-in-nursery'
import { createEmptyResponse, createErrorResponse, stubApi } from '../../../test/stub-api'
import { RoutineForm } from './RoutineForm'

jest.mock('expo-router', () => ({
  router: { back: jest.fn(), push: jest.fn() },
  useNavigation: () => ({ isFocused: () => true }),
  usePreventRemove: () => () => {},
}))

const PATH = `/nurseries/${SAMPLE_NURSERY.id}/routines`

const pressControl = (role: 'button' | 'radio', name: string | RegExp) =>
  fireEvent.press(screen.getByRole(role, { name }))
const typeName = (name: string) => fireEvent.changeText(screen.getByLabelText('Name'), name)
const waitForClose = () => waitFor(() => expect(router.back).toHaveBeenCalledTimes(1))

function stubServer(handlers: Parameters<typeof stubApi>[0] = {}) {
  const requests = stubApi({ 'GET /sounds': () => Response.json([]), ...handlers })
  return () => requests.filter(({ route }) => route.includes(PATH))
}

afterEach(() => jest.restoreAllMocks())

it('creates a routine from the chosen fields and the Hub’s volume', async () => {
  const getRequests = stubServer({ [`POST ${PATH}`]: () => Response.json(ROUTINE) })
  await renderInNursery(<RoutineForm routine={undefined} />, { nursery: SAMPLE_PAID_NURSERY })
  await typeName('Nap')
  await pressControl('button', 'Sound, Go-To Sound')
  await pressControl('radio', 'Heartbeat')
  await pressControl('radio', '90 min')
  await pressControl('button', 'Increase Fade length')

  await pressControl('button', 'Save routine')

  await waitForClose()
  const body = { name: 'Nap', soundId: 'heartbeat', volume: 0.45, timerMin: 90, fadeSec: 70 }
  expect(getRequests()).toMatchObject([{ body }])
})

it('saves a schedule with its time and days', async () => {
  const getRequests = stubServer({ [`PUT ${PATH}/${ROUTINE.id}`]: () => Response.json(ROUTINE) })
  await renderInNursery(<RoutineForm routine={ROUTINE} />)
  await fireEvent(screen.getByLabelText('Start on a schedule'), 'valueChange', true)
  await fireEvent.changeText(screen.getByLabelText('Time of day'), '20:15')
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Sunday' }))

  await pressControl('button', 'Save routine')

  await waitForClose()
  const schedule = { time: '20:15', weekdays: [1, 2, 3, 4, 5, 6] }
  expect(getRequests()).toMatchObject([{ body: { schedule } }])
})

it('keeps the last day of a schedule', async () => {
  stubServer()
  const routine = { ...ROUTINE, schedule: { time: '19:30', weekdays: [1] } }
  await renderInNursery(<RoutineForm routine={routine} />)

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Monday' }))

  expect(screen.getByRole('checkbox', { name: 'Monday' })).toBeChecked()
})

it('updates an existing routine', async () => {
  const route = `PUT ${PATH}/${ROUTINE.id}`
  const getRequests = stubServer({ [route]: () => Response.json(ROUTINE) })
  await renderInNursery(<RoutineForm routine={ROUTINE} />, { nursery: SAMPLE_PAID_NURSERY })
  await pressControl('radio', 'All Night')

  await pressControl('button', 'Save routine')

  await waitForClose()
  expect(getRequests()).toMatchObject([{ route, body: { timerMin: null, allNight: true } }])
})

it('confirms a save with a toast', async () => {
  stubServer({ [`PUT ${PATH}/${ROUTINE.id}`]: () => Response.json(ROUTINE) })
  await renderInNursery(<RoutineForm routine={ROUTINE} />)

  await pressControl('button', 'Save routine')

  await waitForClose()
  expect(useToastStore.getState().toast?.message).toBe('Routine saved')
})

it('asks for a name before saving', async () => {
  const getRequests = stubServer()
  await renderInNursery(<RoutineForm routine={undefined} />)

  await pressControl('button', 'Save routine')

  expect(screen.getByText('Give this routine a name.')).toBeOnTheScreen()
  expect(getRequests()).toEqual([])
})

it('keeps the typed name when the save fails', async () => {
  stubServer({ [`POST ${PATH}`]: () => createErrorResponse(409, 'routineLimitReached') })
  await renderInNursery(<RoutineForm routine={undefined} />)
  await typeName('Nap')

  await pressControl('button', 'Save routine')

  expect(await screen.findByText(/Delete one to make room/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nap')
})

it('repeats the id of a new routine whose save got no response', async () => {
  const saveRoutine = jest.fn().mockRejectedValue(new TypeError('Network request failed'))
  const getRequests = stubServer({ [`POST ${PATH}`]: saveRoutine })
  await renderInNursery(<RoutineForm routine={undefined} />)
  await typeName('Nap')
  await pressControl('button', 'Save routine')
  await screen.findByText('Routine not saved')
  saveRoutine.mockResolvedValue(Response.json(ROUTINE))

  await pressControl('button', 'Save routine')

  await waitForClose()
  const ids = getRequests().map(({ body }) => (body as { id: string }).id)
  expect([...new Set(ids)]).toEqual([expect.any(String)])
})

it('opens the Store from a padlock and keeps the timer', async () => {
  stubServer()
  await renderInNursery(<RoutineForm routine={undefined} />)

  await pressControl('radio', 'All Night, locked')

  expect(router.push).toHaveBeenCalledWith({ pathname: '/store', params: { feature: 'allNight' } })
  expect(screen.getByRole('radio', { name: '30 min' })).toBeChecked()
})

it('deletes a routine after a confirmation', async () => {
  const route = `DELETE ${PATH}/${ROUTINE.id}`
  const getRequests = stubServer({ [route]: createEmptyResponse })
  const { services } = await renderInNursery(<RoutineForm routine={ROUTINE} />)
  jest.spyOn(services.dialogs, 'confirm').mockResolvedValue(true)

  await pressControl('button', 'Delete routine')

  await waitForClose()
  expect(getRequests()).toMatchObject([{ route }])
})

it('keeps a routine when the deletion is declined', async () => {
  const getRequests = stubServer()
  const { services } = await renderInNursery(<RoutineForm routine={ROUTINE} />)
  jest.spyOn(services.dialogs, 'confirm').mockResolvedValue(false)

  await pressControl('button', 'Delete routine')

  expect(getRequests()).toEqual([])
})
