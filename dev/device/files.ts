import {Buffer} from 'buffer';
import type {Files} from '../../src/services/files';
import type {KeyValueStore} from '../../src/services/storage';

export interface StoredFiles extends Files {
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
}

type Encoding = Parameters<Files['write']>[2];

interface Header {
  encoding: Encoding;
  parts: number;
}

const partKey = (path: string, part: number) => `${path}/#${part}`;

/** A file is a header row and a row for each part, so appending stays cheap. */
export function filesOver(store: KeyValueStore): StoredFiles {
  async function headerOf(path: string): Promise<Header | null> {
    return JSON.parse((await store.getMany([path]))[path] ?? 'null');
  }

  async function read(path: string): Promise<[string, Encoding]> {
    const header = await headerOf(path);
    if (!header) {
      throw new Error(`No such file: ${path}`);
    }
    const keys = Array.from({length: header.parts}, (_, n) => partKey(path, n));
    const rows = await store.getMany(keys);
    return [keys.map(key => rows[key]).join(''), header.encoding];
  }

  const write = (path: string, content: string, encoding: Encoding, part = 0) =>
    store.setMany({
      [path]: JSON.stringify({encoding, parts: part + 1}),
      [partKey(path, part)]: content,
    });

  const atOrUnder = async (path: string) =>
    (await store.getAllKeys()).filter(key =>
      `${key}/`.startsWith(path.endsWith('/') ? path : `${path}/`),
    );

  const remove = async (path: string) =>
    store.removeMany(await atOrUnder(path));

  async function replace(path: string, content: string, encoding: Encoding) {
    await remove(path);
    await write(path, content, encoding);
  }

  return {
    write: replace,
    append: async (path, text) =>
      write(path, text, 'utf8', (await headerOf(path))?.parts),
    async readText(path) {
      const [content, encoding] = await read(path);
      return encoding === 'utf8'
        ? content
        : Buffer.from(content, encoding).toString();
    },
    async readBytes(path) {
      const [content, encoding] = await read(path);
      return encoding === 'utf8'
        ? new TextEncoder().encode(content)
        : new Uint8Array(Buffer.from(content, encoding));
    },
    exists: async path => (await atOrUnder(path)).length > 0,
    async move(from, to) {
      await replace(to, ...(await read(from)));
      await remove(from);
    },
    remove,
  };
}
