import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { useToastStore } from '@/lib/toast'
import { SAMPLE_NURSERY } from '@/remote/nursery-status.samples'
import { useSettingsStore } from '@/stores/settings-store'
import { restoreStore } from '@/stores/store-persistence'

import { createMemoryStorage } from '../../../test/fakes/memory-storage'
import { renderInNursery } from '../../../test/render-in-nursery'
import { stubApi } from '../../../test/stub-api'
import { SettingsContainer } from './SettingsContainer'

const UPDATE_ROUTE = `PATCH /nurseries/${SAMPLE_NURSERY.id}`

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }))

beforeEach(() => {
  useSettingsStore.setState({ addStepMin: 15 })
})

afterEach(() => jest.restoreAllMocks())

it('stores the add-time step on this phone', async () => {
  await renderInNursery(<SettingsContainer />)

  await pressButton('Increase Add-time step')

  expect(useSettingsStore.getState().addStepMin).toBe(20)
})

it('says so when the add-time step cannot be stored', async () => {
  const storage = createMemoryStorage()
  await restoreStore(useSettingsStore, storage)
  await renderInNursery(<SettingsContainer />)
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('The disk is full'))

  await pressButton('Increase Add-time step')

  await waitFor(() => expect(useToastStore.getState().toast?.message).toMatch(/^Not saved/))
})

it('shows the requested fade length while it is being saved', async () => {
  const requests = stubApi({ [UPDATE_ROUTE]: () => new Promise(() => {}) })
  await renderInNursery(<SettingsContainer />)

  await pressButton('Increase Fade length')

  expect(await screen.findByText('1 min 10 s')).toBeOnTheScreen()
  await waitFor(() => expect(requests).toMatchObject([{ body: { fadeSec: 70 } }]))
})

it('shows a failed save beside the fade length that still applies', async () => {
  stubApi({})
  await renderInNursery(<SettingsContainer />)

  await pressButton('Increase Fade length')

  expect(await screen.findByText('Fade length not saved')).toBeOnTheScreen()
  expect(screen.getByText('1 min')).toBeOnTheScreen()
})

it('sends the failed value again on retry', async () => {
  stubApi({})
  await renderInNursery(<SettingsContainer />)
  await pressButton('Decrease Fade length')
  const retryButton = await screen.findByRole('button', { name: 'Try again' })
  const requests = stubApi({ [UPDATE_ROUTE]: () => Response.json(SAMPLE_NURSERY) })

  await fireEvent.press(retryButton)

  await waitFor(() => expect(requests).toMatchObject([{ body: { fadeSec: 50 } }]))
})
