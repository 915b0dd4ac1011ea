import { strFromU8 } from 'fflate';

import type { Recording } from '@domain/types';

import { matchRecordSchema } from '../api/responseSchemas';
import type { InputFile } from '../gateways/files';
import type { MatchRecord } from '../matches/matchRecord';
import { decodeRecording } from '../recordings/codec';
import { ArchiveError } from './ArchiveError';
import {
  ARCHIVE_VERSION,
  calculateChecksum,
  getMatchPath,
  getRecordingPath,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  type Manifest,
  type ManifestEntry,
} from './format';
import {
  checkArchiveSize,
  checkUnpackedSize,
  extractZipEntry,
  isZip,
  listZipEntries,
  type ZipEntry,
} from './zip';

export interface Archive {
  manifest: Manifest;
  entriesByPath: ReadonlyMap<string, ZipEntry>;
}

export interface ArchivedMatch {
  record: MatchRecord;
  recording: Recording;
}

function parseManifest(bytes: Uint8Array): Manifest {
  let value: unknown;
  try {
    value = JSON.parse(strFromU8(bytes));
  } catch (cause) {
    throw new ArchiveError('damaged', `${MANIFEST_PATH} is not JSON`, { cause });
  }
  const header = manifestHeaderSchema.safeParse(value);
  if (!header.success) {
    throw new ArchiveError('foreign', `${MANIFEST_PATH} has no known format and version`);
  }
  if (header.data.version > ARCHIVE_VERSION) {
    throw new ArchiveError('newerVersion', `Unsupported archive version ${header.data.version}`);
  }
  const manifest = manifestSchema.safeParse(value);
  if (!manifest.success) {
    throw new ArchiveError('damaged', `${MANIFEST_PATH} is invalid`, { cause: manifest.error });
  }
  return manifest.data;
}

/** Checks the limits and the manifest, and stores nothing. Rejects with `ArchiveError`. */
export async function readArchive(file: InputFile): Promise<Archive> {
  checkArchiveSize(file.sizeBytes ?? 0);
  const bytes = await file.readBytes();
  if (!isZip(bytes)) throw new ArchiveError('foreign', `${file.name} is not a ZIP file`);
  const entries = listZipEntries(bytes);
  checkUnpackedSize(entries);
  const entriesByPath = new Map(entries.map(entry => [entry.path, entry]));
  const manifestEntry = entriesByPath.get(MANIFEST_PATH);
  if (!manifestEntry) throw new ArchiveError('foreign', `${file.name} has no ${MANIFEST_PATH}`);
  return { manifest: parseManifest(extractZipEntry(manifestEntry)), entriesByPath };
}

/** Returns null if an entry of the match is missing, altered or invalid. */
export function readArchivedMatch(
  { entriesByPath }: Archive,
  { id, checksum }: ManifestEntry,
): ArchivedMatch | null {
  const matchEntry = entriesByPath.get(getMatchPath(id));
  const recordingEntry = entriesByPath.get(getRecordingPath(id));
  if (!matchEntry || !recordingEntry) return null;
  try {
    const matchBytes = extractZipEntry(matchEntry);
    const recordingBytes = extractZipEntry(recordingEntry);
    if (calculateChecksum(matchBytes, recordingBytes) !== checksum) return null;
    return {
      record: matchRecordSchema.parse(JSON.parse(strFromU8(matchBytes))),
      recording: decodeRecording(recordingBytes),
    };
  } catch {
    return null;
  }
}
