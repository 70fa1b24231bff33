import type JSZip from 'jszip';

import { causeOf } from '@/domain/causes';

import { BackupError } from './faults';
import { MEGABYTE } from './file';

type Bytes = JSZip.JSZipStreamHelper<Uint8Array>;

/** jszip's types leave out an entry's stream, and what the zip's directory declares about it. */
export type ZipEntry = JSZip.JSZipObject & {
  internalStream: (type: 'uint8array') => Bytes;
  _data: { uncompressedSize?: number; crc32?: number };
};

export function joined(pieces: readonly Uint8Array[]): Uint8Array {
  if (pieces.length === 1 && pieces[0]) return pieces[0];
  const whole = new Uint8Array(pieces.reduce((size, { length }) => size + length, 0));
  let at = 0;
  for (const piece of pieces) {
    whole.set(piece, at);
    at += piece.length;
  }
  return whole;
}

/** Hands a stream to `take` about a megabyte at a time, and holds it back meanwhile. */
export function drain(stream: Bytes, take: (bytes: Uint8Array) => Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    let held: Uint8Array[] = [];
    let size = 0;
    let taking = Promise.resolve();
    function handOver(): Promise<void> {
      const bytes = joined(held);
      [held, size] = [[], 0];
      return (taking = taking.then(() => take(bytes)));
    }
    stream
      .on('data', (piece) => {
        held.push(piece);
        size += piece.length;
        if (size < MEGABYTE) return;
        stream.pause();
        handOver().then(() => stream.resume(), reject);
      })
      .on('error', (error) => reject(new StreamError(causeOf(error))))
      .on('end', () => handOver().then(resolve, reject))
      .resume();
  });
}

class StreamError extends Error {}

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, crc) => {
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

function crc32(before: number, bytes: Uint8Array): number {
  let crc = ~before;
  for (let at = 0; at < bytes.length; at++) {
    crc = (crc >>> 8) ^ (CRC_TABLE[(crc ^ (bytes[at] ?? 0)) & 0xff] ?? 0);
  }
  return ~crc;
}

export function sizeOf(entry: ZipEntry): number {
  // jszip reads the size as a signed number.
  const size = entry._data.uncompressedSize ?? 0;
  return size < 0 ? size + 2 ** 32 : size;
}

export function checksumOf(entry: ZipEntry): number {
  return entry._data.crc32 ?? 0;
}

export function requireWithin(limit: number, name: string, bytes: number): void {
  if (bytes > limit * MEGABYTE) throw new BackupError({ code: 'tooLarge', name, limit });
}

/**
 * Unpacks one entry, no further than its declared size. jszip's own checksum test is not used: it
 * unpacks every entry of an archive at once, with no limit and no way to cancel.
 */
export async function unpack(
  entry: ZipEntry,
  take: (bytes: Uint8Array, fraction: number) => Promise<void>
): Promise<void> {
  let [size, crc] = [0, 0];
  try {
    await drain(entry.internalStream('uint8array'), (bytes) => {
      size += bytes.length;
      if (size > sizeOf(entry)) throw new StreamError('it is larger than the zip declares');
      crc = crc32(crc, bytes);
      return take(bytes, size / (sizeOf(entry) || 1));
    });
    if (crc !== checksumOf(entry)) throw new StreamError('its checksum does not match');
  } catch (error) {
    if (!(error instanceof StreamError)) throw error;
    throw new BackupError({ code: 'damaged', name: entry.name, cause: error.message });
  }
}
