import { writeFileSync } from 'node:fs';

import { createFitFile, createGpxFile, createTcxFile } from '@test/factories/recordingFiles';

import { expect, generateRecording, test, type Device } from '../support';
import { getScreenshotPath } from '../support/screenshots';
import { createPopulatedTeam, getButton, openTeam, signInAs } from '../support/teams';
import { getMatchRows, openArchiveScreen, pickImportFiles, toTestFile } from '../support/transfer';

const LONG_PROFILE = { displayName: 'Maximiliana Wolfeschlegelstein', gender: 'female' } as const;

function generateMatch(day: number, options: Parameters<typeof generateRecording>[0] = {}) {
  const startedAt = new Date(Date.UTC(2026, 8, day, 14)).toISOString();
  return generateRecording({ seed: day, startedAt, ...options });
}

async function saveCard(device: Device, name: string, index: number) {
  await getButton(device.page, 'Share image').click();
  writeFileSync(getScreenshotPath(name), (await device.readSharedFile(index)).buffer);
}

test('import', async ({ device, page }) => {
  await device.onboard();
  await getButton(page, 'Import a watch file').first().click();
  await getButton(page, 'Garmin').click();
  await device.captureScreen('import-start');

  const first = generateMatch(5);
  await device.openFile(toTestFile('20481163374_ACTIVITY.fit', createFitFile(first)));
  await expect(page.getByText('Which sport was it?')).toBeVisible();
  await device.captureScreen('import-review-one');
  await getButton(page, 'Import as football').click();
  await getButton(page, 'Done').click();

  await pickImportFiles(device, [
    toTestFile(
      'Tuesday five-a-side with the Old Gasworks.tcx',
      createTcxFile(generateMatch(8, { sport: 'futsal' })),
    ),
    toTestFile('league.fit', createFitFile(generateMatch(12))),
    toTestFile('saturday.gpx', createGpxFile(first)),
    toTestFile('half-downloaded.fit', createFitFile(first).subarray(0, 900)),
    toTestFile('team photo from the end of season dinner.jpg', 'JFIF'),
  ]);
  await page
    .getByRole('radiogroup', { name: /Sport of Tuesday/ })
    .getByRole('radio', { name: 'Futsal' })
    .click();
  await expect(getButton(page, 'Import 2 matches')).toBeVisible();
  await device.captureScreen('import-review-many');
  await getButton(page, 'Back').click();
  await device.captureScreen('import-leave');
  await getButton(page, 'Stay').click();
  await device.setSwitches({ isDiskFull: true });
  await getButton(page, 'Import 2 matches').click();
  await expect(page.getByText(/storage is full/)).toHaveCount(2);
  await device.captureScreen('import-storage-full');
  await device.setSwitches({ isDiskFull: false });
  await getButton(page, 'Import 2 matches').click();
  await expect(page.getByText('2 matches imported')).toBeVisible();
  await device.captureScreen('import-done');

  await page.evaluate(
    `device.gateways.files.openFiles([{ name: 'in-the-cloud.fit', sizeBytes: 1, readBytes: () => new Promise(() => {}) }])`,
  );
  await expect(page.getByText('Reading files')).toBeVisible();
  await device.captureScreen('import-reading');
  await getButton(page, 'Stop').click();
  await expect(page.getByText('Stopped before it was read')).toBeVisible();
  await device.captureScreen('import-stopped');
});

