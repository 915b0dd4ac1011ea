import { gzipSync, strToU8, zipSync } from 'fflate';

import { createInputFile } from '@dev/standIns/files';
import { exportArchiveBytes } from '@test/archives';
import { createFitFile, createGpxFile } from '@test/factories/recordingFiles';
import { createNumberedRecording, TestPhone } from '@test/TestPhone';

import type { InputFile } from '../gateways/files';
import { yieldToEventLoop } from '../workers/yieldToEventLoop';
import { ImportBatch } from './ImportBatch';
import { MAX_IMPORT_BYTES } from './parseImportFile';

function createFile(index: number) {
  return createInputFile(`${index}.fit`, createFitFile(createNumberedRecording(index)));
}

function listStatuses(batch: ImportBatch) {
  return batch.getState().items.map(item => item.status);
}

async function waitUntilIdle(batch: ImportBatch) {
  while (listStatuses(batch).some(status => status === 'queued' || status === 'confirmed')) {
    await yieldToEventLoop();
  }
}

async function readFiles(files: InputFile[], existingPhone?: TestPhone) {
  const phone = existingPhone ?? (await TestPhone.start());
  const batch = new ImportBatch(phone.context);
  batch.addFiles(files);
  await waitUntilIdle(batch);
  return { phone, batch };
}

function confirmBatch(batch: ImportBatch) {
  batch.confirm();
  return waitUntilIdle(batch);
}

test('nothing is stored before the confirmation', async () => {
  const { phone, batch } = await readFiles([createFile(1)]);

  expect(batch.getState().items).toMatchObject([
    { status: 'ready', draft: { deviceSport: 'running' } },
  ]);
  expect(await phone.listMatches()).toEqual([]);
});

test('each match gets the sport that was chosen for its file', async () => {
  const { phone, batch } = await readFiles([createFile(3), createFile(2), createFile(1)]);

  batch.setSport('futsal');
  batch.setSport('football', batch.getState().items[1].key);
  await confirmBatch(batch);

  expect((await phone.listMatches()).map(match => match.sport)).toEqual([
    'futsal',
    'football',
    'futsal',
  ]);
});

test('the backup is started once for a whole batch', async () => {
  const { phone, batch } = await readFiles([createFile(1), createFile(2), createFile(3)]);
  const requestRun = jest.spyOn(phone.context.workers.sync, 'requestRun');

  await confirmBatch(batch);
  await yieldToEventLoop();

  expect(requestRun).toHaveBeenCalledTimes(1);
});

test('the figures use the gender of the profile', async () => {
  const phone = await TestPhone.start({ profile: { displayName: 'Noor', gender: 'female' } });

  await confirmBatch((await readFiles([createFile(1)], phone)).batch);

  expect(await phone.listMatches()).toMatchObject([{ gender: 'female', source: 'import' }]);
});

test('the batch continues after files that fail', async () => {
  const unreadableFile = {
    name: 'gone.fit',
    sizeBytes: null,
    readBytes: () => Promise.reject(new Error('ENOENT')),
  };
  const { batch } = await readFiles([
    createInputFile('empty.fit', new Uint8Array()),
    unreadableFile,
    createFile(1),
  ]);

  await confirmBatch(batch);

  expect(listStatuses(batch)).toEqual(['failed', 'failed', 'imported']);
});

test('a file over the size limit is refused before it is read', async () => {
  const readBytes = jest.fn();

  const { batch } = await readFiles([
    { name: 'large.gpx', sizeBytes: MAX_IMPORT_BYTES + 1, readBytes },
  ]);

  expect(batch.getState().items).toMatchObject([{ error: { code: 'tooLarge' } }]);
  expect(readBytes).not.toHaveBeenCalled();
});

