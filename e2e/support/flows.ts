import { expect, type Locator, type Page } from '@playwright/test'

import { getOutputVolume } from './audio-probe'
import { getButton, getVisibleText, openTab, pressRow } from './controls'
import { getSignInCode } from './dev-api'
import { dispatchDeviceEvent } from './device'

export const NURSERY_NAME = 'Nursery A'
export const DEFAULT_VOLUME = 0.5

export function getNurseryCard(page: Page, name = NURSERY_NAME): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name},`) })
}

/** Opens a screen that the More tab lists, starting from any tab of the Nursery. */
export async function openFromMore(remote: Page, title: string): Promise<void> {
  await openTab(remote, 'More')
  await pressRow(remote, title)
}

/** Holds the Hub's screen until its menu opens, and presses the button `name` in it. */
export async function pressInHubMenu(hub: Page, name: string): Promise<void> {
  await hub.getByRole('timer').hover()
  await hub.mouse.down()
  await getButton(hub, name).waitFor()
  await hub.mouse.up()
  await getButton(hub, name).click()
}

export async function signInAsRemote(page: Page, email: string): Promise<void> {
  await getButton(page, 'Continue with email').click()
  await page.getByRole('textbox', { name: 'Email' }).fill(email)
  await getButton(page, 'Send code').click()
  const codeField = page.getByRole('textbox', { name: '6-digit code' })
  await codeField.waitFor()
  await codeField.fill(await getSignInCode(email))
  await page.getByRole('button', { name: 'Use as Remote' }).click()
}

export async function readPairingCode(hub: Page): Promise<string> {
  return (await hub.getByRole('img', { name: /^Pairing code \d/ }).textContent()) ?? ''
}

/** Chooses the Hub role on Welcome and returns the pairing code. */
export async function startHub(hub: Page): Promise<string> {
  await getButton(hub, 'Use as Hub').click()
  return readPairingCode(hub)
}

/** Submits Add Hub, starting from the Nursery List. */
export async function addHub(remote: Page, code: string, name = NURSERY_NAME): Promise<void> {
  await getButton(remote, 'Add Nursery').click()
  await remote.getByRole('textbox', { name: 'Pairing code' }).fill(code)
  await remote.getByRole('textbox', { name: 'Nursery name' }).fill(name)
  await getButton(remote, 'Pair Hub').click()
}

/** Takes two new devices from Welcome to Hub Playing and the Nursery's Player. */
export async function pairDevices(hub: Page, remote: Page, email: string): Promise<void> {
  const [code] = await Promise.all([startHub(hub), signInAsRemote(remote, email)])
  await addHub(remote, code)
  await getNurseryCard(remote).click()
  // The card says "Hub online" too, so that text alone does not show that the Player is open.
  await expect(remote).toHaveURL(/\/nurseries\/[\w-]+$/)
  await expect(getVisibleText(remote, 'Hub online')).toBeVisible()
}

export async function waitForVolume(hub: Page, volume: number): Promise<void> {
  await expect.poll(() => getOutputVolume(hub)).toBeCloseTo(volume, 2)
}

/** Taps Play on the Remote and waits until the Hub's player has reached its volume. */
export async function startPlayback(hub: Page, remote: Page): Promise<void> {
  await getButton(remote, 'Play').click()
  await waitForVolume(hub, DEFAULT_VOLUME)
}

export async function readSecondsLeft(remote: Page): Promise<number> {
  const text = await remote.getByTestId('time-left').innerText()
  return text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0)
}

/** Changes the Hub's battery level and waits for it on the Remote, which proves the connection. */
export async function waitForHubReport(hub: Page, remote: Page): Promise<void> {
  await dispatchDeviceEvent(hub, 'tiptoe:battery', { batteryPct: 55, charging: true })
  await expect(getVisibleText(remote, '55%')).toBeVisible()
}
