import { readFile } from 'node:fs/promises'
import path from 'node:path'

import { chromium } from '@playwright/test'

import { getChromiumLaunchOptions } from './lib/chromium'
import { ROOT_DIRECTORY } from './lib/paths'

const IMAGE_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/images')

const NO_SKY = '#sky { display: none }'
const SILHOUETTE = `${NO_SKY} #face { display: none } #moon { mask: url(#face-cutout); stroke: #fff } #mark { fill: #fff }`

/** Android shows only the middle 72 of an adaptive icon's 108 units. */
const ADAPTIVE_SCALE = 72 / 108

const IMAGES = [
  { name: 'icon', size: 1024, markScale: 1, css: '' },
  {
    name: 'adaptive-icon-background',
    size: 1024,
    markScale: 0,
    css: `#sky circle { scale: ${ADAPTIVE_SCALE}; transform-origin: center }`,
  },
  { name: 'adaptive-icon-foreground', size: 1024, markScale: ADAPTIVE_SCALE, css: NO_SKY },
  { name: 'adaptive-icon-monochrome', size: 1024, markScale: ADAPTIVE_SCALE, css: SILHOUETTE },
  { name: 'notification-icon', size: 96, markScale: 1.5, css: SILHOUETTE },
  { name: 'splash-icon', size: 1024, markScale: 1.3, css: NO_SKY },
]

async function main(): Promise<void> {
  const svg = await readFile(path.join(IMAGE_DIRECTORY, 'icon.svg'), 'utf8')
  const browser = await chromium.launch(getChromiumLaunchOptions())
  const page = await browser.newPage()
  for (const { name, size, markScale, css } of IMAGES) {
    await page.setViewportSize({ width: size, height: size })
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } #mark { scale: ${markScale}; transform-origin: center } ${css}</style>${svg}`,
    )
    await page.screenshot({ path: path.join(IMAGE_DIRECTORY, `${name}.png`), omitBackground: true })
  }
  await browser.close()
}

void main()