test('of two formats of one session, the FIT file is kept', async () => {
  const gpxFile = createInputFile('1.gpx', createGpxFile(createNumberedRecording(1)));
  const { phone, batch } = await readFiles([gpxFile, createFile(1)]);

  await confirmBatch(batch);

  const [matchId] = await phone.listMatchIds();
  expect(batch.getState().items).toMatchObject([
    { status: 'duplicate', matchId },
    { status: 'imported', matchId },
  ]);
});

test('a session that the watch has recorded needs no confirmation', async () => {
  const phone = await TestPhone.start();
  const recording = createNumberedRecording(1);
  await phone.deliverRecordings(recording);

  const { batch } = await readFiles([createFile(1)], phone);

  expect(batch.getState().items).toMatchObject([{ status: 'duplicate', matchId: recording.id }]);
});

test('a cancellation while reading skips the unread files', async () => {
  const batch = new ImportBatch((await TestPhone.start()).context);
  const readBytes = jest.fn();
  const unsubscribe = batch.subscribe(() => {
    if (listStatuses(batch)[0] !== 'ready') return;
    unsubscribe();
    batch.cancel();
  });

  batch.addFiles([createFile(1), { ...createFile(2), readBytes }]);
  await waitUntilIdle(batch);

  expect(listStatuses(batch)).toEqual(['ready', 'cancelled']);
  expect(readBytes).not.toHaveBeenCalled();
});

test('a cancellation while storing keeps the rest for a new confirmation', async () => {
  const { batch } = await readFiles([createFile(1), createFile(2)]);
  const unsubscribe = batch.subscribe(() => {
    if (listStatuses(batch)[0] !== 'imported') return;
    unsubscribe();
    batch.cancel();
  });

  await confirmBatch(batch);

  expect(listStatuses(batch)).toEqual(['imported', 'ready']);
});

test('a provider that never delivers does not block the files added after a cancellation', async () => {
  const batch = new ImportBatch((await TestPhone.start()).context);
  await new Promise<void>(resolve => {
    batch.addFiles([
      { name: 'cloud.fit', sizeBytes: 1, readBytes: () => new Promise(() => resolve()) },
    ]);
  });

  batch.cancel();
  batch.addFiles([createFile(1)]);
  await waitUntilIdle(batch);

  expect(listStatuses(batch)).toEqual(['cancelled', 'ready']);
});

test('a file that a full disk refused can be confirmed again', async () => {
  const { phone, batch } = await readFiles([createFile(1)]);
  phone.gateways.switches.updateState({ isDiskFull: true });
  await confirmBatch(batch);
  phone.gateways.switches.updateState({ isDiskFull: false });

  await confirmBatch(batch);

  expect(listStatuses(batch)).toEqual(['imported']);
});

test('a ZIP file of activities gives its FIT, GPX and TCX files', async () => {
  const bytes = await createFile(1).readBytes();
  const zip = zipSync({
    'export/1.FIT': bytes,
    '__MACOSX/._1.FIT': strToU8('x'),
    'notes.txt': strToU8('x'),
  });

  const { batch } = await readFiles([createInputFile('activity.zip', zip)]);

  expect(batch.getState().items).toMatchObject([{ name: '1.FIT', status: 'ready' }]);
});

test('a ZIP file gives its gzipped activities, and refuses a nested ZIP file', async () => {
  const bytes = await createFile(1).readBytes();
  const zip = zipSync({ 'Fußball.fit.gz': gzipSync(bytes), '2.fit': zipSync({ '3.fit': bytes }) });

  const { batch } = await readFiles([createInputFile('export.zip', zip)]);

  expect(batch.getState().items).toMatchObject([
    { name: 'Fußball.fit.gz', status: 'ready' },
    { name: '2.fit', status: 'failed', error: { code: 'unsupportedType' } },
  ]);
});

test('an archive is recognized by its content and offered for a restore', async () => {
  const file = createInputFile('1000000042', await exportArchiveBytes(await TestPhone.start()));

  const { batch } = await readFiles([file]);

  expect(batch.getState().openArchive).toBe(file);
});
