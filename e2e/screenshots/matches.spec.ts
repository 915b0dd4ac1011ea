import type { Route } from '@playwright/test';

import type { RecordingOptions } from '@dev/demo/generateRecording';

import { expect, generateRecording, test, type Device } from '../support';
import { openNewestMatch, pressButton } from '../support/matches';

async function deliverAndOpen(device: Device, options: RecordingOptions): Promise<void> {
  await device.deliverRecordings(generateRecording(options));
  await openNewestMatch(device.page);
  await expect(device.page.getByText('Delete match')).toBeVisible();
  await expect(device.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

test('a season and its newest report', async ({ device, page }) => {
  await device.onboard();
  await device.loadDemoSeason();
  await expect(page.getByText('Form · last 10 matches')).toBeVisible();
  await device.captureScreen('matches-season');

  await openNewestMatch(page);
  await expect(page.getByRole('img', { name: /^Heatmap/ })).toBeVisible();
  await device.captureScreen('match-detail');

  await page.getByRole('radio', { name: 'Sprints' }).first().click();
  await page.getByRole('radio', { name: '1st half' }).click();
  await page.getByRole('radio', { name: 'HSR' }).click();
  await page.getByTestId('minute-chart').click();
  await page.getByTestId('heart-rate-chart').click({ position: { x: 110, y: 40 } });
  await device.captureScreen('match-detail-sprints');

  await page.getByRole('radio', { name: 'Route' }).click();
  await page.getByRole('radio', { name: 'Sprints' }).last().click();
  await device.captureScreen('match-detail-route');

  await pressButton(page, 'Compare');
  await device.captureScreen('compare');
  await pressButton(page, /^Change the second match/);
  await device.captureScreen('compare-picker');
  await page
    .getByRole('radio', { name: /Futsal/ })
    .nth(1)
    .click();
  await expect(page.getByText('An indoor match has no distance')).toBeVisible();
  await device.captureScreen('compare-indoor');
});

test('the analysis of a match', async ({ device, page }) => {
  await device.onboard();
  await deliverAndOpen(device, { intensity: 0.8, role: 'winger' });

  await pressButton(page, 'Halves and zones');
  await expect(page.getByText('Speed zones')).toBeVisible();
  await device.captureScreen('match-breakdown');
  await pressButton(page, 'Back');

  await pressButton(page, 'Every sprint');
  await page
    .getByRole('radio', { name: /^Minute/ })
    .nth(1)
    .click();
  await device.captureScreen('match-sprints');
  await pressButton(page, 'Back');

  await pressButton(page, 'How it’s measured');
  await device.captureScreen('metric-guide');
  await pressButton(page, 'Back');

  await pressButton(page, 'Compare');
  await expect(page.getByText('Nothing to compare yet')).toBeVisible();
  await device.captureScreen('compare-empty');
});

test('the editors of a match', async ({ device, page }) => {
  await device.onboard();
  await deliverAndOpen(device, { seed: 4 });

  await pressButton(page, 'Adjust pitch');
  await pressButton(page, 'Turn clockwise');
  await device.captureScreen('adjust-pitch');
  await pressButton(page, 'Back');
  await device.captureScreen('adjust-pitch-discard');
  await pressButton(page, 'Discard');

  await pressButton(page, 'Trim');
  await page.getByRole('radio', { name: '5 min' }).click();
  await device.captureScreen('trim-untouched');
  await pressButton(page, 'Start later');
  await pressButton(page, 'Start later');
  await pressButton(page, 'End earlier');
  await pressButton(page, 'Mark a break');
  await device.captureScreen('trim');
  await pressButton(page, 'Save');

  await pressButton(page, 'Title and sport');
  await page.getByRole('textbox', { name: 'Title' }).fill('A very long title '.repeat(5));
  await expect(page.getByText('Use at most 80 characters.')).toBeVisible();
  await device.captureScreen('edit-match-invalid');
  await page.getByRole('textbox', { name: 'Title' }).fill('County Cup semi-final, away leg');
  await pressButton(page, 'Save');

  await pressButton(page, 'Who can see it');
  await device.captureScreen('match-visibility');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete match');
  await device.captureScreen('match-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await device.captureScreen('matches-titled');
});

const INCOMPLETE_RECORDINGS: Record<string, RecordingOptions> = {
  indoor: { sport: 'futsal', gpsSignal: 'none' },
  'poor-gps': { sport: 'futsal', gpsSignal: 'poor' },
  'location-denied': { locationGranted: false },
  'health-denied': { healthGranted: false, halfTimeSec: 0, durationSec: 200 },
  'no-score': { locationGranted: false, healthGranted: false },
};

for (const [name, options] of Object.entries(INCOMPLETE_RECORDINGS)) {
  test(`a report with missing data: ${name}`, async ({ device }) => {
    await device.onboard();
    await deliverAndOpen(device, options);
    await device.captureScreen(`match-detail-${name}`);
  });
}

test('an empty list and unreadable files', async ({ device, page }) => {
  await device.onboard();
  await device.setSwitches({ isWatchAppMissing: true });
  await expect(page.getByText('Mezzala isn’t on your watch yet')).toBeVisible();
  await device.captureScreen('matches-empty');

  await device.setSwitches({ isWatchAppMissing: false });
  const recording = generateRecording({ durationSec: 60 });
  await device.deliverFile(`${recording.id}.json`, JSON.stringify(recording).slice(0, 500));
  await device.deliverFile('newer.json', JSON.stringify({ ...recording, formatVersion: 2 }));
  await expect(page.getByText('2 matches from your watch couldn’t be added')).toBeVisible();
  await device.captureScreen('matches-inbox-problems');
  await pressButton(page, 'Review');
  await device.captureScreen('inbox-problems');
});

for (const [name, outcome] of [
  ['loading', 'pending'],
  ['storage-error', 'failure'],
] as const) {
  test(`the list and the report in the ${name} state`, async ({ device, page }) => {
    const state =
      outcome === 'pending'
        ? page.getByRole('progressbar', { name: 'Loading' })
        : page.getByRole('button', { name: 'Retry' });
    await device.onboard();
    await device.deliverRecordings(generateRecording({ durationSec: 600 }));
    await expect(page.getByRole('button', { name: /Energy score/ })).toBeVisible();
    await device.interruptMatchReads(outcome);

    await openNewestMatch(page);
    await expect(state).toBeVisible();
    await device.captureScreen(`match-detail-${name}`);

    await device.onboard();
    await expect(state).toBeVisible();
    await device.captureScreen(`matches-${name}`);
  });
}

test('a full phone', async ({ device, page }) => {
  await device.onboard();
  await device.setSwitches({ isDiskFull: true });
  const recording = generateRecording({ durationSec: 600 });
  await device.deliverFile(`${recording.id}.json`, JSON.stringify(recording));
  await pressButton(page, 'Review');
  await expect(page.getByText('Your phone is full')).toBeVisible();
  await device.captureScreen('inbox-storage-full');
});

test('backup states', async ({ device, page }) => {
  await device.signIn({ settings: { defaultVisibility: 'team' } });
  await device.deliverRecordings(generateRecording({ startedAt: '2025-05-10T13:00:00.000Z' }));
  await expect(page.getByRole('button', { name: /Backed up$/ })).toBeVisible();
  await device.setSwitches({ isOffline: true });
  await device.deliverRecordings(generateRecording({ seed: 2, intensity: 0.8 }));
  await expect(page.getByText('You’re offline')).toBeVisible();
  await device.captureScreen('matches-offline');

  await pressButton(page, /Backed up$/);
  await pressButton(page, 'Who can see it');
  await page.getByRole('radio', { name: 'Only me' }).click();
  await expect(page.getByText('Teammates can still see this match')).toBeVisible();
  await device.captureScreen('match-detail-unsent-private');
});

test('a match that another phone deletes', async ({ device, openDevice, page }) => {
  const { email } = await device.signIn();
  await deliverAndOpen(device, { durationSec: 600 });
  await expect(page.getByText('Backed up')).toBeVisible();

  const secondDevice = await openDevice();
  await secondDevice.signIn({ email });
  await openNewestMatch(secondDevice.page);
  await pressButton(secondDevice.page, 'Delete match');
  await pressButton(secondDevice.page, /^Delete$/);
  await expect(page.getByText('This match was deleted')).toBeVisible();
  await device.captureScreen('match-deleted');
});

test('a failing backup server', async ({ device, openDevice }) => {
  const { email } = await device.signIn();
  await device.deliverRecordings(generateRecording({ startedAt: '2025-05-10T13:00:00.000Z' }));
  await expect(device.page.getByRole('button', { name: /Backed up$/ })).toBeVisible();

  const secondDevice = await openDevice();
  const { page } = secondDevice;
  const failRequest = (route: Route) =>
    route.fulfill({ status: 503, headers: { 'access-control-allow-origin': '*' } });
  await page.route('**/matches/*/recording', failRequest);
  await secondDevice.signIn({ email });
  await openNewestMatch(page);
  await expect(page.getByText('The recording isn’t on this phone yet')).toBeVisible();
  await secondDevice.captureScreen('match-detail-not-downloaded');
  await pressButton(page, 'Back');

  await page.route('**/matches', failRequest);
  await secondDevice.deliverRecordings(generateRecording({ seed: 2 }));
  await expect(page.getByRole('button', { name: /Backup failed$/ })).toBeVisible();
  await secondDevice.captureScreen('matches-backup-failed');
});
