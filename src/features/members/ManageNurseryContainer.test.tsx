import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'

import { listNurseriesQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import { useToastStore } from '@/lib/toast'
import { SAMPLE_NURSERY } from '@/remote/nursery-status.samples'

import { renderInNursery } from '../../../test/render-in-nursery'
import { createEmptyResponse, createErrorResponse, stubApi } from '../../../test/stub-api'
import { ManageNurseryContainer } from './ManageNurseryContainer'

jest.mock('expo-router', () => ({ router: { push: jest.fn(), dismissTo: jest.fn() } }))

const PATH = `/nurseries/${SAMPLE_NURSERY.id}`

const pressButton = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }))

async function submitName(name: string) {
  await renderInNursery(<ManageNurseryContainer />)
  await pressButton(/^Rename/)
  await fireEvent.changeText(screen.getByLabelText('Name'), name)
  await pressButton('Save')
}

afterEach(() => jest.restoreAllMocks())

it('saves a new name', async () => {
  const requests = stubApi({ [`PATCH ${PATH}`]: () => Response.json(SAMPLE_NURSERY) })

  await submitName('Attic')

  await waitFor(() => expect(requests).toMatchObject([{ body: { name: 'Attic' } }]))
})

it('keeps a refused name beside its error', async () => {
  stubApi({ [`PATCH ${PATH}`]: () => createErrorResponse(422, 'invalidRequest') })

  await submitName('a'.repeat(31))

  expect(await screen.findByText('Use a name of 1 to 30 characters.')).toBeOnTheScreen()
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('a'.repeat(31))
})

it('keeps the current Hub paired while Add Hub opens', async () => {
  const requests = stubApi({})
  await renderInNursery(<ManageNurseryContainer />)

  await pressButton(/^Replace Hub/)

  await waitFor(() =>
    expect(router.push).toHaveBeenCalledWith({
      pathname: '/add-hub',
      params: { nurseryId: SAMPLE_NURSERY.id },
    }),
  )
  expect(requests).toEqual([])
})

it('reports a failed removal of the Hub', async () => {
  stubApi({})
  await renderInNursery(<ManageNurseryContainer />)

  await pressButton(/^Remove Hub/)

  await waitFor(() => expect(useToastStore.getState().toast?.tone).toBe('danger'))
})

it('drops a deleted Nursery from the fetched list', async () => {
  stubApi({ [`DELETE ${PATH}`]: createEmptyResponse })
  const { queryClient } = await renderInNursery(<ManageNurseryContainer />)
  queryClient.setQueryData(listNurseriesQueryKey(), [SAMPLE_NURSERY])

  await pressButton('Delete Nursery')

  await waitFor(() => expect(queryClient.getQueryData(listNurseriesQueryKey())).toEqual([]))
})
