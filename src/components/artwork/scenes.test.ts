import { BUNDLED_SOUNDS } from '@/lib/bundled-sounds'

import { getScene, SCENES_BY_SOUND_ID } from './scenes'

const generatedIds = Array.from({ length: 200 }, (_, index) => `generated-${index}`)

function serializeScene(soundId: string) {
  return JSON.stringify(getScene(soundId).drawShapes())
}

it.each(BUNDLED_SOUNDS)('has a scene in the accent of $id', ({ id, accent }) => {
  expect(SCENES_BY_SOUND_ID.get(id)?.accent).toBe(accent)
})

it('gives an unknown id the same scene every time', () => {
  expect(serializeScene('generated-1')).toBe(serializeScene('generated-1'))
})

it('gives different ids different scenes', () => {
  const soundIds = [...SCENES_BY_SOUND_ID.keys(), ...generatedIds]

  expect(new Set(soundIds.map(serializeScene)).size).toBe(soundIds.length)
})

it('draws every scene with at most 30 paths', () => {
  const pathCounts = [...SCENES_BY_SOUND_ID.keys(), ...generatedIds].map(
    (soundId) => getScene(soundId).drawShapes().length,
  )

  expect(Math.max(...pathCounts)).toBeLessThanOrEqual(30)
})

it('writes only valid numbers into paths, since the native parser throws on others', () => {
  const scenes = [...SCENES_BY_SOUND_ID.keys(), ...generatedIds].map(serializeScene)

  expect(scenes.join()).not.toMatch(/NaN|undefined|Infinity|--/)
})
