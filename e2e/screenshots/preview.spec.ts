import { expect, test } from '../support';
import { Preview } from '../support/preview';
import { getScreenshotPath, listSeriousViolations } from '../support/screenshots';

test('the preview with its panel', async ({ page }) => {
  const preview = await Preview.open(page);
  await expect(preview.phone.getByRole('textbox', { name: 'Your name' })).toBeVisible();
  await page.screenshot({ path: getScreenshotPath('preview-first-run') });

  await preview.pressPanelButton('Load demo season');
  await expect(preview.matchRows.first()).toBeVisible();
  await preview.playMatch();
  await page.screenshot({ path: getScreenshotPath('preview-live') });

  await page.emulateMedia({ colorScheme: 'dark' });
  await preview.pressPanelButton('Dark');
  await preview.endMatch();
  await expect(preview.watch.getByText('Sent to your phone')).toBeVisible();
  await page.screenshot({ path: getScreenshotPath('preview-summary') });
  expect(await listSeriousViolations(page, 'iframe')).toEqual([]);
});
