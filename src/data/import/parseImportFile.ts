import { strFromU8 } from 'fflate';
import { parseRecordingJson } from '@domain/recording/parseRecording';
import { RecordingError } from '@domain/recording/RecordingError';
import type { Recording } from '@domain/types';
import { yieldToEventLoop } from '../workers/yieldToEventLoop';
import type { Activity } from './activity';
import { convertActivity, type RecordingDefaults } from './convertActivity';
import { ImportError } from './ImportError';
import { readFit } from './readFit';
import { readGpx } from './readGpx';
import { readTcx } from './readTcx';
import type { Steps } from './xmlBatches';

export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;

/** A UTF-8 byte-order mark read as Latin-1, and the white space that some exporters put first. */
const PREAMBLE_PATTERN = /^(?:\xEF\xBB\xBF)?\s*/;
const XML_ROOT_PATTERN = /<(?:[\w.-]+:)?(gpx|TrainingCenterDatabase)[\s/>]/;

export type ImportFormat = 'fit' | 'gpx' | 'tcx' | 'json';

export interface ImportedFile {
  format: ImportFormat;
  /** `sport` is `football` until the player confirms it. A JSON recording keeps its own fields. */
  recording: Recording;
  /** The sport in the device's own words, such as `running`. */
  deviceSport: string | null;
}

/** Call it before reading a file whose size is known. Throws `ImportError`. */
export function checkImportSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_BYTES) {
    throw new ImportError('tooLarge', `File size ${sizeBytes} bytes exceeds the limit of 50 MB`);
  }
}

/**
 * Converts a FIT, GPX or TCX file, or a JSON recording. The content determines the format, because
 * a file from "Open with" may have no name. Touches and renders run between the steps.
 * Rejects with `ImportError`.
 */
export async function parseImportFile(
  bytes: Uint8Array,
  defaults: RecordingDefaults,
): Promise<ImportedFile> {
  const steps = runImportSteps(bytes, defaults);
  let step = steps.next();
  while (!step.done) {
    await yieldToEventLoop();
    step = steps.next();
  }
  return step.value;
}

/** `parseImportFile` for scripts, which have no screen to keep responsive. */
export function parseImportFileSync(bytes: Uint8Array, defaults: RecordingDefaults): ImportedFile {
  const steps = runImportSteps(bytes, defaults);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

function* runImportSteps(bytes: Uint8Array, defaults: RecordingDefaults): Steps<ImportedFile> {
  checkImportSize(bytes.length);
  try {
    return yield* convertFile(bytes, defaults);
  } catch (error) {
    throw error instanceof RecordingError
      ? new ImportError(error.code === 'invalid' ? 'corrupt' : error.code, error.message)
      : error;
  }
}

function* convertFile(bytes: Uint8Array, defaults: RecordingDefaults): Steps<ImportedFile> {
  function toImportedFile(format: ImportFormat, activity: Activity): ImportedFile {
    const recording = convertActivity(activity, defaults);
    return { format, recording, deviceSport: activity.deviceSport };
  }

  if (strFromU8(bytes.subarray(8, 12), true) === '.FIT') {
    return toImportedFile('fit', readFit(bytes));
  }
  // Every value that is read is ASCII, so Latin-1 decoding serves any ASCII-compatible encoding.
  const text = strFromU8(bytes, true).replace(PREAMBLE_PATTERN, '');
  if (text === '') {
    throw new ImportError('empty', 'File is empty');
  }
  if (text.startsWith('{')) {
    return { format: 'json', recording: parseRecordingJson(text), deviceSport: null };
  }
  const rootName = text.startsWith('<') ? XML_ROOT_PATTERN.exec(text)?.[1] : undefined;
  if (rootName === undefined) {
    throw new ImportError(
      'unsupportedType',
      'Unsupported file type: expected FIT, GPX or TCX (UTF-8), or a JSON recording',
    );
  }
  return rootName === 'gpx'
    ? toImportedFile('gpx', yield* readGpx(text))
    : toImportedFile('tcx', yield* readTcx(text));
}
