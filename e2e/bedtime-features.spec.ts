import { expect, type Page } from '@playwright/test'
import { addMinutes, differenceInSeconds, lightFormat } from 'date-fns'

import { getChromiumLaunchOptions } from '../scripts/lib/chromium'
import { SYNTHESIZED_CRY_PATH } from '../test/cry/synthesized-cry'
import { getAudibleSources, getOutputVolume } from './support/audio-probe'
import {
  dragSlider,
  getButton,
  getSlider,
  getSwitch,
  getVisibleText,
  openTab,
  pressBack,
  pressRow,
} from './support/controls'
import { dispatchDeviceEvent, shiftWallClock } from './support/device'
import { test } from './support/fixtures'
import { openFromMore, startPlayback, waitForVolume } from './support/flows'
import { enableCapture } from './support/monitor'

test.use({
  launchOptions: getChromiumLaunchOptions([
    `--use-file-for-fake-audio-capture=${SYNTHESIZED_CRY_PATH}`,
  ]),
})

async function returnToPlayer(remote: Page): Promise<void> {
  await pressBack(remote)
  await openTab(remote, 'Player')
}

async function getGlowOpacity(hub: Page): Promise<number> {
  return hub
    .getByTestId('night-light-glow')
    .evaluate((glow) => Number(getComputedStyle(glow).opacity))
}

test('volume limit: the Hub lowers a playing sound and stays there', async ({
  nursery: { hub, remote },
}) => {
  await startPlayback(hub.page, remote.page)
  await openFromMore(remote.page, 'Volume limit')

  await dragSlider(getSlider(remote.page, 'Volume limit'), 'down')

  await waitForVolume(hub.page, 0.1)
  await expect(getVisibleText(remote.page, 'The Hub stays at or below 10%')).toBeVisible()
  await returnToPlayer(remote.page)
  const slider = getSlider(remote.page, 'Volume')
  await dragSlider(slider, 'down')
  await waitForVolume(hub.page, 0)
  await dragSlider(slider, 'up')
  await expect(slider).toHaveAttribute('aria-busy', 'false')
  await expect(slider).toHaveText('10% · limit 10%')
  await waitForVolume(hub.page, 0.1)
})

test('bedtime check: the Hub answers in silence, and a fixed fault clears', async ({
  nursery: { hub, remote },
}) => {
  await enableCapture(hub.page, 'Microphone')
  await dispatchDeviceEvent(hub.page, 'tiptoe:battery', { batteryPct: 40, charging: false })

  await openFromMore(remote.page, 'Bedtime check')

  await expect(getVisibleText(remote.page, 'On battery at 40%. Plug the Hub in.')).toBeVisible()
  await expect(getVisibleText(remote.page, 'White noise is stored on the Hub')).toBeVisible()
  await dispatchDeviceEvent(hub.page, 'tiptoe:battery', { batteryPct: 40, charging: true })
  await getButton(remote.page, 'Check again').click()
  await expect(remote.page.getByRole('heading', { name: 'Ready for bedtime' })).toBeVisible()
  await expect(getVisibleText(remote.page, 'The Hub can hear the room')).toBeVisible()
  expect(await hub.page.evaluate(() => window.audioProbe.startTimes)).toEqual([])
})

test('auto-soothe: a cry starts the sound with no network, and the Remote says why', async ({
  nursery: { hub, remote },
}) => {
  await openFromMore(remote.page, 'Auto-soothe')
  await getSwitch(remote.page, 'Auto-soothe').click()
  await expect(getVisibleText(remote.page, 'Enable the mic on the Hub')).toBeVisible()
  hub.network.cut()

  await enableCapture(hub.page, 'Microphone')

  await expect.poll(() => getAudibleSources(hub.page), { timeout: 60_000 }).toContain('white-noise')
  hub.network.restore()
  await returnToPlayer(remote.page)
  await expect(getVisibleText(remote.page, 'Auto-soothe started this sound')).toBeVisible({
    timeout: 30_000,
  })
})

test('night light: the Hub glows at the chosen brightness and goes out with the timer', async ({
  nursery: { hub, remote },
}) => {
  const hubRoot = hub.page.locator('html')
  await startPlayback(hub.page, remote.page)
  await openFromMore(remote.page, 'Night light')

  await getSwitch(remote.page, 'Night light').click()
  await dragSlider(getSlider(remote.page, 'Brightness'), 'up')

  await expect(hubRoot).toHaveAttribute('data-brightness', '1')
  await expect.poll(() => getGlowOpacity(hub.page)).toBe(1)
  await shiftWallClock(hub.page, { minutes: 29, seconds: 15 })
  await expect.poll(() => getGlowOpacity(hub.page)).toBeLessThan(0.8)
  await shiftWallClock(hub.page, { minutes: 1 })
  await expect.poll(() => getGlowOpacity(hub.page)).toBe(0)
  await expect(hubRoot).not.toHaveAttribute('data-brightness')
  await expect(getSwitch(remote.page, 'Night light')).not.toBeChecked()
})

test('schedule: the Player shows what is next, and the Hub starts it with no network', async ({
  nursery: { hub, remote },
}) => {
  const startMs = addMinutes(Date.now(), 10).setSeconds(0, 0)
  await openFromMore(remote.page, 'Schedule')
  await getButton(remote.page, 'New routine').click()
  await remote.page.getByRole('textbox', { name: 'Name' }).fill('Bedtime')
  await getSwitch(remote.page, 'Start on a schedule').click()
  await remote.page.getByLabel('Time of day').fill(lightFormat(startMs, 'HH:mm'))
  await getButton(remote.page, 'Save routine').click()
  await pressRow(remote.page, 'Skip')
  await getButton(remote.page, 'Undo skip').click()
  await expect(getButton(remote.page, 'Undo skip')).toBeHidden()
  await returnToPlayer(remote.page)
  await expect(getVisibleText(remote.page, 'Next: Bedtime')).toBeVisible()
  hub.network.cut()
  expect(await getOutputVolume(hub.page)).toBe(0)

  await shiftWallClock(hub.page, { seconds: differenceInSeconds(startMs, Date.now()) - 2 })

  await expect.poll(() => getAudibleSources(hub.page), { timeout: 30_000 }).toContain('white-noise')
})
