import { expect, test } from '../support';
import { Preview } from '../support/preview';

test('acceptance check 1: Start is disabled until the phone has a profile', async ({ page }) => {
  const preview = await Preview.open(page);
  const startButton = preview.watch.getByRole('button', { name: 'Start' });
  await expect(preview.watch).toContainText('Set your profile on the phone');
  await expect(startButton).toBeDisabled();

  await preview.completeOnboarding();
  await expect(startButton).toBeEnabled();
  await expect(preview.watch).not.toContainText('Set your profile on the phone');
});

test.describe('with a profile', () => {
  let preview: Preview;

  test.beforeEach(async ({ page }) => {
    preview = await Preview.open(page);
    await preview.completeOnboarding();
  });

  test('acceptance check 2: a 20-minute match arrives with a route, a distance, 20 minute rows and a score', async () => {
    const { phone, watch } = preview;
    await preview.playMatch();
    await preview.endMatch();
    await expect(watch).toContainText('Sent to your phone');
    const distanceKm = (await watch.innerText()).match(/(\d\.\d\d) km\b/)![1];
    const scoreLabel = (await watch.getByRole('img').getAttribute('aria-label'))!;
    expect(Number(distanceKm)).toBeGreaterThan(1);
    expect(scoreLabel).toMatch(/^Energy score (\d\d?|100)$/);

    await expect(preview.matchRows).toHaveAccessibleName(new RegExp(`${distanceKm}\\skm`));
    await preview.matchRows.click();
    await expect(phone.getByRole('img', { name: scoreLabel })).toBeVisible();
    await expect(phone.getByLabel(/in each of 20 minutes/)).toBeVisible();
    await phone.getByText('Route', { exact: true }).click();
    await expect(phone.getByLabel(/^Your route/)).toBeVisible();
  });

  test('a match waits on the watch until the phone is reachable', async () => {
    await preview.setCondition('Phone out of the watch’s reach', true);
    await preview.playMatch();
    await preview.endMatch();
    await expect(preview.watch).toContainText('Saved. Sends when your phone is near');
    await expect(preview.phone.getByText('Start a session from your watch')).toBeVisible();

    await preview.setCondition('Phone out of the watch’s reach', false);
    await expect(preview.watch).toContainText('Sent to your phone');
    await expect(preview.matchRows).toHaveCount(1);
  });

  test('the watch keeps a match that the phone cannot store', async () => {
    await preview.playMatch();
    await preview.setCondition('Storage full', true);
    await preview.endMatch();
    await expect(
      preview.phone.getByText('A match from your watch couldn’t be added'),
    ).toBeVisible();
    await expect(preview.watch).not.toContainText('Sent to your phone');

    await preview.setCondition('Storage full', false);
    await expect(preview.watch).toContainText('Sent to your phone');
  });

  for (const [condition, expectedNotice] of [
    ['Location denied', 'Location was off for this match'],
    ['Health denied', 'Health access was off for this match'],
    ['Poor GPS', 'Did you play indoors?'],
  ]) {
    test(`the report explains a match recorded with "${condition}"`, async () => {
      await preview.setCondition(condition, true);
      await preview.playMatch();
      await preview.endMatch();
      await preview.matchRows.click();
      await expect(preview.phone.getByText(expectedNotice)).toBeVisible();
    });
  }
});
