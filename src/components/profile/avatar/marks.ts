/** One path of an avatar, on a 100 × 100 canvas with the face around (50, 52). */
export interface Mark {
  d: string;
  fill?: string;
  stroke?: string;
  width?: number;
}

export const SHADE = 'rgba(0, 0, 0, 0.18)';
export const SHINE = 'rgba(255, 255, 255, 0.3)';

export function oval(
  x: number,
  y: number,
  across: number,
  down = across,
): string {
  return `M${x - across} ${y}a${across} ${down} 0 1 1 ${across * 2} 0a${across} ${down} 0 1 1 ${-across * 2} 0Z`;
}

/** The same oval on both sides of the face. */
export function pair(
  x: number,
  y: number,
  across: number,
  down = across,
): string {
  return oval(x, y, across, down) + oval(100 - x, y, across, down);
}
