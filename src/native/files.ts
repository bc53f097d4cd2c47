import {Buffer} from 'buffer';
import RNFS from 'react-native-fs';
import type {Files} from '../services/files';

/**
 * iOS backs up all of Documents except what is marked, so everything but the
 * snapshot lives in this marked folder. Android's rules name `snapshot/` alone.
 */
const UNBACKED = `${RNFS.DocumentDirectoryPath}/local`;

/** Android lets other apps read from the cache, but not from Documents. */
const HANDOVER = `${RNFS.CachesDirectoryPath}/handover`;

export function locate(path: string): string {
  const backedUp = path.split('/')[0] === 'snapshot';
  return `${backedUp ? RNFS.DocumentDirectoryPath : UNBACKED}/${path}`;
}

async function locateForWriting(path: string): Promise<string> {
  const location = locate(path);
  await RNFS.mkdir(UNBACKED, {NSURLIsExcludedFromBackupKey: true});
  await RNFS.mkdir(location.slice(0, location.lastIndexOf('/')));
  return location;
}

async function erase(location: string): Promise<void> {
  if (await RNFS.exists(location)) {
    await RNFS.unlink(location);
  }
}

// The library's own UTF-8 codec throws on bytes that are not valid text.
const toBase64 = (text: string) => Buffer.from(text).toString('base64');

/** In base64 characters. Decoding a year's backup at once would freeze the app. */
export const DECODE_SLICE = 256 * 1024;

const continuesCharacter = (byte: number) => byte >= 0x80 && byte < 0xc0;

export async function readTextAt(location: string): Promise<string> {
  // `RNFS.read` could fetch a part, but on iOS the New Architecture rejects it.
  const content = await RNFS.readFile(location, 'base64');
  const text: string[] = [];
  let rest = Buffer.alloc(0);
  for (let at = 0; at < content.length; at += DECODE_SLICE) {
    const slice = Buffer.from(content.slice(at, at + DECODE_SLICE), 'base64');
    const bytes = Buffer.concat([rest, slice]);
    let lastStart = bytes.length - 1;
    while (
      lastStart > Math.max(0, bytes.length - 4) &&
      continuesCharacter(bytes[lastStart])
    ) {
      lastStart -= 1;
    }
    text.push(bytes.toString('utf8', 0, lastStart));
    rest = bytes.slice(lastStart);
    await new Promise<void>(resolve => setTimeout(resolve));
  }
  return text.join('') + rest.toString();
}

/** Returns the copy's location. */
export async function copyForHandover(
  location: string,
  name: string,
): Promise<string> {
  // Android parses the path as a URI, so `#` and `%` are unsafe too.
  const copy = `${HANDOVER}/${name.replace(/^\.+|[\\/:*?"<>|#%]/g, '-')}`;
  await RNFS.mkdir(HANDOVER);
  await erase(copy);
  await RNFS.copyFile(location, copy);
  return copy;
}

/** For launch: another app may read a copy long after the share sheet closes. */
export function discardHandovers(): Promise<void> {
  return erase(HANDOVER);
}

/** Works for `content://` too, which can be read but not examined. */
export async function measure(location: string): Promise<number> {
  const {size} = await RNFS.stat(await copyForHandover(location, 'picked'));
  return size;
}

export const phoneFiles: Files = {
  async write(path, content, encoding) {
    const base64 = encoding === 'base64' ? content : toBase64(content);
    await RNFS.writeFile(await locateForWriting(path), base64, 'base64');
  },
  async append(path, text) {
    const location = await locateForWriting(path);
    await RNFS.appendFile(location, toBase64(text), 'base64');
  },
  readText: path => readTextAt(locate(path)),
  exists: path => RNFS.exists(locate(path)),
  async move(from, to) {
    // iOS refuses to move onto a file. Be sure of the new one before erasing.
    await RNFS.stat(locate(from));
    const target = await locateForWriting(to);
    await erase(target);
    await RNFS.moveFile(locate(from), target);
  },
  remove: path => erase(locate(path)),
};
