import { readFileSync, statSync } from 'node:fs';
import { NIL, v5 as createNameBasedId } from 'uuid';
import { checkImportSize, parseImportFileSync } from '@data/import/parseImportFile';
import type { Recording } from '@domain/types';

/**
 * Reads any activity file that the app imports. A device's file gets the gender `male` and an id
 * derived from its start, so that the output is repeatable.
 */
export function readRecordingFile(path: string): Recording {
  checkImportSize(statSync(path).size);
  const { format, recording } = parseImportFileSync(readFileSync(path), {
    id: NIL,
    gender: 'male',
  });
  return format === 'json'
    ? recording
    : { ...recording, id: createNameBasedId(recording.startedAt, NIL) };
}
