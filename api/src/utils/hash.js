import { createHash } from 'node:crypto';
import fs from 'node:fs';

/** The SHA-256, in hex, of a stream or a list of chunks. `onChunk` sees each chunk, and is awaited. */
export const hashChunks = async (chunks, onChunk) => {
  const hash = createHash('sha256');
  for await (const chunk of chunks) {
    hash.update(chunk);
    await onChunk?.(chunk);
  }
  return hash.digest('hex');
};

/** The same for a file, or for its bytes up to and including position `end`. */
export const hashFile = (file, { end, onChunk } = {}) => hashChunks(fs.createReadStream(file, { end, highWaterMark: 2 ** 20 }), onChunk);
