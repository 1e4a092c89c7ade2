import type { MusicItem, MusicPage, MusicQuery } from '@/api/generated/types.gen'

/** With these limits, the longest page fits in the server's 64 KB socket message. */
const PAGE_SIZE = 40
const MAX_TEXT_LENGTH = 100

/** Makes a tag from a music file fit the server's limits. */
export function cleanMusicText(text: string): string {
  const printableText = text.replace(/[\p{Cc}\p{Cs}]+/gu, ' ').trim()
  return Array.from(printableText).slice(0, MAX_TEXT_LENGTH).join('')
}

/** Ignores case, accents and the kind of apostrophe. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
}

/** An item matches when its title and subtitle together contain every word of `search`. */
export function selectMusicPage(
  items: readonly MusicItem[],
  { search = '', offset = 0 }: MusicQuery,
): Omit<MusicPage, 'provider'> {
  const words = normalizeSearchText(search).split(/\s+/).filter(Boolean)
  const isMatch = ({ title, subtitle }: MusicItem) => {
    const text = normalizeSearchText(`${title} ${subtitle}`)
    return words.every((word) => text.includes(word))
  }
  const matches = words.length === 0 ? items : items.filter(isMatch)
  const end = offset + PAGE_SIZE
  return { items: matches.slice(offset, end), nextOffset: end < matches.length ? end : null }
}
