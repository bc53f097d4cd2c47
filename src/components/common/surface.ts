import {createContext, useContext} from 'react';
import {COLORS} from '../../config/tokens';
import {useComfort} from '../../hooks/useComfort';

export type Surface = 'dark' | 'paper';

export const SurfaceContext = createContext<Surface>('dark');

export interface SurfaceColors {
  text: string;
  soft: string;
  error: string;
  /** The fill and border of a resting control. */
  well: string;
  edge: string;
}

const USUAL: Record<Surface, SurfaceColors> = {
  dark: {
    text: COLORS.white,
    soft: COLORS.mist,
    error: COLORS.coral,
    well: COLORS.glass,
    edge: COLORS.glassEdge,
  },
  paper: {
    text: COLORS.ink,
    soft: COLORS.inkSoft,
    error: COLORS.berry,
    well: COLORS.white,
    edge: COLORS.paperEdge,
  },
};

const HIGH_CONTRAST: Record<Surface, SurfaceColors> = {
  dark: {
    ...USUAL.dark,
    soft: COLORS.white,
    well: COLORS.night,
    edge: COLORS.white,
  },
  paper: {...USUAL.paper, soft: COLORS.ink, edge: COLORS.ink},
};

/** The colours that read well on whatever the caller sits on. */
export function useSurfaceColors(surface?: Surface): SurfaceColors {
  const beneath = useContext(SurfaceContext);
  return (useComfort().highContrast ? HIGH_CONTRAST : USUAL)[
    surface ?? beneath
  ];
}
