import { SAMPLE_CATALOG } from '@/remote/sound.samples'

import { buildGridRows } from './sounds-model'

it('starts a row with a heading at each category', () => {
  const rows = buildGridRows(SAMPLE_CATALOG, true, 2)

  expect(rows.map(({ heading, sounds }) => [heading, sounds.length])).toEqual([
    ['Noise', 2],
    ['Nature', 2],
    [null, 1],
    ['Around the house', 1],
  ])
})

it.each([
  [2, [2, 2, 2]],
  [4, [4, 2]],
])('fills rows of %i columns when there are no headings', (columnCount, expectedLengths) => {
  const rows = buildGridRows(SAMPLE_CATALOG, false, columnCount)

  expect(rows.map(({ sounds }) => sounds.length)).toEqual(expectedLengths)
})
