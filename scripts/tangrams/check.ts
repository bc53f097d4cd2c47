import {readCategories} from './categoryFiles';
import {catalogueFaults} from './validate';

const categories = readCategories();
const figures = [...categories.values()].flat();
const faults = catalogueFaults(figures);

categories.forEach((members, name) =>
  console.log(`${name}\t${members.length}`),
);
faults.forEach(fault => console.error(fault));
console.log(`${figures.length} figures, ${faults.length} faults`);
process.exitCode = faults.length > 0 ? 1 : 0;
