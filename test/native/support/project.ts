import {XMLParser} from 'fast-xml-parser';
import {existsSync, readFileSync} from 'node:fs';
import {dependencies} from '../../../package.json';

export const text = (path: string) => readFileSync(path, 'utf8');

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, _path, _leaf, isAttribute) => !isAttribute,
});

/** Elements are always lists, and attributes lose their prefix. */
export const xml = (path: string) => parser.parse(text(path), true);

/** The given file of each dependency that has one. */
export const inLibraries = (path: string) =>
  Object.keys(dependencies)
    .map(name => `node_modules/${name}/${path}`)
    .filter(existsSync);

export function png(path: string) {
  const header = readFileSync(path);
  return {
    width: header.readUInt32BE(16),
    height: header.readUInt32BE(20),
    hasAlpha: header[25] >= 4,
  };
}
