import {readFileSync} from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import {TangramSchema} from '../../src/types/tangram';
import {findOtherArrangements} from './solver/search';
import {tangramFaults} from './validate';

function stop(message: string): never {
  console.error(message);
  process.exit(1);
}

function readFigures(file: string): unknown[] {
  let figures: unknown;
  try {
    // npm runs scripts from the project's root, and says where it was called.
    const bytes = readFileSync(path.resolve(process.env.INIT_CWD ?? '', file));
    figures = JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    stop(`Cannot read ${file} as UTF-8 JSON: ${(error as Error).message}`);
  }
  return Array.isArray(figures)
    ? figures
    : stop(`${file} must hold a JSON array of tangrams.`);
}

const files = process.argv.slice(2);
if (files.length !== 1) {
  stop('Usage: npm run -s tangrams:solve -- FILE');
}

const lines = readFigures(files[0]).flatMap((figure, index) => {
  const name = v.is(v.pick(TangramSchema, ['id']), figure)
    ? figure.id
    : `figure ${index + 1}`;
  const faults = tangramFaults(figure);
  if (faults.length > 0) {
    faults.forEach(fault => console.error(`${name}: ${fault}`));
    process.exitCode = 1;
    return [];
  }
  const {targets} = v.parse(TangramSchema, figure);
  return [`${name}\t${1 + findOtherArrangements(targets).length}`];
});
if (lines.length > 0) {
  console.log(lines.join('\n'));
}
