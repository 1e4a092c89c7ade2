import trainingScores from '../../test/cry/generated/scores.json'
import { readSynthesizedCry } from '../../test/cry/synthesized-cry'
import { CryScorer } from './cry-scorer'
import { BAND_COUNT, BIN_COUNT, CRY_SAMPLE_RATE, HOP_SIZE, WINDOW_SIZE } from './feature-extractor'
import model from './generated/model.json'

const cry = readSynthesizedCry()

function collectScores(scorer: CryScorer, chunkSize: number) {
  return Array.from({ length: Math.ceil(cry.length / chunkSize) }, (_, index) =>
    scorer.processSamples(cry.subarray(index * chunkSize, (index + 1) * chunkSize)),
  ).filter(Number.isFinite)
}

function countFeatureMultipliesPerSecond() {
  const butterflyCount = (WINDOW_SIZE / 4) * Math.log2(WINDOW_SIZE / 2)
  const perFrame = WINDOW_SIZE + 4 * butterflyCount + 8 * BIN_COUNT + 4 * BAND_COUNT
  return (perFrame * CRY_SAMPLE_RATE) / HOP_SIZE
}

function countNetworkMultipliesPerSecond() {
  let frameRate = CRY_SAMPLE_RATE / HOP_SIZE
  let count = 0
  for (const layer of model.layers) {
    frameRate /= layer.timeStride
    count += frameRate * layer.outputBands * layer.weights.length
  }
  const headSize = model.logitHead.weights.length + model.attentionHead.weights.length
  return count + frameRate * (headSize + model.scoreWindowSize)
}

describe('CryScorer', () => {
  it('gives the same scores as the training code', () => {
    const scores = collectScores(new CryScorer(), HOP_SIZE)

    expect(scores).toEqual(trainingScores.map((score) => expect.closeTo(score, 2)))
  })

  it('gives the same scores for any chunk size', () => {
    expect(collectScores(new CryScorer(), 37)).toEqual(collectScores(new CryScorer(), 1024))
  })

  it('scores like a new instance after a reset', () => {
    const scorer = new CryScorer()
    scorer.processSamples(cry.subarray(0, 33_333))

    scorer.reset()

    expect(collectScores(scorer, HOP_SIZE)).toEqual(collectScores(new CryScorer(), HOP_SIZE))
  })

  it('needs under one million multiply-accumulates per second of audio', () => {
    const count = countFeatureMultipliesPerSecond() + countNetworkMultipliesPerSecond()

    expect(count).toBeLessThan(1_000_000)
  })
})
