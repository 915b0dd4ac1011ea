import { readFileSync, statSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { NIL, v5 as createNameBasedId } from 'uuid';
import { ImportError } from '@data/import/ImportError';
import {
  checkImportSize,
  MAX_IMPORT_BYTES,
  parseImportFileSync,
} from '@data/import/parseImportFile';
import type { Recording } from '@domain/types';

/**
 * Reads any file that the app imports, gzipped when `path` ends in `.gz`. A device's file gets the
 * gender `male` and an id derived from its start, so that the output is repeatable.
 */
export function readRecordingFile(path: string): Recording {
  checkImportSize(statSync(path).size);
  const bytes = readFileSync(path);
  const { format, recording } = parseImportFileSync(
    /\.gz$/i.test(path) ? decompress(bytes) : bytes,
    {
      id: NIL,
      gender: 'male',
    },
  );
  return format === 'json'
    ? recording
    : { ...recording, id: createNameBasedId(recording.startedAt, NIL) };
}

function decompress(bytes: Uint8Array): Uint8Array {
  try {
    return bytes.length === 0 ? bytes : gunzipSync(bytes, { maxOutputLength: MAX_IMPORT_BYTES });
  } catch (error) {
    throw error instanceof RangeError
      ? new ImportError('tooLarge', 'Decompressed file size exceeds the limit of 50 MB')
      : new ImportError('corrupt', `gzip file is truncated or corrupt: ${String(error)}`);
  }
}
