import { expect, type Page } from '@playwright/test'

import type { Device } from './support/device'
import { test } from './support/fixtures'
import {
  DEFAULT_VOLUME,
  getButton,
  getVisibleText,
  openTab,
  startPlayback,
  waitForVolume,
} from './support/flows'
import {
  enableCapture,
  getIncomingCounter,
  getLivePill,
  getOpenCapture,
  installMediaProbe,
  isIncomingAudioEnabled,
  setListening,
} from './support/monitor'

const DUCKED_VOLUME = DEFAULT_VOLUME * 0.3

async function openMonitor(hub: Page, remote: Page): Promise<void> {
  await Promise.all([installMediaProbe(hub), installMediaProbe(remote)])
  await enableCapture(hub, 'Camera', 'Microphone')
  await openTab(remote, 'Monitor')
  await expect(getLivePill(remote)).toBeVisible()
}

/** Stops the device without a goodbye to the server or the peer, as an empty battery does. */
async function powerOff({ page, network }: Device): Promise<void> {
  network.stall()
  const session = await page.context().newCDPSession(page)
  session.send('Page.crash').catch(() => {})
  await page.waitForEvent('crash')
}

test('acceptance 12: Listen lowers the Hub to 30% and restores it', async ({
  nursery: { hub, remote },
}) => {
  await startPlayback(hub.page, remote.page)
  await openMonitor(hub.page, remote.page)
  const audioPacketCount = await getIncomingCounter(remote.page, 'audio', 'packetsReceived')

  await setListening(remote.page, true)

  await waitForVolume(hub.page, DUCKED_VOLUME)
  await expect
    .poll(() => getIncomingCounter(remote.page, 'audio', 'totalAudioEnergy'))
    .toBeGreaterThan(0)
  await expect(remote.page.locator('video')).toHaveJSProperty('paused', false)
  await expect(getVisibleText(hub.page, /is listening$/)).toBeVisible()
  expect(audioPacketCount).toBe(0)

  await setListening(remote.page, false)

  await waitForVolume(hub.page, DEFAULT_VOLUME)
  expect(await getOpenCapture(hub.page)).toEqual(['video'])
})

test('the monitor is off until it is enabled on the Hub', async ({ nursery: { hub, remote } }) => {
  await openTab(remote.page, 'Monitor')
  await expect(getVisibleText(remote.page, 'Enable camera/mic on the Hub')).toBeVisible()

  await enableCapture(hub.page, 'Camera')

  await expect(getLivePill(remote.page)).toBeVisible()
})

test('a held talk button reaches the Hub and mutes the Remote', async ({
  nursery: { hub, remote },
}) => {
  await openMonitor(hub.page, remote.page)
  await setListening(remote.page, true)

  await getButton(remote.page, 'Hold to talk').hover()
  await remote.page.mouse.down()

  await expect
    .poll(() => getIncomingCounter(hub.page, 'audio', 'totalAudioEnergy'))
    .toBeGreaterThan(0)
  expect(await isIncomingAudioEnabled(remote.page)).toBe(false)

  await remote.page.mouse.up()

  await expect.poll(() => isIncomingAudioEnabled(remote.page)).toBe(true)
  expect(await getOpenCapture(remote.page)).toEqual([])
})

test('an open monitor recovers without a touch when the router restarts', async ({
  nursery: { hub, remote },
}) => {
  await startPlayback(hub.page, remote.page)
  await openMonitor(hub.page, remote.page)
  await setListening(remote.page, true)

  hub.network.cut()
  remote.network.cut()
  await waitForVolume(hub.page, DEFAULT_VOLUME)
  await expect(getLivePill(remote.page)).toBeHidden()
  hub.network.restore()
  remote.network.restore()

  await expect(getLivePill(remote.page)).toBeVisible()
  await waitForVolume(hub.page, DUCKED_VOLUME)
})

test('a frozen picture is not shown as live', async ({ nursery: { hub, remote } }) => {
  await openMonitor(hub.page, remote.page)

  await powerOff(hub)

  await expect(getLivePill(remote.page)).toBeHidden({ timeout: 5000 })
})

test('the Hub restores the volume and stops capturing when the listener’s phone dies', async ({
  nursery: { hub, remote },
}) => {
  await startPlayback(hub.page, remote.page)
  await openMonitor(hub.page, remote.page)
  await setListening(remote.page, true)

  await powerOff(remote)

  await expect.poll(() => getOpenCapture(hub.page), { timeout: 30_000 }).toEqual([])
  await waitForVolume(hub.page, DEFAULT_VOLUME)
})
