import { expect } from '@playwright/test'

import { getAudibleSources, getOutputVolume, getPlayingAudio } from './support/audio-probe'
import { getButton, getVisibleText, openTab } from './support/controls'
import { shiftWallClock } from './support/device'
import { test } from './support/fixtures'
import {
  DEFAULT_VOLUME,
  readSecondsLeft,
  startPlayback,
  waitForHubReport,
  waitForVolume,
} from './support/flows'

test('acceptance 2: Play on the Remote plays white noise on the Hub', async ({
  nursery: { hub, remote },
}) => {
  await getButton(remote.page, 'Play').click()

  await expect
    .poll(() => getAudibleSources(hub.page), { timeout: 2_000, intervals: [50] })
    .toContain('white-noise')
  await expect(getButton(remote.page, 'Pause')).toBeVisible()
})

test('acceptance 3: the volume declines in the last minute and the sound stops on time', async ({
  nursery: { hub, remote },
}) => {
  await startPlayback(hub.page, remote.page)

  await shiftWallClock(hub.page, { minutes: 29 })
  await expect(getVisibleText(remote.page, 'Fading out')).toBeVisible()
  await expect.poll(() => getOutputVolume(hub.page)).toBeLessThan(DEFAULT_VOLUME * 0.95)

  await shiftWallClock(hub.page, { seconds: 30 })
  await expect.poll(() => getOutputVolume(hub.page)).toBeLessThan(DEFAULT_VOLUME / 2)
  expect(await getOutputVolume(hub.page)).toBeGreaterThan(0)

  await shiftWallClock(hub.page, { seconds: 30 })
  await expect.poll(() => getPlayingAudio(hub.page), { timeout: 3_000 }).toEqual([])
  await expect(getButton(remote.page, 'Play')).toBeVisible()
})

test('acceptance 9: Resume after a pause on the Hub keeps the remaining time', async ({
  nursery: { hub, remote },
}) => {
  await startPlayback(hub.page, remote.page)
  await getButton(hub.page, 'Pause').click()
  await expect(getVisibleText(remote.page, 'Paused on Hub')).toBeVisible()
  await expect.poll(() => getPlayingAudio(hub.page)).toEqual([])
  const pausedSeconds = await readSecondsLeft(remote.page)
  await shiftWallClock(hub.page, { minutes: 10 })
  // Socket.IO takes a forward clock jump for a missed ping and reconnects.
  await waitForHubReport(hub.page, remote.page)

  await getButton(remote.page, 'Resume').first().click()

  await waitForVolume(hub.page, DEFAULT_VOLUME)
  const elapsedSeconds = pausedSeconds - (await readSecondsLeft(remote.page))
  expect(elapsedSeconds).toBeGreaterThanOrEqual(0)
  expect(elapsedSeconds).toBeLessThan(15)
})

test('Next while paused changes the sound and stays silent', async ({
  nursery: { hub, remote },
}) => {
  await startPlayback(hub.page, remote.page)
  await getButton(remote.page, 'Pause').click()
  await waitForVolume(hub.page, 0)

  await getButton(remote.page, 'Next').click()

  await expect(getVisibleText(remote.page, 'Ocean waves')).toBeVisible()
  expect(await getOutputVolume(hub.page)).toBe(0)
})

test('tapping a bundled sound plays it on the Hub', async ({ nursery: { hub, remote } }) => {
  await openTab(remote.page, 'Sounds')

  await remote.page
    .getByRole('button', { name: /^(Play )?Night rain/ })
    .first()
    .click()

  await expect.poll(() => getAudibleSources(hub.page)).toContain('night-rain')
})

test('Stop in the timer sheet ends the sound', async ({ nursery: { hub, remote } }) => {
  await startPlayback(hub.page, remote.page)
  await getButton(remote.page, 'Sleep timer, 30 min').click()

  await getButton(remote.page, 'Stop').click()

  await expect.poll(() => getPlayingAudio(hub.page)).toEqual([])
})

test('a Remote with a wrong clock shows the right time left', async ({
  nursery: { hub, remote },
}) => {
  await shiftWallClock(remote.page, { minutes: -120 })
  await getButton(hub.page, 'Play').click()

  await expect(remote.page.getByTestId('time-left')).toHaveText(/^29:\d\d$/)
})
