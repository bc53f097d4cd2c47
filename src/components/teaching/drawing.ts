/** Many shapes as one path, which is one native view instead of 144. */
export function repeatPath(
  count: number,
  shape: (index: number) => string,
): string {
  return Array.from({length: count}, (_, index) => shape(index)).join('');
}

export function dotPath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function diamondPath(x: number, y: number, radius: number): string {
  return `M${x} ${y - radius}L${x + radius} ${y}L${x} ${y + radius}L${x - radius} ${y}Z`;
}

export function squarePath(x: number, y: number, radius: number): string {
  const round = radius * 0.3;
  const side = 2 * (radius - round);
  const corner = (across: number, down: number) =>
    `a${round} ${round} 0 0 1 ${across * round} ${down * round}`;
  return (
    `M${x - side / 2} ${y - radius}h${side}${corner(1, 1)}v${side}${corner(-1, 1)}` +
    `h${-side}${corner(-1, -1)}v${-side}${corner(1, -1)}Z`
  );
}

export interface Tiling {
  columns: number;
  rows: number;
  /** The side of one square cell. */
  cell: number;
}

/** The rows and columns in which `count` squares come out largest. */
export function tiling(count: number, width: number, height: number): Tiling {
  return Array.from({length: count}, (_, index) => {
    const rows = index + 1;
    const columns = Math.ceil(count / rows);
    return {columns, rows, cell: Math.min(width / columns, height / rows)};
  }).reduce((best, each) => (each.cell > best.cell ? each : best));
}
