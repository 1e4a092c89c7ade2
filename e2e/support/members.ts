import type { Page } from '@playwright/test'

import { getButton } from './controls'
import { createEmailAddress } from './dev-api'
import { getNurseryCard, openFromMore, signInAsRemote } from './flows'

/** Starts on any tab of the Nursery and ends on Members. Returns the code as shown: ABCD-EFGH. */
export async function createInvite(owner: Page): Promise<string> {
  await openFromMore(owner, 'Members')
  await getButton(owner, 'Create invite').click()
  return owner.getByRole('img', { name: /^Invite code/ }).innerText()
}

/** Submits Join, starting from the Nursery List. */
export async function joinNursery(page: Page, code: string): Promise<void> {
  await getButton(page, 'Join with invite code').click()
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code)
  await getButton(page, 'Join Nursery').click()
}

/** Takes a new phone to the Nursery's Player as a caregiver. The owner ends on Members. */
export async function addCaregiver(owner: Page, caregiver: Page): Promise<void> {
  const [code] = await Promise.all([
    createInvite(owner),
    signInAsRemote(caregiver, createEmailAddress()),
  ])
  await joinNursery(caregiver, code)
  await getNurseryCard(caregiver).click()
}
