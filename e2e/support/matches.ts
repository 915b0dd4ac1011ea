import type { Page } from '@playwright/test';

/** Presses the last button with `name`, which is the one in a sheet when a sheet is open. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

export function openNewestMatch(page: Page): Promise<void> {
  return page
    .getByRole('button', { name: /(Football|Futsal) · \d+ min/ })
    .first()
    .click();
}
