import type { Browser, Page } from '@playwright/test'
import { type Duration, milliseconds } from 'date-fns'

import type { DeviceEvents } from '../../dev/stand-ins/device-events'
import { installAudioProbe } from './audio-probe'
import { createNetworkLink, type NetworkLink } from './network-link'

/** One phone: a browser context of its own that reaches the server through `network`. */
export type Device = { page: Page; network: NetworkLink; close: () => Promise<void> }

export type StackAddresses = { apiUrl: string; previewUrl: string }

export async function openDevice(browser: Browser, stack: StackAddresses): Promise<Device> {
  const network = await createNetworkLink(stack.apiUrl)
  const context = await browser.newContext({
    baseURL: stack.previewUrl,
    viewport: { width: 390, height: 844 },
    // Software rendering of the drifting artwork would use a core for each page.
    reducedMotion: 'reduce',
  })
  await context.addInitScript((url) => localStorage.setItem('tiptoe.apiUrl', url), network.url)
  await context.addInitScript(installAudioProbe)
  const page = await context.newPage()
  await page.goto('/')
  return {
    page,
    network,
    close: async () => {
      await context.close()
      network.close()
    },
  }
}

/** Moves the page's wall clock, as a person changing the phone's time does. */
export async function shiftWallClock(page: Page, duration: Duration): Promise<void> {
  await page.evaluate((offset) => {
    const getNow = Date.now
    Date.now = () => getNow() + offset
  }, milliseconds(duration))
}

/** Sends an event to the preview's stand-ins, such as an interruption or a battery level. */
export async function dispatchDeviceEvent<Name extends keyof DeviceEvents>(
  page: Page,
  name: Name,
  detail: DeviceEvents[Name],
): Promise<void> {
  await page.evaluate(
    (event: { name: string; detail: unknown }) =>
      window.dispatchEvent(new CustomEvent(event.name, { detail: event.detail })),
    { name, detail },
  )
}
