import { expect } from '@playwright/test'

import { getChromiumLaunchOptions } from '../scripts/lib/chromium'
import { SYNTHESIZED_CRY_PATH } from '../test/cry/synthesized-cry'
import { getButton, getSwitch, getVisibleText, openTab } from './support/controls'
import { listPushTitles } from './support/dev-api'
import { dispatchDeviceEvent } from './support/device'
import { test } from './support/fixtures'
import { NURSERY_NAME, openFromMore } from './support/flows'
import { enableCapture, openMonitor, setListening } from './support/monitor'

test.use({
  launchOptions: getChromiumLaunchOptions([
    `--use-file-for-fake-audio-capture=${SYNTHESIZED_CRY_PATH}`,
  ]),
})

test('a cry at the Hub’s microphone is pushed, and its alert opens the monitor', async ({
  nursery: { hub, remote, ownerEmail },
}) => {
  const title = `Crying in ${NURSERY_NAME}`
  await enableCapture(hub.page, 'Microphone')
  await openFromMore(remote.page, 'Settings')

  await getSwitch(remote.page, 'Cry alerts').click()
  await remote.page.getByRole('button', { name: title }).click({ timeout: 60_000 })

  expect(await listPushTitles(ownerEmail)).toEqual([title])
  await expect(remote.page).toHaveURL(/\/monitor$/)
  await expect(getSwitch(remote.page, 'Listen')).toBeVisible()
})

test('an alert that launches the app opens the monitor', async ({ nursery: { remote } }) => {
  const nurseryId = new URL(remote.page.url()).pathname.split('/')[2]
  await remote.page.evaluate(
    (target) => sessionStorage.setItem('tiptoe.launchTap', JSON.stringify(target)),
    { nurseryId, kind: 'cry' },
  )

  await remote.page.goto('/')

  await expect(getSwitch(remote.page, 'Listen')).toBeVisible()
  await expect(remote.page).toHaveURL(`/nurseries/${nurseryId}/monitor`)
})

test('a test alert reaches the phone that asked for it', async ({ nursery: { remote } }) => {
  await openFromMore(remote.page, 'Settings')

  await getButton(remote.page, 'Send a test alert').click()

  await expect(getVisibleText(remote.page, `Test alert from ${NURSERY_NAME}`)).toBeVisible()
})

test('an alert that is tapped in Settings returns to the monitor that is listening', async ({
  nursery: { hub, remote },
}) => {
  await openMonitor(hub.page, remote.page)
  await setListening(remote.page, true)
  await openFromMore(remote.page, 'Settings')
  await getButton(remote.page, 'Send a test alert').click()

  await remote.page.getByRole('button', { name: /^Test alert/ }).click()

  await openTab(remote.page, 'Monitor')
  await expect(getSwitch(remote.page, 'Listen')).toBeChecked()
})

test('a lost microphone is pushed, and its alert opens the Player with the fault', async ({
  nursery: { hub, remote, ownerEmail },
}) => {
  await dispatchDeviceEvent(hub.page, 'tiptoe:microphone', { isSilenced: true })
  await enableCapture(hub.page, 'Microphone')
  await openFromMore(remote.page, 'Settings')

  await getSwitch(remote.page, 'Cry alerts').click()
  await remote.page.getByRole('button', { name: /^The Hub in/ }).click({ timeout: 60_000 })

  expect(await listPushTitles(ownerEmail)).toEqual([expect.stringMatching(/can.t listen$/)])
  await expect(getButton(remote.page, 'Play')).toBeVisible()
  await expect(getVisibleText(remote.page, 'The Hub can’t hear crying')).toBeVisible()
})
