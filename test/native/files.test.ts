import {filesOver} from '../../dev/device/files';
import {MemoryStore} from '../../dev/storage/memoryStore';
import type {Files} from '../../src/services/files';
import {nativeFiles} from './support/nativeFiles';
import {startPhone} from './support/phone';

function onPhone({RNFSManager} = nativeFiles()): Files {
  startPhone('ios', {RNFSManager});
  return require('../../src/native/files').phoneFiles;
}

describe.each([
  ['a phone', () => onPhone()],
  ['the preview', () => filesOver(new MemoryStore())],
])('files on %s', (_, open) => {
  let files: Files;
  beforeEach(() => {
    files = open();
  });

  it('keeps any text, in folders that it makes', async () => {
    await files.write('a/b/names.txt', 'Zoë 李 ', 'utf8');
    await files.append('a/b/names.txt', '🦊');
    await files.append('c/new.txt', 'first');
    expect(await files.readText('a/b/names.txt')).toBe('Zoë 李 🦊');
    expect(await files.readText('c/new.txt')).toBe('first');
  });

  it('reads bytes that are not text without throwing', async () => {
    await files.write('photo.jpg', '/9j/QQ==', 'base64');
    expect(await files.readText('photo.jpg')).toMatch(/^\uFFFD+A$/);
  });

  it('replaces the file it moves onto', async () => {
    await files.write('snapshot/data', 'old', 'utf8');
    await files.write('draft', 'new', 'utf8');
    await files.move('draft', 'snapshot/data');
    expect(await files.readText('snapshot/data')).toBe('new');
    expect(await files.exists('draft')).toBe(false);
  });

  it('keeps the old file when the new one is missing', async () => {
    await files.write('snapshot/data', 'old', 'utf8');
    await expect(files.move('draft', 'snapshot/data')).rejects.toThrow();
    expect(await files.readText('snapshot/data')).toBe('old');
  });

  it('removes a folder but not its namesake, and may do so twice', async () => {
    await files.write('stickers/sam/cat.png', 'AAAA', 'base64');
    await files.write('stickers/sammy/cat.png', 'AAAA', 'base64');
    await files.remove('stickers/sam');
    await files.remove('stickers/sam');
    expect(await files.exists('stickers/sam')).toBe(false);
    expect(await files.exists('stickers/sammy/cat.png')).toBe(true);
  });
});

it('lets only the snapshot into the iOS backup', async () => {
  const disk = nativeFiles();
  const files = onPhone(disk);
  for (const path of ['snapshot/data', 'snapshot.tmp', 'stickers/a.png', 'x']) {
    await files.write(path, 'AAAA', 'base64');
  }
  expect(disk.backedUpByIos()).toEqual(['/Documents/snapshot/data']);
});

it.each([0, 1, 2, 3])(
  'reads a long file whose characters straddle slices (%d)',
  async shift => {
    const files = onPhone();
    const {DECODE_SLICE} = require('../../src/native/files');
    const long = 'a'.repeat(shift) + '🦊'.repeat(DECODE_SLICE / 2);
    await files.write('long', long, 'utf8');
    expect((await files.readText('long')) === long).toBe(true);
  },
);
