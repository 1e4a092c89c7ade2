import path from 'node:path'
import { parseArgs } from 'node:util'

import type { Browser } from '@playwright/test'

import { findFixtureFiles } from '../dev/gallery/find-fixture-files'
import { type Screenshot, writeContactSheets } from './lib/contact-sheet'
import { DEVICES, openGallery, runWithGallery, showFixture } from './lib/gallery'

const USAGE = `Usage: npm run screenshots -- DIRECTORY [options]
  --filter REGEX       fixtures files whose path matches
  --states REGEX       fixtures whose id (directory.file.export.state) matches
  --sizes LIST         of ${Object.keys(DEVICES).join(',')} (default: 320,390,tablet)
  --schemes LIST       of dark,light (default: both)
  --scale NUMBER       device pixel ratio (default: 1)
  --font-scale NUMBER  the system text size, up to 2 (default: 1)`

function parseList<Item extends string>(list: string, allowedItems: readonly Item[]): Item[] {
  return list.split(',').map((name) => {
    const item = allowedItems.find((allowedItem) => allowedItem === name)
    if (!item) throw new Error(`"${name}" is not one of ${allowedItems.join(', ')}.`)
    return item
  })
}

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      filter: { type: 'string', default: '' },
      states: { type: 'string', default: '' },
      sizes: { type: 'string', default: '320,390,tablet' },
      schemes: { type: 'string', default: 'dark,light' },
      scale: { type: 'string', default: '1' },
      'font-scale': { type: 'string', default: '1' },
    },
  })
  if (!positionals[0]) throw new Error(USAGE)
  return {
    outputDirectory: path.resolve(positionals[0]),
    filePattern: new RegExp(values.filter, 'i'),
    idPattern: new RegExp(values.states, 'i'),
    sizes: parseList(values.sizes, Object.keys(DEVICES) as (keyof typeof DEVICES)[]),
    schemes: parseList(values.schemes, ['dark', 'light']),
    scale: Number(values.scale),
    fontScale: Number(values['font-scale']),
  }
}

async function captureScreenshots(
  browser: Browser,
  url: string,
  options: ReturnType<typeof parseOptions>,
): Promise<void> {
  const page = await openGallery(browser, url, {
    deviceScaleFactor: options.scale,
    fontScale: options.fontScale,
  })
  const sheetPage = await browser.newPage({ deviceScaleFactor: options.scale })
  const ids = (await page.evaluate(() => window.gallery.fixtureIds)).filter((id) =>
    options.idPattern.test(id),
  )
  if (ids.length === 0) throw new Error(`No fixture matches --states ${options.idPattern}.`)

  for (const size of options.sizes) {
    for (const scheme of options.schemes) {
      const screenshots: Screenshot[] = []
      for (const id of ids) {
        await showFixture(page, id, scheme, DEVICES[size])
        const image = await page.screenshot({
          path: path.join(options.outputDirectory, `${size}-${scheme}`, `${id}.png`),
        })
        screenshots.push({ caption: id.split('.').slice(2).join('.'), image })
      }
      const pathPrefix = path.join(options.outputDirectory, `sheet-${size}-${scheme}`)
      console.log(
        (await writeContactSheets(sheetPage, screenshots, DEVICES[size], pathPrefix)).join('\n'),
      )
    }
  }
}

async function main(): Promise<void> {
  const options = parseOptions()
  const files = findFixtureFiles(options.filePattern)
  await runWithGallery(files, (browser, url) => captureScreenshots(browser, url, options))
}

main().catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
