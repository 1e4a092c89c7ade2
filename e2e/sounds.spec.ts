import { expect, type Page } from '@playwright/test'
import { ofetch } from 'ofetch'

import { getAudibleSources, getOutputVolume } from './support/audio-probe'
import { getButton, getVisibleText, openTab } from './support/controls'
import { getStackAddresses, setEntitlement } from './support/dev-api'
import { test } from './support/fixtures'
import { DEFAULT_VOLUME, waitForVolume } from './support/flows'

/** Synthesis runs at low priority, so a busy machine slows it most. */
const SYNTHESIS_TIMEOUT_MS = 120_000
/** The preview's file cache hands out blob addresses. */
const CACHED_SOURCE = /^blob:\S+$/
/** A lullaby that started as a stream stays one until its end. */
const LULLABY_SOURCE = /^blob:|\/audio\?grant=/

test.describe.configure({ timeout: 2 * SYNTHESIS_TIMEOUT_MS })

/** The test server renders a catalog sound only when it is first requested. */
async function renderCatalogSound(soundId: string): Promise<void> {
  const baseURL = getStackAddresses().apiUrl
  await ofetch(`/sounds/${soundId}/audio`, { baseURL, responseType: 'arrayBuffer' })
}

async function playCatalogSound(remote: Page, title: string): Promise<void> {
  await openTab(remote, 'Sounds')
  await openTab(remote, 'Catalog')
  await getButton(remote, title).click()
}

async function generateWithOneCredit(remote: Page, email: string, mood: string): Promise<void> {
  await setEntitlement(email, { tier: 'free', credits: 1 })
  await remote.reload()
  await openTab(remote, 'Sounds')
  await openTab(remote, 'Generated')
  await getButton(remote, 'New lullaby, 1 credit').click()
  await remote.getByRole('textbox', { name: 'Describe the mood' }).fill(mood)
  await getButton(remote, 'Generate').click()
}

test('acceptance 10: the balance is 1 again after a generation fails', async ({
  nursery: { remote, ownerEmail },
}) => {
  await generateWithOneCredit(remote.page, ownerEmail, 'Soft rain #fail')

  await expect(getVisibleText(remote.page, 'That lullaby didn’t work out')).toBeVisible()
  // The balance was 1 before the debit too, so only a new response proves the refund.
  const accountResponse = remote.page.waitForResponse('**/me')
  await remote.page.reload()

  expect(await (await accountResponse).json()).toMatchObject({ plan: { credits: 1 } })
  await expect(getVisibleText(remote.page, 'You have 1 credit')).toBeVisible()
})

test('a generated lullaby plays on the Hub under its title', async ({
  nursery: { hub, remote, ownerEmail },
}) => {
  await generateWithOneCredit(remote.page, ownerEmail, 'A harp under the moon')

  await getButton(remote.page, 'Play on the Hub').click({ timeout: SYNTHESIS_TIMEOUT_MS })

  await expect.poll(() => getAudibleSources(hub.page)).toMatch(LULLABY_SOURCE)
  const tile = remote.page.getByRole('button', { name: /, Playing$/ })
  const [title = ''] = (await tile.innerText()).split('\n')
  await expect(getVisibleText(hub.page, title)).toBeVisible()
  await expect(getButton(remote.page, 'New lullaby, No credits')).toBeVisible()
})

test('an offline Hub plays a cached catalog sound', async ({ nursery: { hub, remote } }) => {
  await renderCatalogSound('pink-noise')
  await playCatalogSound(remote.page, 'Pink noise')
  await expect.poll(() => getAudibleSources(hub.page)).toMatch(CACHED_SOURCE)
  await getButton(remote.page, 'Pause').click()
  await waitForVolume(hub.page, 0)

  hub.network.cut()
  await hub.page.reload()
  await getButton(hub.page, 'Resume').click()

  await waitForVolume(hub.page, DEFAULT_VOLUME)
  await expect.poll(() => getAudibleSources(hub.page)).toMatch(CACHED_SOURCE)
  await expect(getVisibleText(hub.page, 'Pink noise')).toBeVisible()
})

test('a sound that will not play becomes white noise, and the Remote says so', async ({
  nursery: { hub, remote },
}) => {
  await hub.page.route('**/sounds/pink-noise/audio', (route) =>
    route.fulfill({ contentType: 'audio/wav', body: 'corrupt' }),
  )

  await playCatalogSound(remote.page, 'Pink noise')

  await expect.poll(() => getAudibleSources(hub.page)).toContain('white-noise')
  await expect(getVisibleText(remote.page, 'Couldn’t play Pink noise')).toBeVisible()
})

test('a preview plays on the phone and not in the nursery', async ({
  nursery: { hub, remote },
}) => {
  await openTab(remote.page, 'Sounds')

  await getButton(remote.page, 'Preview Ocean waves').click()

  await expect.poll(() => getAudibleSources(remote.page)).toContain('ocean-waves')
  expect(await getOutputVolume(hub.page)).toBe(0)
  await openTab(remote.page, 'Player')
  await waitForVolume(remote.page, 0)
})
