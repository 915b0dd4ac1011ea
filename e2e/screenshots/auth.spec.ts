import type { Page } from '@playwright/test';

import { requestJson } from '@dev/devRoutes';

import { backend, createEmail, expect, generateRecording, readSignInCode, test } from '../support';
import { enterEmailAndCode, openSignIn, submitEmail } from '../support/signIn';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

test('sign-in', async ({ device, page }) => {
  const email = `maximilian.featherstonehaugh.${createEmail()}`;
  await device.onboard();
  await device.deliverRecordings(
    ...[1, 2, 3].map(day => generateRecording({ startedAt: `2026-09-0${day}T18:00:00.000Z` })),
  );
  await openSignIn(page);
  await page.getByRole('button', { name: 'Continue with Apple' }).waitFor();
  await device.captureScreen('sign-in-email');

  await pressButton(page, 'Send code');
  await device.setSwitches({ isOffline: true });
  await device.captureScreen('sign-in-email-invalid-offline');
  await device.setSwitches({ isOffline: false });

  await submitEmail(page, email);
  await device.captureScreen('sign-in-code');

  const code = await readSignInCode(email);
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.fill(code === '123456' ? '654321' : '123456');
  await expect(page.getByText(/^That code is wrong/)).toBeVisible();
  await device.captureScreen('sign-in-code-wrong');

  // The first upload passes. The next ones get no answer, and time out after 10 seconds.
  let uploadCount = 0;
  await page.route('**/matches', route => (++uploadCount === 1 ? route.continue() : undefined));
  await codeField.fill(code);
  await expect(page.getByText('1 of 3').last()).toBeVisible();
  await device.captureScreen('sign-in-uploading');

  await page.unrouteAll();
  await expect(page.getByText('3 matches backed up').last()).toBeVisible();
  await device.captureScreen('sign-in-finished');
});

test('different profile', async ({ device, page, openDevice }) => {
  const profile = { displayName: 'Maximiliana Featherstonehaughs', gender: 'female' } as const;
  const { email } = await (await openDevice()).signIn({ profile });
  await device.onboard();
  await enterEmailAndCode(page, email);
  await expect(page.getByText('Which one is you?')).toBeVisible();
  await device.captureScreen('sign-in-profile');
});

test('account', async ({ device, page }) => {
  const { token } = await device.signIn();
  await page.route('**/matches', route =>
    route.fulfill({
      status: 503,
      json: { code: 'service_unavailable', message: 'Unavailable' },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await device.deliverRecordings(generateRecording());
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await device.captureScreen('profile-backup-failed');

  await pressButton(page, 'Settings');
  await device.captureScreen('settings-signed-in');
  await pressButton(page, 'Sign out');
  await device.captureScreen('sign-out-confirmation');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Delete account');
  await device.captureScreen('delete-account');
  await page.getByRole('switch', { name: /Erase device data/ }).click();
  await pressButton(page, 'Delete my account');
  await device.captureScreen('delete-account-confirmation');

  await requestJson(backend, '/auth/sign-out', { method: 'POST', token });
  await device.restartApp();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: 'Sign in again' })).toBeVisible();
  await device.captureScreen('profile-session-expired');
});
