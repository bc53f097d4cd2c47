import {
  ACCESSORIES,
  FACE_SHAPES,
  HAIR_COLORS,
  HAIRSTYLES,
  SKIN_TONES,
} from '../../../config/avatars';
import {COLORS} from '../../../config/tokens';
import type {Avatar} from '../../../types/profile';
import {ACCESSORY_MARKS} from './accessories';
import {HAIR} from './hair';
import {oval, pair, SHADE, type Mark} from './marks';

const FACES: Record<(typeof FACE_SHAPES)[number], string> = {
  round: oval(50, 52.5, 25, 24),
  oval: oval(50, 53, 22.5, 27),
  square: 'M26 44Q26 28 42 28H58Q74 28 74 44V64Q74 77 60 77H40Q26 77 26 64Z',
  heart: 'M25 50C25 21 75 21 75 50C75 64 58 80 50 80C42 80 25 64 25 50Z',
};

const OUTFITS = [
  {ground: '#BFE6FF', shirt: '#FF6B57'},
  {ground: '#FFE9A8', shirt: '#2F8CE0'},
  {ground: '#C5F3DC', shirt: '#8550D9'},
  {ground: '#FFD3CA', shirt: '#1E9E75'},
  {ground: '#E1D3FF', shirt: '#F5A623'},
];

const FEATURES: Mark[] = [
  {d: pair(34, 63, 4.2, 3), fill: 'rgba(255, 96, 96, 0.3)'},
  {d: pair(39.8, 54.3, 3.9, 4.2), fill: COLORS.white},
  {d: pair(40.3, 54, 3.5, 4), fill: COLORS.ink},
  {d: 'M43 64H57Q56 71.5 50 71.5Q44 71.5 43 64Z', fill: '#5E1830'},
  {
    d: `${oval(41.4, 52.8, 1.1)}${oval(60.8, 52.8, 1.1)}M44.5 64.5H55.5L55 67H45Z`,
    fill: COLORS.white,
  },
];

/** Wraps round, so that a part from a newer app still draws as something. */
function part<T>(parts: readonly T[], position: number): T {
  return parts[position % parts.length];
}

/** An avatar's paths, back to front. */
export function portraitMarks(avatar: Avatar): Mark[] {
  const skin = part(SKIN_TONES, avatar.skin);
  const {behind, front, details = []} = HAIR[part(HAIRSTYLES, avatar.hair)];
  const dye = Object.values<string>(HAIR_COLORS).indexOf(avatar.color) + 1;
  const {ground, shirt} = part(OUTFITS, avatar.hair + dye);
  const hair = (d?: string): Mark[] => (d ? [{d, fill: avatar.color}] : []);
  return [
    {d: oval(50, 50, 50), fill: ground},
    {d: 'M22 91.4Q30 81 50 81Q70 81 78 91.4A50 50 0 0 1 22 91.4Z', fill: shirt},
    ...hair(behind),
    {d: `M43 72H57V82Q50 90 43 82Z${pair(25.5, 55, 4.6)}`, fill: skin},
    {d: 'M43 72H57V79Q50 84 43 79Z', fill: SHADE},
    {d: FACES[part(FACE_SHAPES, avatar.shape)], fill: skin},
    ...FEATURES,
    ...hair(front),
    ...details,
    ...ACCESSORY_MARKS[part(ACCESSORIES, avatar.accessory)],
  ];
}
