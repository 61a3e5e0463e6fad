import { createUnpacker, isGzip } from '../gzip';
import { MOST_BYTES, type Refused } from './reading';

// Gzip swells a thousandfold at most, so a bomb shows itself within one piece of this size.
const PIECE = 4096;
// Real gzip is never this much longer than what it holds, and padding is slow to wade through.
const MOST_OVERHEAD = 32 * PIECE;

function unpack(packed: Uint8Array): Uint8Array | Refused {
  const unpacked = new Uint8Array(MOST_BYTES);
  let size = 0;
  const unpacker = createUnpacker(packed, (piece) => {
    if (size + piece.length <= MOST_BYTES) unpacked.set(piece, size);
    size += piece.length;
  });
  try {
    for (let start = 0; start < packed.length && size <= MOST_BYTES; start += PIECE) {
      if (start > size + MOST_OVERHEAD) return { refusal: 'damaged' };
      unpacker.unpack(start, start + PIECE);
    }
  } catch {
    return { refusal: 'damaged' };
  }
  return size > MOST_BYTES ? { refusal: 'tooLarge' } : unpacked.subarray(0, size);
}

/** A file's text, unpacked if it is gzipped as EVEMon's `.emp` is. Too large a file is not read. */
export async function textOfFile(file: {
  size: number;
  read(): Promise<Uint8Array>;
}): Promise<string | Refused> {
  if (file.size > MOST_BYTES) return { refusal: 'tooLarge' };
  const bytes = await file.read();
  const plain = isGzip(bytes) ? unpack(bytes) : bytes;
  return 'refusal' in plain ? plain : new TextDecoder().decode(plain);
}
