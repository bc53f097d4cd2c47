import type {Avatar} from '../types/profile';
import {oneOf, wholeBetween, type Random} from '../utils/random';

// A stored avatar holds positions in these lists, so new parts go at the end.

export const FACE_SHAPES = ['round', 'oval', 'square', 'heart'] as const;

export const SKIN_TONES = [
  '#FFE3D0',
  '#F9CFAE',
  '#EDB98A',
  '#DBA06C',
  '#C18452',
  '#A0663C',
  '#80502F',
  '#633C25',
] as const;

export const HAIRSTYLES = [
  'short',
  'curly',
  'long',
  'braids',
  'afro',
  'bob',
  'spiky',
  'puffs',
  'locs',
  'ponytail',
  'buzz',
  'bun',
  'hijab',
  'patka',
  'none',
] as const;

export const HAIR_COLORS = {
  black: '#2B2233',
  brown: '#5A3521',
  chestnut: '#95522A',
  ginger: '#E2722B',
  blond: '#EDBB45',
  red: '#D83A4E',
  pink: '#F272B4',
  purple: '#8550D9',
  blue: '#2F7FDE',
  green: '#1E9E75',
} as const;

export const ACCESSORIES = [
  'none',
  'glasses',
  'freckles',
  'bow',
  'cap',
  'flower',
  'headphones',
  'crown',
  'sunglasses',
  'catEars',
  'partyHat',
  'headband',
  'stars',
  'hearingAid',
  'eyePatch',
] as const;

/** Parts that say something about a child are theirs to pick, never dealt. */
const PERSONAL_PARTS: readonly string[] = [
  'hijab',
  'patka',
  'none',
  'hearingAid',
  'eyePatch',
];

function dealtPart(parts: readonly string[], random: Random): number {
  return parts.indexOf(
    oneOf(
      parts.filter(part => !PERSONAL_PARTS.includes(part)),
      random,
    ),
  );
}

export function randomAvatar(random: Random): Avatar {
  return {
    shape: wholeBetween(0, FACE_SHAPES.length - 1, random),
    skin: wholeBetween(0, SKIN_TONES.length - 1, random),
    hair: dealtPart(HAIRSTYLES, random),
    color: oneOf(Object.values(HAIR_COLORS), random),
    accessory: dealtPart(ACCESSORIES, random),
  };
}
