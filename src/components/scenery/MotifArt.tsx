import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import {MOTIFS, type Motif} from '../../config/motifs';
import type {SceneLayer} from '../../config/scenes';

interface MotifArtProps {
  layer: SceneLayer;
  /** The layer's motifs take turns. */
  turn: number;
  glint: string;
  transform?: string;
}

export function MotifArt({
  layer,
  turn,
  glint,
  transform,
}: MotifArtProps): ReactElement[] {
  const motif: Motif = MOTIFS[layer.motifs[turn % layer.motifs.length]];
  const fills = {...layer, glint};
  return (['lit', 'shaded', 'glint'] as const)
    .filter(tone => motif[tone])
    .map(tone => (
      <Path
        key={tone}
        d={motif[tone]}
        fill={fills[tone]}
        transform={transform}
      />
    ));
}
