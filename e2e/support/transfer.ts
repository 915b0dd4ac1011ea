import type { Page } from '@playwright/test';

import type { Device, TestFile } from './device';
import { getButton } from './teams';

export function toTestFile(name: string, content: Uint8Array | string): TestFile {
  return { name, buffer: Buffer.from(content) };
}

/** Opens Import from the Matches tab and picks `files`. */
export async function pickImportFiles(device: Device, files: TestFile[]) {
  await getButton(device.page, 'Import').click();
  await device.pickFiles(files, () => getButton(device.page, 'Choose files').click());
}

export async function openArchiveScreen(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Settings').click();
  await getButton(page, /Export or restore/).click();
}

export function getMatchRows(page: Page) {
  return getButton(page, /(Football|Futsal) · \d+ min,/);
}
