export type CodeKind = 'digits' | 'alphanumeric'

/** The zero of Arabic, Persian, Devanagari, Bengali, Thai and Burmese keypads. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040]

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0)
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9)
  return zero === undefined ? character : String(codePoint - zero)
}

/** Returns the code in typed or pasted `text`, such as "482 913" or "Your code is 482913." */
export function parseCode(text: string, length: number, kind: CodeKind): string {
  const normalizedText = text.normalize('NFKC').replace(/\D/g, convertToAsciiDigit)
  const wholeCodePattern = new RegExp(
    `\\b[${kind === 'digits' ? '0-9' : '0-9A-Z'}]{${length}}\\b`,
    'g',
  )
  const wholeCode = normalizedText.match(wholeCodePattern)?.at(-1)
  const otherCharacters = kind === 'digits' ? /\D/g : /[^0-9A-Z]/g
  return wholeCode ?? normalizedText.toUpperCase().replace(otherCharacters, '').slice(0, length)
}
