import type { Page } from '@playwright/test';

import { readSignInCode } from './accounts';

export async function openSignIn(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Sign in/ }).click();
}

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: '6-digit code' }).waitFor();
}

/** Signs in through the screens, and stops at the step that follows the code. */
export async function enterEmailAndCode(page: Page, email: string): Promise<void> {
  await openSignIn(page);
  await submitEmail(page, email);
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await readSignInCode(email));
}
