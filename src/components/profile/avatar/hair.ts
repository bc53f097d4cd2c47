import type {HAIRSTYLES} from '../../../config/avatars';
import {COLORS} from '../../../config/tokens';
import {oval, pair, SHADE, SHINE, type Mark} from './marks';

interface Hairstyle {
  /** Drawn behind and in front of the face, in the chosen colour. */
  behind?: string;
  front?: string;
  details?: Mark[];
}

const PARTED = 'M24 54C17 10 83 10 76 54C72 43 58 41 50 31C42 41 28 43 24 54Z';
const HAIRLINE =
  'M25 50C20 14 80 14 75 50C72 39 64 35 50 35C36 35 28 39 25 50Z';
const GLINT: Mark = {d: 'M33 30Q38 24 45 24', stroke: SHINE, width: 2.5};

export const HAIR: Record<(typeof HAIRSTYLES)[number], Hairstyle> = {
  short: {
    front:
      'M25 52C17 30 31 17 50 18C56 13 64 14 69 15L66 20C79 25 80 38 75 52C73 45 71 41 68 37C57 42 42 41 33 36C29 41 27 45 25 52Z',
    details: [GLINT],
  },
  curly: {
    front:
      pair(26, 43, 6) +
      pair(28, 33, 8) +
      pair(37, 25, 9) +
      oval(50, 22, 10) +
      pair(38, 34, 6) +
      oval(50, 34, 6.5),
    details: [{d: 'M32 25q3-5 8-3M47 18q5-2 8 2M65 25q4 1 4 6', stroke: SHINE}],
  },
  long: {
    behind:
      'M22 46C20 10 80 10 78 46C78 60 86 72 80 86C72 90 65 86 62 78H38C35 86 28 90 20 86C14 72 22 60 22 46Z',
    front: PARTED,
    details: [GLINT],
  },
  braids: {
    behind:
      pair(25, 62, 6) +
      pair(24, 70, 5.6) +
      pair(25, 78, 5.2) +
      pair(27, 88, 3.5, 5),
    front: PARTED,
    details: [
      GLINT,
      {
        d: 'M20 64l8 4M20 72l8 4M80 64l-8 4M80 72l-8 4',
        stroke: SHINE,
        width: 1.4,
      },
      {d: pair(26, 83.5, 4, 2), fill: COLORS.sun},
    ],
  },
  afro: {
    behind:
      oval(50, 38, 30) +
      pair(23, 52, 9) +
      pair(20, 38, 10) +
      pair(26, 24, 11) +
      pair(41, 16, 12),
    front: HAIRLINE,
    details: [{d: 'M22 26q2-6 8-7M37 13q5-3 9 0', stroke: SHINE}],
  },
  bob: {
    behind: 'M20 50C17 9 83 9 80 50C83 66 79 76 68 76H32C21 76 17 66 20 50Z',
    front:
      'M21 62C14 8 86 8 79 62H73C72 55 71 48 69 43H60L58 37L56 43H31C29 48 28 55 27 62Z',
    details: [GLINT],
  },
  spiky: {
    front:
      'M26 51L19 33L27 33L24 19L36 23L39 10L49 20L59 9L63 22L76 18L73 32L81 33L74 51L68 38L60 41L54 36L46 41L40 36L32 39Z',
  },
  puffs: {
    behind:
      pair(23, 26, 11) + pair(17, 28, 7) + pair(19, 19, 7) + pair(28, 17, 7),
    front: PARTED,
    details: [{d: 'M25 35L34 25M75 35L66 25', stroke: COLORS.sun, width: 3.5}],
  },
  locs: {
    behind:
      pair(18, 55, 4, 18) +
      pair(24, 57, 4.2, 24) +
      pair(31, 66, 4, 17) +
      oval(50, 40, 32, 23),
    front:
      HAIRLINE +
      pair(29, 39, 3.6, 9) +
      pair(37, 34, 3.8, 9) +
      pair(45.6, 32, 3.8, 9),
    details: [
      {
        d: 'M33 37q0-11 7-16M41 35q0-9 4-15M50 34V20M59 35q0-9-4-15M67 37q0-11-7-16',
        stroke: SHINE,
        width: 1.2,
      },
      {d: pair(18, 67, 3.2, 1.7) + pair(24, 74, 3.2, 1.7), fill: COLORS.sun},
    ],
  },
  ponytail: {
    behind: 'M64 26C72 10 93 19 90 42C89 54 86 62 90 70C76 68 74 54 76 42Z',
    front: 'M24 53C17 11 83 11 76 53C72 46 68 40 66 34C56 42 38 42 30 43Z',
    details: [GLINT, {d: 'M69 22L76 31', stroke: COLORS.sun, width: 4}],
  },
  buzz: {
    front:
      'M26 49C22 17 78 17 74 49C72 42 70 38 67 35C56 33 44 33 33 35C30 38 28 42 26 49Z',
  },
  bun: {
    behind: oval(50, 16, 11, 10),
    front: PARTED,
    details: [{d: 'M42 22q8-3 16 0', stroke: COLORS.sun, width: 3.5}],
  },
  hijab: {
    front:
      'M50 17C72 17 81 35 80 56C80 67 77 73 74 78C80 84 80 90 76 93C62 101 38 101 24 93C20 90 20 84 26 78C23 73 20 67 20 56C19 35 28 17 50 17ZM50 33C37 35 29 44 29 54C29 67 40 75 50 75C60 75 71 67 71 54C71 44 63 35 50 33Z',
    details: [
      GLINT,
      {d: 'M29 78Q48 92 73 76M34 90Q52 96 68 87', stroke: SHINE, width: 1.6},
    ],
  },
  patka: {
    behind: oval(50, 16, 9),
    front: 'M24 53C18 11 82 11 76 53C68 43 59 38 50 36C41 38 32 43 24 53Z',
    details: [
      {d: 'M44 22h12', stroke: COLORS.white, width: 2.5},
      {d: 'M28 41Q40 30 57 26M72 41Q64 33 54 30', stroke: SHINE, width: 1.6},
    ],
  },
  none: {
    details: [
      {d: 'M37 35Q41 31 47 31', stroke: SHINE, width: 2.5},
      {d: 'M36 46q4-3 8-1M64 46q-4-3-8-1', stroke: SHADE},
    ],
  },
};
