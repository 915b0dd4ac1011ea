import { createFakeApi } from '@dev/fakeApi';
import { exportArchiveBytes, readArchiveBytes } from '@test/archives';
import { createFakeClock } from '@test/fakes/clock';
import { refuseConnection } from '@test/fakes/faultyBackend';
import { createNumberedRecording, TestPhone } from '@test/TestPhone';

import { createArchiveFile, downloadMissingRecordings } from './exportArchive';
import { MAX_ARCHIVE_BYTES } from './zip';

const recordings = [1, 2].map(index => createNumberedRecording(index));

/** A second phone that has the summaries of `recordings` but cannot download their samples. */
async function startPhoneWithPendingDownloads() {
  const backend = createFakeApi({ clock: createFakeClock() });
  const [source, phone] = [await TestPhone.start({ backend }), await TestPhone.start({ backend })];
  await source.deliverRecordings(...recordings);
  const account = await source.signIn();
  phone.network.setFault('GET /matches/*/recording', refuseConnection);
  await phone.signIn(account.email);
  return { phone, account };
}

async function exportManifest(phone: TestPhone) {
  return (await readArchiveBytes(await exportArchiveBytes(phone))).manifest;
}

test('recordings that are only in the backup are downloaded', async () => {
  const { phone } = await startPhoneWithPendingDownloads();
  phone.network.clearFaults();

  expect(await downloadMissingRecordings(phone.context)).toBeNull();
  expect((await exportManifest(phone)).matches).toHaveLength(2);
});

test('recordings that cannot be downloaded are reported with the cause', async () => {
  const { phone } = await startPhoneWithPendingDownloads();

  expect(await downloadMissingRecordings(phone.context)).toMatchObject({
    missingCount: 2,
    error: { code: 'network_error' },
  });
});

test('the manifest counts the omitted matches', async () => {
  const { phone } = await startPhoneWithPendingDownloads();

  expect(await exportManifest(phone)).toMatchObject({ matches: [], omittedCount: 2 });
});

test('the archive holds neither the token nor the email address', async () => {
  const { phone, account } = await startPhoneWithPendingDownloads();

  const text = Buffer.from(await exportArchiveBytes(phone)).toString('latin1');

  expect([account.token, account.email].filter(secret => text.includes(secret))).toEqual([]);
});

test('the matches of another account on the phone are left out', async () => {
  const phone = await TestPhone.start({ backend: createFakeApi({ clock: createFakeClock() }) });
  await phone.deliverRecordings(recordings[0]);
  await phone.signIn();
  await phone.signIn();
  await phone.deliverRecordings(recordings[1]);

  expect((await exportManifest(phone)).matches).toMatchObject([{ id: recordings[1].id }]);
});

test('a match is read only when the previous chunk has been consumed', async () => {
  const phone = await TestPhone.start();
  await phone.deliverRecordings(...recordings);
  const onProgress = jest.fn();

  for await (const chunk of createArchiveFile(phone.context, { onProgress }).chunks) {
    if (chunk.length > 0) break;
  }

  expect(onProgress.mock.calls).toEqual([[{ doneCount: 0, totalCount: 2 }]]);
});

test('an aborted export shares nothing', async () => {
  const phone = await TestPhone.start();
  await phone.deliverRecordings(...recordings);
  const { share } = phone.gateways;

  await expect(
    share.shareFile(createArchiveFile(phone.context, { signal: AbortSignal.abort() })),
  ).rejects.toThrow('aborted');
  expect(share.shared.getState().files).toEqual([]);
});

test('an export that a restore would refuse as too large fails', async () => {
  const phone = await TestPhone.start();
  await phone.deliverRecordings(recordings[0]);
  await phone.context.gateways.database.execute('UPDATE recordings SET bytes = zeroblob(?)', [
    MAX_ARCHIVE_BYTES,
  ]);

  await expect(exportArchiveBytes(phone)).rejects.toMatchObject({ code: 'tooLarge' });
}, 60_000);
