import { Gunzip, Inflate } from 'fflate';

/** Deflate expands at most 1,032 times, so one chunk exceeds a limit by at most about 4 MB. */
const INPUT_CHUNK_BYTES = 4096;

export class OutputLimitError extends Error {}

export function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Throws `OutputLimitError` once the output exceeds `maxBytes`. fflate's one-shot functions cap
 * only memory: they decode to the end of a block, which can describe 100 GB.
 */
export function decompressBytes(
  bytes: Uint8Array,
  format: 'deflate' | 'gzip',
  maxBytes: number,
): Uint8Array {
  const chunks: Uint8Array[] = [];
  let outputBytes = 0;
  const stream = new (format === 'gzip' ? Gunzip : Inflate)(chunk => {
    outputBytes += chunk.length;
    if (outputBytes > maxBytes) throw new OutputLimitError(`Output exceeds ${maxBytes} bytes`);
    chunks.push(chunk);
  });
  for (let start = 0; start < bytes.length; start += INPUT_CHUNK_BYTES) {
    const end = start + INPUT_CHUNK_BYTES;
    stream.push(bytes.subarray(start, end), end >= bytes.length);
  }
  // `Gunzip` ignores the trailer, whose last four bytes are the size of the output.
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (format === 'gzip' && view.getUint32(bytes.length - 4, true) !== outputBytes) {
    throw new RangeError(`The gzip trailer does not match the output size ${outputBytes}`);
  }
  return concatenateChunks(chunks);
}
