import { sum } from 'd3-array';
import { strFromU8 } from 'fflate';

import { decompressBytes } from '../compression';
import { ArchiveError } from './ArchiveError';
import { MAX_ARCHIVE_MATCH_COUNT } from './format';

/** Limits both the file and the sum of the entries that are unpacked. */
export const MAX_ARCHIVE_BYTES = 100 * 1024 * 1024;

/** Two for each match, and a margin for the manifest and directory entries. */
export const MAX_ENTRY_COUNT = 2 * MAX_ARCHIVE_MATCH_COUNT + 16;

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const STORED_METHOD = 0;
const UTF8_NAME_FLAG = 0x800;

export interface ZipEntry {
  path: string;
  /** The most that `extractZipEntry` returns. */
  sizeBytes: number;
  isDeflated: boolean;
  /** A view into the ZIP file. */
  packedBytes: Uint8Array;
}

export function isZip(bytes: Uint8Array): boolean {
  return strFromU8(bytes.subarray(0, 4), true) === 'PK\x03\x04';
}

export function checkArchiveSize(sizeBytes: number): void {
  if (sizeBytes > MAX_ARCHIVE_BYTES) {
    throw new ArchiveError('tooLarge', `Size ${sizeBytes} exceeds ${MAX_ARCHIVE_BYTES} bytes`);
  }
}

/** Call it before extracting `entries`. Packed sizes count too, because entries can overlap. */
export function checkUnpackedSize(entries: readonly ZipEntry[]): void {
  checkArchiveSize(sum(entries, entry => entry.sizeBytes));
  checkArchiveSize(sum(entries, entry => entry.packedBytes.length));
}

function findEndRecord(view: DataView): number {
  const lastOffset = view.byteLength - END_RECORD_BYTES;
  for (let offset = lastOffset; offset >= lastOffset - MAX_COMMENT_BYTES; offset--) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) return offset;
  }
  throw new RangeError('The end of central directory record is missing');
}

// fflate cannot do this: `unzipSync` has no bound on its time (see `decompressBytes`), and `Unzip`
// ends a streamed entry at the next signature, which the bytes of a recording can contain.
// The offsets are those of sections 4.3.7, 4.3.12 and 4.3.16 of the ZIP specification.
function readCentralDirectory(bytes: Uint8Array): ZipEntry[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const readUint16 = (offset: number): number => view.getUint16(offset, true);
  const readUint32 = (offset: number): number => view.getUint32(offset, true);
  const endRecord = findEndRecord(view);
  const entryCount = readUint16(endRecord + 10);
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new ArchiveError('tooLarge', `Entry count ${entryCount} exceeds ${MAX_ENTRY_COUNT}`);
  }
  let header = readUint32(endRecord + 16);
  return Array.from({ length: entryCount }, () => {
    const nameEnd = header + 46 + readUint16(header + 28);
    const isLatin1 = (readUint16(header + 8) & UTF8_NAME_FLAG) === 0;
    const path = strFromU8(bytes.subarray(header + 46, nameEnd), isLatin1);
    const localHeader = readUint32(header + 42);
    const start = localHeader + 30 + readUint16(localHeader + 26) + readUint16(localHeader + 28);
    const packedBytes = bytes.subarray(start, start + readUint32(header + 20));
    const isDeflated = readUint16(header + 10) !== STORED_METHOD;
    const sizeBytes = isDeflated ? readUint32(header + 24) : packedBytes.length;
    header = nameEnd + readUint16(header + 30) + readUint16(header + 32);
    return { path, sizeBytes, isDeflated, packedBytes };
  });
}

/** Reads the directory and unpacks nothing. Throws `ArchiveError`. */
export function listZipEntries(bytes: Uint8Array): ZipEntry[] {
  checkArchiveSize(bytes.length);
  try {
    return readCentralDirectory(bytes);
  } catch (cause) {
    if (cause instanceof ArchiveError) throw cause;
    throw new ArchiveError('damaged', `Cannot read a ZIP file of ${bytes.length} bytes`, { cause });
  }
}

/** Throws `ArchiveError`, also for an entry that unpacks past the size that it declares. */
export function extractZipEntry({
  path,
  sizeBytes,
  isDeflated,
  packedBytes,
}: ZipEntry): Uint8Array {
  try {
    return isDeflated ? decompressBytes(packedBytes, 'deflate', sizeBytes) : packedBytes;
  } catch (cause) {
    throw new ArchiveError('damaged', `Cannot unpack ${path} to ${sizeBytes} bytes`, { cause });
  }
}
