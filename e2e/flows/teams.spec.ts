import {
  answerSession,
  createPlayer,
  createTeam,
  postAnnouncement,
  scheduleSession,
} from '@test/factories/team';

import { backend, expect, generateRecording, test, type Device } from '../support';
import { getButton, getEveningStart, openSubTab, openTeam, signInAs } from '../support/teams';

const TEAM_NAME = 'Harbour Rovers';

/** Ana, the admin, on `first`, and Ben on `second`. */
async function setUpTwoMembers(first: Device, second: Device) {
  const [ana, ben] = await Promise.all([
    createPlayer(backend, 'Ana Duarte'),
    createPlayer(backend, 'Ben Adler'),
  ]);
  const team = await createTeam(ana, [ben], TEAM_NAME);
  await Promise.all([signInAs(first, ana), signInAs(second, ben)]);
  return { ana, ben, team };
}

async function recordSameGame(...devices: Device[]) {
  for (const [index, device] of devices.entries()) {
    const startedAt = new Date(Date.parse(getEveningStart(-1)) + index * 120_000).toISOString();
    await device.deliverRecordings(
      generateRecording({ seed: index + 1, startedAt, durationSec: 1200, halfTimeSec: 0 }),
    );
  }
}

/** Newest first. */
async function listShownBodies(device: Device) {
  return (await device.getNotifications()).shownMessages.map(({ body }) => body);
}

test('acceptance check 8: a valid code makes the player a member, and a wrong one says so', async ({
  device,
  page,
  openDevice,
}) => {
  const organiser = await openDevice();
  await organiser.signIn({ profile: { displayName: 'Ana Duarte', gender: 'female' } });
  await organiser.page.getByRole('tab', { name: 'Team' }).click();
  await getButton(organiser.page, 'Create a team').click();
  await organiser.page.getByLabel('Team name').fill(TEAM_NAME);
  await getButton(organiser.page, 'Create team').click();
  await getButton(organiser.page, 'Keep them private').click();
  const codeText = organiser.page.getByText(/^\d{3} \d{3}$/);
  const oldCode = await codeText.innerText();
  await getButton(organiser.page, 'Regenerate code').click();
  await getButton(organiser.page, 'Regenerate').click();
  await expect(codeText).not.toHaveText(oldCode);

  await device.signIn();
  await page.getByRole('tab', { name: 'Team' }).click();
  await getButton(page, 'Join with a code').click();
  await page.getByLabel('Invite code').fill(oldCode);
  await getButton(page, 'Join team').click();
  await expect(page.getByText('No team with that code')).toBeVisible();

  await page.getByLabel('Invite code').fill(await codeText.innerText());
  await getButton(page, 'Join team').click();
  await getButton(page, 'Share my matches').click();
  await openSubTab(page, 'Members');
  await expect(page.getByText('Alex Moreno (you)')).toBeVisible();
  await expect(organiser.page.getByText('2 players · You are an admin')).toBeVisible();
});

test('acceptance check 9: overlapping matches give a scoreboard with both rows and no route', async ({
  device,
  page,
  openDevice,
}) => {
  const second = await openDevice();
  await setUpTwoMembers(device, second);
  const bodies: Promise<string>[] = [];
  page.on('response', response => {
    const isTeamRead =
      response.request().method() === 'GET' && /\/(teams|scoreboards)/.test(response.url());
    if (isTeamRead && response.url().startsWith(backend.apiUrl)) bodies.push(response.text());
  });
  await openTeam(page, TEAM_NAME, 'Scoreboards');
  await expect(page.getByText('No scoreboards yet')).toBeVisible();

  await recordSameGame(device, second);

  await getButton(page, /game.*2 players/).click();
  await expect(getButton(page, /You, energy \d+/)).toBeVisible();
  await expect(getButton(page, /Ben Adler, energy \d+/)).toBeVisible();
  const responseText = (await Promise.all(bodies)).join();
  expect(responseText).toContain('"distanceM"');
  expect(responseText).not.toMatch(/"(lat|lon|trackPoints|recording|pitchAdjustment)"|51\.55\d{3}/);
});

test('acceptance check 10: a match that is set to private leaves the scoreboard', async ({
  device,
  page,
  openDevice,
}) => {
  const [second, third] = [await openDevice(), await openDevice()];
  const { team } = await setUpTwoMembers(device, second);
  const cal = await createPlayer(backend, 'Cal Moss');
  await cal.send('POST', '/teams/join', { code: team.joinCode });
  await signInAs(third, cal);
  await recordSameGame(device, second, third);
  await openTeam(page, TEAM_NAME, 'Scoreboards');
  await getButton(page, /game.*3 players/).click();
  await expect(getButton(page, /Ben Adler, energy/)).toBeVisible();

  await getButton(second.page, /Football · 20 min/).click();
  await expect(getButton(second.page, /Harbour Rovers scoreboard/)).toBeVisible();
  await getButton(second.page, /Who can see it/).click();
  await second.page.getByRole('radio', { name: 'Only me' }).click();

  await expect(getButton(page, /Ben Adler, energy/)).toBeHidden();
  await expect(getButton(page, /Cal Moss, energy/)).toBeVisible();
  await expect(getButton(second.page, /Harbour Rovers scoreboard/)).toBeHidden();
});

