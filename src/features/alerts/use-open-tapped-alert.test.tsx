import { router } from 'expo-router'

import { createFakeAlertNotifications } from '../../../test/fakes/alert-notifications'
import { renderWithProviders } from '../../../test/render-with-providers'
import { useOpenTappedAlert } from './use-open-tapped-alert'

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }))

function TapHandler() {
  useOpenTappedAlert()
  return null
}

it.each([
  ['cry', '/nurseries/nursery-1/monitor'],
  ['monitor', '/nurseries/nursery-1/monitor'],
  ['microphoneLost', '/nurseries/nursery-1/settings'],
  ['batteryLow', '/nurseries/nursery-1'],
])('opens an alert of kind %s at %s', async (kind, expectedPath) => {
  const alertNotifications = createFakeAlertNotifications()
  await renderWithProviders(<TapHandler />, { alertNotifications })

  alertNotifications.tap({ nurseryId: 'nursery-1', kind })

  expect(router.navigate).toHaveBeenCalledWith(expectedPath, expect.anything())
})
