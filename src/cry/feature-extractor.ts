import { RealFft } from './real-fft'

// These values are fixed by the trained model: see server/training/features.py.
export const CRY_SAMPLE_RATE = 16_000
export const WINDOW_SIZE = 512
export const HOP_SIZE = 400
export const BAND_COUNT = 51
export const BIN_COUNT = 120
const CHANNEL_COUNT = 2
const MIN_FREQUENCY_HZ = 250
const MAX_FREQUENCY_HZ = 3700
const POWER_FLOOR = 1e-10
const FLOOR_FALL_RATIO = 0.25
const FLOOR_RISE_DB = 0.06
const MAX_EXCESS_DB = 40
const SCALE_DB = 15

/** A Hann window with a sum of 1. */
const WINDOW = Float64Array.from(
  { length: WINDOW_SIZE },
  (_, index) => (1 - Math.cos((2 * Math.PI * index) / WINDOW_SIZE)) / WINDOW_SIZE,
)

/** The fractional band index of each FFT bin, on the mel scale. */
const BAND_POSITIONS = Float64Array.from({ length: BIN_COUNT }, (_, bin) => {
  const minMel = convertToMel(MIN_FREQUENCY_HZ)
  const mel = convertToMel((bin * CRY_SAMPLE_RATE) / WINDOW_SIZE)
  return ((mel - minMel) / (convertToMel(MAX_FREQUENCY_HZ) - minMel)) * (BAND_COUNT + 1) - 1
})

function convertToMel(frequencyHz: number): number {
  return Math.log1p(frequencyHz / 700)
}

/**
 * Turns a window of samples into two values per mel band: the level above an adaptive noise
 * floor, which removes a steady sound that the Hub plays, and the level relative to the other
 * bands, which needs no history.
 */
export class FeatureExtractor {
  private readonly fft = new RealFft(WINDOW_SIZE)
  private readonly binPower = new Float64Array(BIN_COUNT)
  private readonly levelsDb = new Float64Array(BAND_COUNT)
  private readonly floorsDb = new Float64Array(BAND_COUNT)
  private readonly features = new Float32Array(BAND_COUNT * CHANNEL_COUNT)
  private hasFloors = false

  /** Returns values ordered by band, then channel, in a buffer that the next call overwrites. */
  extractFeatures(samples: Float32Array): Float32Array {
    const { levelsDb, floorsDb, features } = this
    const meanDb = this.measureLevels(samples)
    if (!this.hasFloors) floorsDb.set(levelsDb)
    this.hasFloors = true
    for (let band = 0; band < BAND_COUNT; band++) {
      const excessDb = levelsDb[band]! - floorsDb[band]!
      floorsDb[band]! += Math.min(FLOOR_FALL_RATIO * excessDb, FLOOR_RISE_DB)
      features[CHANNEL_COUNT * band] = Math.min(Math.max(excessDb, 0), MAX_EXCESS_DB) / SCALE_DB
      features[CHANNEL_COUNT * band + 1] = (levelsDb[band]! - meanDb) / SCALE_DB
    }
    return features
  }

  reset(): void {
    this.hasFloors = false
  }

  /** Fills `levelsDb` and returns its mean. */
  private measureLevels(samples: Float32Array): number {
    const { binPower, levelsDb } = this
    this.fft.computePower(samples, WINDOW, binPower)
    levelsDb.fill(POWER_FLOOR)
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const band = Math.floor(BAND_POSITIONS[bin]!)
      const upperPower = (BAND_POSITIONS[bin]! - band) * binPower[bin]!
      if (band >= 0 && band < BAND_COUNT) levelsDb[band]! += binPower[bin]! - upperPower
      if (band >= -1 && band < BAND_COUNT - 1) levelsDb[band + 1]! += upperPower
    }
    let sumDb = 0
    for (let band = 0; band < BAND_COUNT; band++) {
      levelsDb[band] = 10 * Math.log10(levelsDb[band]!)
      sumDb += levelsDb[band]!
    }
    return sumDb / BAND_COUNT
  }
}
