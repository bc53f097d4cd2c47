import type {ACCESSORIES} from '../../../config/avatars';
import {COLORS, PIECE_COLORS} from '../../../config/tokens';
import {oval, pair, SHINE, type Mark} from './marks';

const {ink, sun, white, violet, ocean, berry} = COLORS;
const {bigTri: red, medTri: blue, parallelogram: green} = PIECE_COLORS;

function star(x: number, y: number): string {
  return `M${x} ${y - 5}l1.5 3.2 3.5.4-2.6 2.4.7 3.5-3.1-1.7-3.1 1.7.7-3.5-2.6-2.4 3.5-.4Z`;
}

export const ACCESSORY_MARKS: Record<(typeof ACCESSORIES)[number], Mark[]> = {
  none: [],
  glasses: [
    {d: pair(39.5, 54, 8), fill: SHINE, stroke: ink},
    {d: 'M47.5 53q2.5-2 5 0M31.5 53L26 51M68.5 53L74 51', stroke: ink},
  ],
  freckles: [
    {
      d:
        pair(33, 61, 1) + pair(37, 60, 1) + pair(36, 64, 1) + pair(40, 62, 0.9),
      fill: 'rgba(70, 25, 0, 0.6)',
    },
  ],
  bow: [
    {
      d: 'M66 27L56 14Q49 22 52 31ZM66 27L82 24Q82 35 75 40Z',
      fill: '#FF7DB8',
      stroke: berry,
      width: 1.2,
    },
    {d: oval(66, 27, 3.8), fill: berry},
  ],
  cap: [
    {d: 'M23 40C20 6 80 6 77 40Z', fill: red},
    {d: 'M20 42Q50 29 80 42Q82 47 76 45Q50 38 24 45Q18 47 20 42Z', fill: berry},
    {d: star(50, 26), fill: white},
  ],
  flower: [
    {
      d:
        oval(70, 26, 4.5) +
        oval(76, 30.5, 4.5) +
        oval(73.5, 37, 4.5) +
        oval(66.5, 37, 4.5) +
        oval(64, 30.5, 4.5),
      fill: white,
    },
    {d: oval(70, 32, 3.6), fill: sun},
  ],
  headphones: [
    {d: 'M22 52C16 7 84 7 78 52', stroke: white, width: 4.5},
    {d: pair(23, 55, 6, 10), fill: red, stroke: white},
  ],
  crown: [
    {
      d: 'M35 28L31 10L42 18L50 6L58 18L69 10L65 28Q50 24 35 28Z',
      fill: sun,
      stroke: '#C98A0C',
      width: 1.4,
    },
    {d: oval(50, 19, 2.6), fill: berry},
  ],
  sunglasses: [
    {
      d: 'M27 48H73V52H71Q70 62 61 62Q53 62 52 53H48Q47 62 39 62Q30 62 29 52H27Z',
      fill: ink,
    },
    {d: 'M34 56l4-4M57 56l4-4', stroke: blue},
  ],
  catEars: [
    {
      d: 'M25 34L23 11L43 22ZM75 34L77 11L57 22Z',
      fill: '#FF9DC6',
      stroke: white,
      width: 3,
    },
  ],
  partyHat: [
    {
      d: 'M44 23L63 4L68 30Q55 30 44 23Z',
      fill: green,
      stroke: white,
      width: 1.4,
    },
    {d: oval(56, 20, 2) + oval(63, 24, 2) + oval(61, 13, 1.8), fill: white},
  ],
  headband: [
    {d: 'M24 40Q50 29 76 40V47Q50 37 24 47Z', fill: white},
    {d: 'M25 43Q50 33 75 43', stroke: red},
  ],
  stars: [
    {d: star(34, 63) + star(66, 63), fill: sun, stroke: white, width: 0.8},
  ],
  hearingAid: [
    {
      d: 'M74 49C81 44 84 54 80 61M26 49C19 44 16 54 20 61',
      stroke: ocean,
      width: 3.6,
    },
    {d: pair(25, 55, 2.2), fill: blue},
  ],
  eyePatch: [
    {d: oval(60.5, 54, 7.5, 7), fill: violet},
    {d: star(60.5, 54), fill: sun},
  ],
};
