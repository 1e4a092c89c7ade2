import { expect } from '@playwright/test'

import { getVisibleText } from './support/controls'
import { createEmailAddress } from './support/dev-api'
import { test } from './support/fixtures'
import {
  addHub,
  getNurseryCard,
  pressInHubMenu,
  readPairingCode,
  signInAsRemote,
  startHub,
} from './support/flows'

test('acceptance 1: a paired Hub appears online with its battery level', async ({
  createDevice,
}) => {
  const [hub, remote] = await Promise.all([createDevice(), createDevice()])
  const code = await startHub(hub.page)
  await signInAsRemote(remote.page, createEmailAddress())

  await addHub(remote.page, code, 'Nursery A')

  await expect(getNurseryCard(remote.page, 'Nursery A')).toContainText('Hub online')
  await expect(getNurseryCard(remote.page, 'Nursery A')).toContainText('82%')
  await expect(getVisibleText(hub.page, 'Nursery A · Connected')).toBeVisible()
})

test('a 3-second press and a confirmation unpair the Hub', async ({ nursery: { hub, remote } }) => {
  await pressInHubMenu(hub.page, 'Unpair')

  expect(await readPairingCode(hub.page)).toMatch(/^\d{4}$/)
  await expect(getVisibleText(remote.page, 'No Hub in this Nursery')).toBeVisible()
})

test('a parent with one Nursery lands on its Player at the next launch', async ({
  nursery: { remote },
}) => {
  await remote.page.goto('/')

  await expect(remote.page.getByTestId('time-left')).toBeVisible()
})
