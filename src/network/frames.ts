import {Buffer} from 'buffer';
import {MAX_FRAME_BYTES} from '../config/network';

const HEADER_BYTES = 4;

/** JSON in UTF-8, behind its length as a big-endian 32-bit number. */
export function toFrame(message: unknown): Uint8Array {
  const body = Buffer.from(JSON.stringify(message));
  const header = Buffer.alloc(HEADER_BYTES);
  header.writeUInt32BE(body.length, 0);
  return Buffer.concat([header, body]);
}

/**
 * Makes a function that takes a stream's chunks and returns the messages they
 * complete. It throws on bad JSON, and on an oversized frame's header.
 */
export function frameReader(): (chunk: Uint8Array) => unknown[] {
  let chunks: Uint8Array[] = [];
  let buffered = 0;
  let wanted = HEADER_BYTES;

  return chunk => {
    chunks.push(chunk);
    buffered += chunk.length;
    if (buffered < wanted) {
      return [];
    }
    const bytes = Buffer.concat(chunks);
    const messages: unknown[] = [];
    let start = 0;
    while (bytes.length - start >= HEADER_BYTES) {
      wanted = HEADER_BYTES + bytes.readUInt32BE(start);
      if (wanted > MAX_FRAME_BYTES) {
        throw new RangeError(`A frame of ${wanted} bytes is too long`);
      }
      if (bytes.length - start < wanted) {
        break;
      }
      const text = bytes.toString('utf8', start + HEADER_BYTES, start + wanted);
      messages.push(JSON.parse(text));
      start += wanted;
      wanted = HEADER_BYTES;
    }
    chunks = [bytes.slice(start)];
    buffered = bytes.length - start;
    return messages;
  };
}
