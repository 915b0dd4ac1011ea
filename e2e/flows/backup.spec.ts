import type { Page } from '@playwright/test';

import { createEmail, expect, generateRecording, test } from '../support';
import { enterEmailAndCode, openSignIn } from '../support/signIn';

const MATCH_ROW = /Football · \d+ min/;
const EMPTY_LIST = 'Start a session from your watch';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Waits for the end of the first sync, and opens Matches. */
async function finishSignIn(page: Page, backupStatus: string): Promise<void> {
  await expect(page.getByText('You’re signed in')).toBeVisible();
  await expect(page.getByText(backupStatus).filter({ visible: true })).toBeVisible();
  await pressButton(page, 'Done');
  await openTab(page, 'Matches');
}

test('acceptance check 12: a deleted match is gone on a second signed-in device', async ({
  device,
  page,
  openDevice,
}) => {
  const email = createEmail();
  await device.onboard();
  await device.deliverRecordings(generateRecording());
  await enterEmailAndCode(page, email);
  await finishSignIn(page, '1 match backed up');

  const second = await openDevice();
  await second.onboard();
  await enterEmailAndCode(second.page, email);
  await finishSignIn(second.page, '1 match backed up');
  await second.page.getByRole('button', { name: MATCH_ROW }).click();
  await expect(second.page.getByRole('img', { name: /^Heatmap/ })).toBeVisible();
  await pressButton(second.page, 'Back');

  await page.getByRole('button', { name: MATCH_ROW }).click();
  await page.getByRole('button', { name: 'Delete match' }).click();
  await pressButton(page, 'Delete');

  await expect(page.getByText(EMPTY_LIST)).toBeVisible();
  await expect(second.page.getByText(EMPTY_LIST)).toBeVisible();
  await second.restartApp();
  await expect(second.page.getByText(EMPTY_LIST)).toBeVisible();
});

test('a match recorded offline is backed up after a restart', async ({ device, page }) => {
  await device.signIn();
  await device.setSwitches({ isOffline: true });
  await device.deliverRecordings(generateRecording());
  await openTab(page, 'Profile');
  await expect(page.getByText(/^1 change is waiting/)).toBeVisible();

  await device.restartApp();
  await device.setSwitches({ isOffline: false });

  await openTab(page, 'Profile');
  await expect(page.getByText('1 match backed up')).toBeVisible();
});

test("another account on the phone does not see the first one's matches", async ({
  device,
  page,
}) => {
  await device.signIn();
  await device.deliverRecordings(generateRecording());
  await openTab(page, 'Profile');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  await pressButton(page, 'Back');
  await openTab(page, 'Matches');
  await expect(page.getByRole('button', { name: MATCH_ROW })).toBeVisible();

  await device.setSocialEmail(createEmail());
  await openSignIn(page);
  await pressButton(page, 'Continue with Google');
  await expect(page.getByText('Missing some matches?')).toBeVisible();
  await finishSignIn(page, 'Backup is on');

  await expect(page.getByText(EMPTY_LIST)).toBeVisible();
});

test('the profile chosen at sign-in reaches the other device', async ({
  device,
  page,
  openDevice,
}) => {
  const { email } = await device.signIn();
  const second = await openDevice();
  await second.onboard({ displayName: 'Sam Okafor', gender: 'female' });

  await enterEmailAndCode(second.page, email);
  await second.page.getByRole('radio', { name: /This phone/ }).click();
  await pressButton(second.page, 'Save profile');
  await finishSignIn(second.page, 'Backup is on');

  await device.restartApp();
  await openTab(page, 'Profile');
  await expect(page.getByText('Sam Okafor')).toBeVisible();
});

test('deleting the account signs out both devices and keeps their matches', async ({
  device,
  page,
  openDevice,
}) => {
  const { email } = await device.signIn();
  await device.deliverRecordings(generateRecording());
  const second = await openDevice();
  await second.signIn({ email });
  await openTab(second.page, 'Profile');
  await expect(second.page.getByText('1 match backed up')).toBeVisible();

  await openTab(page, 'Profile');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await expect(page.getByText('Account deleted')).toBeVisible();
  await pressButton(page, 'Back');

  for (const phonePage of [page, second.page]) {
    await expect(phonePage.getByText('Not signed in')).toBeVisible();
    await openTab(phonePage, 'Matches');
    await expect(phonePage.getByRole('button', { name: MATCH_ROW })).toBeVisible();
  }
});
