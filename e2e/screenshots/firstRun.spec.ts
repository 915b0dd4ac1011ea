import { expect, test } from '../support';

test('onboarding', async ({ device }) => {
  const { page } = device;
  await device.setSwitches({ isWatchAppMissing: true, isHealthDenied: true });
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Use 2 to 30 characters.')).toBeVisible();
  await device.captureScreen('onboarding-profile-invalid');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Sam K');
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await device.captureScreen('onboarding-profile');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Two things to allow')).toBeVisible();
  await device.captureScreen('onboarding-permissions');
  await page.getByRole('button', { name: 'Allow access' }).click();
  await expect(page.getByText('Open Settings')).toBeVisible();
  await device.captureScreen('onboarding-permissions-denied');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Put Mezzala on your watch')).toBeVisible();
  await device.captureScreen('onboarding-watch-missing');
  await device.setSwitches({ isWatchAppMissing: false });
  await expect(page.getByText('Your watch is ready')).toBeVisible();
  await device.captureScreen('onboarding-watch-ready');
});

test('profile', async ({ device }) => {
  const { page } = device;
  await device.onboard({ displayName: 'Maximiliana Wolfeschlegelstein', gender: 'male' });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Every record is up for grabs')).toBeVisible();
  await device.captureScreen('profile-empty');
  await device.setSwitches({ isAdAvailable: true });
  await page.getByRole('tab', { name: 'Matches' }).click();
  await device.loadDemoSeason();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: /Top speed/ })).toBeVisible();
  await device.captureScreen('profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('radio', { name: 'Female' }).click();
  await device.captureScreen('profile-edit');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Update your earlier matches?')).toBeVisible();
  await device.captureScreen('profile-recalculate');
});

test('settings', async ({ device }) => {
  const { page } = device;
  await device.onboard();
  await device.loadDemoSeason();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await device.captureScreen('settings');
  await page.getByRole('button', { name: 'Who sees new matches' }).click();
  await device.captureScreen('settings-visibility');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Erase device data' }).click();
  await device.captureScreen('settings-erase');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'About' }).click();
  await device.captureScreen('about');
});

test('start-up failure', async ({ device }) => {
  await device.onboard();
  await device.page.evaluate("device.gateways.database.execute('PRAGMA user_version = 999')");
  await device.restartApp();
  await expect(device.page.getByText('Mezzala couldn’t start')).toBeVisible();
  await device.captureScreen('startup-failed');
});
