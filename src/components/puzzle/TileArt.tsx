import {memo, useId, type ReactElement, type ReactNode} from 'react';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {COLORS, PIECE_COLORS} from '../../config/tokens';
import {useComfort} from '../../hooks/useComfort';
import type {Pose} from '../../tangram/poses';
import type {PieceKind} from '../../types/tangram';
import {polygonPath} from './paths';
import {
  inset,
  lightOn,
  outwardNormals,
  tileCorners,
  tileReach,
} from './tileShape';

interface ShapeProps {
  piece: PieceKind;
  /** Points to one side of the square piece. */
  unit: number;
}

interface TileArtProps {
  pose: Pose;
  unit: number;
  /** Rings the tile in white, to mark it as selected. */
  ringed?: boolean;
}

/** Each colour in shadow. Plain black would muddy the yellow and the green. */
const SHADES: Record<PieceKind, string> = {
  bigTri: '#B92B2B',
  medTri: '#0B66B8',
  smallTri: '#5F35C4',
  square: '#CC7A00',
  parallelogram: '#0B8A62',
};

function TileCanvas({
  piece,
  unit,
  children,
}: ShapeProps & {children: ReactNode}): ReactElement {
  const reach = tileReach(piece, unit);
  return (
    <Svg
      width={2 * reach}
      height={2 * reach}
      viewBox={`${-reach} ${-reach} ${2 * reach} ${2 * reach}`}>
      {children}
    </Svg>
  );
}

/** The piece with rounded corners, grown on every side by `spread` points. */
function Slab({
  piece,
  unit,
  color,
  spread,
}: ShapeProps & {color: string; spread: number}): ReactElement {
  const rounding = 1.5 + unit * 0.025;
  return (
    <Path
      d={polygonPath(inset(tileCorners(piece, unit), rounding))}
      fill={color}
      stroke={color}
      strokeWidth={2 * (rounding + spread)}
      strokeLinejoin="round"
    />
  );
}

export const TileShadow = memo(function Shadow(
  shape: ShapeProps,
): ReactElement {
  return (
    <TileCanvas {...shape}>
      <Slab {...shape} color={COLORS.night} spread={1} />
    </TileCanvas>
  );
});

/** A glossy, bevelled tile, drawn unturned but lit for its pose. */
export const TileArt = memo(function Art({
  pose,
  unit,
  ringed,
}: TileArtProps): ReactElement {
  const gloss = useId();
  const {highContrast} = useComfort();
  const {piece} = pose;
  const shape = {piece, unit};
  const corners = tileCorners(piece, unit);
  const rim = inset(corners, 1.4 + unit * 0.016);
  const face = inset(corners, 2.6 + unit * 0.06);
  const light = lightOn(pose);
  const glossReach = tileReach(piece, unit) * 0.55;
  return (
    <TileCanvas {...shape}>
      <Defs>
        <LinearGradient
          id={gloss}
          gradientUnits="userSpaceOnUse"
          x1={light.x * glossReach}
          y1={light.y * glossReach}
          x2={-light.x * glossReach}
          y2={-light.y * glossReach}>
          <Stop offset={0} stopColor={COLORS.white} stopOpacity={0.4} />
          <Stop offset={0.65} stopColor={COLORS.white} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {ringed && <Slab {...shape} color={COLORS.ink} spread={4} />}
      {ringed && <Slab {...shape} color={COLORS.white} spread={2.5} />}
      <Slab
        {...shape}
        color={highContrast ? COLORS.night : SHADES[piece]}
        spread={highContrast ? 0.6 : -0.3}
      />
      <Slab {...shape} color={PIECE_COLORS[piece]} spread={-1.2} />
      {outwardNormals(corners).map((normal, side) => {
        const next = (side + 1) % corners.length;
        const lit = normal.x * light.x + normal.y * light.y;
        return (
          <Path
            key={side}
            d={polygonPath([rim[side], rim[next], face[next], face[side]])}
            fill={lit > 0 ? COLORS.white : SHADES[piece]}
            fillOpacity={0.2 + 0.42 * Math.abs(lit)}
          />
        );
      })}
      <Path d={polygonPath(face)} fill={`url(#${gloss})`} />
    </TileCanvas>
  );
});
