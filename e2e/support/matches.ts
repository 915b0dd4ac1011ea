import type { Locator, Page } from '@playwright/test';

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

/** Drags horizontally between two shares of the width of `area`. */
export async function dragAcross(area: Locator, fromShare: number, toShare: number): Promise<void> {
  await area.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await area.boundingBox())!;
  const { mouse } = area.page();
  await mouse.move(x + width * fromShare, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * toShare, y + height / 2, { steps: 8 });
  await mouse.up();
}
