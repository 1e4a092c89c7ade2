import { expect } from '@playwright/test'

import { createEmailAddress } from './support/dev-api'
import { test } from './support/fixtures'
import {
  getButton,
  getNurseryCard,
  getVisibleText,
  openTab,
  signInAsRemote,
  waitForVolume,
} from './support/flows'
import { confirmDialog, createInvite, joinNursery, pressRow } from './support/members'

test('acceptance 11: a caregiver is not shown the Insights entry', async ({
  nursery: { remote: owner },
  createDevice,
}) => {
  const { page: caregiver } = await createDevice()
  await openTab(owner.page, 'More')
  await expect(getVisibleText(owner.page, /^Insights$/)).toBeVisible()
  await signInAsRemote(caregiver, createEmailAddress())
  await joinNursery(caregiver, await createInvite(owner.page))

  await getNurseryCard(caregiver).click()
  await openTab(caregiver, 'More')

  await expect(getVisibleText(caregiver, /^Settings$/)).toBeVisible()
  await expect(caregiver.getByText('Insights')).toHaveCount(0)
})

test('Insights show what the Hub played, until they are turned off and deleted', async ({
  nursery: { hub, remote },
}) => {
  const recordSwitch = remote.page.getByRole('switch', { name: 'Record Night Insights' })
  await openTab(remote.page, 'More')
  await pressRow(remote.page, 'Insights')
  await recordSwitch.click()
  await expect(getVisibleText(remote.page, 'Nothing recorded yet')).toBeVisible()

  await getButton(hub.page, 'Play').click()
  await waitForVolume(hub.page, 0.5)
  await remote.page.reload()
  await expect(getVisibleText(remote.page, /– now$/)).toBeVisible()

  await recordSwitch.click()
  await confirmDialog(remote.page, 'Delete')
  await expect(getVisibleText(remote.page, 'See how the night went')).toBeVisible()
})
