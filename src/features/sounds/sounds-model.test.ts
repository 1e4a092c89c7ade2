import { SAMPLE_CATALOG } from '@/remote/sound.samples'

import { buildGridRows } from './sounds-model'

it('starts a row with a heading at each category', () => {
  const rows = buildGridRows(SAMPLE_CATALOG, true)

  expect(rows.map(({ heading, sounds }) => [heading, sounds.length])).toEqual([
    ['Noise', 2],
    ['Nature', 2],
    [null, 1],
    ['Around the house', 1],
  ])
})

it('fills every row when there are no headings', () => {
  const rows = buildGridRows(SAMPLE_CATALOG, false)

  expect(rows.map(({ sounds }) => sounds.length)).toEqual([2, 2, 2])
})
