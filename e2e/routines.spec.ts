import { expect, type Page } from '@playwright/test'

import { getAudibleSources } from './support/audio-probe'
import { getButton, getVisibleText, openTab, pressBack } from './support/controls'
import { test } from './support/fixtures'

async function startNewRoutine(remote: Page, name: string): Promise<void> {
  await openTab(remote, 'Routines')
  await getButton(remote, 'New routine').click()
  await remote.getByRole('textbox', { name: 'Name' }).fill(name)
}

test('acceptance 6: a routine set to Go-To plays the Go-To Sound', async ({
  nursery: { hub, remote },
}) => {
  await openTab(remote.page, 'Sounds')
  const star = remote.page.getByRole('checkbox', { name: 'Go-To Sound: Ocean waves' })
  await star.click()
  await expect(star).toBeChecked()
  await startNewRoutine(remote.page, 'Bedtime')
  await expect(getButton(remote.page, 'Sound, Go-To Sound')).toBeVisible()
  await getButton(remote.page, 'Save routine').click()

  await getButton(remote.page, 'Start Bedtime').click()

  await expect.poll(() => getAudibleSources(hub.page)).toContain('ocean-waves')
  await expect(remote.page.getByRole('button', { name: /^Edit Bedtime, Playing/ })).toBeVisible()
})

test('leaving the routine editor asks before it discards a typed name', async ({
  nursery: { remote },
}) => {
  await startNewRoutine(remote.page, 'Nap')

  await pressBack(remote.page)
  await getButton(remote.page, 'Keep editing').click()
  await expect(remote.page.getByRole('textbox', { name: 'Name' })).toHaveValue('Nap')

  await pressBack(remote.page)
  await getButton(remote.page, 'Discard').click()
  await expect(getVisibleText(remote.page, 'No routines yet')).toBeVisible()
})
