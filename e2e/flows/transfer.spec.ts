import type { Page } from '@playwright/test';

import { createFitFile, createGpxFile } from '@test/factories/recordingFiles';
import { createPlayer, createTeam, shareMatch } from '@test/factories/team';

import { backend, expect, generateRecording, test, type Device } from '../support';
import { dragAcross } from '../support/matches';
import { getButton, getEveningStart, openTeam, signInAs } from '../support/teams';
import { getMatchRows, openArchiveScreen, pickImportFiles, toTestFile } from '../support/transfer';

const recording = generateRecording({
  durationSec: 1200,
  halfTimeSec: 0,
  startedAt: '2026-09-05T14:00:00.000Z',
});
const fitFile = toTestFile('match.fit', createFitFile(recording));

/** Ends on the Import screen. */
async function importFitFile(device: Device) {
  await device.openFile(fitFile);
  await getButton(device.page, 'Import as football').click();
  await expect(device.page.getByText('1 match imported')).toBeVisible();
}

/** Starts and ends on Match Detail. */
async function setTitle(page: Page, title: string) {
  await getButton(page, /Title and sport/).click();
  await page.getByRole('textbox').fill(title);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

/** The type of each chunk of a PNG file. */
function listPngChunkTypes(png: Buffer) {
  const types = new Set<string>();
  for (let offset = 8; offset < png.length; offset += 12 + png.readUInt32BE(offset)) {
    types.add(png.toString('latin1', offset + 4, offset + 8));
  }
  return [...types];
}

test('the same session in two formats is one match', async ({ device, page }) => {
  await device.onboard();
  await pickImportFiles(device, [toTestFile('MATCH.GPX', createGpxFile(recording)), fitFile]);

  await getButton(page, 'Import 2 matches').click();

  await expect(getButton(page, /match\.fit.*Imported/)).toBeVisible();
  await expect(getButton(page, /MATCH\.GPX.*Already here/)).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getMatchRows(page)).toHaveCount(1);
});

test('a watch recording replaces an import and keeps its edits', async ({ device, page }) => {
  await device.onboard();
  await device.openFile(toTestFile('match.gpx', createGpxFile({ ...recording, hrSamples: [] })));
  await getButton(page, 'Import as football').click();
  await getButton(page, /Imported/).click();
  await setTitle(page, 'Cup final');

  await device.deliverRecordings(recording);
  await device.restartApp();

  await expect(getMatchRows(page)).toHaveCount(1);
  await getButton(page, /Cup final/).click();
  await expect(page.getByText(new RegExp(`^${recording.activeKcal}\\s*kcal$`))).toBeVisible();
});

test('an imported match backs up and reaches a second phone', async ({ device, openDevice }) => {
  const { email } = await device.signIn();
  await importFitFile(device);
  const second = await openDevice();

  await second.signIn({ email });

  await getMatchRows(second.page).click();
  await expect(second.page.getByRole('img', { name: /^Heatmap/ })).toBeVisible();
});

test('an import joins the scoreboard, and its trim and indoor flag reach teammates and the backup', async ({
  device,
  page,
  openDevice,
}) => {
  test.slow();
  const [ana, ben] = [await createPlayer(backend, 'Ana'), await createPlayer(backend, 'Ben')];
  const team = await createTeam(ana, [ben]);
  const startedAt = getEveningStart(-1);
  await shareMatch(ben, { startMs: Date.parse(startedAt), score: 50 });
  for (const dayCount of [-3, -5]) {
    await shareMatch(ana, { startMs: Date.parse(getEveningStart(dayCount)), score: 50 });
  }
  const teammate = await openDevice();
  await signInAs(teammate, ben);
  await openTeam(teammate.page, team.name, 'Scoreboards');
  await signInAs(device, ana);

  const match = generateRecording({ startedAt });
  // An average of 100 bpm gives the indoor score 40.
  const hrSamples = match.hrSamples.map(({ t }) => ({ t, bpm: 100 }));
  await device.openFile(toTestFile('match.fit', createFitFile({ ...match, hrSamples })));
  await getButton(page, 'Import as football').click();
  await getButton(page, /Imported/).click();
  await getButton(teammate.page, /game.*2 players/).click();
  const row = getButton(teammate.page, /Ana, energy/);

  /** Waits until Ana's scoreboard row and ranking have the score that her phone shows. */
  async function expectSharedScore() {
    const label = await page.getByRole('img', { name: /^Energy score/ }).getAttribute('aria-label');
    const score = Number(/\d+/.exec(label!)![0]);
    await expect(row).toHaveAccessibleName(new RegExp(`energy ${score}\\b`));
    await expect
      .poll(() => ben.send('GET', '/rankings'))
      .toMatchObject({ items: [{ value: Number(((50 + 50 + score) / 3).toFixed(1)) }] });
    return score;
  }
  const importedScore = await expectSharedScore();

  await getButton(page, 'Trim').click();
  await dragAcross(page.getByTestId('trim-chart'), 0.9, 0.25);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Trimmed', { exact: true })).toBeVisible();
  expect(await expectSharedScore()).not.toBe(importedScore);

  await page.getByRole('switch', { name: 'Played indoors' }).click();
  await expect(row).toHaveAccessibleName(/indoor/i);
  expect(await expectSharedScore()).toBe(40);

  const second = await openDevice();
  await signInAs(second, ana);
  await getButton(second.page, /Indoor estimate/).click();
  await expect(second.page.getByText('Trimmed', { exact: true })).toBeVisible();
});

test('an archive moves everything to a phone without an account', async ({
  device,
  page,
  openDevice,
}) => {
  await device.onboard({ displayName: 'Noor Haddad', gender: 'female' });
  await device.deliverRecordings(recording);
  await getMatchRows(page).click();
  await setTitle(page, 'Derby <2–1> & ⚽');
  await device.restartApp();
  const expectedLabel = await getMatchRows(page).getAttribute('aria-label');
  await openArchiveScreen(page);
  await getButton(page, 'Export archive').click();
  const archive = await device.readSharedFile();
  const second = await openDevice();
  await second.onboard();

  await second.openFile(archive);
  await getButton(second.page, /^Restore$/).click();
  await getButton(second.page, 'See my matches').click();

  await expect(getMatchRows(second.page)).toHaveAttribute('aria-label', expectedLabel!);
  await second.page.getByRole('tab', { name: 'Profile' }).click();
  await expect(second.page.getByText('Noor Haddad')).toBeVisible();
});

test('a card is shared as a PNG without text or Exif chunks', async ({ device, page }) => {
  await device.onboard();
  await device.deliverRecordings(recording);
  await getMatchRows(page).click();
  await getButton(page, /^Share/).click();

  await getButton(page, 'Share image').click();

  const chunkTypes = listPngChunkTypes((await device.readSharedFile()).buffer);
  expect(chunkTypes).toContain('IDAT');
  expect(chunkTypes.filter(type => /^(eXIf|tEXt|iTXt|zTXt|tIME)$/.test(type))).toEqual([]);
});
