import type { SoundAccent } from '@/lib/bundled-sounds'

import { drawPines, drawSea, drawTerrain } from './land-motifs'
import {
  createRandom,
  fillPath,
  fillRoundedPath,
  getCirclePath,
  getEllipsePath,
  getRectanglePath,
  type Scene,
  type Shape,
  strokePath,
  transformShapes,
} from './shapes'
import {
  drawCloudBank,
  drawFullMoon,
  drawGlow,
  drawNotes,
  drawSleepingFace,
  drawSleepingMoon,
  drawSparkles,
  drawStar,
  drawStars,
  GOLD,
} from './sky-motifs'

type Palette = { sky: string; far: string; middle: string; near: string; bright: string }

const ACCENT_HUES: [SoundAccent, number][] = [
  ['forest', 165],
  ['ocean', 205],
  ['rain', 232],
  ['lullaby', 268],
  ['heartbeat', 330],
]

/** Each is drawn around the origin, within a radius of about 55. */
const SUBJECTS: ((palette: Palette) => Shape[])[] = [
  () => drawSleepingMoon(0, 0, 42),
  ({ bright }) => drawFullMoon(0, 0, 38, bright),
  ({ bright }) => [
    ...drawGlow(0, 0, 40, bright),
    drawStar(0, 0, 40, bright),
    ...drawSleepingFace(0, 0, 0.75, '#4a3a5a'),
  ],
  function drawPlanet({ bright }) {
    return [
      ...drawGlow(0, 0, 36, bright),
      strokePath(getEllipsePath(0, 0, 62, 15), GOLD, 5),
      fillPath(getCirclePath(0, 0, 36), bright),
      strokePath('M-62 0a62 15 0 0 0 124 0', GOLD, 5),
    ]
  },
  function drawBalloon({ bright }) {
    return [
      ...drawGlow(0, -8, 36, bright),
      strokePath('M-11 28l4 16M11 28l-4 16', GOLD, 1.5),
      fillPath('M-12 30C-66-14-34-52 0-52S66-14 12 30Z', bright),
      fillPath('M-4 30C-26-14-14-52 0-52S26-14 4 30Z', '#fff4dc'),
      fillPath(getRectanglePath(-10, 42, 20, 14, 4), '#d9a566'),
    ]
  },
  function drawWhale({ bright }) {
    return [
      ...drawGlow(0, 0, 38, bright),
      fillRoundedPath(
        'M-54 4C-54-36 4-36 20-4C28 8 38 2 40-10L28-24L44-20L58-28L52-10C52 44-54 46-54 4Z',
        bright,
      ),
      strokePath('M-38 2q5 5 10 0M-12 14q4 12 14 10', '#4a3a5a', 2),
      strokePath('M-22-34q0-14-12-14M-22-34q0-18 12-16', GOLD, 3),
    ]
  },
  function drawKite({ bright }) {
    return [
      ...drawGlow(0, -8, 36, bright),
      strokePath('M0 32C-4 56-30 40-40 58S-66 62-72 60', GOLD, 2),
      fillRoundedPath('M0-52L32-18L0 32L-32-18Z', bright),
      fillPath('M0-52L32-18H0ZM0 32L-32-18H0Z', '#fff4dc'),
    ]
  },
  ({ bright }) => [...drawGlow(0, 0, 38, bright), ...drawNotes(-14, 0, 2.6, bright)],
]

const LANDSCAPES: ((palette: Palette) => Shape[])[] = [
  ({ far, middle, near }) => drawSea(194, [far, middle, near]),
  ({ far, middle, near }) => drawCloudBank(near, middle, far),
  ({ far, middle, near }) => [
    drawTerrain(198, 190, 44, far, 30),
    drawTerrain(226, 210, -38, middle, 20),
    drawTerrain(260, 230, 30, near),
  ],
  ({ far, middle, near }) => [
    drawTerrain(204, 200, -24, far, 110),
    drawPines(
      [
        [88, 216, 58],
        [272, 218, 64],
      ],
      middle,
    ),
    drawTerrain(230, 200, 20, middle),
    drawPines(
      [
        [22, 276, 136],
        [62, 280, 92],
        [300, 282, 90],
        [340, 276, 142],
      ],
      near,
    ),
  ],
  ({ far, middle, near }) => [
    fillRoundedPath('M-10 210L52 156L132 214L190 190L236 208L310 148L370 200V280H-10Z', far, 8),
    fillRoundedPath('M-10 250L96 202L190 250L272 208L370 254V280H-10Z', middle, 8),
    drawTerrain(264, 180, 14, near),
  ],
]

/** Composes a palette, a subject and a landscape from `seed`, for a sound with no scene of its own. */
export function createSeededScene(seed: string): Scene {
  const random = createRandom(seed)
  const pickItem = <Item>(items: Item[]): Item => items[Math.floor(random() * items.length)] as Item
  const pickOffset = (range: number): number => Math.round((random() * 2 - 1) * range)

  const [accent, accentHue] = pickItem(ACCENT_HUES)
  const hue = accentHue + pickOffset(16)
  const palette = {
    sky: `hsl(${hue}, 44%, 14%)`,
    far: `hsl(${hue}, 36%, 40%)`,
    middle: `hsl(${hue}, 40%, 30%)`,
    near: `hsl(${hue}, 44%, 22%)`,
    bright: `hsl(${hue + pickOffset(50)}, 70%, 82%)`,
  }
  const drawSubject = pickItem(SUBJECTS)
  const drawLandscape = pickItem(LANDSCAPES)
  const position = { x: 180 + pickOffset(24), y: 124, degrees: pickOffset(14) }
  const sparkleOffset = pickOffset(30)

  return {
    accent,
    background: palette.sky,
    drawShapes: () => [
      ...drawStars(palette.bright, 200),
      ...transformShapes(position, drawSubject(palette)),
      drawSparkles(
        [
          [76, 104 + sparkleOffset, 9],
          [286, 104 - sparkleOffset, 11],
        ],
        GOLD,
      ),
      ...drawLandscape(palette),
    ],
  }
}
