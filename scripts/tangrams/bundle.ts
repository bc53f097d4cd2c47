import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {readCategories} from './categoryFiles';
import {packCategory} from './solver/packCategory';
import {tangramFaults} from './validate';

const FOLDER = path.join(__dirname, '../../src/config/arrangements');

for (const [category, figures] of readCategories()) {
  const faults = figures.flatMap(figure =>
    tangramFaults(figure).map(fault => `${figure.id}: ${fault}`),
  );
  if (faults.length > 0) {
    console.error([`${category} was not bundled:`, ...faults].join('\n  '));
    process.exitCode = 1;
  } else {
    writeFileSync(
      path.join(FOLDER, `${category}.json`),
      `${JSON.stringify(packCategory(figures), null, 2)}\n`,
    );
    console.log(`${category}\t${figures.length}`);
  }
}
