import { act, fireEvent, screen } from '@testing-library/react-native'

import { useToastStore } from '@/lib/toast'
import { SAMPLE_NURSERY, SAMPLE_PAID_NURSERY } from '@/remote/nursery-status.samples'

import {
  COMMANDS_ROUTE,
  createCommandResponse,
  renderInNursery,
} from '../../../test/render-in-nursery'
import { stubApi, type StubRequest } from '../../../test/stub-api'
import { PlayerContainer } from './PlayerContainer'

const PAUSED = { status: 'paused', endsAt: null, remainingMs: 600_000 } as const

let requests: StubRequest[]

const pressButton = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }))

async function expectSentAction(action: object) {
  await act(() => new Promise(setImmediate))
  expect(requests).toMatchObject([{ body: { action } }])
}

beforeEach(() => {
  requests = stubApi({ [COMMANDS_ROUTE]: () => createCommandResponse() })
})

afterEach(() => jest.restoreAllMocks())

it('shows Pause as pending, and Play only once the Hub has confirmed', async () => {
  let respond = (_response: Response) => {}
  const response = new Promise<Response>((resolve) => (respond = resolve))
  stubApi({ [COMMANDS_ROUTE]: () => response })
  await renderInNursery(<PlayerContainer />)

  await pressButton('Pause')
  expect(screen.getByRole('button', { name: 'Pause' })).toBeBusy()
  expect(screen.getByRole('button', { name: 'Next' })).not.toBeBusy()
  respond(createCommandResponse(PAUSED))

  expect(await screen.findByRole('button', { name: 'Play', busy: false })).toBeOnTheScreen()
})

it('resumes from the Paused on Hub banner', async () => {
  await renderInNursery(<PlayerContainer />, { playback: { ...PAUSED, pausedBy: 'hub' } })

  await pressButton('Resume')

  await expectSentAction({ type: 'resume' })
})

it('sends Next while paused', async () => {
  await renderInNursery(<PlayerContainer />, { playback: PAUSED })

  await pressButton('Next')

  await expectSentAction({ type: 'next' })
})

it('adds the step from the settings', async () => {
  await renderInNursery(<PlayerContainer />)

  await pressButton('Add 15 minutes')

  await expectSentAction({ type: 'addTime', minutes: 15 })
})

it('sets All Night on a paid plan', async () => {
  await renderInNursery(<PlayerContainer />, { nursery: SAMPLE_PAID_NURSERY })
  await pressButton(/^Sleep timer/)

  await fireEvent.press(screen.getByRole('radio', { name: 'All Night' }))

  await expectSentAction({ type: 'setTimer', timerMin: null, allNight: true })
})

it('tells a caregiver to ask the owner about a padlock, and sends nothing', async () => {
  await renderInNursery(<PlayerContainer />, { nursery: { ...SAMPLE_NURSERY, role: 'caregiver' } })
  await pressButton(/^Sleep timer/)

  await fireEvent.press(screen.getByRole('radio', { name: '60 min, locked' }))

  expect(useToastStore.getState().toast?.message).toMatch(/Tiptoe Plus. Ask the Nursery’s owner/)
  expect(requests).toEqual([])
})

it('stops from the timer sheet', async () => {
  await renderInNursery(<PlayerContainer />)
  await pressButton(/^Sleep timer/)

  await pressButton('Stop')

  await expectSentAction({ type: 'stop' })
})

it('offers no Stop while idle', async () => {
  await renderInNursery(<PlayerContainer />, { playback: { status: 'idle', endsAt: null } })

  await pressButton(/^Sleep timer/)

  expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull()
})

it('offers pairing in place of the controls when the Nursery has no Hub', async () => {
  await renderInNursery(<PlayerContainer />, { nursery: { ...SAMPLE_NURSERY, hasHub: false } })

  expect(screen.getByRole('button', { name: 'Pair a Hub' })).toBeOnTheScreen()
  expect(screen.queryByTestId('time-left')).toBeNull()
})
