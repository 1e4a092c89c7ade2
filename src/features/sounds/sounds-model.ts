import type { SoundCategory } from '@/api/generated/types.gen'
import type { SoundSummary } from '@/remote/use-sounds'

export type SoundTab = 'bundled' | 'catalog' | 'music' | 'generated'

export type GridRow = { key: string; heading: string | null; sounds: SoundSummary[] }

const CATEGORY_HEADINGS: Record<SoundCategory, string> = {
  noise: 'Noise',
  comfort: 'Comfort',
  nature: 'Nature',
  home: 'Around the house',
  travel: 'On the move',
  lullaby: 'Lullabies',
}

/** With `hasHeadings`, each run of one category starts a row that carries its heading. */
export function buildGridRows(
  sounds: readonly SoundSummary[],
  hasHeadings: boolean,
  columnCount: number,
): GridRow[] {
  const rows: GridRow[] = []
  for (const sound of sounds) {
    const lastRow = rows.at(-1)
    const { category } = sound
    const isNewCategory = hasHeadings && category !== lastRow?.sounds[0]?.category
    const heading = isNewCategory && category ? CATEGORY_HEADINGS[category] : null
    if (lastRow && !heading && lastRow.sounds.length < columnCount) {
      lastRow.sounds.push(sound)
    } else {
      rows.push({ key: sound.id, heading, sounds: [sound] })
    }
  }
  return rows
}
