import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import type { NurseryDetails } from '@/api/generated/types.gen'
import { SAMPLE_NURSERY } from '@/remote/nursery-status.samples'

import { renderWithProviders } from '../../../test/render-with-providers'
import { stubApi } from '../../../test/stub-api'
import { NurseryListContainer } from './NurseryListContainer'

jest.mock('expo-router', () => ({ router: { push: jest.fn() }, useIsFocused: () => true }))

function stubNurseries(nurseries: NurseryDetails[]) {
  stubApi({ 'GET /nurseries': () => Response.json(nurseries) })
}

async function renderList(nurseries: NurseryDetails[]) {
  stubNurseries(nurseries)
  const result = await renderWithProviders(<NurseryListContainer />)
  await screen.findByRole('button', { name: /^Add Nursery/ })
  return result
}

beforeEach(() => jest.mocked(router.push).mockClear())

afterEach(() => jest.restoreAllMocks())

it('opens the Player at launch when there is one Nursery', async () => {
  await renderList([SAMPLE_NURSERY])

  expect(jest.mocked(router.push).mock.calls).toEqual([[`/nurseries/${SAMPLE_NURSERY.id}`]])
})

it('stays on the list at launch when there are two Nurseries', async () => {
  await renderList([SAMPLE_NURSERY, { ...SAMPLE_NURSERY, id: 'nursery-2' }])

  expect(router.push).not.toHaveBeenCalled()
})

it('stays on the list after the first Hub is paired', async () => {
  const { queryClient } = await renderList([])
  stubNurseries([SAMPLE_NURSERY])

  await act(() => queryClient.invalidateQueries())

  expect(await screen.findByText(SAMPLE_NURSERY.name)).toBeOnTheScreen()
  expect(router.push).not.toHaveBeenCalled()
})

it('offers pairing for a Nursery without a Hub', async () => {
  await renderList([{ ...SAMPLE_NURSERY, hasHub: false }])

  await fireEvent.press(screen.getByRole('button', { name: 'Pair a Hub' }))

  expect(jest.mocked(router.push).mock.calls).toEqual([
    [{ pathname: '/add-hub', params: { nurseryId: SAMPLE_NURSERY.id } }],
  ])
})

it('loads the list on retry after a failure', async () => {
  stubApi({})
  await renderWithProviders(<NurseryListContainer />)
  const retryButton = await screen.findByRole('button', { name: 'Try again' })
  stubNurseries([])

  await fireEvent.press(retryButton)

  expect(await screen.findByText('Set up your first Nursery')).toBeOnTheScreen()
})
