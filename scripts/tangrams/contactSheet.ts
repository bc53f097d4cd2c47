import {mkdirSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {boundsOf, cornersOf} from '../../src/tangram/pieces';
import type {Tangram} from '../../src/types/tangram';

export type SheetStyle = 'colour' | 'silhouette';

const CELL = 200;
const MARGIN = 12;
const CAPTION = 20;
const INK = '#1e1b4b';
const FILLS = [
  '#ef4444',
  '#3b82f6',
  '#22c55e',
  '#facc15',
  '#a855f7',
  '#f97316',
  '#ec4899',
];

function cellOf({name, targets}: Tangram, style: SheetStyle): string {
  const {x, y, width, height} = boundsOf(targets);
  const scale = (CELL - 2 * MARGIN) / Math.max(width, height);
  const pieces = targets.map((target, i) => {
    const points = cornersOf(target).map(corner => `${corner.x},${corner.y}`);
    // See-through colours show an overlap; a stroke of ink closes the seams.
    const paint =
      style === 'colour'
        ? `fill="${FILLS[i]}" fill-opacity="0.85" stroke="white"`
        : `fill="${INK}" stroke="${INK}"`;
    return `<polygon points="${points.join(' ')}" ${paint}/>`;
  });
  const caption = name.replace(/[<&]/g, mark => `&#${mark.charCodeAt(0)};`);
  return `
    <g stroke-width="${1.2 / scale}" stroke-linejoin="round"
       transform="translate(${CELL / 2} ${CELL / 2}) scale(${scale}) translate(${-x - width / 2} ${-y - height / 2})">
      ${pieces.join('')}
    </g>
    <text x="${CELL / 2}" y="${CELL + CAPTION / 3}">${caption}</text>`;
}

/** Writes a PNG grid of the figures, each above its name. */
export async function writeContactSheet(
  file: string,
  figures: readonly Tangram[],
  style: SheetStyle,
): Promise<void> {
  const columns = Math.ceil(Math.sqrt(figures.length * 1.2));
  const rows = Math.ceil(figures.length / columns);
  const cells = figures.map((figure, i) => {
    const left = (i % columns) * CELL;
    const top = Math.floor(i / columns) * (CELL + CAPTION);
    return `<g transform="translate(${left} ${top})">${cellOf(figure, style)}</g>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg"
    width="${columns * CELL}" height="${rows * (CELL + CAPTION)}"
    font-family="sans-serif" font-size="15" text-anchor="middle" fill="${INK}">
    ${cells.join('')}
  </svg>`;
  mkdirSync(path.dirname(file), {recursive: true});
  await sharp(Buffer.from(svg))
    .flatten({background: 'white'})
    .png({palette: true, effort: 1})
    .toFile(file);
  console.log(`Wrote ${file}`);
}