test('acceptance check 11: Going raises the count by 1 for all members', async ({
  device,
  page,
  openDevice,
}) => {
  const second = await openDevice();
  await setUpTwoMembers(device, second);
  await openTeam(second.page, TEAM_NAME, 'Schedule');
  await openTeam(page, TEAM_NAME, 'Schedule');
  await getButton(page, 'New session').click();
  await page.getByLabel('Title').fill('Five-a-side');
  await getButton(page, 'Schedule session').click();
  await expect(page.getByRole('radio', { name: 'Going 0', exact: true })).toBeVisible();

  await second.page.getByRole('radio', { name: 'Going 0', exact: true }).click();

  await expect(second.page.getByRole('radio', { name: 'Going 1', exact: true })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Going 1', exact: true })).not.toBeChecked();
});

test('a cancellation notifies once, removes the reminder and opens the feed', async ({
  device,
  page,
  openDevice,
}) => {
  const second = await openDevice();
  const { ana, ben, team } = await setUpTwoMembers(device, second);
  await answerSession(
    ben,
    await scheduleSession(ana, team, { startsAt: getEveningStart(2) }),
    'going',
  );
  const countReminders = async () => (await second.getNotifications()).scheduledMessages.length;
  await expect.poll(countReminders).toBe(1);

  await openTeam(page, TEAM_NAME, 'Schedule');
  await getButton(page, /Five-a-side.*Canal Street/).click();
  await getButton(page, 'Session options').click();
  await getButton(page, 'Cancel session').click();
  await page
    .getByRole('dialog', { name: 'Cancel Five-a-side?' })
    .getByRole('button', { name: 'Cancel session' })
    .click();

  await expect
    .poll(() => listShownBodies(second))
    .toEqual([expect.stringContaining('is cancelled'), expect.stringContaining('New session')]);
  await expect.poll(countReminders).toBe(0);
  await second.openNotification((await second.getNotifications()).shownMessages[0]);
  await expect(second.page.getByText('Five-a-side is cancelled')).toBeVisible();
});

test('a removed member loses the team at once', async ({ device, page, openDevice }) => {
  const second = await openDevice();
  await setUpTwoMembers(device, second);
  await openTeam(second.page, TEAM_NAME, 'Feed');
  await openTeam(page, TEAM_NAME, 'Members');

  await getButton(page, 'Manage Ben Adler').click();
  await getButton(page, 'Remove member').click();
  await getButton(page, 'Remove').click();

  await expect(second.page.getByText('You’re no longer in this team')).toBeVisible();
  await getButton(second.page, 'Go back').click();
  await expect(second.page.getByText('Play with your team')).toBeVisible();
});

test('offline, a restarted app shows the cached feed and keeps a draft until it can be posted', async ({
  device,
  page,
}) => {
  const ana = await createPlayer(backend, 'Ana Duarte');
  await postAnnouncement(ana, await createTeam(ana, [], TEAM_NAME), 'Bring bibs');
  await signInAs(device, ana);
  await openTeam(page, TEAM_NAME, 'Feed');
  await expect(page.getByText('Bring bibs')).toBeVisible();
  await device.setSwitches({ isOffline: true });
  await getButton(page, 'Post announcement').click();
  await page.getByRole('textbox', { name: 'Announcement' }).fill('Pitch 3 tonight');

  await device.restartApp();
  await openTeam(page, TEAM_NAME, 'Feed');
  await expect(page.getByText(/^Offline · updated/).last()).toBeVisible();
  await expect(page.getByText('Bring bibs')).toBeVisible();
  await getButton(page, 'Post announcement').click();
  await expect(page.getByRole('textbox', { name: 'Announcement' })).toHaveValue('Pitch 3 tonight');
  await expect(getButton(page, 'Post')).toBeDisabled();

  await device.setSwitches({ isOffline: false });
  await getButton(page, 'Post').click();
  await expect(getButton(page, 'Delete announcement')).toHaveCount(2);
});

test('a phone that reconnects catches up on what it missed', async ({ device, page }) => {
  const [ana, ben] = await Promise.all([
    createPlayer(backend, 'Ana Duarte'),
    createPlayer(backend, 'Ben Adler'),
  ]);
  const team = await createTeam(ana, [ben], TEAM_NAME);
  await signInAs(device, ben);
  await openTeam(page, TEAM_NAME, 'Feed');
  await expect(page.getByText('No announcements yet')).toBeVisible();
  await device.setSwitches({ isOffline: true });
  await postAnnouncement(ana, team, 'Bring bibs');

  await device.setSwitches({ isOffline: false });

  await expect(page.getByText('Bring bibs').first()).toBeVisible();
  await expect.poll(() => listShownBodies(device)).toEqual(['Bring bibs']);
});

test('a kick-off time that the clock change skips is refused', async ({ device, page }) => {
  const ana = await createPlayer(backend, 'Ana Duarte');
  await createTeam(ana, [], TEAM_NAME);
  await signInAs(device, ana);
  // The browser's time zone is Europe/London, which has no 01:00 on 31 March 2030.
  await page.clock.setFixedTime('2030-03-20T12:00:00Z');
  await openTeam(page, TEAM_NAME, 'Schedule');
  await getButton(page, 'New session').click();
  await page.getByLabel('Title').fill('Night game');
  await page.getByRole('radio', { name: 'Sunday 31 March 2030' }).click();
  await getButton(page, /Kick-off/).click();
  await page.getByRole('radio', { name: '01', exact: true }).click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Schedule session').click();

  await expect(page.getByRole('dialog').getByText('The clocks go forward then')).toBeVisible();
});
