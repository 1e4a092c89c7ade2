import { drawHouse, drawLeaves, drawTerrain } from './land-motifs'
import {
  fillPath,
  fillRoundedPath,
  getCirclePath,
  getRectanglePath,
  type Scene,
  strokePath,
  transformShapes,
} from './shapes'
import {
  drawCloudBank,
  drawFullMoon,
  drawGlow,
  drawOrb,
  drawSleepingFace,
  drawSleepingMoon,
  drawSparkles,
  drawStar,
  drawStars,
  GOLD,
  LAMPLIGHT,
  type Sparkle,
} from './sky-motifs'

const HANGING_STARS: Sparkle[] = [
  [92, 96, 14],
  [126, 52, 9],
  [272, 74, 13],
  [304, 122, 9],
  [54, 58, 8],
]

export const BUNDLED_LULLABY_SCENES = {
  'brahms-lullaby': {
    accent: 'lullaby',
    background: '#1f1738',
    drawShapes: () => [
      ...drawStars('#e4d9fb', 200),
      ...drawSleepingMoon(186, 126, 50),
      strokePath(HANGING_STARS.map(([x, y]) => `M${x} 0V${y}`).join(''), '#6d58a8', 1),
      drawSparkles(HANGING_STARS, GOLD),
      ...drawCloudBank('#3b2d6b', '#54428f', '#6d58a8'),
    ],
  },
  'twinkle-twinkle': {
    accent: 'rain',
    background: '#131c4a',
    drawShapes: () => [
      ...drawStars('#dfe6ff', 240),
      ...drawGlow(180, 132, 50, '#ffe9a8'),
      ...transformShapes({ x: 180, y: 134, degrees: -10 }, [
        drawStar(0, 0, 54, '#fbdc85'),
        ...drawSleepingFace(0, 0, 1, '#9a6f2e'),
      ]),
      drawStar(86, 100, 10, '#b9c6ff'),
      drawStar(278, 172, 12, '#b9c6ff'),
      drawSparkles(
        [
          [266, 84, 13],
          [98, 182, 10],
          [40, 146, 7],
          [322, 118, 7],
          [136, 44, 7],
        ],
        '#fff3cf',
      ),
      drawTerrain(248, 200, 34, '#26358a', 70),
      drawTerrain(268, 220, -20, '#1b2768', 10),
    ],
  },
  'rock-a-bye-baby': {
    accent: 'forest',
    background: '#123238',
    drawShapes: () => [
      ...drawStars('#d5f2e6', 220),
      ...drawGlow(190, 160, 44, '#d5f2e6'),
      drawTerrain(246, 240, 30, '#1d4f4c', 40),
      fillPath(
        'M10 280C30 200 26 100 14 0H58C58 30 62 52 74 62C140 76 230 62 320 70C240 76 150 94 70 88C60 150 62 220 78 280Z',
        '#6a4d3e',
      ),
      ...drawLeaves(
        [
          [110, 70, -50],
          [170, 70, -35],
          [236, 68, -55],
          [296, 70, -20],
          [264, 74, 40],
          [100, 86, 55],
        ],
        1.15,
        '#6dbb90',
      ),
      ...drawLeaves(
        [
          [56, 40, -30],
          [138, 72, -100],
          [208, 70, -95],
          [304, 72, 45],
          [24, 110, 200],
        ],
        1.05,
        '#3c8a6c',
      ),
      ...transformShapes({ x: 190, y: 78, degrees: -7 }, [
        strokePath('M-46 82L0 0L46 82', '#e8d8b8', 2),
        fillPath(getCirclePath(-16, 76, 15), '#f3cfb0'),
        strokePath('M-19 73q3 3 7 0', '#8a5a44', 1.6),
        fillPath('M-4 86C-4 62 36 64 44 86Z', '#bfe6d6'),
        fillRoundedPath(
          'M-52 84H52C50 134-50 134-52 84ZM-52 84C-54 62-44 52-30 50L-34 84Z',
          '#e6b772',
          4,
        ),
        strokePath('M-42 97H42M-30 109H30', '#bd8a48', 2.5),
      ]),
    ],
  },
  'all-through-the-night': {
    accent: 'ocean',
    background: '#0e2238',
    drawShapes: () => [
      ...drawStars('#d7ecfa'),
      strokePath('M-20 130C60 40 130 130 210 76S330 40 380 56', '#5fd6b8', 54, 0.1),
      strokePath('M-20 136C60 46 130 136 210 82S330 46 380 62', '#5fd6b8', 26, 0.2),
      strokePath('M-20 143C60 53 130 143 210 89S330 53 380 69', '#a3f0d8', 6, 0.55),
      fillRoundedPath('M-10 220L84 130L140 184L250 108L370 210V280H-10Z', '#2a527c', 6),
      fillRoundedPath(
        'M84 130l24 23-15-3-9 9-9-9-14 2ZM250 108l32 27-20-3-11 12-12-12-23 0Z',
        '#d7e7f7',
        4,
      ),
      drawTerrain(226, 300, 46, '#173555'),
      ...drawGlow(164, 190, 16, LAMPLIGHT),
      ...drawHouse(164, 208, 1.1, '#0b1a2c', '#d7e7f7'),
      drawTerrain(256, 220, -22, '#102842', 30),
    ],
  },
  'frere-jacques': {
    accent: 'heartbeat',
    background: '#3a1f3a',
    drawShapes: () => [
      ...drawStars('#fbd9d0', 100),
      ...drawOrb(270, 204, 44, '#f5a983'),
      drawTerrain(214, 190, 26, '#74385a', 10),
      fillPath('M128 280V84H232V280Z', '#b8657a'),
      fillRoundedPath('M118 84L180 24L242 84Z', '#5c2c50', 6),
      fillPath(
        'M142 194V134a38 38 0 0 1 76 0v60Z' + 'M168 280v-34a12 12 0 0 1 24 0v34Z',
        '#34182f',
      ),
      strokePath('M124 200H236', '#de8f96', 8),
      ...transformShapes({ x: 180, y: 112, degrees: 12 }, [
        fillPath(getCirclePath(0, 58, 7), '#c9933f'),
        fillRoundedPath('M-27 52C-14 40-24 8 0 8S14 40 27 52ZM0-12V8', '#f7d488', 4),
      ]),
      strokePath(
        'M110 122q-10 20 0 40M92 112q-15 30 0 60M250 122q10 20 0 40M268 112q12 22 5 44',
        '#f7d488',
        4,
        0.8,
      ),
      drawTerrain(262, 180, -16, '#4c2546'),
    ],
  },
  'au-clair-de-la-lune': {
    accent: 'lullaby',
    background: '#1d1b3d',
    drawShapes: () => [
      ...drawStars('#ece6ff'),
      ...drawFullMoon(184, 130, 62, '#f3ecd4'),
      fillRoundedPath(
        'M-4 280V176L28 150L60 176V196H74V150H86V164L104 150L128 180V280ZM244 280V186L274 156L304 186V170L334 140L364 170V280Z',
        '#403a78',
      ),
      fillRoundedPath('M84 280V226L116 192H250L282 226V280ZM226 192V172H240V192Z', '#110f27'),
      fillPath(
        'M162 193C156 174 164 160 170 152C163 146 164 136 166 124L175 132H184L193 124C196 136 196 146 189 152C198 164 202 178 196 193Z',
        '#110f27',
      ),
      strokePath('M194 189C214 190 216 174 209 166', '#110f27', 5),
      fillPath(
        getRectanglePath(136, 226, 20, 28, 3) +
          getRectanglePath(22, 184, 12, 16, 2) +
          getRectanglePath(326, 178, 13, 17, 2),
        LAMPLIGHT,
      ),
      fillPath(getRectanglePath(208, 226, 20, 28, 3), '#403a78'),
    ],
  },
} satisfies Record<string, Scene>
