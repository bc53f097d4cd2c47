import {FILE_CHUNK_LENGTH} from '../../config/storage';
import type {Files} from '../../services/files';

/** JSON in ASCII reads the same in any encoding, and its length is its size. */
function asciiOnly(json: string): string {
  return json.replace(
    /[^ -~]/g,
    char => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** A file of JSON lines, written a chunk at a time. */
export class LineFile {
  bytes = 0;
  lines = 0;
  private chunk = '';
  private started = false;

  constructor(
    private readonly files: Files,
    private readonly path: string,
  ) {}

  /** Adds all of the lines, or none if the file would pass `maxBytes`. */
  async add(lines: string[], maxBytes = Infinity): Promise<boolean> {
    const text = lines.map(line => `${asciiOnly(line)}\n`).join('');
    if (this.bytes + text.length > maxBytes) {
      return false;
    }
    this.bytes += text.length;
    this.lines += lines.length;
    this.chunk += text;
    if (this.chunk.length >= FILE_CHUNK_LENGTH) {
      await this.flush();
    }
    return true;
  }

  async flush(): Promise<void> {
    await (this.started
      ? this.files.append(this.path, this.chunk)
      : this.files.write(this.path, this.chunk, 'utf8'));
    this.started = true;
    this.chunk = '';
  }
}
