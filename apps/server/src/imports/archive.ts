import { BYTES_PER_MEGABYTE } from '@muster/core/api/endpoint';
import { Unzip, UnzipInflate } from 'fflate';
import { ApiError } from '../lib/errors';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const MAX_UNPACKED_MEGABYTES = 50;
const MAX_ENTRY_COUNT = 100;
/** Deflate expands at most about 1,000 times, so one chunk overshoots the limit by at most 4 MB. */
const INPUT_CHUNK_BYTES = 4096;

export function isZipArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Counts the bytes as they inflate, because the sizes that an archive declares can be false. */
export function unpackArchive(archive: Uint8Array): Uint8Array[] {
  const chunksByEntry: Uint8Array[][] = [];
  let unpackedBytes = 0;

  const unzip = new Unzip((entry) => {
    const chunks: Uint8Array[] = [];
    chunksByEntry.push(chunks);
    if (chunksByEntry.length > MAX_ENTRY_COUNT) {
      throw new ApiError('payload_too_large', `That zip holds more than ${MAX_ENTRY_COUNT} files.`);
    }
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      chunks.push(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < archive.length; offset += INPUT_CHUNK_BYTES) {
    const end = offset + INPUT_CHUNK_BYTES;
    try {
      unzip.push(archive.subarray(offset, end), end >= archive.length);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new ApiError(
        'unprocessable',
        'That zip is damaged or has a password. Export it again.',
      );
    }
    if (unpackedBytes > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE) {
      throw new ApiError(
        'payload_too_large',
        `That zip unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB.`,
      );
    }
  }
  return chunksByEntry.map((chunks) => Buffer.concat(chunks));
}
