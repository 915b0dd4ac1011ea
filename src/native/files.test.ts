import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { Linking, Platform } from 'react-native';

import type { InputFile } from '@data/gateways/files';

import { createFilesGateway } from './files';
import { createTemporaryStorage } from './temporaryFiles';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('@test/fakes/nativeFileSystem'));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const BYTES = Uint8Array.from({ length: 256 }, (_, index) => index);
const PATH = `${CachesDirectoryPath}/Cup final.fit`;
const FILE_URL = pathToFileURL(PATH).href;

function createFiles() {
  return createFilesGateway(createTemporaryStorage(randomUUID));
}

async function launchWithUrl(url: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  const [file] = await new Promise<InputFile[]>(resolve => createFiles().onFilesOpened(resolve));
  return file;
}

beforeEach(() => writeFileSync(PATH, BYTES));

test('reads every byte value of a picked file whose URL is percent-encoded', async () => {
  jest
    .mocked(pick)
    .mockResolvedValue([{ uri: FILE_URL, name: 'Cup final.fit', size: 256 }] as never);
  const [file] = await createFiles().pickFiles();
  expect(await file.readBytes()).toEqual(BYTES);
});

test.each([0, 512 * 1024, 600_001])('reads a file of %i bytes in chunks', async sizeBytes => {
  const expected = randomBytes(sizeBytes);
  writeFileSync(PATH, expected);
  const file = await launchWithUrl(FILE_URL);
  expect(expected.equals(await file.readBytes())).toBe(true);
});

test('a cancelled picker gives no file', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await createFiles().pickFiles()).toEqual([]);
});

test('delivers the file that launched the app', async () => {
  const file = await launchWithUrl(FILE_URL);
  expect(file).toMatchObject({ name: 'Cup final.fit', sizeBytes: 256 });
  expect(await file.readBytes()).toEqual(BYTES);
});

test.each([
  ['ios', false],
  ['android', true],
] as const)(
  'on %s, whether the opened file stays in place is %s',
  async (os, expectedIsPresent) => {
    const platform = jest.replaceProperty(Platform, 'OS', os);
    await launchWithUrl(FILE_URL);
    platform.restore();
    expect(existsSync(PATH)).toBe(expectedIsPresent);
  },
);

test('reports an unreadable opened file when it is read', async () => {
  const file = await launchWithUrl(`${FILE_URL}.missing`);
  await expect(file.readBytes()).rejects.toMatchObject({ code: 'ENOENT' });
});

test('ignores a sign-in redirect', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('app.mezzala:/oauth2redirect?code=1');
  const opening = new Promise<InputFile[]>(resolve => createFiles().onFilesOpened(resolve));
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: FILE_URL });
  expect(await opening).toMatchObject([{ name: 'Cup final.fit' }]);
});

test('delivers each launch URL once across subscriptions', async () => {
  const files = createFiles();
  const waitForFiles = () => new Promise<InputFile[]>(resolve => files.onFilesOpened(resolve));
  jest.mocked(Linking.getInitialURL).mockResolvedValue(FILE_URL);
  await waitForFiles();

  const nextOpening = waitForFiles();
  writeFileSync(`${PATH}.gpx`, BYTES);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`${FILE_URL}.gpx`);
  void waitForFiles();
  expect(await nextOpening).toMatchObject([{ name: 'Cup final.fit.gpx' }]);
});
