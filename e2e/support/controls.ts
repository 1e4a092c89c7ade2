import type { Locator, Page } from '@playwright/test'

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true })
}

export function getSwitch(page: Page, name: string): Locator {
  return page.getByRole('switch', { name, exact: true })
}

export function getSlider(page: Page, name: string): Locator {
  return page.getByRole('slider', { name, exact: true }).filter({ visible: true })
}

/** Screens under the top one stay mounted, so text is looked up among visible elements only. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true })
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click()
}

export async function pressBack(page: Page): Promise<void> {
  await page.getByLabel(/back$/i).filter({ visible: true }).click()
}

/** Presses a row whose accessible name starts with `title`. */
export async function pressRow(page: Page, title: string): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .filter({ visible: true })
    .click()
}

export async function confirmDialog(page: Page, label: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click()
}

/** Drags across the whole track, which takes a slider to its lowest or highest level. */
export async function dragSlider(slider: Locator, direction: 'down' | 'up'): Promise<void> {
  await slider.hover()
  const { x, y, width, height } = (await slider.boundingBox())!
  const [left, right] = [x + 2, x + width - 2]
  const { mouse } = slider.page()
  await mouse.move(direction === 'up' ? left : right, y + height / 2)
  await mouse.down()
  await mouse.move(direction === 'up' ? right + 15 : left - 15, y + height / 2, { steps: 20 })
  await mouse.up()
}
