import {readFileSync} from 'node:fs';

function recordsAt(start: number, count: number, size: number): number[] {
  return Array.from({length: count}, (_, index) => start + index * size);
}

/** The characters in a TrueType font's format 4 character map. */
export function fontCharacters(path: string): Set<string> {
  const font = readFileSync(path);
  const table = recordsAt(12, font.readUInt16BE(4), 16).find(
    at => font.toString('ascii', at, at + 4) === 'cmap',
  )!;
  const maps = font.readUInt32BE(table + 8);
  const map = recordsAt(maps + 4, font.readUInt16BE(maps + 2), 8)
    .map(at => maps + font.readUInt32BE(at + 4))
    .find(at => font.readUInt16BE(at) === 4)!;

  const listBytes = font.readUInt16BE(map + 6);
  const characters = new Set<string>();
  for (const end of recordsAt(map + 14, listBytes / 2, 2)) {
    const first = font.readUInt16BE(end + listBytes + 2);
    for (let code = first; code <= font.readUInt16BE(end); code++) {
      characters.add(String.fromCharCode(code));
    }
  }
  return characters;
}
