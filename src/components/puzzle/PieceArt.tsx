import type {ReactElement} from 'react';
import type {PieceKind} from '../../types/tangram';
import {FigureArt} from './FigureArt';

interface PieceArtProps {
  piece: PieceKind;
  size: number;
}

/** A still picture of one piece, unturned. Its parent labels it. */
export function PieceArt({piece, size}: PieceArtProps): ReactElement {
  return (
    <FigureArt
      placements={[{piece, x: 0, y: 0, rotation: 0, flipped: false}]}
      look="colour"
      size={size}
    />
  );
}
