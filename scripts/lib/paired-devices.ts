import { chromium, type Page } from '@playwright/test'

import { createEmailAddress } from '../../e2e/support/dev-api'
import { openDevice } from '../../e2e/support/device'
import { pairDevices } from '../../e2e/support/flows'
import { getChromiumLaunchOptions } from './chromium'
import { startTestStack } from './test-stack'

/** Runs `task` on a Hub and a Remote that are paired through a temporary server. */
export async function runWithPairedDevices<Result>(
  task: (hub: Page, remote: Page) => Promise<Result>,
): Promise<Result> {
  const stack = await startTestStack()
  process.env.E2E_API_URL = stack.apiUrl
  process.env.E2E_PREVIEW_URL = stack.previewUrl
  const browser = await chromium.launch(getChromiumLaunchOptions())
  const devices = await Promise.all([openDevice(browser, stack), openDevice(browser, stack)])
  try {
    const [hub, remote] = devices
    await pairDevices(hub.page, remote.page, createEmailAddress())
    return await task(hub.page, remote.page)
  } finally {
    await Promise.all(devices.map((device) => device.close()))
    await browser.close()
    await stack.stop()
  }
}
