import type {ComponentType} from 'react';
import type {ViewStyle} from 'react-native';
import {COLORS} from '../../config/tokens';
import {useSurfaceColors} from './surface';

/** A lucide icon, imported singly. */
export type Icon = ComponentType<{
  size?: number;
  color?: string;
  fill?: string;
  strokeWidth?: number;
}>;

const LIPS = {
  sun: '#C98A0C',
  mint: '#279A6B',
  sky: '#2F8CC7',
  coral: '#C9584A',
  lilac: '#8764D1',
};

/** `quiet` takes its colours from the surface beneath. */
export type Tone = keyof typeof LIPS | 'quiet';

/** A chunky control's fill and lip, and the colour of what is written on it. */
export function useTone(tone: Tone): {face: ViewStyle; ink: string} {
  const {well, edge, text} = useSurfaceColors();
  return tone === 'quiet'
    ? {
        face: {
          backgroundColor: well,
          borderColor: edge,
          borderWidth: 2,
          borderBottomWidth: 4,
        },
        ink: text,
      }
    : {
        face: {
          backgroundColor: COLORS[tone],
          borderColor: LIPS[tone],
          borderWidth: 2,
          borderBottomWidth: 4,
        },
        ink: COLORS.ink,
      };
}
