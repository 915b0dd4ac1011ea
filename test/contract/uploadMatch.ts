import { randomUUID } from 'node:crypto';

import type { StoredMatch } from '@data/api/generated';
import { encodeUploadBody } from '@data/api/multipart';
import type { MatchRecord } from '@data/matches/matchRecord';
import { encodeRecording } from '@data/recordings/codec';
import type { Recording } from '@domain/types';

import { createMatchRecord } from '../factories/matchRecord';
import type { ApiClient } from './harness';

export function uploadMatch(
  client: ApiClient,
  recording: Recording,
  overrides: Partial<MatchRecord> = {},
  recordingBytes = encodeRecording(recording),
) {
  const record = createMatchRecord(recording, overrides);
  return client.sendRequest<StoredMatch>({
    method: 'POST',
    url: '/matches',
    binaryBody: encodeUploadBody(record, recordingBytes, randomUUID()),
  });
}
