import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import Share from 'react-native-share';

import { createShareGateway } from './share';
import { createTemporaryStorage } from './temporaryFiles';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('@test/fakes/nativeFileSystem'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

/** Resolves with the path that the share sheet received. */
async function shareFile(name: string, chunks: Uint8Array[] = []) {
  const share = createShareGateway(createTemporaryStorage(randomUUID));
  await share.shareFile({ name, mimeType: 'application/zip', chunks });
  return fileURLToPath(jest.mocked(Share.open).mock.lastCall![0].url!);
}

test('shares the chunks as one binary file', async () => {
  const path = await shareFile('archive.zip', [Uint8Array.of(0, 128), Uint8Array.of(255)]);
  expect([...readFileSync(path)]).toEqual([0, 128, 255]);
});

test('keeps a name with separators inside its directory', async () => {
  expect(await shareFile('../5/a side #1.gpx')).toMatch(/[\\/]\.\._5_a_side__1\.gpx$/);
});

test('deletes a shared file at the next launch and not before', async () => {
  const path = await shareFile('archive.zip');
  expect(existsSync(path)).toBe(true);
  await createTemporaryStorage(randomUUID)('next');
  expect(existsSync(path)).toBe(false);
});
