import { noop } from 'es-toolkit';
import { Gunzip, ZipPassThrough } from 'fflate';

const TRAILER_BYTES = 8;

export const isGzip = (bytes: Uint8Array) => bytes[0] === 0x1f && bytes[1] === 0x8b;

/** Unpacks a gzip file a stretch at a time, and throws when it proves to be damaged. */
export function createUnpacker(packed: Uint8Array, take: (piece: Uint8Array) => void) {
  // fflate unpacks gzip without looking at its checksum. Its zip entry sums the same CRC-32.
  const checksum = Object.assign(new ZipPassThrough(''), { ondata: noop });
  const gunzip = new Gunzip((piece) => {
    take(piece);
    checksum.push(piece);
  });

  function checkTrailer() {
    checksum.push(new Uint8Array(), true);
    const trailer = new DataView(packed.buffer, packed.byteOffset + packed.length - TRAILER_BYTES);
    const [crc, size] = [trailer.getUint32(0, true), trailer.getUint32(4, true)];
    if (crc !== checksum.crc >>> 0 || size !== checksum.size) throw new Error('Wrong checksum.');
  }

  return {
    unpackedSize: () => checksum.size,
    unpack(from: number, to: number) {
      const isLast = to >= packed.length;
      gunzip.push(packed.subarray(from, to), isLast);
      if (isLast) checkTrailer();
    },
  };
}
