import { expect } from '@playwright/test'

import { confirmDialog, getButton, getVisibleText, pressRow } from './support/controls'
import { createEmailAddress, getStackAddresses } from './support/dev-api'
import { test } from './support/fixtures'
import { getNurseryCard, signInAsRemote } from './support/flows'
import { addCaregiver, createInvite, joinNursery } from './support/members'

test('acceptance 7: an invite admits one user and is then no longer valid', async ({
  nursery: { remote },
  createDevice,
}) => {
  const { page } = await createDevice()
  const email = createEmailAddress()
  const [code] = await Promise.all([createInvite(remote.page), signInAsRemote(page, email)])

  await joinNursery(page, code.toLowerCase())

  await expect(getNurseryCard(page)).toContainText('Hub online')
  await expect(getVisibleText(remote.page, email)).toBeVisible()

  await joinNursery(page, code)

  await expect(getVisibleText(page, 'Invite no longer valid')).toBeVisible()
})

test('an invite link opened while signed out leads to Join after sign-in', async ({
  nursery: { remote },
  createDevice,
}) => {
  const { page } = await createDevice()
  const code = (await createInvite(remote.page)).replace('-', '')
  await page.goto(`${getStackAddresses().apiUrl}/join#${code}`)
  const appLink = await page.getByRole('link', { name: 'Open in Tiptoe' }).getAttribute('href')

  await page.goto(String(appLink).replace('tiptoe:/', ''))
  await getButton(page, 'Continue').click()
  await getButton(page, 'Continue with email').waitFor()
  await page.reload()
  await signInAsRemote(page, createEmailAddress())

  await expect(page.getByRole('textbox', { name: 'Invite code' })).toHaveValue(code)

  await getButton(page, 'Join Nursery').click()

  await expect(getNurseryCard(page)).toContainText('Hub online')
})

test('an invite link opened while signed in joins nothing without a tap', async ({
  nursery: { remote },
  createDevice,
}) => {
  const { page } = await createDevice()
  const [code] = await Promise.all([
    createInvite(remote.page),
    signInAsRemote(page, createEmailAddress()),
  ])

  await page.goto(`/join?code=${code}`)
  await getButton(page, 'Not now').click()

  await expect(getVisibleText(page, 'Set up your first Nursery')).toBeVisible()
})

test('a removed caregiver loses the open Player', async ({ nursery: { remote }, createDevice }) => {
  const { page } = await createDevice()
  await addCaregiver(remote.page, page)

  await pressRow(remote.page, 'Remove')
  await confirmDialog(remote.page, 'Remove')

  await expect(getVisibleText(page, 'Nursery not available')).toBeVisible()
})
