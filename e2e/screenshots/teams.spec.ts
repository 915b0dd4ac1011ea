import { createPlayer, createTeam } from '@test/factories/team';

import { backend, expect, test } from '../support';
import { createPopulatedTeam, getButton, openSubTab, openTeam, signInAs } from '../support/teams';

test('first steps', async ({ device, page }) => {
  await device.onboard();
  await page.getByRole('tab', { name: 'Team' }).click();
  await device.captureScreen('team-signed-out');
  await page.getByRole('tab', { name: 'Rankings' }).click();
  await device.captureScreen('rankings-signed-out');

  await device.signIn();
  await page.getByRole('tab', { name: 'Rankings' }).click();
  await expect(page.getByText('Play 3 more matches to be ranked')).toBeVisible();
  await device.captureScreen('rankings-empty');
  await page.getByRole('tab', { name: 'Team' }).click();
  await expect(page.getByText('Play with your team')).toBeVisible();
  await device.captureScreen('team-empty');

  await getButton(page, 'Create a team').click();
  await page.getByLabel('Team name').fill('FC');
  await getButton(page, 'Create team').click();
  await device.captureScreen('team-create-invalid');
  await page.getByLabel('Team name').fill('Thursday Night Football');
  await getButton(page, 'Create team').click();
  await expect(page.getByText('Teammates see')).toBeVisible();
  await device.captureScreen('team-sharing-prompt');
  await getButton(page, 'Share my matches').click();
  await expect(page.getByText('No sessions planned')).toBeVisible();
  await device.captureScreen('team-schedule-empty');
  await openSubTab(page, 'Feed');
  await device.captureScreen('team-feed-empty');
  await openSubTab(page, 'Scoreboards');
  await device.captureScreen('team-scoreboards-empty');
});

test('joining', async ({ device, page }) => {
  const admin = await createPlayer(backend, 'Ana Duarte');
  const team = await createTeam(admin);
  await admin.send('DELETE', `/teams/${team.id}`);
  await device.signIn();
  await page.getByRole('tab', { name: 'Team' }).click();
  await getButton(page, 'Join with a code').click();
  await page.getByLabel('Invite code').fill(team.joinCode ?? '');
  for (let attempt = 1; attempt <= 10; attempt++) {
    await Promise.all([page.waitForResponse(/teams\/join/), getButton(page, 'Join team').click()]);
    await expect(page.getByText('No team with that code')).toBeVisible();
    if (attempt === 1) await device.captureScreen('team-join-wrong-code');
  }
  await expect(page.getByText('Too many wrong codes')).toBeVisible();
  await device.captureScreen('team-join-locked');
});

test('an admin’s team', async ({ device, page }) => {
  const { admin, team } = await createPopulatedTeam();
  await signInAs(device, admin);
  await page.getByRole('tab', { name: 'Team' }).click();
  await expect(page.getByText(team.name)).toBeVisible();
  await device.captureScreen('team-list');
  await openTeam(page, team.name, 'Schedule');
  await expect(page.getByText('League match')).toBeVisible();
  await device.captureScreen('team-schedule');
  await openSubTab(page, 'Feed');
  await device.captureScreen('team-feed');
  await getButton(page, 'Post announcement').click();
  await page.getByRole('textbox', { name: 'Announcement' }).fill('New bibs arrive on Tuesday.');
  await device.captureScreen('team-announcement');
  await getButton(page, 'Back').click();

  await openSubTab(page, 'Members');
  await device.captureScreen('team-members');
  await getButton(page, 'Manage Kofi Mensah').click();
  await device.captureScreen('team-member-menu');
  await getButton(page, 'Remove member').click();
  await expect(page.getByText('Remove Kofi Mensah?')).toBeVisible();
  await device.captureScreen('team-member-remove');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Team options').click();
  await device.captureScreen('team-menu');
  await getButton(page, 'Leave team').click();
  await expect(page.getByText('Choose another admin first')).toBeVisible();
  await device.captureScreen('team-last-admin');
  await getButton(page, 'Cancel').click();

  await openSubTab(page, 'Schedule');
  await device.setSwitches({ isOffline: true });
  await device.captureScreen('team-offline');
  await page.getByRole('radio', { name: 'Past' }).click();
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await device.captureScreen('team-offline-not-saved');
});

