import { strFromU8, type Unzipped } from 'fflate';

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
import { checkArchiveSize, extractZipEntries, isZip, listZipEntries } from './zip';

export interface Archive {
  manifest: Manifest;
  files: Partial<Unzipped>;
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
  checkArchiveSize(bytes.length);
  if (!isZip(bytes)) throw new ArchiveError('foreign', `${file.name} is not a ZIP file`);
  const entries = listZipEntries(bytes);
  const manifestEntry = entries.find(entry => entry.path === MANIFEST_PATH);
  if (!manifestEntry) throw new ArchiveError('foreign', `${file.name} has no ${MANIFEST_PATH}`);
  const manifest = parseManifest(extractZipEntries(bytes, [manifestEntry])[MANIFEST_PATH]);
  return { manifest, files: extractZipEntries(bytes, entries) };
}

/** Returns null if an entry of the match is missing, altered or invalid. */
export function readArchivedMatch(
  { files }: Archive,
  { id, checksum }: ManifestEntry,
): ArchivedMatch | null {
  const matchBytes = files[getMatchPath(id)];
  const recordingBytes = files[getRecordingPath(id)];
  if (!matchBytes || !recordingBytes) return null;
  if (calculateChecksum(matchBytes, recordingBytes) !== checksum) return null;
  try {
    return {
      record: matchRecordSchema.parse(JSON.parse(strFromU8(matchBytes))),
      recording: decodeRecording(recordingBytes),
    };
  } catch {
    return null;
  }
}
