import { fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import { useSettingsStore } from '@/stores/settings-store'

import { NURSERY } from '../../../test/api-samples'
import { renderWithProviders } from '../../../test/render-with-providers'
import { SetupAdviceContainer } from './SetupAdviceContainer'

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }))

const ADVICE = /at least 2 meters/

beforeEach(() => useSettingsStore.setState({ hasSeenSetupAdvice: false }))

it('leads the owner from the advice to the volume limit', async () => {
  await renderWithProviders(<SetupAdviceContainer nurseries={[NURSERY]} />)

  await fireEvent.press(screen.getByRole('button', { name: 'Set a volume limit' }))

  expect(router.push).toHaveBeenCalledWith(`/nurseries/${NURSERY.id}/volume-limit`)
})

it('hides the advice once it is acknowledged', async () => {
  await renderWithProviders(<SetupAdviceContainer nurseries={[NURSERY]} />)
  await screen.findByText(ADVICE)

  await fireEvent.press(screen.getByRole('button', { name: 'Got it' }))

  expect(screen.queryByText(ADVICE)).toBeNull()
})

it('shows nothing to a caregiver', async () => {
  await renderWithProviders(
    <SetupAdviceContainer nurseries={[{ ...NURSERY, role: 'caregiver' }]} />,
  )

  expect(screen.queryByText(ADVICE)).toBeNull()
})
