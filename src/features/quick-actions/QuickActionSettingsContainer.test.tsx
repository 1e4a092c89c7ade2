import { fireEvent, screen, userEvent } from '@testing-library/react-native'

import { SAMPLE_NURSERY } from '@/remote/nursery-status.samples'
import { connectHttpClient } from '@/stores/restore-app-state'

import { createFakeAndroidHost } from '../../../test/fakes/quick-action-hosts'
import { renderWithProviders } from '../../../test/render-with-providers'
import { stubApi } from '../../../test/stub-api'
import { useQuickActionStore } from './quick-action-store'
import { QuickActionSettingsContainer } from './QuickActionSettingsContainer'

async function enableNotification(isPermissionGranted: boolean) {
  const quickActionHost = createFakeAndroidHost()
  quickActionHost.requestNotificationPermission.mockResolvedValue(isPermissionGranted)
  await renderWithProviders(<QuickActionSettingsContainer />, { quickActionHost })
  await screen.findByRole('radio', { name: 'Twins’ room' })
  await fireEvent(screen.getByRole('switch'), 'valueChange', true)
}

beforeEach(() => {
  connectHttpClient('http://api.test')
  useQuickActionStore.setState(useQuickActionStore.getInitialState())
  const secondNursery = { ...SAMPLE_NURSERY, id: 'nursery-2', name: 'Twins’ room' }
  stubApi({ 'GET /nurseries': () => Response.json([SAMPLE_NURSERY, secondNursery]) })
})

afterEach(() => jest.restoreAllMocks())

it('chooses the Nursery for widgets and shortcuts', async () => {
  await renderWithProviders(<QuickActionSettingsContainer />)

  await userEvent.press(await screen.findByRole('radio', { name: 'Twins’ room' }))

  expect(screen.getByRole('radio', { name: 'Twins’ room' })).toBeChecked()
})

it('turns the lock-screen controls on once notifications are allowed', async () => {
  await enableNotification(true)

  expect(useQuickActionStore.getState().isNotificationEnabled).toBe(true)
})

it('leaves the lock-screen controls off and says why when notifications are refused', async () => {
  await enableNotification(false)

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen()
  expect(useQuickActionStore.getState().isNotificationEnabled).toBe(false)
})
