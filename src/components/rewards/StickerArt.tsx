import {memo, type ReactElement, type Ref} from 'react';
import Svg, {Path} from 'react-native-svg';
import {COLORS, PIECE_COLORS} from '../../config/tokens';
import {boundsOf} from '../../tangram/pieces';
import {PIECE_KINDS, type Placement} from '../../types/tangram';
import {piecesPath} from '../puzzle/paths';

/** The canvas over the figure, leaving room for the white edge. */
export const STICKER_MARGIN = 1.14;

interface StickerArtProps {
  placed: readonly Placement[];
  size: number;
  ref?: Ref<Svg>;
}

/** The child's own arrangement with a white die-cut edge, on nothing. */
export const StickerArt = memo(function Art({
  placed,
  size,
  ref,
}: StickerArtProps): ReactElement {
  const {x, y, width, height} = boundsOf(placed);
  const side = Math.max(width, height) * STICKER_MARGIN;
  const outline = piecesPath(placed);
  const line = (stroke: string, share: number) =>
    ({stroke, strokeWidth: side * share, strokeLinejoin: 'round'}) as const;
  return (
    <Svg
      ref={ref}
      aria-hidden
      width={size}
      height={size}
      viewBox={`${x - (side - width) / 2} ${y - (side - height) / 2} ${side} ${side}`}>
      {/* A faint rim keeps the white edge visible in a white chat. */}
      <Path
        d={outline}
        fill="none"
        {...line('rgba(20, 14, 56, 0.25)', 0.105)}
      />
      <Path d={outline} fill={COLORS.white} {...line(COLORS.white, 0.09)} />
      {PIECE_KINDS.map(kind => (
        <Path
          key={kind}
          d={piecesPath(placed.filter(({piece}) => piece === kind))}
          fill={PIECE_COLORS[kind]}
          {...line(COLORS.ink, 0.009)}
        />
      ))}
    </Svg>
  );
});
