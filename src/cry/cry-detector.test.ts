import { BUNDLED_LOOP_FILE_NAMES, readBundledLoop } from '../../test/cry/bundled-loops'
import { createRandom, simulateRoom } from '../../test/cry/simulate-room'
import { readSynthesizedCry } from '../../test/cry/synthesized-cry'
import { createCryDetector, CRY_SAMPLE_RATE, CRY_THRESHOLDS } from './cry-detector'

const cry = readSynthesizedCry()

function createSilence(durationSec: number) {
  return new Float32Array(durationSec * CRY_SAMPLE_RATE)
}

function measureRms(samples: Float32Array) {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length)
}

describe('createCryDetector', () => {
  it.each(['low', 'med', 'high'] as const)(
    'detects a cry from a cold start at %s',
    (sensitivity) => {
      expect(createCryDetector({ sensitivity }).processSamples(cry)).toBe(true)
    },
  )

  it('detects a cry that is 30 dB quieter', () => {
    const quietCry = cry.map((sample) => sample / 32)

    expect(createCryDetector({ sensitivity: 'med' }).processSamples(quietCry)).toBe(true)
  })

  it('detects a cry under equally loud white noise that was already playing', () => {
    const detector = createCryDetector({ sensitivity: 'med' })
    const noise = readBundledLoop('white-noise.wav').subarray(0, cry.length)
    const gain = measureRms(noise) / measureRms(cry)
    detector.processSamples(noise)

    const isDetected = detector.processSamples(noise.map((sample, i) => sample + gain * cry[i]!))

    expect(isDetected).toBe(true)
  })

  it('detects two cries with three seconds of room noise between them', () => {
    const detector = createCryDetector({ sensitivity: 'med' })
    const random = createRandom(1)
    const splitIndex = 1.5 * CRY_SAMPLE_RATE
    detector.processSamples(cry.subarray(0, splitIndex))
    detector.processSamples(createSilence(3).map(() => 0.005 * (random() - 0.5)))

    expect(detector.processSamples(cry.subarray(splitIndex, 2 * splitIndex))).toBe(true)
  })

  it('ignores a squeal of half a second', () => {
    const samples = createSilence(6)
    samples.set(cry.subarray(0, CRY_SAMPLE_RATE / 2), 2 * CRY_SAMPLE_RATE)

    expect(createCryDetector({ sensitivity: 'med' }).processSamples(samples)).toBe(false)
  })

  it('ignores digital silence', () => {
    expect(createCryDetector({ sensitivity: 'high' }).processSamples(createSilence(10))).toBe(false)
  })

  it('stops detecting within five seconds after the cry ends', () => {
    const detector = createCryDetector({ sensitivity: 'high' })
    detector.processSamples(cry)
    detector.processSamples(createSilence(5))

    expect(detector.processSamples(createSilence(1))).toBe(false)
  })

  it('forgets a cry after a reset', () => {
    const detector = createCryDetector({ sensitivity: 'high' })
    detector.processSamples(cry)

    detector.reset()

    expect(detector.processSamples(createSilence(1))).toBe(false)
  })

  it('keeps working after non-finite samples', () => {
    const detector = createCryDetector({ sensitivity: 'med' })
    detector.processSamples(Float32Array.of(NaN, Infinity, -Infinity))

    expect(detector.processSamples(cry)).toBe(true)
  })

  it('lowers the threshold as the sensitivity rises', () => {
    expect(CRY_THRESHOLDS.low).toBeGreaterThan(CRY_THRESHOLDS.med)
    expect(CRY_THRESHOLDS.med).toBeGreaterThan(CRY_THRESHOLDS.high)
  })

  it.each(BUNDLED_LOOP_FILE_NAMES)('stays quiet while %s plays', (fileName) => {
    const roomSamples = simulateRoom(readBundledLoop(fileName), createRandom(1))

    expect(createCryDetector({ sensitivity: 'high' }).processSamples(roomSamples)).toBe(false)
  })
})
