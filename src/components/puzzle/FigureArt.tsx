import {memo, type ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {COLORS, PIECE_COLORS} from '../../config/tokens';
import {boundsOf} from '../../tangram/pieces';
import type {Placement} from '../../types/tangram';
import {piecesPath} from './paths';

interface FigureArtProps {
  /** A whole figure, or any of its pieces. */
  placements: readonly Placement[];
  look: 'colour' | 'silhouette';
  size: number;
  /** The colour of the silhouette, and of the lines between coloured pieces. */
  ink?: string;
  /** Pieces drawn in colour over a silhouette, for a board in progress. */
  filled?: readonly Placement[];
}

/** A still picture of a figure, centred in a square. Its parent labels it. */
export const FigureArt = memo(function Art({
  placements,
  look,
  size,
  ink = COLORS.ink,
  filled = [],
}: FigureArtProps): ReactElement {
  const {x, y, width, height} = boundsOf(placements);
  const longest = Math.max(width, height);
  const line = longest * Math.max(1 / size, 0.008);
  const side = longest + 2 * line;
  const coloured = look === 'colour' ? placements : filled;
  const kinds = [...new Set(coloured.map(({piece}) => piece))];
  const edge = {
    stroke: ink,
    strokeWidth: line,
    strokeLinejoin: 'round',
  } as const;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`${x - (side - width) / 2} ${y - (side - height) / 2} ${side} ${side}`}>
      {look === 'silhouette' && (
        <Path d={piecesPath(placements)} fill={ink} {...edge} />
      )}
      {kinds.map(kind => (
        <Path
          key={kind}
          d={piecesPath(coloured.filter(({piece}) => piece === kind))}
          fill={PIECE_COLORS[kind]}
          {...edge}
        />
      ))}
    </Svg>
  );
});
