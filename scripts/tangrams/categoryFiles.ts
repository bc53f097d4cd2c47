import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import type {Placement, Tangram} from '../../src/types/tangram';

const FOLDER = path.join(__dirname, '../../src/config/tangrams');

/** Each category file's figures, by the file's name. */
export function readCategories(): Map<string, Tangram[]> {
  return new Map(
    readdirSync(FOLDER)
      .filter(file => file.endsWith('.json'))
      .map(file => [
        path.basename(file, '.json'),
        JSON.parse(readFileSync(path.join(FOLDER, file), 'utf8')),
      ]),
  );
}

function targetLine({piece, x, y, rotation, flipped}: Placement): string {
  const [left, top] = [x, y].map(length => Number(length.toFixed(8)));
  return `{"piece": "${piece}", "x": ${left}, "y": ${top}, "rotation": ${rotation}, "flipped": ${flipped}}`;
}

function entryOf({id, name, category, targets}: Tangram): string {
  return `  {
    "id": ${JSON.stringify(id)},
    "name": ${JSON.stringify(name)},
    "category": ${JSON.stringify(category)},
    "targets": [
      ${targets.map(targetLine).join(',\n      ')}
    ]
  }`;
}

export function writeCategory(category: string, figures: Tangram[]): void {
  writeFileSync(
    path.join(FOLDER, `${category}.json`),
    `[\n${figures.map(entryOf).join(',\n')}\n]\n`,
  );
}
