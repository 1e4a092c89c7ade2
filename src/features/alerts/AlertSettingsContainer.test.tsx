import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { useToastStore } from '@/lib/toast'
import { NurseryContext } from '@/remote/nursery-context'
import { SAMPLE_NURSERY } from '@/remote/nursery-status.samples'

import {
  createFakeAlertNotifications,
  createFakeServiceDelivery,
} from '../../../test/fakes/alert-notifications'
import { renderWithProviders } from '../../../test/render-with-providers'
import { createEmptyResponse, stubApi } from '../../../test/stub-api'
import { AlertSettingsContainer } from './AlertSettingsContainer'

const NURSERY = { ...SAMPLE_NURSERY, cryAlertsEnabled: true }
const PATH = `/nurseries/${NURSERY.id}`
const REACHABLE_TITLE = 'Alerts reach this phone when locked'
const PUSH_DELIVERY = {
  type: 'push',
  getDeviceToken: async () => 'ab12',
  async unregister() {},
} as const

function renderSettings(alertNotifications = createFakeAlertNotifications()) {
  return renderWithProviders(
    <NurseryContext value={NURSERY}>
      <AlertSettingsContainer />
    </NurseryContext>,
    { alertNotifications },
  )
}

const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }))

afterEach(() => jest.restoreAllMocks())

it('saves the sensitivity', async () => {
  const requests = stubApi({ [`PATCH ${PATH}`]: () => Response.json(NURSERY) })
  await renderSettings()

  await fireEvent.press(screen.getByRole('radio', { name: 'High' }))

  await waitFor(() => expect(requests).toMatchObject([{ body: { crySensitivity: 'high' } }]))
})

it('becomes reachable once notifications are allowed', async () => {
  await renderSettings(Object.assign(createFakeAlertNotifications(), { permission: 'required' }))

  await pressButton('Allow notifications')

  expect(await screen.findByText(REACHABLE_TITLE)).toBeOnTheScreen()
})

it('opens the system’s settings when notifications were refused', async () => {
  const notifications = Object.assign(createFakeAlertNotifications(), { permission: 'denied' })
  await renderSettings(notifications)

  await pressButton('Open Settings')

  expect(notifications.openSettings).toHaveBeenCalled()
})

it('becomes reachable once battery saving is lifted', async () => {
  const delivery = Object.assign(createFakeServiceDelivery(), { isRestricted: true })
  await renderSettings(createFakeAlertNotifications(delivery))

  await pressButton('Keep Tiptoe running')

  expect(await screen.findByText(REACHABLE_TITLE)).toBeOnTheScreen()
})

it.each([
  [true, REACHABLE_TITLE],
  [false, 'Alerts arrive only while Tiptoe is open'],
])('with isPushConfigured=%s tells an iPhone: %s', async (isPushConfigured, title) => {
  stubApi({ 'PUT /push/device-token': () => Response.json({ isPushConfigured }) })

  await renderSettings(createFakeAlertNotifications(PUSH_DELIVERY))

  expect(await screen.findByText(title)).toBeOnTheScreen()
})

it('does not claim reach when the device token could not be registered', async () => {
  stubApi({})

  await renderSettings(createFakeAlertNotifications(PUSH_DELIVERY))

  expect(await screen.findByText('Couldn’t check this phone')).toBeOnTheScreen()
})

it('leaves time to lock the phone before a test alert', async () => {
  const requests = stubApi({ [`POST ${PATH}/alerts/test`]: createEmptyResponse })
  await renderSettings()
  await screen.findByText(REACHABLE_TITLE)

  await pressButton('Send a test alert')

  await waitFor(() => expect(useToastStore.getState().toast?.message).toMatch(/^Lock this phone/))
  expect(requests).toMatchObject([{ body: { delaySec: 5 } }])
})
