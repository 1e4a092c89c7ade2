import { expect } from '@playwright/test'

import {
  confirmDialog,
  getButton,
  getSwitch,
  getVisibleText,
  openTab,
  pressRow,
} from './support/controls'
import type { Device } from './support/device'
import { test } from './support/fixtures'
import { DEFAULT_VOLUME, openFromMore, startPlayback, waitForVolume } from './support/flows'
import { addCaregiver } from './support/members'
import {
  enableCapture,
  getIncomingCounter,
  getLivePill,
  getOpenCapture,
  installMediaProbe,
  isIncomingAudioEnabled,
  openMonitor,
  setListening,
} from './support/monitor'

const DUCKED_VOLUME = DEFAULT_VOLUME * 0.3

/** Stops the device without closing its socket or peer connection, as an empty battery does. */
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

test('the Player says that Listen has lowered the sound', async ({ nursery: { hub, remote } }) => {
  await startPlayback(hub.page, remote.page)
  await openMonitor(hub.page, remote.page)
  await setListening(remote.page, true)

  await openTab(remote.page, 'Player')

  await expect(getVisibleText(remote.page, 'Lowered for the monitor')).toBeVisible()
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

test('picture and sound end for a caregiver who is removed while listening', async ({
  nursery: { hub, remote },
  createDevice,
}) => {
  const caregiver = await createDevice()
  await addCaregiver(remote.page, caregiver.page)
  await openMonitor(hub.page, caregiver.page)
  await setListening(caregiver.page, true)
  // The caregiver's app receives no removal event, so only the Hub can end the connection.
  caregiver.network.stall()

  await pressRow(remote.page, 'Remove')
  await confirmDialog(remote.page, 'Remove')

  await expect.poll(() => getOpenCapture(hub.page)).toEqual([])
  await expect(getLivePill(caregiver.page)).toBeHidden()
})

test('two viewers share a camera that one of them switches', async ({
  nursery: { hub, remote },
  createDevice,
}) => {
  const caregiver = await createDevice()
  await addCaregiver(remote.page, caregiver.page)
  await remote.page.goBack()
  await openMonitor(hub.page, remote.page)
  await installMediaProbe(caregiver.page)
  await openTab(caregiver.page, 'Monitor')
  await expect(getLivePill(caregiver.page)).toBeVisible()

  await getButton(remote.page, 'Switch camera').click()

  await expect(getButton(remote.page, 'Switch camera')).toBeEnabled()
  const frameCount = await getIncomingCounter(caregiver.page, 'video', 'framesDecoded')
  await expect
    .poll(() => getIncomingCounter(caregiver.page, 'video', 'framesDecoded'))
    .toBeGreaterThan(frameCount + 10)
  await expect(getLivePill(remote.page)).toBeVisible()
  expect(await getOpenCapture(hub.page)).toEqual(['video'])
})

test('cry detection listens while the monitor has the microphone too', async ({
  nursery: { hub, remote },
}) => {
  await openMonitor(hub.page, remote.page)
  await setListening(remote.page, true)

  await openFromMore(remote.page, 'Settings')
  await getSwitch(remote.page, 'Cry alerts').click()

  await expect(getVisibleText(remote.page, 'The Hub is listening')).toBeVisible()
  expect(await getOpenCapture(hub.page)).toEqual(['audio', 'audio'])
})
