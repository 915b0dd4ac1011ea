import { getActiveIntervals, getTotalDurationSec } from '@domain/analysis/activeTime';

import { MANIFEST_PATH } from '../archive/format';
import {
  checkArchiveSize,
  checkUnpackedSize,
  extractZipEntry,
  isZip,
  listZipEntries,
  type ZipEntry,
} from '../archive/zip';
import type { AppContext } from '../context';
import type { InputFile } from '../gateways/files';
import { listSessionCopies } from '../matches/duplicates';
import { selectProfile } from '../preferences/preferencesSlice';
import { encodeRecording } from '../recordings/codec';
import { yieldToEventLoop } from '../workers/yieldToEventLoop';
import { ImportError } from './ImportError';
import type { ImportItemState } from './importItem';
import { checkImportSize, parseImportFile } from './parseImportFile';

/** Omits the hidden `._NAME` entries that macOS adds. */
const ACTIVITY_PATH_PATTERN = /(?:^|\/)[^./][^/]*\.(?:fit|gpx|tcx)(?:\.gz)?$/i;

/** A ZIP file of activities, as Garmin Connect exports it, gives the files that it contains. */
export type ReadResult = ImportItemState | { status: 'unpacked'; files: InputFile[] };

/** A ZIP file inside another is refused, because each level would multiply the limits. */
function extractActivity(entry: ZipEntry): Uint8Array {
  const bytes = extractZipEntry(entry);
  if (isZip(bytes)) throw new ImportError('unsupportedType', `${entry.path} is a nested ZIP file`);
  return bytes;
}

function readZip(file: InputFile, bytes: Uint8Array): ReadResult {
  const entries = listZipEntries(bytes);
  if (entries.some(entry => entry.path === MANIFEST_PATH)) return { status: 'archive', file };
  const activityEntries = entries.filter(entry => ACTIVITY_PATH_PATTERN.test(entry.path));
  if (activityEntries.length === 0) {
    throw new ImportError('unsupportedType', `${file.name} contains no FIT, GPX or TCX file`);
  }
  checkUnpackedSize(activityEntries);
  const files = activityEntries.map(entry => ({
    name: entry.path.slice(entry.path.lastIndexOf('/') + 1),
    sizeBytes: entry.sizeBytes,
    readBytes: async () => extractActivity(entry),
  }));
  return { status: 'unpacked', files };
}

async function readActivity(context: AppContext, bytes: Uint8Array): Promise<ImportItemState> {
  const { database, device } = context.gateways;
  const profile = selectProfile(context.getState());
  if (profile === null) throw new Error('An import needs a profile for its gender');
  const defaults = { id: device.createUuid(), gender: profile.gender };
  const { format, recording, deviceSport } = await parseImportFile(bytes, defaults);
  await yieldToEventLoop();

  const { startedAt, utcOffsetMin, sport } = recording;
  const durationSec = getTotalDurationSec(getActiveIntervals(recording, null));
  const session = { startedAt, utcOffsetMin, durationSec };
  const [copy] = await listSessionCopies(database, recording);
  if (copy) return { status: 'duplicate', session, matchId: copy.id };
  const draft = { format, deviceSport, sport, recordingBytes: encodeRecording(recording) };
  return { status: 'ready', session, draft };
}

/** Converts `file` and stores nothing. Never rejects. */
export async function readImportFile(context: AppContext, file: InputFile): Promise<ReadResult> {
  try {
    // Only the name can identify an archive before its bytes are read.
    const checkSize = /\.zip$/i.test(file.name) ? checkArchiveSize : checkImportSize;
    checkSize(file.sizeBytes ?? 0);
    const bytes = await file.readBytes();
    return isZip(bytes) ? readZip(file, bytes) : await readActivity(context, bytes);
  } catch (error) {
    return { status: 'failed', error };
  }
}
