import type {PieceKind, Placement} from '../types/tangram';

export interface Point {
  x: number;
  y: number;
}

export interface Bounds extends Point {
  width: number;
  height: number;
}

export const PIECE_SET: readonly PieceKind[] = [
  'bigTri',
  'bigTri',
  'medTri',
  'square',
  'parallelogram',
  'smallTri',
  'smallTri',
];

function triangle(leg: number): Point[] {
  return [
    {x: 0, y: 0},
    {x: leg, y: 0},
    {x: 0, y: leg},
  ];
}

/** The unit is the square's side, and y points down. */
export const BASE_SHAPES: Record<PieceKind, readonly Point[]> = {
  bigTri: triangle(2),
  medTri: triangle(Math.SQRT2),
  smallTri: triangle(1),
  square: [
    {x: 0, y: 0},
    {x: 1, y: 0},
    {x: 1, y: 1},
    {x: 0, y: 1},
  ],
  parallelogram: [
    {x: 0, y: 0},
    {x: 1, y: 0},
    {x: 2, y: 1},
    {x: 1, y: 1},
  ],
};

export function cornersOf({
  piece,
  x,
  y,
  rotation,
  flipped,
}: Placement): Point[] {
  const cos = Math.cos((rotation * Math.PI) / 180);
  const sin = Math.sin((rotation * Math.PI) / 180);
  return BASE_SHAPES[piece].map(corner => {
    const across = flipped ? -corner.x : corner.x;
    return {
      x: x + across * cos - corner.y * sin,
      y: y + across * sin + corner.y * cos,
    };
  });
}

/** For triangles and parallelograms, the mean of the corners is the centroid. */
export function centroidOf(placement: Placement): Point {
  const corners = cornersOf(placement);
  return {
    x: corners.reduce((sum, {x}) => sum + x, 0) / corners.length,
    y: corners.reduce((sum, {y}) => sum + y, 0) / corners.length,
  };
}

export function boundsOf(placements: readonly Placement[]): Bounds {
  const corners = placements.flatMap(cornersOf);
  const xs = corners.map(corner => corner.x);
  const ys = corners.map(corner => corner.y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return {x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y};
}
