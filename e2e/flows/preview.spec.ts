import { gzipSync } from 'node:zlib';

import { requestJson } from '@dev/devRoutes';

import { backend, createEmail, expect, generateRecording, readSignInCode, test } from '../support';
import { Preview } from '../support/preview';

async function deliverRecordingFile(preview: Preview) {
  await preview.page.getByLabel('Deliver a recording file').setInputFiles({
    name: 'match.json.gz',
    mimeType: 'application/gzip',
    buffer: gzipSync(JSON.stringify(generateRecording({ durationSec: 600 }))),
  });
}

test('a newcomer reaches a full report in two clicks', async ({ page }) => {
  const preview = await Preview.open(page);
  await preview.pressPanelButton('Load demo season');
  await preview.matchRows.first().click();
  await expect(preview.phone.getByText('Minute by minute')).toBeVisible();
});

test.describe('a phone with a delivered file', () => {
  let preview: Preview;

  test.beforeEach(async ({ page }) => {
    preview = await Preview.open(page);
    await preview.completeOnboarding();
    await deliverRecordingFile(preview);
    await expect(preview.matchRows).toHaveCount(1);
  });

  test('keeps its match across a reload', async ({ page }) => {
    await page.reload();
    await expect(preview.matchRows).toHaveCount(1);
  });

  test('shares nothing with the second phone', async ({ context }) => {
    const second = await Preview.open(await context.newPage(), 'second');
    await second.completeOnboarding();
    await expect(second.phone.getByText('Start a session from your watch')).toBeVisible();
  });

  test('cannot be opened in two windows at once', async ({ context }) => {
    const duplicate = await Preview.open(await context.newPage());
    await expect(duplicate.phone.getByText('This phone is open in another window.')).toBeVisible();
  });

  test('is empty after a reset', async ({ page }) => {
    page.once('dialog', dialog => dialog.accept());
    await preview.pressPanelButton('Reset to a fresh install');
    await expect(preview.watch).toContainText('Set your profile on the phone');
    await preview.completeOnboarding();
    await expect(preview.phone.getByText('Start a session from your watch')).toBeVisible();
  });
});

test('a test login gets the matches of the demo team and backs them up', async ({ page }) => {
  const preview = await Preview.open(page);
  await preview.pressPanelButton('Sign in as admin');
  await expect(preview.matchRows.first()).toHaveAccessibleName(/Backed up/);
});

test('the mailbox shows an emailed code', async ({ page }) => {
  const email = createEmail();
  await Preview.open(page);
  await requestJson(backend, '/auth/email/request', { body: { email } });
  await expect(page.getByRole('list', { name: 'Mailbox' })).toContainText(
    await readSignInCode(email),
  );
});
