import { expect, type Page } from '@playwright/test'

import { getOutputVolume } from './support/audio-probe'
import { dragSlider, getButton, getSlider, getVisibleText } from './support/controls'
import { setEntitlement } from './support/dev-api'
import { dispatchDeviceEvent, shiftWallClock } from './support/device'
import { test } from './support/fixtures'
import { DEFAULT_VOLUME, readSecondsLeft, startPlayback, waitForVolume } from './support/flows'

/** Long enough for the Hub to notice an expired timer and ramp the sound down. */
const STOP_DURATION_MS = 2_500

function getTimerOption(remote: Page, name: string) {
  return remote.getByRole('radio', { name, exact: true })
}

async function openTimerSheet(remote: Page) {
  await remote.getByRole('button', { name: /^Sleep timer/ }).click()
}

async function openStoreFromAllNight(remote: Page) {
  await openTimerSheet(remote)
  await getTimerOption(remote, 'All Night, locked').click()
}

async function getVolumeAfterEightHours(hub: Page) {
  await shiftWallClock(hub, { hours: 8 })
  await hub.waitForTimeout(STOP_DURATION_MS)
  return getOutputVolume(hub)
}

test('acceptance 4: 60 minutes and All Night show a padlock that opens the Store', async ({
  nursery: { remote },
}) => {
  await openTimerSheet(remote.page)
  await expect(getTimerOption(remote.page, 'All Night, locked')).toBeVisible()

  await getTimerOption(remote.page, '60 min, locked').click()

  await expect(getButton(remote.page, 'Get Lifetime')).toBeVisible()
  await expect(getButton(remote.page, 'Restore purchases')).toBeVisible()
})

test('acceptance 5: +15 with 10 minutes left shows 25 minutes', async ({
  nursery: { hub, remote, ownerEmail },
}) => {
  await setEntitlement(ownerEmail, { tier: 'lifetime' })
  await startPlayback(hub.page, remote.page)
  await shiftWallClock(hub.page, { minutes: 20 })
  const readMinutesLeft = async () => Math.ceil((await readSecondsLeft(remote.page)) / 60)
  await expect.poll(readMinutesLeft, { timeout: 20_000 }).toBe(10)

  await getButton(remote.page, 'Add 15 minutes').click()

  await expect.poll(readMinutesLeft).toBe(25)
})

test('a purchase returns to the Player and sets the timer that was locked', async ({
  nursery: { hub, remote },
}) => {
  await startPlayback(hub.page, remote.page)
  await openStoreFromAllNight(remote.page)

  await getButton(remote.page, 'Get Lifetime').click()

  await expect(getButton(remote.page, 'Sleep timer, All Night')).toBeVisible()
  expect(await getVolumeAfterEightHours(hub.page)).toBeCloseTo(DEFAULT_VOLUME, 2)
})

test('"+ Nursery" at the limit leads through the Store to Add Hub', async ({
  nursery: { remote },
}) => {
  await getButton(remote.page, 'Back').click()
  await getButton(remote.page, 'Add Nursery, locked').click()

  await getButton(remote.page, 'Get Lifetime').click()

  await expect(getButton(remote.page, 'Pair Hub')).toBeVisible()
})

test('a purchase that is approved later unlocks by itself', async ({ nursery: { remote } }) => {
  await openStoreFromAllNight(remote.page)
  await dispatchDeviceEvent(remote.page, 'tiptoe:billing', { outcome: 'pending' })
  await getButton(remote.page, 'Get Lifetime').click()
  await expect(getVisibleText(remote.page, 'Waiting for approval')).toBeVisible()

  await dispatchDeviceEvent(remote.page, 'tiptoe:billing', { outcome: 'purchased' })

  await expect(getVisibleText(remote.page, 'You have 20 credits')).toBeVisible()
})

test('All Night continues through a lapse, and pause, resume and volume still work', async ({
  nursery: { hub, remote, ownerEmail },
}) => {
  await setEntitlement(ownerEmail, { tier: 'monthly' })
  await startPlayback(hub.page, remote.page)
  await openTimerSheet(remote.page)
  await getTimerOption(remote.page, 'All Night').click()
  await expect(getButton(remote.page, 'Sleep timer, All Night')).toBeVisible()

  await setEntitlement(ownerEmail, { tier: 'monthly', expiresAt: new Date(0).toISOString() })
  await openTimerSheet(remote.page)
  await expect(getTimerOption(remote.page, '60 min, locked')).toBeVisible()
  await remote.page.keyboard.press('Escape')

  expect(await getOutputVolume(hub.page)).toBeCloseTo(DEFAULT_VOLUME, 2)
  await getButton(remote.page, 'Pause').click()
  await waitForVolume(hub.page, 0)
  await startPlayback(hub.page, remote.page)
  await expect(getButton(remote.page, 'Sleep timer, All Night')).toBeVisible()
  await dragSlider(getSlider(remote.page, 'Volume'), 'up')
  await waitForVolume(hub.page, 1)
  expect(await getVolumeAfterEightHours(hub.page)).toBeCloseTo(1, 2)
})

test('platform sign-in leads to the role choice', async ({ createDevice }) => {
  const { page } = await createDevice()

  await getButton(page, 'Continue with Google').click()

  await expect(page.getByRole('button', { name: 'Use as Remote' })).toBeVisible()
})
