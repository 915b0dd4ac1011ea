import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakeApi';
import { createInputFile } from '@dev/standIns/files';
import { editManifest, exportArchiveBytes, readArchiveBytes } from '@test/archives';
import { createFakeClock } from '@test/fakes/clock';
import { createFaultyBackend, refuseConnection } from '@test/fakes/faultyBackend';
import { MATCH_ROW } from '@test/matchScreens';
import { pressButton, renderApp, type RenderAppOptions } from '@test/renderApp';
import { openTab } from '@test/teamScreens';
import { createNumberedRecording, TestPhone } from '@test/TestPhone';

const recording = createNumberedRecording(1);

let archiveBytes: Uint8Array;

beforeAll(async () => {
  const phone = await TestPhone.start({
    profile: { displayName: 'Noor Haddad', gender: 'female' },
  });
  await phone.deliverRecordings(recording);
  archiveBytes = await exportArchiveBytes(phone);
});

async function openArchiveScreen(options: RenderAppOptions = {}) {
  const app = await renderApp(options);
  await openTab('Profile');
  await pressButton('Settings');
  await pressButton(/Export or restore/);
  return app;
}

async function chooseArchive(bytes: Uint8Array) {
  const app = await openArchiveScreen();
  app.gateways.files.filesToPick.push(createInputFile('archive.zip', bytes));
  await pressButton('Choose archive');
  return app;
}

test('exports the matches through the share sheet', async () => {
  const { gateways } = await openArchiveScreen({ recordings: [recording] });

  await pressButton('Export archive');

  await waitFor(() => expect(gateways.share.shared.getState().files).toHaveLength(1));
  const [{ name, bytes }] = gateways.share.shared.getState().files;
  expect(name).toBe('mezzala-2026-10-15.zip');
  expect((await readArchiveBytes(bytes)).manifest.matches).toMatchObject([{ id: recording.id }]);
});

async function startIncompleteExport() {
  const api = createFakeApi({ clock: createFakeClock() });
  const source = await TestPhone.start({ backend: api });
  await source.deliverRecordings(recording);
  const { email } = await source.signIn();
  const backend = createFaultyBackend(api);
  backend.setFault('GET /matches/*/recording', refuseConnection);
  const { gateways } = await openArchiveScreen({ backend, email });
  await screen.findByText('1 match');

  await pressButton('Export archive');
  return gateways;
}

test('asks before exporting without a match that cannot be downloaded', async () => {
  const gateways = await startIncompleteExport();

  expect(await screen.findByText('1 match would be missing')).toBeOnTheScreen();
  expect(gateways.share.shared.getState().files).toEqual([]);
});

test('exports the rest when the player agrees', async () => {
  const { share } = await startIncompleteExport();

  await pressButton('Export the rest');

  await waitFor(() => expect(share.shared.getState().files).toHaveLength(1));
});

test('going back during a restore stops it and says how many matches remain', async () => {
  await chooseArchive(archiveBytes);
  fireEvent.press(await screen.findByRole('button', { name: 'Restore' }));

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText(/You stopped with 1 to go/)).toBeOnTheScreen();
});

test('a failed export names its cause', async () => {
  const { gateways } = await openArchiveScreen();
  jest.spyOn(gateways.share, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Export archive');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

test('restores the matches and the profile', async () => {
  const { gateways } = await chooseArchive(archiveBytes);

  await pressButton('Restore');
  await pressButton('See my matches');

  expect(await screen.findAllByRole('button', { name: MATCH_ROW })).toHaveLength(1);
  expect(await gateways.keyValueStorage.getItem('profile')).toContain('Noor Haddad');
});

test('keeps the phone’s profile when the player turns that off', async () => {
  const { gateways } = await chooseArchive(archiveBytes);

  await pressButton(/Profile and settings too/, 'switch');
  await pressButton('Restore');
  await screen.findByText('1 match restored');

  expect(await gateways.keyValueStorage.getItem('profile')).not.toContain('Noor Haddad');
});

test('an archive that is opened with the app is offered for a restore', async () => {
  const { gateways } = await renderApp();

  gateways.files.openFiles([createInputFile('archive.zip', archiveBytes)]);

  expect(await screen.findByText('Noor Haddad Exported 15 Oct 2026')).toBeOnTheScreen();
});

test.each([
  [/cut short/, () => archiveBytes.subarray(0, 900)],
  [/isn’t a Mezzala archive/, () => Uint8Array.of(1, 2, 3)],
  [/newer version/, () => editManifest(archiveBytes, { version: 2 })],
  [/2 matches are not in this archive/, () => editManifest(archiveBytes, { omittedCount: 2 })],
])('reports %p', async (message, createBytes) => {
  await chooseArchive(createBytes());

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
