export interface ConvLayerParameters {
  inputChannels: number
  outputChannels: number
  outputBands: number
  inputBands: number
  timeKernel: number
  bandKernel: number
  timeStride: number
  bandStride: number
  dilation: number
  isResidual: boolean
  /** Ordered by time (oldest first), output channel, band, then input channel. */
  weights: number[]
  biases: number[]
}

/** A causal convolution with ReLU that takes one frame, ordered by band and channel, at a time. */
export class ConvLayer {
  private readonly parameters: ConvLayerParameters
  private readonly weights: Float32Array
  private readonly history: Float32Array
  private readonly output: Float32Array
  private pendingFrameCount = 0

  constructor(parameters: ConvLayerParameters) {
    const { inputBands, inputChannels, timeKernel, dilation } = parameters
    this.parameters = parameters
    this.weights = Float32Array.from(parameters.weights)
    this.history = new Float32Array(((timeKernel - 1) * dilation + 1) * inputBands * inputChannels)
    this.output = new Float32Array(parameters.outputBands * parameters.outputChannels)
  }

  /** Returns the output, in a reused buffer, for every `timeStride`th frame; otherwise null. */
  processFrame(frame: Float32Array): Float32Array | null {
    const { history, output } = this
    const { outputBands, outputChannels, timeStride, isResidual } = this.parameters
    history.copyWithin(0, frame.length)
    history.set(frame, history.length - frame.length)
    this.pendingFrameCount = (this.pendingFrameCount + 1) % timeStride
    if (this.pendingFrameCount !== 0) return null

    for (let band = 0; band < outputBands; band++) {
      for (let channel = 0; channel < outputChannels; channel++) {
        const index = band * outputChannels + channel
        output[index] = Math.max(this.convolve(band, channel), 0) + (isResidual ? frame[index]! : 0)
      }
    }
    return output
  }

  reset(): void {
    this.history.fill(0)
    this.pendingFrameCount = 0
  }

  private convolve(band: number, channel: number): number {
    const { history, weights, parameters } = this
    const { inputChannels, outputChannels, timeKernel } = parameters
    const rowSize = parameters.bandKernel * inputChannels
    const tapSpacing = parameters.dilation * parameters.inputBands * inputChannels
    const bandOffset = band * parameters.bandStride * inputChannels
    let sum = parameters.biases[channel]!
    for (let tap = 0; tap < timeKernel; tap++) {
      let inputIndex = tap * tapSpacing + bandOffset
      let weightIndex = (tap * outputChannels + channel) * rowSize
      const rowEnd = weightIndex + rowSize
      while (weightIndex < rowEnd) sum += weights[weightIndex++]! * history[inputIndex++]!
    }
    return sum
  }
}
