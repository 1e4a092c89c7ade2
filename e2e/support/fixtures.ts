import { test as baseTest } from '@playwright/test'

import { createEmailAddress, getStackAddresses } from './dev-api'
import { type Device, openDevice } from './device'
import { pairDevices } from './flows'

type Fixtures = {
  /** Opens one more phone on Welcome. It is closed when the test ends. */
  createDevice: () => Promise<Device>
  /** A free owner's Remote on the Player, and the idle Hub paired with it. */
  nursery: { hub: Device; remote: Device; ownerEmail: string }
}

export const test = baseTest.extend<Fixtures>({
  createDevice: async ({ browser }, provide) => {
    const devices: Device[] = []
    await provide(async () => {
      const device = await openDevice(browser, getStackAddresses())
      devices.push(device)
      return device
    })
    await Promise.all(devices.map((device) => device.close()))
  },

  nursery: async ({ createDevice }, provide) => {
    const [hub, remote] = await Promise.all([createDevice(), createDevice()])
    const ownerEmail = createEmailAddress()
    await pairDevices(hub.page, remote.page, ownerEmail)
    await provide({ hub, remote, ownerEmail })
  },
})
