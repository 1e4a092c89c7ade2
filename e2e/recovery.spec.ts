import { expect } from '@playwright/test'

import { getOutputVolume } from './support/audio-probe'
import { getButton, getVisibleText } from './support/controls'
import { dispatchDeviceEvent } from './support/device'
import { test } from './support/fixtures'
import { DEFAULT_VOLUME, startPlayback, waitForHubReport, waitForVolume } from './support/flows'

test('the sound continues and both devices reconnect when the router restarts', async ({
  nursery: { hub, remote },
}) => {
  await startPlayback(hub.page, remote.page)

  hub.network.cut()
  remote.network.cut()
  await expect(getVisibleText(remote.page, /^No connection$/)).toBeVisible()
  const offlineVolume = await getOutputVolume(hub.page)
  hub.network.restore()
  remote.network.restore()

  expect(offlineVolume).toBeCloseTo(DEFAULT_VOLUME)
  await expect(getVisibleText(hub.page, '· Connected')).toBeVisible()
  await expect(getVisibleText(remote.page, 'Hub online')).toBeVisible()
})

test('a Pause that failed on a stalled connection is not applied later', async ({
  nursery: { hub, remote },
}) => {
  await startPlayback(hub.page, remote.page)
  hub.network.stall()
  await getButton(remote.page, 'Pause').click()
  await expect(getVisibleText(remote.page, /Couldn.t reach the Hub/)).toBeVisible()

  hub.network.restore()
  await waitForHubReport(hub.page, remote.page)

  await expect(getButton(hub.page, 'Pause')).toBeVisible()
  expect(await getOutputVolume(hub.page)).toBeCloseTo(DEFAULT_VOLUME)
})

test('a Hub that is opened again without a network resumes its sound', async ({
  nursery: { hub, remote },
}) => {
  await startPlayback(hub.page, remote.page)
  hub.network.cut()

  await hub.page.reload()

  await waitForVolume(hub.page, DEFAULT_VOLUME)
})

test('the Remote reports a call, and the sound returns after it', async ({
  nursery: { hub, remote },
}) => {
  await startPlayback(hub.page, remote.page)
  await dispatchDeviceEvent(hub.page, 'tiptoe:audio', { type: 'interruptionBegan' })
  await expect(getVisibleText(remote.page, /interrupted/i).first()).toBeVisible()

  await dispatchDeviceEvent(hub.page, 'tiptoe:audio', { type: 'interruptionEnded' })

  await waitForVolume(hub.page, DEFAULT_VOLUME)
})

test('the Remote says that the Hub is muted', async ({ nursery: { hub, remote } }) => {
  await dispatchDeviceEvent(hub.page, 'tiptoe:audio', {
    type: 'systemVolumeChanged',
    systemVolume: 0,
  })

  await expect(getVisibleText(remote.page, /Hub is muted/)).toBeVisible()
})
