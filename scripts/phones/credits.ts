import {readdirSync, readFileSync} from 'node:fs';
import {dependencies} from '../../package.json';

/**
 * What the dependencies bring into a bundle; most of their own dependencies are
 * build tools. `npm run check:phones` fails if one is missing here.
 */
const BROUGHT_ALONG = [
  '@babel/runtime',
  '@react-native/assets-registry',
  '@react-native/js-polyfills',
  '@react-native/normalize-colors',
  '@react-native/virtualized-lists',
  '@react-navigation/core',
  '@react-navigation/elements',
  '@react-navigation/routers',
  'abort-controller',
  'base-64',
  'base64-js',
  'color',
  'color-convert',
  'color-name',
  'color-string',
  'escape-string-regexp',
  'event-target-shim',
  'eventemitter3',
  'events',
  'fast-base64-decode',
  'fast-deep-equal',
  'html-parse-stringify',
  'ieee754',
  'invariant',
  'is-arrayish',
  'memoize-one',
  'metro-runtime',
  'nanoid',
  'nullthrows',
  'promise',
  'react-freeze',
  'react-is',
  'react-native-is-edge-to-edge',
  'regenerator-runtime',
  'scheduler',
  'simple-swizzle',
  'stacktrace-parser',
  'use-latest-callback',
  'use-sync-external-store',
  'utf8',
  'warn-once',
  'whatwg-fetch',
];

export const SHIPPED_PACKAGES = [
  ...new Set([...Object.keys(dependencies), ...BROUGHT_ALONG]),
].sort();

interface Credits {
  /** Each paragraph is stored once, since most licences share them. */
  paragraphs: string[];
  works: {name: string; licence: string; text: number[]}[];
}

function paragraphsOf(path: string): string[] {
  return readFileSync(path, 'utf8')
    .replace(/^([-=]{3,}|#+ )/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

function creditFor(name: string) {
  const folder = `node_modules/${name}`;
  const {license, licenses, author} = JSON.parse(
    readFileSync(`${folder}/package.json`, 'utf8'),
  );
  const licence: string = license ?? licenses[0].type;
  const file = readdirSync(folder).find(entry => /^licen[cs]e/i.test(entry));
  if (file) {
    return {name, licence, text: paragraphsOf(`${folder}/${file}`)};
  }
  if (licence !== 'MIT') {
    throw new Error(`${name} is under ${licence} but has no licence file.`);
  }
  // Some packages name the MIT licence without including its terms.
  const holder = author?.name ?? author ?? `the authors of ${name}`;
  const text = paragraphsOf('node_modules/react/LICENSE').map(paragraph =>
    paragraph.replace(/^Copyright.*/, `Copyright (c) ${holder}`),
  );
  return {name, licence, text};
}

export function collectCredits(): Credits {
  const works = [
    {
      name: 'Fredoka',
      licence: 'OFL-1.1',
      text: paragraphsOf('assets/fonts/OFL.txt'),
    },
    ...SHIPPED_PACKAGES.map(creditFor),
  ];
  const paragraphs = [...new Set(works.flatMap(work => work.text))];
  return {
    paragraphs,
    works: works.map(work => ({
      ...work,
      text: work.text.map(paragraph => paragraphs.indexOf(paragraph)),
    })),
  };
}
