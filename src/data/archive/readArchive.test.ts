import { strToU8, zipSync } from 'fflate';

import { editManifest, exportArchiveBytes, readArchiveBytes } from '@test/archives';
import { createNumberedRecording, TestPhone } from '@test/TestPhone';

import { readArchive } from './readArchive';
import { extractZipEntry, listZipEntries, MAX_ARCHIVE_BYTES, MAX_ENTRY_COUNT } from './zip';

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const ORIGINAL_SIZE_OFFSET = 24;

let archiveBytes: Uint8Array;

beforeAll(async () => {
  const phone = await TestPhone.start();
  await phone.deliverRecordings(createNumberedRecording(1));
  archiveBytes = await exportArchiveBytes(phone);
});

/** A ZIP file of `entryCount` entries that each inflate to 1 MB and declare `declaredBytes`. */
function createZipDeclaring(declaredBytes: number, entryCount = 1, level: 0 | 6 = 6) {
  const entries = Array.from({ length: entryCount }, (_, index) => [
    `entry-${index}`,
    new Uint8Array(2 ** 20),
  ]);
  const zip = Buffer.from(zipSync(Object.fromEntries(entries), { level }));
  for (const { index } of zip
    .toString('latin1')
    .matchAll(new RegExp(CENTRAL_HEADER_SIGNATURE, 'g'))) {
    zip.writeUInt32LE(declaredBytes, index + ORIGINAL_SIZE_OFFSET);
  }
  return zip;
}

test.each([
  ['an empty file', new Uint8Array()],
  ['text', strToU8('Not a ZIP file')],
  ['a ZIP file without a manifest', zipSync({ 'photo.jpg': strToU8('JFIF') })],
  ['the manifest of another app', zipSync({ 'manifest.json': strToU8('{"version":1}') })],
])('%s is foreign', async (_description, bytes) => {
  await expect(readArchiveBytes(bytes)).rejects.toMatchObject({ code: 'foreign' });
});

test('an archive that is truncated at any point is damaged', async () => {
  for (let length = 4; length < archiveBytes.length - 22; length += 37) {
    await expect(readArchiveBytes(archiveBytes.subarray(0, length))).rejects.toMatchObject({
      code: 'damaged',
    });
  }
});

test('an invalid manifest is damaged', async () => {
  await expect(
    readArchiveBytes(editManifest(archiveBytes, { matches: [{ id: '../x' }] })),
  ).rejects.toMatchObject({ code: 'damaged' });
});

test('a newer version is recognized whatever its other fields are', async () => {
  await expect(
    readArchiveBytes(editManifest(archiveBytes, { version: 2, matches: 'changed' })),
  ).rejects.toMatchObject({ code: 'newerVersion' });
});

test('a file over the limit is refused before it is read', async () => {
  const readBytes = jest.fn();

  await expect(
    readArchive({ name: 'large.zip', sizeBytes: MAX_ARCHIVE_BYTES + 1, readBytes }),
  ).rejects.toMatchObject({ code: 'tooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
});

test('too many entries are refused', async () => {
  const entries = Array.from({ length: MAX_ENTRY_COUNT + 1 }, (_, index) => [
    `entry-${index}`,
    new Uint8Array(),
  ]);

  await expect(
    readArchiveBytes(zipSync(Object.fromEntries(entries), { level: 0 })),
  ).rejects.toMatchObject({ code: 'tooLarge' });
});

test('entries that together unpack past the limit are refused', async () => {
  await expect(readArchiveBytes(createZipDeclaring(2 ** 20, 101))).rejects.toMatchObject({
    code: 'tooLarge',
  });
}, 30_000);

test('a deflated entry cannot unpack past the size that it declares', () => {
  const zip = createZipDeclaring(100);

  expect(() => extractZipEntry(listZipEntries(zip)[0])).toThrow(
    expect.objectContaining({ code: 'damaged' }),
  );
});

test('a stored entry counts with its real size', () => {
  expect(listZipEntries(createZipDeclaring(100, 1, 0))).toEqual([
    expect.objectContaining({ path: 'entry-0', sizeBytes: 2 ** 20 }),
  ]);
});
