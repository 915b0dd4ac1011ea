import { fireEvent, screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import type { InputFile } from '@data/gateways/files';
import { createInputFile } from '@dev/standIns/files';
import { createTestGateways } from '@test/createTestGateways';
import { createFitFile } from '@test/factories/recordingFiles';
import { MATCH_ROW } from '@test/matchScreens';
import { pressButton, renderApp } from '@test/renderApp';
import { createNumberedRecording } from '@test/TestPhone';

const fitBytes = createFitFile(createNumberedRecording(1));
const fitFile = createInputFile('match.fit', fitBytes);
const otherFile = createInputFile('other.fit', createFitFile(createNumberedRecording(2)));

async function pickFiles(...files: InputFile[]) {
  const app = await renderApp();
  app.gateways.files.filesToPick.push(...files);
  fireEvent.press((await screen.findAllByRole('button', { name: 'Import a watch file' }))[0]);
  await pressButton('Choose files');
  return app;
}

test('shows what the watch called the sport', async () => {
  await pickFiles(fitFile);

  expect(await screen.findByText('Your watch called it “running”')).toBeOnTheScreen();
});

test('an imported file links to its report, with the confirmed sport', async () => {
  await pickFiles(fitFile);

  await pressButton('Futsal', 'radio');
  await pressButton('Import as futsal');
  await pressButton(/Imported/);

  expect(await screen.findByText(/^Futsal · 20:00 · 5 min$/)).toBeOnTheScreen();
});

test('a file that is left out is not imported', async () => {
  await pickFiles(fitFile, otherFile);
  await screen.findByText('Import 2 matches');

  await pressButton('Leave out other.fit');
  await pressButton('Import as football');
  await pressButton('Done');

  expect(await screen.findAllByRole('button', { name: MATCH_ROW })).toHaveLength(1);
});

test.each([
  [/is empty/, createInputFile('a.fit', new Uint8Array())],
  [/cut short/, createInputFile('a.fit', fitBytes.subarray(0, 500))],
  [/isn’t a FIT, GPX or TCX/, createInputFile('a.fit', strToU8('JFIF'))],
  [
    /has no times/,
    createInputFile(
      'a.gpx',
      strToU8('<gpx><trk><trkseg><trkpt lat="1" lon="1"/></trkseg></trk></gpx>'),
    ),
  ],
  [/larger than 50 MB/, { ...fitFile, sizeBytes: 60_000_000 }],
  [/couldn’t be opened/, { ...fitFile, readBytes: () => Promise.reject(new Error('EACCES')) }],
])('names the cause %p and imports the rest', async (cause, file) => {
  await pickFiles(file, otherFile);

  await pressButton('Import as football');

  expect(await screen.findByText('1 match imported')).toBeOnTheScreen();
  expect(screen.getByText(cause)).toBeOnTheScreen();
});

test('Stop ends the wait for a file', async () => {
  await pickFiles({ ...fitFile, readBytes: () => new Promise(() => undefined) });

  await pressButton('Stop');

  expect(await screen.findByText('Stopped before it was read')).toBeOnTheScreen();
});

test('leaving with unconfirmed files asks first', async () => {
  await pickFiles(fitFile);
  await screen.findByText('Import as football');

  await pressButton('Back');

  expect(await screen.findByText('Leave without importing?')).toBeOnTheScreen();
});

test('a file opened during the review joins the batch', async () => {
  const { gateways } = await pickFiles(fitFile);
  await screen.findByText('Import as football');

  gateways.files.openFiles([otherFile]);

  expect(await screen.findByText('Import 2 matches')).toBeOnTheScreen();
});

test('a file opened before onboarding is offered after it', async () => {
  const gateways = createTestGateways();
  gateways.files.openFiles([fitFile]);
  await renderApp({ gateways, profile: null });

  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Noor');
  await pressButton('Female', 'radio');
  await pressButton('Continue');
  await pressButton('Not now');
  await pressButton('Let’s play');

  expect(await screen.findByText('Import as football')).toBeOnTheScreen();
});
