import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { parseRecordingJson } from '@domain/recording/parseRecording';
import type { Recording } from '@domain/types';

export function readRecordingFile(path: string): Recording {
  const bytes = readFileSync(path);
  return parseRecordingJson((/\.gz$/i.test(path) ? gunzipSync(bytes) : bytes).toString());
}
