import { strFromU8, unzipSync, type UnzipFileInfo, type Unzipped } from 'fflate';

import { ArchiveError } from './ArchiveError';
import { MAX_ARCHIVE_MATCH_COUNT } from './format';

/** Limits both the file and the sum of its unpacked entries. */
export const MAX_ARCHIVE_BYTES = 100 * 1024 * 1024;

/** Two for each match, and a margin for the manifest and directory entries. */
export const MAX_ENTRY_COUNT = 2 * MAX_ARCHIVE_MATCH_COUNT + 16;

export interface ZipEntry {
  path: string;
  /** The most that extracting the entry can allocate. */
  sizeBytes: number;
}

export function isZip(bytes: Uint8Array): boolean {
  return strFromU8(bytes.subarray(0, 4), true) === 'PK\x03\x04';
}

export function checkArchiveSize(sizeBytes: number): void {
  if (sizeBytes > MAX_ARCHIVE_BYTES) {
    throw new ArchiveError('tooLarge', `Size ${sizeBytes} exceeds ${MAX_ARCHIVE_BYTES} bytes`);
  }
}

// fflate's streaming `Unzip` is unsuitable: it finds the end of a streamed entry by searching for
// the next signature, and the bytes of a recording can contain one.
function unzipEntries(bytes: Uint8Array, filter: (info: UnzipFileInfo) => boolean): Unzipped {
  try {
    return unzipSync(bytes, { filter });
  } catch (cause) {
    if (cause instanceof ArchiveError) throw cause;
    throw new ArchiveError('damaged', `Cannot read a ZIP file of ${bytes.length} bytes`, { cause });
  }
}

/**
 * Reads the directory and enforces the limits without unpacking anything. They hold for false
 * headers too: fflate copies `size` bytes of a stored entry, and inflates any other into a buffer
 * of `originalSize` bytes that it never grows.
 */
export function listZipEntries(bytes: Uint8Array): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let totalBytes = 0;
  unzipEntries(bytes, ({ name, compression, size, originalSize }) => {
    const sizeBytes = compression === 0 ? size : originalSize;
    totalBytes += sizeBytes;
    checkArchiveSize(totalBytes);
    if (entries.push({ path: name, sizeBytes }) > MAX_ENTRY_COUNT) {
      throw new ArchiveError('tooLarge', `Entry count exceeds ${MAX_ENTRY_COUNT}`);
    }
    return false;
  });
  return entries;
}

/** `entries` must come from `listZipEntries(bytes)`, which enforces the limits. */
export function extractZipEntries(bytes: Uint8Array, entries: readonly ZipEntry[]): Unzipped {
  const paths = new Set(entries.map(entry => entry.path));
  return unzipEntries(bytes, ({ name }) => paths.has(name));
}
