import {readFileSync} from 'node:fs';
import {parseArgs} from 'node:util';
import type {Tangram} from '../../src/types/tangram';
import {readCategories, writeCategory} from './categoryFiles';
import {writeContactSheet} from './contactSheet';
import {readDraft} from './draft';
import {catalogueFaults} from './validate';

/** A redrawn figure keeps its place in its file; a new one goes last. */
function save(drawn: Tangram[], categories: Map<string, Tangram[]>): void {
  for (const [name, before] of categories) {
    const byId = new Map([...before, ...drawn].map(each => [each.id, each]));
    const after = [...byId.values()].filter(({category}) => category === name);
    if (after.length < before.length || after.some(f => drawn.includes(f))) {
      writeCategory(name, after);
    }
  }
}

async function main(): Promise<void> {
  const {values, positionals} = parseArgs({
    options: {preview: {type: 'boolean'}},
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error('Usage: npm run tangrams:draw -- [--preview] DRAFT');
  }
  const draft = readDraft(readFileSync(positionals[0], 'utf8'));
  const categories = readCategories();
  const untouched = [...categories.values()]
    .flat()
    .filter(({id}) => !draft.figures.some(figure => figure.id === id));
  const faults = [
    ...draft.faults,
    ...draft.figures
      .filter(({category}) => !categories.has(category))
      .map(({id, category}) => `${id}: there is no category "${category}"`),
    ...catalogueFaults([...untouched, ...draft.figures]),
  ];

  if (draft.figures.length > 0) {
    for (const style of ['colour', 'silhouette'] as const) {
      await writeContactSheet(`out/draft-${style}.png`, draft.figures, style);
    }
  }
  if (!values.preview) {
    const sound = draft.figures.filter(
      ({id}) => !faults.some(fault => fault.startsWith(`${id}: `)),
    );
    save(sound, categories);
    console.log(`Saved ${sound.length} of ${draft.figures.length} figures`);
  }
  if (faults.length > 0) {
    throw new Error(faults.join('\n'));
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
