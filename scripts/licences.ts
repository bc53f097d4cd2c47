import {collectCredits} from './phones/credits';
import {save} from './phones/resources';

const {works, paragraphs} = collectCredits();
const onePerLine = (items: unknown[]) =>
  `[\n${items.map(item => JSON.stringify(item)).join(',\n')}\n]`;

save(
  'src/config/licences.json',
  `{"works": ${onePerLine(works)},\n"paragraphs": ${onePerLine(paragraphs)}}\n`,
);
