import { drawGround, drawPines, drawRoom, drawTerrain } from './land-motifs'
import {
  fillPath,
  fillRoundedPath,
  getCirclePath,
  getEllipsePath,
  getRectanglePath,
  repeatPath,
  type Scene,
  strokePath,
  transformShapes,
} from './shapes'
import {
  drawCloud,
  drawCrescent,
  drawFullMoon,
  drawGlow,
  drawSparkles,
  drawStars,
  GOLD,
  LAMPLIGHT,
} from './sky-motifs'

/** Sounds of the home and of travel. */
export const MACHINE_SCENES = {
  fan: {
    accent: 'forest',
    background: '#12292d',
    drawShapes: () => [
      ...drawRoom('#153035', 222, '#23484c'),
      ...drawGlow(180, 128, 50, '#a9e0d6'),
      fillPath(
        getRectanglePath(173, 180, 14, 40) + getRectanglePath(142, 212, 76, 16, 8),
        '#5fa39b',
      ),
      fillPath(getCirclePath(180, 128, 60), '#16393d'),
      ...[15, 135, 255].flatMap((degrees) =>
        transformShapes({ x: 180, y: 128, degrees }, [
          fillPath('M0 0C-26-18-22-52 4-51C32-49 26-16 0 0Z', '#a9e0d6'),
        ]),
      ),
      strokePath(getCirclePath(180, 128, 60), '#5fa39b', 6),
      fillPath(getCirclePath(180, 128, 10), GOLD),
      strokePath(
        'M258 104q12-9 24 0t24 0M264 130q12-9 24 0t24 0M258 156q12-9 24 0t24 0M54 116q12-9 24 0t24 0M54 144q12-9 24 0t24 0',
        '#a9e0d6',
        3.5,
        0.55,
      ),
    ],
  },
  'hair-dryer': {
    accent: 'heartbeat',
    background: '#2f1a2b',
    drawShapes: () => [
      ...drawGlow(150, 130, 62, '#f7b5a5'),
      strokePath('M116 204C108 250 170 226 186 248S250 276 290 236S350 230 370 244', '#82506c', 4),
      strokePath('M132 136L117 198', '#c9687a', 27),
      fillRoundedPath('M124 80L198 94V136L124 150A35 35 0 0 1 124 80Z', '#f19a9e', 4),
      fillRoundedPath('M202 96l16-4v46l-16-4Z', '#c9687a', 5),
      fillPath(getCirclePath(124, 115, 20), '#fbd5c8'),
      strokePath('M116 105v20M124 102v26M132 105v20M125 168l-3 12', '#a84e64', 3.5),
      strokePath(
        'M234 94q13-12 26-5t26-5M236 115q15-9 30 0t30 0M234 136q13-4 26 5t26 5',
        LAMPLIGHT,
        4.5,
      ),
      drawSparkles(
        [
          [250, 186, 9],
          [62, 76, 7],
          [286, 200, 5],
        ],
        '#fbd5c8',
      ),
    ],
  },
  vacuum: {
    accent: 'lullaby',
    background: '#211d38',
    drawShapes: () => [
      ...drawRoom('#272243', 190, '#3a3160'),
      fillPath(getEllipsePath(180, 214, 150, 30), '#54468a'),
      strokePath(getEllipsePath(180, 214, 128, 21), '#7565b3', 2),
      strokePath('M206 166C166 160 200 76 160 76C146 76 140 86 136 100', '#a99ae0', 9),
      strokePath('M137 98L108 196', '#e6e1f7', 6),
      fillPath(getRectanglePath(78, 194, 58, 14, 6), '#e9b35f'),
      fillRoundedPath('M196 198C192 160 214 144 240 144C268 144 284 166 282 198Z', '#e9b35f', 6),
      strokePath('M222 160q16-8 32-2', '#fbe3b4', 4),
      fillPath(getCirclePath(258, 194, 18) + getCirclePath(208, 205, 7), '#241f3d'),
      fillPath(getCirclePath(258, 194, 7), '#e6e1f7'),
      drawSparkles(
        [
          [78, 164, 9],
          [58, 184, 5],
          [252, 100, 8],
          [276, 82, 5],
        ],
        GOLD,
      ),
    ],
  },
  'washing-machine': {
    accent: 'ocean',
    background: '#13253c',
    drawShapes: () => [
      strokePath(
        repeatPath(9, (index) => `M${20 + index * 40} 0V210M0 ${10 + index * 40}H360`),
        '#1a3150',
        2,
      ),
      drawGround(212, '#20406a'),
      fillPath(getRectanglePath(118, 68, 124, 150, 14), '#c5d9ee'),
      strokePath('M120 98h120M134 84h26', '#8fadcf', 4),
      fillPath(getCirclePath(222, 84, 7) + getCirclePath(202, 84, 4), '#e9b35f'),
      fillPath(getCirclePath(180, 156, 40), '#13253c'),
      fillPath('M140 156q20-16 40 0t40 0a40 40 0 0 1-80 0Z', '#4d9ad8'),
      strokePath(getCirclePath(180, 156, 42), '#6f92bb', 7),
      fillPath(
        getCirclePath(168, 172, 5) + getCirclePath(190, 180, 3.5) + getCirclePath(192, 142, 5),
        '#e4f1fc',
      ),
      strokePath(
        getCirclePath(274, 132, 15) +
          getCirclePath(292, 94, 9) +
          getCirclePath(268, 72, 5) +
          getCirclePath(84, 162, 12) +
          getCirclePath(70, 122, 7),
        '#8fc4f0',
        2.4,
      ),
    ],
  },
  'car-ride': {
    accent: 'lullaby',
    background: '#231a3a',
    drawShapes: () => [
      ...drawStars('#e2d4f7', 130),
      ...drawCrescent(250, 88, 20, GOLD),
      drawTerrain(160, 150, 56, '#3a2c5c', 40),
      drawPines(
        [
          [44, 196, 62],
          [72, 196, 42],
          [318, 196, 54],
        ],
        '#2a2047',
      ),
      drawGround(192, '#181229'),
      strokePath(
        repeatPath(6, (index) => `M${4 + index * 66} 238h32`),
        '#8473b5',
        4,
      ),
      fillPath('M226 170L360 146V212L226 180Z', GOLD, 0.2),
      fillRoundedPath(
        'M98 190V170Q98 160 112 158C120 124 182 120 198 158Q228 160 228 176V190Z',
        '#ec8f72',
        5,
      ),
      fillRoundedPath('M124 157Q130 141 148 139V157ZM157 139Q176 140 185 157H157Z', '#fbe6b8', 2),
      fillPath(getCirclePath(128, 193, 15) + getCirclePath(198, 193, 15), '#3a2c5c'),
      fillPath(
        getCirclePath(128, 193, 6) + getCirclePath(198, 193, 6) + getCirclePath(225, 173, 5),
        GOLD,
      ),
    ],
  },
  train: {
    accent: 'ocean',
    background: '#10222e',
    drawShapes: () => [
      ...drawStars('#d6e8ee', 150),
      ...drawFullMoon(96, 84, 20, '#e8f1ee'),
      fillRoundedPath('M-10 280V190L60 140L130 200L230 130L300 180L370 140V280Z', '#193646', 8),
      fillPath(
        getCirclePath(256, 104, 9) +
          getCirclePath(234, 88, 13) +
          getCirclePath(212, 82, 16) +
          getCirclePath(190, 86, 11),
        '#b9d0d9',
        0.55,
      ),
      fillPath(
        getRectanglePath(-6, 138, 84, 38, 7) + getRectanglePath(86, 138, 84, 38, 7),
        '#3f8790',
      ),
      fillRoundedPath(
        'M180 174V128H214V146H254V122H266V146Q280 150 278 166L288 174ZM175 126h44',
        '#d9705c',
        5,
      ),
      fillPath(
        repeatPath(6, (index) =>
          getRectanglePath(4 + index * 24 + Math.floor(index / 3) * 20, 146, 16, 14, 3),
        ) + getRectanglePath(188, 135, 18, 17, 3),
        LAMPLIGHT,
      ),
      fillPath(
        [14, 58, 106, 150, 198, 234, 262].map((x) => getCirclePath(x, 179, 8)).join(''),
        '#b9d0d9',
      ),
      fillPath(
        `M0 187H360V280${repeatPath(5, () => 'h-10v-46a26 26 0 0 0-52 0v46h-10')}Z`,
        '#35596b',
      ),
    ],
  },
  'airplane-cabin': {
    accent: 'rain',
    background: '#182550',
    drawShapes: () => [
      ...drawStars('#dbe3ff'),
      ...drawCrescent(198, 100, 15, GOLD),
      ...drawCloud(-20, 156, 1.1, '#465ba3'),
      ...drawCloud(236, 150, 1.1, '#465ba3'),
      ...drawCloud(104, 164, 1.2, '#7088cf'),
      fillRoundedPath('M124 160L202 142L212 126H217L213 148L124 192Z', '#dfe5f7', 2),
      // The windows wind against the wall's rectangle, which cuts them out of it.
      fillPath(
        `M0 0V280H360V0Z${repeatPath(3, (index) => getRectanglePath(-26 + index * 152, 64, 108, 152, 48))}`,
        '#343a56',
      ),
      strokePath(
        repeatPath(3, (index) => getRectanglePath(-28 + index * 152, 62, 112, 156, 50)),
        '#8a92b5',
        9,
      ),
      strokePath('M0 28H360M0 252H360', '#282d45', 4),
    ],
  },
} satisfies Record<string, Scene>
