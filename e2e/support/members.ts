import type { Page } from '@playwright/test'

import { getButton, openTab } from './flows'

/** Presses a row whose accessible name starts with `title`. */
export async function pressRow(page: Page, title: string): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .filter({ visible: true })
    .click()
}

export async function confirmDialog(page: Page, label: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click()
}

/** Starts on any tab of the Nursery and ends on Members. Returns the code as shown: ABCD-EFGH. */
export async function createInvite(owner: Page): Promise<string> {
  await openTab(owner, 'More')
  await pressRow(owner, 'Members')
  await getButton(owner, 'Create invite').click()
  return owner.getByRole('img', { name: /^Invite code/ }).innerText()
}

/** Submits Join, starting from the Nursery List. */
export async function joinNursery(page: Page, code: string): Promise<void> {
  await getButton(page, 'Join with invite code').click()
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code)
  await getButton(page, 'Join Nursery').click()
}
