import { strFromU8 } from 'fflate';
import { parseRecordingJson } from '@domain/recording/parseRecording';
import { RecordingError } from '@domain/recording/RecordingError';
import type { Recording } from '@domain/types';
import { decompressBytes, OutputLimitError } from '../compression';
import { yieldToEventLoop } from '../workers/yieldToEventLoop';
import type { Activity, Steps } from './activity';
import { convertActivity, type RecordingDefaults } from './convertActivity';
import { ImportError } from './ImportError';
import { isFit, readFit } from './readFit';
import { readGpx } from './readGpx';
import { readTcx } from './readTcx';

export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;

/** A UTF-8 byte-order mark read as Latin-1, and the white space that some exporters put first. */
const PREAMBLE_PATTERN = /^(?:\xEF\xBB\xBF)?\s*/;
const XML_ROOT_PATTERN = /<(?:[\w.-]+:)?(gpx|TrainingCenterDatabase)[\s/>]/;
/** Excludes Strava's numeric codes, and other text that Latin-1 decoding would garble. */
const SPORT_NAME_PATTERN = /^[a-z][\w -]{0,39}$/i;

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
 * Converts a FIT, GPX or TCX file, or a JSON recording, gzipped or not. The content determines the format, because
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
    return yield* convertFile(isGzip(bytes) ? decompressFile(bytes) : bytes, defaults);
  } catch (error) {
    throw error instanceof RecordingError
      ? new ImportError(error.code === 'invalid' ? 'corrupt' : error.code, error.message)
      : error;
  }
}

function isGzip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}

/** Strava's bulk export gzips each activity. */
function decompressFile(bytes: Uint8Array): Uint8Array {
  try {
    return decompressBytes(bytes, 'gzip', MAX_IMPORT_BYTES);
  } catch (cause) {
    throw cause instanceof OutputLimitError
      ? new ImportError('tooLarge', 'Decompressed size exceeds the limit of 50 MB')
      : new ImportError('corrupt', 'gzip file is truncated or corrupt', { cause });
  }
}

function* convertFile(bytes: Uint8Array, defaults: RecordingDefaults): Steps<ImportedFile> {
  function* toImportedFile(format: ImportFormat, activity: Activity): Steps<ImportedFile> {
    yield;
    const recording = convertActivity(activity, defaults);
    const deviceSport = SPORT_NAME_PATTERN.exec(activity.deviceSport ?? '')?.[0] ?? null;
    return { format, recording, deviceSport };
  }

  if (isFit(bytes)) {
    return yield* toImportedFile('fit', yield* readFit(bytes));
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
    ? yield* toImportedFile('gpx', yield* readGpx(text))
    : yield* toImportedFile('tcx', yield* readTcx(text));
}
