/** Reads the draft notation that docs/tangrams.md describes. */
import {cornersOf, type Point} from '../../src/tangram/pieces';
import type {PieceKind, Placement, Tangram} from '../../src/types/tangram';

const PIECE_LETTERS: Record<string, PieceKind> = {
  A: 'bigTri',
  B: 'bigTri',
  M: 'medTri',
  Q: 'square',
  P: 'parallelogram',
  S: 'smallTri',
  T: 'smallTri',
};
/** Clockwise from the x axis, 45° apart. */
const COMPASS = ['E', 'SE', 'S', 'SW', 'W', 'NW', 'N', 'NE'];
const UNITS: Record<string, number> = {r: Math.SQRT2, h: Math.SQRT1_2, '': 1};

type Drawn = Map<string, Placement>;

function degreesOf(direction: string): number {
  const index = COMPASS.indexOf(direction.toUpperCase());
  if (index < 0) {
    throw new Error(`"${direction}" is not a compass direction`);
  }
  return index * 45;
}

function lengthOf(sum: string): number {
  return sum.split(/(?=[+-])/).reduce((total, term) => {
    const parts = /^([+-]?)(?=.)(\d*\.?\d+)?([rh]?)$/.exec(term);
    if (!parts) {
      throw new Error(`"${sum}" is not a length such as 1.5, -h or 2r-1`);
    }
    const [, sign, count = '1', unit] = parts;
    return total + Number(sign + count) * UNITS[unit];
  }, 0);
}

/** A piece's furthest corner that way, or the middle of the side that faces it. */
function extremeOf(placement: Placement, direction: string): Point {
  const angle = (degreesOf(direction) * Math.PI) / 180;
  const reach = ({x, y}: Point) => x * Math.cos(angle) + y * Math.sin(angle);
  const [a, b] = cornersOf(placement).sort((p, q) => reach(q) - reach(p));
  const isSide = reach(a) - reach(b) < 1e-6;
  return isSide ? {x: (a.x + b.x) / 2, y: (a.y + b.y) / 2} : a;
}

function pointOf(text: string, drawn: Drawn): Point {
  const reference = /^([A-Z])\.(\w+)(?::(.+))?$/.exec(text);
  if (!reference) {
    const lengths = text.split(',');
    if (lengths.length !== 2) {
      throw new Error(`"${text}" is not a point such as 1,r or A.ne:0,h`);
    }
    return {x: lengthOf(lengths[0]), y: lengthOf(lengths[1])};
  }
  const [, letter, direction, offset = '0,0'] = reference;
  const piece = drawn.get(letter);
  if (!piece) {
    throw new Error(`${letter} is used before it is drawn`);
  }
  const [from, step] = [extremeOf(piece, direction), pointOf(offset, drawn)];
  return {x: from.x + step.x, y: from.y + step.y};
}

function facing(piece: PieceKind, direction: string): Placement {
  const atOrigin = {piece, x: 0, y: 0};
  if (piece !== 'parallelogram') {
    const rotation = (degreesOf(direction) + 360 - degreesOf('NW')) % 360;
    return {...atOrigin, rotation, flipped: false};
  }
  const [long, short] = direction.split('/').map(degreesOf);
  switch ((long + 360 - short) % 360) {
    case 45:
      return {...atOrigin, rotation: short, flipped: false};
    case 315:
      return {...atOrigin, rotation: (short + 180) % 360, flipped: true};
    default:
      throw new Error('P needs two directions 45° apart, such as E/SE');
  }
}

function drawPiece(statement: string, drawn: Drawn): void {
  const parts = /^([ABMQPST])\s+(\S+)\s+(?:(\w+)=)?(\S+)$/.exec(statement);
  if (!parts) {
    throw new Error(`"${statement}" is not a piece such as "A NE s=Q.n"`);
  }
  const [, letter, direction, handle, position] = parts;
  if (drawn.has(letter)) {
    throw new Error(`${letter} is drawn twice`);
  }
  const piece = facing(PIECE_LETTERS[letter], direction);
  const held = handle ? extremeOf(piece, handle) : piece;
  const {x, y} = pointOf(position, drawn);
  drawn.set(letter, {...piece, x: x - held.x, y: y - held.y});
}

function figureOf(heading: string, statements: string[]): Tangram {
  const parts = /^([a-z]+)\/(\S+)\s+(.+)$/.exec(heading);
  if (!parts) {
    throw new Error('a figure starts with "category/id Name"');
  }
  const [, category, id, name] = parts;
  const drawn: Drawn = new Map();
  statements.forEach(statement => drawPiece(statement, drawn));
  const targets = Object.keys(PIECE_LETTERS).map(letter => {
    const target = drawn.get(letter);
    if (!target) {
      throw new Error(`${letter} is missing`);
    }
    return target;
  });
  return {id, name, category, targets};
}

/** A figure that cannot be read becomes a fault, and the rest are still read. */
export function readDraft(text: string): {
  figures: Tangram[];
  faults: string[];
} {
  const figures: Tangram[] = [];
  const faults: string[] = [];
  for (const block of text.replace(/#.*/g, '').split(/^(?=\s*[a-z]+\/)/m)) {
    const [heading, ...statements] = block
      .split(/[;\r\n]/)
      .map(line => line.trim())
      .filter(Boolean);
    try {
      if (heading) {
        figures.push(figureOf(heading, statements));
      }
    } catch (error) {
      faults.push(`${heading}: ${(error as Error).message}`);
    }
  }
  return {figures, faults};
}
