/** Imports files from real watches, which are not part of the repository. */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '../support';
import { getButton } from '../support/teams';
import { pickImportFiles, toTestFile } from '../support/transfer';

const directory = path.join(process.env.REFERENCE_DATA_DIRECTORY ?? '', 'watch-files');

/** Patterns for the text of each file's report, without its white space. */
const EXPECTED_REPORTS: Record<string, RegExp[]> = {
  'garmin-smart-recording.fit': [/74min/, /Distance5\.53km/, /Topspeed28\.7km/, /423kcal/],
  'apple-watch-no-positions.fit': [/101min/, /Indoorestimate/, /AverageHR131bpm/, /1060kcal/],
  'garmin-half-time-gap.gpx': [/64min/, /Distance4\.92km/, /km\/hestimated/],
  'stationary-positions.tcx': [/Didyouplayindoors/, /557kcal/],
  'run-with-position-noise.fit': [
    /Sprints0/,
    /Topspeed(1\d\.\d|2[0-3]\.\d|24\.[0-5])km/,
    /Distance10\.29km/,
  ],
};

function readTestFile(relativePath: string) {
  return toTestFile(path.basename(relativePath), readFileSync(path.join(directory, relativePath)));
}

test.skip(
  !process.env.REFERENCE_DATA_DIRECTORY || !existsSync(directory),
  'REFERENCE_DATA_DIRECTORY has no watch-files directory',
);

for (const [name, patterns] of Object.entries(EXPECTED_REPORTS)) {
  test(`${name} gives its known figures`, async ({ device, page }, testInfo) => {
    await device.onboard();
    await pickImportFiles(device, [readTestFile(name)]);
    await getButton(page, 'Import as football').click();

    await getButton(page, /Imported/).click();

    await expect(getButton(page, 'Delete match')).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await page.setViewportSize({ width: 390, height: 1800 });
    await page.screenshot({ path: testInfo.outputPath('report.png') });
    const text = (await page.locator('body').textContent())?.replace(/\s/g, '');
    for (const pattern of patterns) expect.soft(text).toMatch(pattern);
  });
}

test('each format sample imports, or is refused for having nothing to measure', async ({
  device,
  page,
}, testInfo) => {
  const files = readdirSync(path.join(directory, 'formats')).map(name =>
    readTestFile(path.join('formats', name)),
  );
  await page.setViewportSize({ width: 390, height: 1400 });
  await device.onboard();
  await pickImportFiles(device, files);

  await getButton(page, /^Import \d+ matches$/).click();

  await expect(getButton(page, 'Done')).toBeVisible();
  await page.screenshot({ path: testInfo.outputPath('report.png') });
  await expect(page.getByText(/^Imported$|has no track points|has no times/)).toHaveCount(
    files.length,
  );
});
