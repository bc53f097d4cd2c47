import {Buffer} from 'buffer';
import type {Files} from '../../src/services/files';
import type {KeyValueStore} from '../../src/services/storage';

export interface StoredFiles extends Files {
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
}

const TEXT = 'utf8:';
const BINARY = 'base64:';

/** A file system of one row per file, which holds its encoding and content. */
export function filesOver(store: KeyValueStore): StoredFiles {
  const find = async (path: string) => (await store.getMany([path]))[path];

  async function open(path: string): Promise<string> {
    const row = await find(path);
    if (!row) {
      throw new Error(`No such file: ${path}`);
    }
    return row;
  }

  async function read(path: string): Promise<Buffer> {
    const row = await open(path);
    return row.startsWith(TEXT)
      ? Buffer.from(row.slice(TEXT.length))
      : Buffer.from(row.slice(BINARY.length), 'base64');
  }

  const atOrUnder = async (path: string) =>
    (await store.getAllKeys()).filter(key =>
      `${key}/`.startsWith(path.endsWith('/') ? path : `${path}/`),
    );

  return {
    write: (path, content, encoding) =>
      store.setMany({[path]: `${encoding}:${content}`}),
    append: async (path, text) =>
      store.setMany({[path]: ((await find(path)) ?? TEXT) + text}),
    readText: async path => (await read(path)).toString(),
    readBytes: async path => new Uint8Array(await read(path)),
    exists: async path => (await atOrUnder(path)).length > 0,
    async move(from, to) {
      await store.setMany({[to]: await open(from)});
      await store.removeMany([from]);
    },
    remove: async path => store.removeMany(await atOrUnder(path)),
  };
}
