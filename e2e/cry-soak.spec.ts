import { expect, test } from '@playwright/test'

import { createCryDetector, CRY_SAMPLE_RATE } from '../src/cry/cry-detector'
import { BUNDLED_LOOP_FILE_NAMES, readBundledLoop } from '../test/cry/bundled-loops'
import { createRandom, simulateRoom } from '../test/cry/simulate-room'

const NIGHT_SAMPLE_COUNT = 8 * 3600 * CRY_SAMPLE_RATE

// It needs no browser. It is here because Jest's sandbox runs the detector several times slower.
test('eight hours of the Hub’s own sounds raise no cry alert at the default sensitivity', () => {
  test.setTimeout(900_000)
  const detector = createCryDetector({ sensitivity: 'med' })
  const loops = BUNDLED_LOOP_FILE_NAMES.map(readBundledLoop)
  const random = createRandom(1)
  const detections: boolean[] = []

  for (let sampleCount = 0; sampleCount < NIGHT_SAMPLE_COUNT;) {
    const heard = simulateRoom(loops[detections.length % loops.length]!, random)
    detections.push(detector.processSamples(heard))
    sampleCount += heard.length
  }

  expect(new Set(detections)).toEqual(new Set([false]))
})