test('archive', async ({ device, page, openDevice }) => {
  await device.onboard(LONG_PROFILE);
  await device.deliverRecordings(generateMatch(5), generateMatch(12), generateMatch(19));
  await openArchiveScreen(page);
  await expect(page.getByText('3 matches', { exact: true })).toBeVisible();
  await device.captureScreen('archive');
  await getButton(page, 'Export archive').click();
  const archive = await device.readSharedFile();

  const other = await openDevice();
  await other.onboard();
  await other.openFile({ ...archive, buffer: archive.buffer.subarray(0, 50_000) });
  await expect(other.page.getByText(/cut short/)).toBeVisible();
  await other.captureScreen('import-only-failed');
  await getButton(other.page, 'Done').click();
  await openArchiveScreen(other.page);
  await other.pickFiles([toTestFile('notes.txt', 'notes')], () =>
    getButton(other.page, 'Choose archive').click(),
  );
  await expect(other.page.getByText('That can’t be restored')).toBeVisible();
  await other.captureScreen('restore-foreign');
  await getButton(other.page, 'Close').click();
  await other.pickFiles([archive], () => getButton(other.page, 'Choose archive').click());
  await expect(other.page.getByText(/Exported \d/)).toBeVisible();
  await other.captureScreen('restore-review');
  await other.setSwitches({ isDiskFull: true });
  await getButton(other.page, /^Restore$/).click();
  await expect(other.page.getByText('The restore stopped')).toBeVisible();
  await other.captureScreen('restore-failed');
  await other.setSwitches({ isDiskFull: false });
  await getButton(other.page, /^Restore$/).click();
  await expect(other.page.getByText('3 matches restored')).toBeVisible();
  await other.captureScreen('restore-done');

  const damagedBuffer = Buffer.from(archive.buffer);
  damagedBuffer[archive.buffer.length >> 1] ^= 1;
  const third = await openDevice();
  await third.onboard();
  await third.deliverRecordings(generateMatch(5));
  await third.openFile({ ...archive, buffer: damagedBuffer });
  await getButton(third.page, /^Restore$/).click();
  await expect(third.page.getByText(/1 is damaged/)).toBeVisible();
  await third.captureScreen('restore-partial');
});

test('an archive without matches, and a failed export', async ({ device, page }) => {
  await device.onboard();
  await openArchiveScreen(page);
  await expect(page.getByText('No matches yet').last()).toBeVisible();
  await device.captureScreen('archive-empty');
  await device.interruptMatchReads('failure');
  await getButton(page, 'Export archive').click();
  await expect(page.getByText('The archive wasn’t made')).toBeVisible();
  await device.captureScreen('archive-failed');
  await device.interruptMatchReads('pending');
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Packing your matches')).toBeVisible();
  await device.captureScreen('archive-writing');
});

test('an export with recordings that are not downloaded', async ({ device, page, openDevice }) => {
  const other = await openDevice();
  const { email } = await other.signIn();
  await other.deliverRecordings(generateMatch(5), generateMatch(12));
  await page.route('**/recording', route =>
    route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await page.bringToFront();
  await device.signIn({ email });
  await expect(getMatchRows(page)).toHaveCount(2);
  await openArchiveScreen(page);
  await getButton(page, 'Export archive').click();
  await expect(page.getByText('2 matches would be missing')).toBeVisible();
  await device.captureScreen('archive-incomplete');
});

test('match cards', async ({ device, page }) => {
  await device.onboard(LONG_PROFILE);
  await device.deliverRecordings(
    generateMatch(12),
    generateMatch(8, { sport: 'futsal', gpsSignal: 'none' }),
  );
  await getMatchRows(page).first().click();
  await getButton(page, /Title and sport/).click();
  await page.getByRole('textbox').fill('County Cup semi-final against the Old Gasworks Veterans');
  await getButton(page, 'Save').click();
  await getButton(page, /^Share/).click();
  await expect(page.getByRole('switch', { name: /Add my heatmap/ })).toBeEnabled();
  await device.captureScreen('share-match');
  await saveCard(device, 'card-match', 0);
  await page.getByRole('switch', { name: /Add my heatmap/ }).click();
  await device.captureScreen('share-match-heatmap');
  await saveCard(device, 'card-match-heatmap', 1);

  await device.restartApp();
  await getMatchRows(page).last().click();
  await getButton(page, /^Share/).click();
  await device.captureScreen('share-match-indoor');
});

test('scoreboard card', async ({ device, page }) => {
  const { players, team } = await createPopulatedTeam();
  await signInAs(device, players[0]);
  await openTeam(page, team.name, 'Scoreboards');
  await getButton(page, / game/).first().click();
  await getButton(page, /^Share/).click();
  await expect(page.getByText('of 8 players')).toBeVisible();
  await device.captureScreen('share-scoreboard');
  await saveCard(device, 'card-scoreboard', 0);
});
