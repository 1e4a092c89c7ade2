import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { SAMPLE_NURSERY } from '@/remote/nursery-status.samples'

import { renderInNursery } from '../../../test/render-in-nursery'
import { stubApi } from '../../../test/stub-api'
import { VolumeLimitContainer } from './VolumeLimitContainer'

const UPDATE_ROUTE = `PATCH /nurseries/${SAMPLE_NURSERY.id}`

function decrementLimit() {
  return fireEvent(
    screen.getByRole('adjustable', { name: 'Volume limit' }),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'decrement' },
    },
  )
}

afterEach(() => jest.restoreAllMocks())

it('saves a limit that is lowered with a screen reader', async () => {
  const requests = stubApi({ [UPDATE_ROUTE]: () => Response.json(SAMPLE_NURSERY) })
  await renderInNursery(<VolumeLimitContainer />)

  await decrementLimit()

  await waitFor(() => expect(requests).toMatchObject([{ body: { volumeLimit: 0.95 } }]))
})

it('disables the slider for a caregiver', async () => {
  const nursery = { ...SAMPLE_NURSERY, role: 'caregiver' } as const

  await renderInNursery(<VolumeLimitContainer />, { nursery })

  expect(screen.getByRole('adjustable', { name: 'Volume limit' })).toBeDisabled()
})
