export type CodeKind = 'digits' | 'alphanumeric'

/** The zero of Arabic, Persian, Devanagari, Bengali, Thai and Burmese keypads. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040]

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0)
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9)
  return zero === undefined ? character : String(codePoint - zero)
}

/**
 * Returns the code in typed or pasted `text`, such as "482 913" or "Your code is 482913."
 * `length` must be even, because a code may be written in two halves.
 */
export function parseCode(text: string, length: number, kind: CodeKind): string {
  const normalizedText = text.normalize('NFKC').replace(/\D/g, convertToAsciiDigit)
  const alphabet = kind === 'digits' ? '0-9' : '0-9A-Z'
  const halfPattern = `[${alphabet}]{${length / 2}}`
  const codePattern = new RegExp(`\\b${halfPattern}[- ]?${halfPattern}\\b`, 'g')
  const codeText = normalizedText.match(codePattern)?.at(-1) ?? normalizedText.toUpperCase()
  return codeText.replace(new RegExp(`[^${alphabet}]`, 'g'), '').slice(0, length)
}
