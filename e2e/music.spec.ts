import { expect } from '@playwright/test'

import { getAudibleSources, getPlayingAudio } from './support/audio-probe'
import { getButton, getVisibleText, openTab } from './support/controls'
import { setEntitlement } from './support/dev-api'
import { shiftWallClock } from './support/device'
import { test } from './support/fixtures'
import { DEFAULT_VOLUME, waitForVolume } from './support/flows'

test('music allowed on the Hub plays from the Remote until the timer ends', async ({
  nursery: { hub, remote, ownerEmail },
}) => {
  await setEntitlement(ownerEmail, { tier: 'lifetime' })
  await openTab(remote.page, 'Sounds')
  await openTab(remote.page, 'Music')
  await expect(getVisibleText(remote.page, 'Allow music on the Hub')).toBeVisible()
  await getButton(hub.page, 'Allow').click()

  await getButton(remote.page, 'Evening songs').click()

  await expect.poll(() => getAudibleSources(hub.page)).toContain('brahms-lullaby')
  await waitForVolume(hub.page, DEFAULT_VOLUME)
  await expect(getVisibleText(hub.page, 'Evening songs')).toBeVisible()
  await shiftWallClock(hub.page, { minutes: 30 })
  await expect.poll(() => getPlayingAudio(hub.page)).toEqual([])
})
