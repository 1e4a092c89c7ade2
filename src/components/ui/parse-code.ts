export type CodeKind = 'digits' | 'alphanumeric'

/** Returns the code in typed or pasted `text`, such as "482 913" or "Your code is 482913." */
export function parseCode(text: string, length: number, kind: CodeKind): string {
  const normalizedText = text.normalize('NFKC')
  const wholeCodePattern = new RegExp(
    `\\b[${kind === 'digits' ? '0-9' : '0-9A-Z'}]{${length}}\\b`,
    'g',
  )
  const wholeCode = normalizedText.match(wholeCodePattern)?.at(-1)
  const otherCharacters = kind === 'digits' ? /\D/g : /[^0-9A-Z]/g
  return wholeCode ?? normalizedText.toUpperCase().replace(otherCharacters, '').slice(0, length)
}