test('sessions', async ({ device, page }) => {
  const { admin, team } = await createPopulatedTeam();
  await signInAs(device, admin);
  await openTeam(page, team.name, 'Schedule');
  await getButton(page, /Five-a-side/)
    .first()
    .click();
  await expect(page.getByText('Yet to answer', { exact: true })).toBeVisible();
  await device.captureScreen('session-detail');
  await getButton(page, 'Session options').click();
  await getButton(page, 'Cancel session').click();
  await expect(getButton(page, 'Keep session')).toBeVisible();
  await device.captureScreen('session-cancel');
  await getButton(page, 'Keep session').click();
  await getButton(page, 'Session options').click();
  await getButton(page, 'Edit session').click();
  await expect(getButton(page, 'Save changes')).toBeVisible();
  await device.captureScreen('session-edit');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getButton(page, /Training/).click();
  await expect(page.getByText('This session is cancelled')).toBeVisible();
  await device.captureScreen('session-cancelled');
  await getButton(page, 'Back').click();

  await getButton(page, 'New session').click();
  await page.getByRole('switch', { name: /Repeat weekly/ }).click();
  await page.getByRole('switch', { name: /Limit players/ }).click();
  await getButton(page, 'Schedule 12 sessions').click();
  await device.captureScreen('session-new');
  await getButton(page, /Kick-off/).click();
  await device.captureScreen('session-time');
});

test('a player’s scoreboards and rankings', async ({ device, page }) => {
  const { players, team } = await createPopulatedTeam();
  await signInAs(device, players[5]);
  await openTeam(page, team.name, 'Schedule');
  await expect(page.getByText(/on the waiting list/)).toBeVisible();
  await device.captureScreen('team-schedule-player');
  await openSubTab(page, 'Scoreboards');
  await device.captureScreen('team-scoreboards');
  await getButton(page, /8 players/)
    .first()
    .click();
  await expect(page.getByText('Routes are never shared')).toBeVisible();
  await device.captureScreen('scoreboard');
  await getButton(page, /You, energy/).click();
  await device.captureScreen('scoreboard-player');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'Rankings' }).click();
  await expect(page.getByRole('group', { name: /, You, / })).toBeVisible();
  await device.captureScreen('rankings-players');
  await getButton(page, 'Rank by: Energy').click();
  await device.captureScreen('rankings-order');
  await page.getByRole('radio', { name: /Top speed/ }).click();
  await expect(page.getByText('km/h').first()).toBeVisible();
  await device.captureScreen('rankings-speed');
});

test('loading, failure and lost access', async ({ device, page }) => {
  const [admin, player] = [
    await createPlayer(backend, 'Ana Duarte'),
    await createPlayer(backend, 'Ben Adler'),
  ];
  const team = await createTeam(admin, [player]);
  await signInAs(device, player);
  await page.route(`${backend.apiUrl}/rankings*`, route =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Simulated failure' } }),
  );
  await page.getByRole('tab', { name: 'Rankings' }).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await device.captureScreen('rankings-error');

  await page.route(`${backend.apiUrl}/teams/*/scoreboards*`, () => undefined);
  await openTeam(page, team.name, 'Scoreboards');
  await device.captureScreen('team-loading');
  await page.unrouteAll();

  await admin.send('DELETE', `/teams/${team.id}`);
  await expect(page.getByText('You’re no longer in this team')).toBeVisible();
  await device.captureScreen('team-gone');
});

test('the demo season', async ({ device, page }) => {
  await device.signInAsTestLogin('admin');
  await page.getByRole('tab', { name: 'Rankings' }).click();
  await page.getByRole('radio', { name: 'Teams' }).click();
  await expect(page.getByText(/Every team with two/)).toBeVisible();
  await device.captureScreen('rankings-teams');
  await openTeam(page, 'Canal Street FC', 'Schedule');
  await page.getByRole('radio', { name: 'Past' }).click();
  await expect(page.getByText(/said they were going/).first()).toBeVisible();
  await device.captureScreen('team-schedule-past');
});
