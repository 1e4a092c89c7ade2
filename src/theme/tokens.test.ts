import { applyOpacity, type Theme, themes, TINT_OPACITY } from './tokens'

type ColorName = keyof Theme['colors'] | keyof Theme['accents']

function parseColor(color: string) {
  return color.match(/\w\w/g)!.map((channel) => parseInt(channel, 16) / 255)
}

function blendColors(topColor: string, bottomColor: string) {
  const top = parseColor(topColor)
  const alpha = top[3]!
  return parseColor(bottomColor).map(
    (channel, index) => top[index]! * alpha + channel * (1 - alpha),
  )
}

/** Relative luminance and contrast ratio as WCAG 2 defines them. */
function getLuminance(channels: number[]) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  )
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!
}

function getContrast(firstChannels: number[], secondChannels: number[]) {
  const luminances = [getLuminance(firstChannels), getLuminance(secondChannels)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

function createColorPairs(foregrounds: string[], surfaces: string[]) {
  return foregrounds.flatMap((foreground) =>
    surfaces.map((surface) => [foreground, surface] as [ColorName, ColorName]),
  )
}

describe.each(Object.values(themes))(
  'the $scheme scheme keeps a contrast of 4.5',
  ({ colors, accents }) => {
    const palette = { ...colors, ...accents }
    const statusNames = ['success', 'warning', 'danger']
    const accentNames = Object.keys(accents)

    it.each([
      ...createColorPairs(
        ['text', 'secondaryText', ...statusNames, ...accentNames],
        ['background', 'card', 'fill'],
      ),
      ...createColorPairs(['inverseText'], ['text', ...accentNames]),
    ])('for %s on %s', (foreground, surface) => {
      const contrast = getContrast(parseColor(palette[foreground]), parseColor(palette[surface]))

      expect(contrast).toBeGreaterThanOrEqual(4.5)
    })

    it.each(createColorPairs(statusNames, ['background', 'card']))(
      'for %s on its tint over %s',
      (status, surface) => {
        const tint = blendColors(applyOpacity(palette[status], TINT_OPACITY), palette[surface])

        expect(getContrast(parseColor(palette[status]), tint)).toBeGreaterThanOrEqual(4.5)
      },
    )
  },
)
