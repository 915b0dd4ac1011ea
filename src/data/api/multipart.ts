import { strToU8 } from 'fflate';

import type { HttpRequest } from './http';

/**
 * Encodes the body of `POST /matches`. React Native's FormData carries only strings and file URIs,
 * whereas its fetch sends a Uint8Array unchanged. `boundary` must not occur in either part.
 */
export function encodeUploadBody(
  match: object,
  recordingBytes: Uint8Array,
  boundary: string,
): NonNullable<HttpRequest['binaryBody']> {
  const head = strToU8(
    [
      `--${boundary}`,
      'Content-Disposition: form-data; name="match"',
      '',
      JSON.stringify(match),
      `--${boundary}`,
      'Content-Disposition: form-data; name="recording"; filename="recording.gz"',
      'Content-Type: application/gzip',
      '',
      '',
    ].join('\r\n'),
  );
  const tail = strToU8(`\r\n--${boundary}--\r\n`);
  const bytes = new Uint8Array(head.length + recordingBytes.length + tail.length);
  bytes.set(head);
  bytes.set(recordingBytes, head.length);
  bytes.set(tail, head.length + recordingBytes.length);
  return { contentType: `multipart/form-data; boundary=${boundary}`, bytes };
}
