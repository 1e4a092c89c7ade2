import { expect } from '@playwright/test'

import { confirmDialog, getButton, getSwitch, getVisibleText, openTab } from './support/controls'
import { test } from './support/fixtures'
import { DEFAULT_VOLUME, openFromMore, waitForVolume } from './support/flows'
import { addCaregiver } from './support/members'

test('acceptance 11: a caregiver is not shown the Insights entry', async ({
  nursery: { remote: owner },
  createDevice,
}) => {
  const { page: caregiver } = await createDevice()
  await openTab(owner.page, 'More')
  await expect(getVisibleText(owner.page, /^Insights$/)).toBeVisible()
  await addCaregiver(owner.page, caregiver)

  await openTab(caregiver, 'More')

  await expect(getVisibleText(caregiver, /^Settings$/)).toBeVisible()
  await expect(caregiver.getByText('Insights')).toHaveCount(0)
})

test('Insights show what the Hub played, until they are turned off and deleted', async ({
  nursery: { hub, remote },
}) => {
  const recordSwitch = getSwitch(remote.page, 'Record Night Insights')
  await openFromMore(remote.page, 'Insights')
  await recordSwitch.click()
  await expect(getVisibleText(remote.page, 'Nothing recorded yet')).toBeVisible()

  await getButton(hub.page, 'Play').click()
  await waitForVolume(hub.page, DEFAULT_VOLUME)
  await remote.page.reload()
  await expect(getVisibleText(remote.page, /– now$/)).toBeVisible()

  await recordSwitch.click()
  await confirmDialog(remote.page, 'Delete')
  await expect(getVisibleText(remote.page, 'See how the night went')).toBeVisible()
})
