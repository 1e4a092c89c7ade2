import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { type Browser, chromium, type Page } from '@playwright/test'
import { build, type Plugin } from 'esbuild'

import type { GalleryScheme } from '../../dev/gallery/gallery-api'
import { getChromiumLaunchOptions } from './chromium'
import { ROOT_DIRECTORY } from './paths'
import { servePreview } from './preview'

export const DEVICES = {
  '320': { width: 320, height: 568, insets: { top: 20, bottom: 0, left: 0, right: 0 } },
  '390': { width: 390, height: 844, insets: { top: 54, bottom: 34, left: 0, right: 0 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20, left: 0, right: 0 } },
  landscape: { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 54, right: 54 } },
}

export type Device = (typeof DEVICES)[keyof typeof DEVICES]

/** A busy machine needs more than Playwright's default of 30 s to evaluate the whole bundle. */
const LOAD_TIMEOUT_MS = 120_000

const PAGE_HTML = `<!doctype html>
<html lang="en"><meta charset="utf-8"><title>Tiptoe gallery</title>
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">
<style>html, body, main { display: flex; flex: 1; height: 100%; margin: 0; min-width: 0; overflow: hidden }</style>
<body><script src="/gallery.js"></script></body></html>`

/** What Metro would provide. The gallery has no routes or sounds for `require.context` to list. */
const GLOBALS_SOURCE = `var process = { env: { EXPO_OS: 'web' } };
var createEmptyContext = () => ({ keys: () => [] });`

/** These files of Expo's import names that exist only as types, which esbuild rejects. */
const skipTypeDeclarations: Plugin = {
  name: 'skip-type-declarations',
  setup: ({ onLoad }) => onLoad({ filter: /ts-declarations/ }, () => ({ contents: '' })),
}

/** Returns `<directory>.<name>` for `<directory>/<name>.fixtures.tsx`: the start of its fixture ids. */
function getModuleName(fixtureFile: string): string {
  return `${path.basename(path.dirname(fixtureFile))}.${path.basename(fixtureFile).split('.')[0]}`
}

/** Bundles only `fixtureFiles`. esbuild does this in about a second, and Metro cannot take a subset. */
async function buildGallery(fixtureFiles: string[], outputDirectory: string): Promise<void> {
  const modules = fixtureFiles.map(
    (file) => `${JSON.stringify(getModuleName(file))}: require(${JSON.stringify(file)})`,
  )
  await build({
    stdin: {
      contents: `require('./dev/gallery/mount-gallery').mountGallery({ ${modules.join(', ')} })`,
      resolveDir: ROOT_DIRECTORY,
    },
    outfile: path.join(outputDirectory, 'gallery.js'),
    bundle: true,
    jsx: 'automatic',
    logLevel: 'error',
    plugins: [skipTypeDeclarations],
    publicPath: '/',
    // The web settings of Expo's Metro configuration.
    alias: {
      'react-native': 'react-native-web',
      '@react-native/assets-registry/registry': 'react-native-web/dist/modules/AssetRegistry',
      'node:async_hooks': 'data:text/javascript,export class AsyncLocalStorage {}',
    },
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'],
    loader: { '.js': 'jsx', '.ttf': 'file', '.png': 'file', '.wav': 'empty', '.m4a': 'empty' },
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      'process.env.NODE_ENV': '"production"',
      'require.context': 'createEmptyContext',
    },
    banner: { js: GLOBALS_SOURCE },
  })
  await writeFile(path.join(outputDirectory, 'index.html'), PAGE_HTML)
}

/** Builds and serves the gallery of `fixtureFiles` for as long as `run` takes. */
export async function runWithGallery<Result>(
  fixtureFiles: string[],
  run: (browser: Browser, url: string) => Promise<Result>,
): Promise<Result> {
  const bundleDirectory = await mkdtemp(path.join(tmpdir(), 'tiptoe-gallery-'))
  const browser = await chromium.launch(getChromiumLaunchOptions())
  try {
    await buildGallery(fixtureFiles, bundleDirectory)
    const server = await servePreview(bundleDirectory)
    return await run(browser, server.url).finally(server.close)
  } finally {
    await browser.close()
    await rm(bundleDirectory, { recursive: true })
  }
}

/** `fontScale` applies to all text, also where `maxFontSizeMultiplier` caps it on a phone. */
export async function openGallery(
  browser: Browser,
  url: string,
  { deviceScaleFactor = 1, fontScale = 1 } = {},
): Promise<Page> {
  // Chromium applies `text-size-adjust` only in mobile emulation.
  const context = await browser.newContext({
    deviceScaleFactor,
    isMobile: true,
    reducedMotion: 'reduce',
  })
  const page = await context.newPage()
  page.on('pageerror', (error) => {
    console.error(error.stack)
    process.exitCode = 1
  })
  await page.goto(url, { timeout: LOAD_TIMEOUT_MS })
  await page.addStyleTag({ content: `body * { text-size-adjust: ${fontScale * 100}% }` })
  return page
}

export async function showFixture(
  page: Page,
  id: string,
  scheme: GalleryScheme,
  device: Device,
): Promise<void> {
  await page.setViewportSize({ width: device.width, height: device.height })
  await page.evaluate((options) => window.gallery.showFixture(options), {
    id,
    scheme,
    insets: device.insets,
  })
  await page.getByTestId('fixture').waitFor({ state: 'attached', timeout: 10_000 })
  // Views that measure themselves settle in the frames after their first layout.
  await page.evaluate(
    'document.fonts.ready.then(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))))',
  )
}
