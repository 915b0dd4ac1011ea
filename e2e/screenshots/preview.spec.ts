import { expect, test } from '../support';
import { getScreenshotPath, listSeriousViolations } from '../support/screenshots';

test.use({ viewport: { width: 1280, height: 884 } });

test('the preview with its panel', async ({ page }) => {
  const watch = page.getByRole('region', { name: 'Watch', exact: true });
  await page.goto('/');
  await expect(watch.getByText('Set your profile on the phone')).toBeVisible();
  await page.screenshot({ path: getScreenshotPath('preview-first-run') });

  await page.getByRole('button', { name: 'Load demo season' }).click();
  await watch.getByRole('button', { name: '600×' }).click();
  await watch.getByRole('button', { name: 'Start' }).click();
  await expect(watch.getByRole('timer')).toHaveText('20:00');
  await page.screenshot({ path: getScreenshotPath('preview-live') });

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByRole('button', { name: 'Dark' }).click();
  await watch.getByRole('button', { name: 'End' }).click();
  await watch.getByRole('button', { name: 'End match' }).click();
  await expect(watch.getByText('Sent to your phone')).toBeVisible();
  await page.screenshot({ path: getScreenshotPath('preview-summary') });
  expect(await listSeriousViolations(page, 'iframe')).toEqual([]);
});
