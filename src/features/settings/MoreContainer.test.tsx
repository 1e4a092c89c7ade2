import { fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import { SAMPLE_NURSERY } from '@/remote/nursery-status.samples'

import { renderInNursery } from '../../../test/render-in-nursery'
import { MoreContainer } from './MoreContainer'

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }))

it('opens Insights for the owner', async () => {
  await renderInNursery(<MoreContainer />)

  await fireEvent.press(screen.getByRole('button', { name: /^Insights/ }))

  expect(router.push).toHaveBeenCalledWith(`/nurseries/${SAMPLE_NURSERY.id}/insights`)
})

it('opens Account', async () => {
  await renderInNursery(<MoreContainer />)

  await fireEvent.press(screen.getByRole('button', { name: /^Your account/ }))

  expect(router.push).toHaveBeenCalledWith('/account')
})

it.each(['Insights', 'Manage Nursery'])('hides %s from a caregiver', async (title) => {
  await renderInNursery(<MoreContainer />, { nursery: { ...SAMPLE_NURSERY, role: 'caregiver' } })

  expect(screen.queryByText(title)).toBeNull()
})
