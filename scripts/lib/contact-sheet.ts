import type { Page } from '@playwright/test'

export type Screenshot = { caption: string; image: Buffer }

const SHEET_WIDTH = 2050
const SHEET_MAX_HEIGHT = 1900
const GAP = 16
/** A taller screenshot, such as a tablet's, is scaled down to `REDUCED_TILE_WIDTH`. */
const MAX_TILE_HEIGHT = 900
const REDUCED_TILE_WIDTH = 390

/** Writes `screenshots`, all of `size`, in captioned grids to `<pathPrefix>-<n>.png`. Returns the paths. */
export async function writeContactSheets(
  page: Page,
  screenshots: Screenshot[],
  size: { width: number; height: number },
  pathPrefix: string,
): Promise<string[]> {
  const tileWidth = size.height > MAX_TILE_HEIGHT ? REDUCED_TILE_WIDTH : size.width
  const tileHeight = (size.height * tileWidth) / size.width
  const columnCount = Math.floor((SHEET_WIDTH - GAP) / (tileWidth + GAP))
  const capacity = columnCount * Math.floor(SHEET_MAX_HEIGHT / (tileHeight + 3 * GAP))
  const paths: string[] = []
  await page.setViewportSize({ width: SHEET_WIDTH, height: SHEET_MAX_HEIGHT })

  for (let start = 0; start < screenshots.length; start += capacity) {
    const figures = screenshots
      .slice(start, start + capacity)
      .map(
        ({ caption, image }) =>
          `<div style="width: ${tileWidth}px"><img width="${tileWidth}" src="data:image/png;base64,${image.toString('base64')}"><br>${caption}</div>`,
      )
    const columns = `repeat(${Math.min(columnCount, figures.length)}, auto)`
    await page.setContent(
      `<body style="margin: 0"><main style="display: inline-grid; grid-template-columns: ${columns}; gap: ${GAP}px; padding: ${GAP}px; background: #4a4a52; color: white; font: 16px sans-serif">${figures.join('')}</main>`,
    )
    const path = `${pathPrefix}-${paths.length + 1}.png`
    await page.locator('main').screenshot({ path })
    paths.push(path)
  }
  return paths
}
