import { randomUUID } from 'node:crypto'

import { expect, type Page } from '@playwright/test'
import { ofetch } from 'ofetch'

import { getOutputVolume } from './support/audio-probe'
import { getButton } from './support/controls'
import { getStackAddresses } from './support/dev-api'
import { test } from './support/fixtures'
import { DEFAULT_VOLUME, startPlayback, waitForHubReport } from './support/flows'

type SharedSettings = { defaultNurseryId: string; errorMessages: Record<string, string> }

/** Sends Pause as the watch does, with only what the Remote has shared. Returns the text to show. */
async function pauseFromExtension(remote: Page): Promise<string | undefined> {
  const shared: { token: string; settings: string } = await remote.evaluate(() =>
    JSON.parse(sessionStorage.getItem('tiptoe.appGroup') ?? ''),
  )
  const { defaultNurseryId, errorMessages }: SharedSettings = JSON.parse(shared.settings)
  const { code } = await ofetch<{ code: string }>(`/nurseries/${defaultNurseryId}/commands`, {
    baseURL: getStackAddresses().apiUrl,
    method: 'POST',
    headers: { Authorization: `Bearer ${shared.token}` },
    body: { id: randomUUID(), action: { type: 'pause' }, deadline: new Date(Date.now() + 4000) },
    ignoreResponseError: true,
  })
  return errorMessages[code]
}

test('acceptance 8: Pause from the watch to a Hub without network fails within 5 s and is not applied later', async ({
  nursery: { hub, remote },
}) => {
  await startPlayback(hub.page, remote.page)
  hub.network.stall()

  const startTime = Date.now()
  const message = await pauseFromExtension(remote.page)
  const durationMs = Date.now() - startTime
  hub.network.restore()
  await waitForHubReport(hub.page, remote.page)

  expect(message).toBe("Couldn't reach the Hub")
  expect(durationMs).toBeLessThan(5000)
  await expect(getButton(hub.page, 'Pause')).toBeVisible()
  expect(await getOutputVolume(hub.page)).toBeCloseTo(DEFAULT_VOLUME)
})

test('Pause from the watch pauses the Hub and the Remote shows it', async ({
  nursery: { hub, remote },
}) => {
  await startPlayback(hub.page, remote.page)

  await pauseFromExtension(remote.page)

  await expect.poll(() => getOutputVolume(hub.page)).toBe(0)
  await expect(getButton(remote.page, 'Play')).toBeVisible()
})
