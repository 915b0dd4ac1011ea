import { expect, generateRecording, test } from '../support';
import { dragAcross, openNewestMatch, pressButton } from '../support/matches';

test.describe('with one match', () => {
  test.beforeEach(async ({ device, page }) => {
    await device.onboard();
    await device.deliverRecordings(generateRecording());
    await openNewestMatch(page);
    await expect(page.getByRole('img', { name: /^Heatmap/ })).toBeVisible();
  });

  test('a drag along a chart reads its values', async ({ page }) => {
    await dragAcross(page.getByTestId('minute-chart'), 0.3, 1);
    await dragAcross(page.getByTestId('heart-rate-chart'), 0.6, 0);

    await expect(page.getByText(/^\d+ m at 90′$/)).toBeVisible();
    await expect(page.getByText(/^\d+ bpm at 0:\d\d$/)).toBeVisible();
  });

  test('a trim by handle survives a restart and can be reversed', async ({ device, page }) => {
    await pressButton(page, 'Trim');
    await dragAcross(page.getByTestId('trim-chart'), 0.1, 0.3);
    await expect(page.getByText(/^−2\d min$/)).toBeVisible();
    await pressButton(page, 'Save');
    await expect(page.getByText('Trimmed', { exact: true })).toBeVisible();

    await device.restartApp();
    await page.getByRole('button', { name: /Football · 6\d min/ }).click();
    await pressButton(page, 'Trim');
    await pressButton(page, 'Reset');
    await pressButton(page, 'Save');

    await expect(page.getByText(/^Football · \d\d:\d\d · 90 min$/)).toBeVisible();
  });

  test('dragging the pitch moves the heatmap', async ({ page }) => {
    const heatBand = page
      .getByRole('img', { name: /^Heatmap/ })
      .locator('path')
      .nth(1);
    const fittedPath = (await heatBand.getAttribute('d'))!;
    await pressButton(page, 'Adjust pitch');

    await dragAcross(page.getByTestId('pitch-canvas'), 0.5, 0.6);
    await pressButton(page, 'Save');

    await expect(page.getByText('Your pitch')).toBeVisible();
    await expect(heatBand).not.toHaveAttribute('d', fittedPath);
  });

  test('a title and the indoor flag show in the list', async ({ page }) => {
    await pressButton(page, 'Title and sport');
    await page.getByRole('textbox', { name: 'Title' }).fill('Derby');
    await pressButton(page, 'Save');
    await page.getByRole('switch', { name: 'Played indoors' }).click();
    await expect(page.getByRole('radio', { name: 'Route' })).toBeHidden();

    await pressButton(page, 'Back');

    await expect(page.getByRole('button', { name: /^Derby, .*Indoor estimate/ })).toBeVisible();
  });

  test('a deleted match stays deleted after a restart', async ({ device, page }) => {
    await pressButton(page, 'Delete match');
    await page.getByRole('button', { name: 'Delete', exact: true }).click();
    await expect(page.getByText('Start a session from your watch')).toBeVisible();

    await device.restartApp();

    await expect(page.getByText('Start a session from your watch')).toBeVisible();
  });
});

test('scrolling reaches the oldest match, in the list and in Compare', async ({ device, page }) => {
  await device.onboard();
  await device.deliverRecordings(
    ...Array.from({ length: 45 }, (_, seed) =>
      generateRecording({
        seed,
        durationSec: 60,
        halfTimeSec: 0,
        startedAt: new Date(Date.UTC(2025, 0, 1 + seed, 12)).toISOString(),
        utcOffsetMin: 0,
      }),
    ),
  );
  async function scrollUntilVisible(target: Locator): Promise<void> {
    await expect(async () => {
      await page.mouse.move(200, 500);
      await page.mouse.wheel(0, 1500);
      await expect(target).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [100] });
  }

  const oldestRow = page.getByRole('button', { name: /^Wed 1 Jan/ });
  await scrollUntilVisible(oldestRow);
  await oldestRow.click();
  await pressButton(page, 'Compare');
  await pressButton(page, 'Change the second match');
  const option = page.getByRole('radio', { name: /Thu 2 Jan 2025/ });
  await scrollUntilVisible(option);
  await option.click();

  await expect(page.getByRole('button', { name: /second match: 2 Jan 2025/ })).toBeVisible();
});
