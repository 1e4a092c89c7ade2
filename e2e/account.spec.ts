import { expect, type Page } from '@playwright/test'

import { getOutputVolume } from './support/audio-probe'
import { confirmDialog, getButton, getVisibleText, openTab, pressRow } from './support/controls'
import { test } from './support/fixtures'
import {
  DEFAULT_VOLUME,
  NURSERY_NAME,
  openFromMore,
  startHub,
  startPlayback,
} from './support/flows'

function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify({ ...sessionStorage }))
}

function countCachedFiles(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const cache = await caches.open(sessionStorage.getItem('fileCacheName') ?? '')
    return (await cache.keys()).length
  })
}

async function openAccount(remote: Page): Promise<void> {
  await getButton(remote, 'Back').click()
  await getButton(remote, 'Account').click()
}

test('a replaced Hub is signed out and wipes its cache', async ({
  nursery: { hub, remote },
  createDevice,
}) => {
  const newHub = await createDevice()
  const code = await startHub(newHub.page)
  await openTab(remote.page, 'Sounds')
  await openTab(remote.page, 'Catalog')
  await pressRow(remote.page, 'Brown noise')
  await expect.poll(() => countCachedFiles(hub.page), { timeout: 30_000 }).toBe(1)
  await getButton(hub.page, 'Pause').click()
  await openFromMore(remote.page, 'Manage Nursery')

  await pressRow(remote.page, 'Replace Hub')
  await confirmDialog(remote.page, 'Replace')
  await remote.page.getByRole('textbox', { name: 'Pairing code' }).fill(code)
  await getButton(remote.page, 'Pair Hub').click()

  await expect(getVisibleText(newHub.page, `${NURSERY_NAME} · Connected`)).toBeVisible()
  await expect(getButton(hub.page, 'Continue with email')).toBeVisible()
  await expect.poll(() => countCachedFiles(hub.page)).toBe(0)
  expect(await readStorage(hub.page)).not.toContain(NURSERY_NAME)
})

test('deleting a Nursery does not stop its sound', async ({ nursery: { hub, remote } }) => {
  await startPlayback(hub.page, remote.page)
  await openFromMore(remote.page, 'Manage Nursery')

  await pressRow(remote.page, 'Delete Nursery')
  await confirmDialog(remote.page, 'Delete')

  await expect(getVisibleText(remote.page, 'Set up your first Nursery')).toBeVisible()
  await expect(getVisibleText(hub.page, NURSERY_NAME)).toBeHidden()
  expect(await getOutputVolume(hub.page)).toBeCloseTo(DEFAULT_VOLUME, 2)
})

test('deleting the account does not stop the sound', async ({ nursery: { hub, remote } }) => {
  await startPlayback(hub.page, remote.page)
  await openAccount(remote.page)
  await getButton(remote.page, 'Delete account').click()

  await getButton(remote.page, 'Delete my account').click()
  await confirmDialog(remote.page, 'Delete')

  await expect(getButton(remote.page, 'Continue with email')).toBeVisible()
  await expect(getVisibleText(hub.page, NURSERY_NAME)).toBeHidden()
  expect(await getOutputVolume(hub.page)).toBeCloseTo(DEFAULT_VOLUME, 2)
})

test('signing out leaves nothing of the account on the device', async ({
  nursery: { remote, ownerEmail },
}) => {
  await openAccount(remote.page)
  await expect.poll(() => readStorage(remote.page)).toContain('getAccount')

  await getButton(remote.page, 'Sign out').click()
  await confirmDialog(remote.page, 'Sign out')

  const accountData = new RegExp(`${ownerEmail}|${NURSERY_NAME}|[0-9a-f-]{36}|eyJ`)
  await expect.poll(() => readStorage(remote.page)).not.toMatch(accountData)
})
