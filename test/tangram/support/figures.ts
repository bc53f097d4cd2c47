const at = (piece, x, y, rotation, flipped = false) => ({
  piece,
  x,
  y,
  rotation,
  flipped,
});

const FIVE_IN_A_SQUARE = [
  at('square', 0, 0, 0),
  at('medTri', 1, 1, 45),
  at('smallTri', 0, 1, 0),
  at('smallTri', 2, 0, 90),
  at('parallelogram', 1, 0, 270, true),
];

export const TRIANGLE = [
  ...FIVE_IN_A_SQUARE,
  at('bigTri', 2, 0, 0),
  at('bigTri', 0, 2, 0),
];

export const RECTANGLE = [
  ...FIVE_IN_A_SQUARE,
  at('bigTri', 2, 0, 0),
  at('bigTri', 4, 2, 180),
];

/** Two 2×2 squares side by side, the second `drop` lower. */
export const twoSquares = drop => [
  ...FIVE_IN_A_SQUARE,
  at('bigTri', 2, drop, 0),
  at('bigTri', 4, 2 + drop, 180),
];

const SQUARE_FRAME = [
  at('bigTri', 0, 0, 180),
  at('bigTri', 0, 0, 270),
  at('smallTri', -1, 0, 90),
  at('square', -1, 0, 0),
  at('parallelogram', 2, 0, 0, true),
  at('medTri', 0, 2, 225),
];

/** Its last piece touches the outline nowhere. */
export const BIG_SQUARE = [...SQUARE_FRAME, at('smallTri', 0, 0, 0)];

export const SQUARE_WITH_HOLE = [
  ...SQUARE_FRAME,
  at('smallTri', 1.3, -1.7, 90),
];
