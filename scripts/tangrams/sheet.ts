import {mkdirSync, writeFileSync} from 'node:fs';
import {parseArgs} from 'node:util';
import type {Tangram} from '../../src/types/tangram';
import {shuffled} from '../../src/utils/random';
import {readCategories} from './categoryFiles';
import {writeContactSheet} from './contactSheet';

async function writeSheets(title: string, figures: Tangram[]): Promise<void> {
  for (const style of ['colour', 'silhouette'] as const) {
    await writeContactSheet(`out/sheets/${title}-${style}.png`, figures, style);
  }
}

/** The key has its own folder, so that a judge can be given the other whole. */
async function writeBlindTest(
  title: string,
  figures: Tangram[],
): Promise<void> {
  const order = shuffled(figures, Math.random);
  const names = order.map(({name}) => `${name}\n`);
  await writeContactSheet(
    `out/blind/${title}.png`,
    order.map((figure, i) => ({...figure, name: `${i + 1}`})),
    'silhouette',
  );
  writeFileSync(`out/blind/${title}.txt`, [...names].sort().join(''));
  mkdirSync('out/blind-key', {recursive: true});
  writeFileSync(
    `out/blind-key/${title}.txt`,
    names.map((name, i) => `${i + 1}\t${name}`).join(''),
  );
}

async function main(): Promise<void> {
  const {values, positionals} = parseArgs({
    options: {blind: {type: 'boolean'}},
    allowPositionals: true,
  });
  const categories = readCategories();
  const titles = positionals.length > 0 ? positionals : [...categories.keys()];
  categories.set('all', [...categories.values()].flat());
  for (const title of titles) {
    const figures = categories.get(title);
    if (!figures) {
      throw new Error(
        `"${title}" is not one of: ${[...categories.keys()].join(', ')}`,
      );
    }
    if (figures.length > 0) {
      await (values.blind ? writeBlindTest : writeSheets)(title, figures);
    }
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
