import { parseArgs } from 'node:util'

import type { Browser, Page } from '@playwright/test'
import axe from 'axe-core'

import { findFixtureFiles } from '../dev/gallery/find-fixture-files'
import type { GalleryScheme } from '../dev/gallery/gallery-api'
import { sizes } from '../src/theme/tokens'
import { DEVICES, openGallery, runWithGallery, showFixture } from './lib/gallery'

declare global {
  interface Window {
    axe: typeof axe
  }
}

const FAILING_IMPACTS = ['serious', 'critical']

/** A screen reader on a phone scrolls any scroll view, so it needs no keyboard focus. */
const WEB_ONLY_RULES = ['scrollable-region-focusable']

/** The dimmed Hub is low in contrast on purpose; a touch restores it. */
const DIMMED_FIXTURE_PATTERN = /^hub-player\..*dimmed/i

const CONTROL_SELECTOR =
  'button, [role=button], [role=link], [role=radio], [role=checkbox], [role=tab], [role=slider]'

async function findAxeViolations(page: Page, fixtureId: string): Promise<string[]> {
  const exemptRules = DIMMED_FIXTURE_PATTERN.test(fixtureId) ? ['color-contrast'] : []
  const rules = Object.fromEntries(
    [...WEB_ONLY_RULES, ...exemptRules].map((ruleId) => [ruleId, { enabled: false }]),
  )
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    { rules, resultTypes: ['violations'] } satisfies axe.RunOptions,
  )
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary}\n  ${node.html}`),
    )
}

/** Selects and measures in one task, so that a list cannot unmount a row in between. */
function findSmallTargets(page: Page): Promise<string[]> {
  return page.evaluate(
    ({ selector, minimumSize }) =>
      [...document.querySelectorAll<HTMLElement>(selector)]
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minimumSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `target-size: "${ariaLabel ?? textContent}" is ${offsetWidth} x ${offsetHeight}`,
        ),
    { selector: CONTROL_SELECTOR, minimumSize: sizes.target },
  )
}

async function checkFixtures(
  browser: Browser,
  url: string,
  scheme: GalleryScheme,
  size: keyof typeof DEVICES,
): Promise<string[]> {
  const page = await openGallery(browser, url)
  await page.addScriptTag({ content: axe.source })
  const fixtureIds = await page.evaluate(() => window.gallery.fixtureIds)
  const findings: string[] = []
  for (const id of fixtureIds) {
    await showFixture(page, id, scheme, DEVICES[size])
    const messages = [...(await findAxeViolations(page, id)), ...(await findSmallTargets(page))]
    findings.push(...messages.map((message) => `${id} (${scheme}, ${size}) ${message}`))
  }
  console.log(`${scheme}, ${size}: ${fixtureIds.length} fixtures, ${findings.length} findings`)
  return findings
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { filter: { type: 'string', default: '' } } })
  const files = findFixtureFiles(new RegExp(values.filter, 'i'))
  const findings = await runWithGallery(files, (browser, url) =>
    Promise.all([
      checkFixtures(browser, url, 'dark', '320'),
      checkFixtures(browser, url, 'light', '390'),
    ]),
  )
  for (const finding of findings.flat()) {
    console.error(finding)
    process.exitCode = 1
  }
}

void main()
