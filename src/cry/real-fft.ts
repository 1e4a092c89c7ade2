/** Power spectrum of a real signal, through a complex FFT of half the size. */
export class RealFft {
  private readonly real: Float64Array
  private readonly imaginary: Float64Array
  private readonly cosines: Float64Array
  private readonly sines: Float64Array
  private readonly reversedIndices: Uint16Array

  /** `size` is a power of two. */
  constructor(size: number) {
    const halfSize = size / 2
    const getAngle = (index: number) => (-2 * Math.PI * index) / size
    this.real = new Float64Array(halfSize)
    this.imaginary = new Float64Array(halfSize)
    this.cosines = this.real.map((_, index) => Math.cos(getAngle(index)))
    this.sines = this.real.map((_, index) => Math.sin(getAngle(index)))
    this.reversedIndices = new Uint16Array(halfSize)
    for (let index = 1; index < halfSize; index++) {
      this.reversedIndices[index] =
        (this.reversedIndices[index >> 1]! >> 1) | (index & 1 ? halfSize >> 1 : 0)
    }
  }

  /** Fills `power` with the lowest bins of `samples` multiplied by `window`. */
  computePower(samples: Float32Array, window: Float64Array, power: Float64Array): void {
    const { real, imaginary, cosines, sines, reversedIndices } = this
    const halfSize = real.length
    for (let index = 0; index < halfSize; index++) {
      const source = 2 * reversedIndices[index]!
      real[index] = samples[source]! * window[source]!
      imaginary[index] = samples[source + 1]! * window[source + 1]!
    }
    this.applyButterflies()
    // The even and odd samples were packed as real and imaginary parts; separate their spectra.
    for (let bin = 0; bin < power.length; bin++) {
      const mirror = (halfSize - bin) % halfSize
      const evenReal = real[bin]! + real[mirror]!
      const evenImaginary = imaginary[bin]! - imaginary[mirror]!
      const oddReal = imaginary[bin]! + imaginary[mirror]!
      const oddImaginary = real[mirror]! - real[bin]!
      const binReal = evenReal + cosines[bin]! * oddReal - sines[bin]! * oddImaginary
      const binImaginary = evenImaginary + cosines[bin]! * oddImaginary + sines[bin]! * oddReal
      power[bin] = (binReal * binReal + binImaginary * binImaginary) / 4
    }
  }

  private applyButterflies(): void {
    const { real, imaginary, cosines, sines } = this
    const halfSize = real.length
    for (let span = 1; span < halfSize; span *= 2) {
      for (let offset = 0; offset < span; offset++) {
        const cosine = cosines[(offset * halfSize) / span]!
        const sine = sines[(offset * halfSize) / span]!
        for (let low = offset; low < halfSize; low += 2 * span) {
          const high = low + span
          const rotatedReal = cosine * real[high]! - sine * imaginary[high]!
          const rotatedImaginary = cosine * imaginary[high]! + sine * real[high]!
          real[high] = real[low]! - rotatedReal
          imaginary[high] = imaginary[low]! - rotatedImaginary
          real[low]! += rotatedReal
          imaginary[low]! += rotatedImaginary
        }
      }
    }
  }
}
