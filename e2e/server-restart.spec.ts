import { expect } from '@playwright/test'

import { type RestartableServer, startTestServer } from '../scripts/lib/test-stack'
import { getOutputVolume } from './support/audio-probe'
import { getButton, getVisibleText } from './support/controls'
import { getStackAddresses } from './support/dev-api'
import { test as baseTest } from './support/fixtures'
import { DEFAULT_VOLUME, startPlayback, waitForHubReport, waitForVolume } from './support/flows'

const test = baseTest.extend<{ server: RestartableServer }>({
  // A server of the test's own, because other workers are using the shared one.
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
    async ({}, provide) => {
      const sharedApiUrl = getStackAddresses().apiUrl
      const server = await startTestServer()
      process.env.E2E_API_URL = server.apiUrl
      await provide(server)
      process.env.E2E_API_URL = sharedApiUrl
      await server.stop()
    },
    { auto: true },
  ],
})

test('the sound continues while the server is killed, and control returns with it', async ({
  server,
  nursery: { hub, remote },
}) => {
  await startPlayback(hub.page, remote.page)
  const getStartCount = () => hub.page.evaluate(() => window.audioProbe.startTimes.length)
  const startCountBeforeKill = await getStartCount()

  await server.kill()
  await expect(getVisibleText(remote.page, /^No connection$/)).toBeVisible()
  const volumeWithoutServer = await getOutputVolume(hub.page)
  await server.restart()
  await waitForHubReport(hub.page, remote.page)

  expect(volumeWithoutServer).toBeCloseTo(DEFAULT_VOLUME)
  expect(await getOutputVolume(hub.page)).toBeCloseTo(DEFAULT_VOLUME)
  expect(await getStartCount()).toBe(startCountBeforeKill)
  await getButton(remote.page, 'Pause').click()
  await waitForVolume(hub.page, 0)
})
