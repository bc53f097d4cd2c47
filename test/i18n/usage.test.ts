import {readdirSync, readFileSync} from 'node:fs';
import {textsOf} from './texts';

const source = readdirSync('src', {recursive: true, encoding: 'utf8'})
  .filter(file => /\.tsx?$/.test(file))
  .map(file => readFileSync(`src/${file}`, 'utf8'))
  .join('\n');

const found = (pattern: RegExp) =>
  [...source.matchAll(pattern)].map(match => match[1]);

const strings = new Set(found(/['"]([\w.]+)['"]/g));
const properties = new Set(found(/\b(\w+)[:,]/g));

/** `puzzle.tools.${tool}` becomes /^puzzle\.tools\.(\w+)$/. */
const templates = found(/`([a-z]+\.[^`]*\${[^`]*)`/g).map(
  template =>
    new RegExp(
      `^${template.replace(/\${.*?}/g, '(\\w+)').replaceAll('.', '\\.')}$`,
    ),
);

const canFillTemplate = (part: string) =>
  /^\d$/.test(part) || strings.has(part) || properties.has(part);

const isUsed = (key: string) =>
  strings.has(key) ||
  templates.some(template =>
    template.exec(key)?.slice(1).every(canFillTemplate),
  );

test('the app asks for every English text', () => {
  const keys = textsOf('en').texts.map(({key}) => key);
  expect(keys.filter(key => !isUsed(key))).toEqual([]);
});

test('a template does not vouch for a name that the code never gives it', () => {
  expect(isUsed('puzzle.tools.flip')).toBe(true);
  expect(isUsed('puzzle.tools.juggle')).toBe(false);
});
