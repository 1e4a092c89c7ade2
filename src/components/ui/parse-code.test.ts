import { parseCode } from './parse-code'

it.each([
  ['spaces', ' 482 913\n'],
  ['a dash', '482-913'],
  ['a sentence with other numbers', 'Valid for 10 minutes: 482913.'],
  ['a sentence and two halves', 'Valid for 10 minutes: 482 913'],
  ['full-width digits', '４８２９１３'],
  ['Arabic digits', '٤٨٢٩١٣'],
  ['Persian digits', '۴۸۲۹۱۳'],
  ['Devanagari digits', '४८२९१३'],
  ['a seventh digit', '4829137'],
])('reads a six-digit code from text with %s', (_description, text) => {
  expect(parseCode(text, 6, 'digits')).toBe('482913')
})

it.each([
  ['lower case and a dash', 'k7mw-4qxd'],
  ['a sentence and two halves', 'Join Nursery A on Tiptoe with the code K7MW-4QXD.'],
  ['a link', 'Join me: tiptoe://join?code=K7MW4QXD'],
])('reads an alphanumeric code from text with %s', (_description, text) => {
  expect(parseCode(text, 8, 'alphanumeric')).toBe('K7MW4QXD')
})

it('keeps an incomplete code', () => {
  expect(parseCode('48', 6, 'digits')).toBe('48')
})
