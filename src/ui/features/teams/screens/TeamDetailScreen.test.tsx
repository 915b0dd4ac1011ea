import { act, screen, waitFor } from '@testing-library/react-native';

import { createPlayer, joinTeam, postAnnouncement } from '@test/factories/team';
import { loseResponse, respondWithError } from '@test/fakes/faultyBackend';
import { pressButton, renderApp } from '@test/renderApp';
import { fillField, openTeam, setUpTeam } from '@test/teamScreens';

async function openAs(playerName, subTab) {
  const context = await setUpTeam();
  const app = await context.renderAs(context[playerName]);
  await openTeam(subTab);
  const url = `/teams/${context.team.id}`;
  return {
    ...context,
    ...app,
    url,
    listFeed: async () => (await context.ana.send('GET', `${url}/feed`)).items,
  };
}

async function selectTeamOption(name) {
  await pressButton('Team options');
  await pressButton(name);
}

describe('roles', () => {
  test('a player sees no admin control', async () => {
    await openAs('ben', 'Feed');
    await screen.findByText('No announcements yet');
    await pressButton('Team options');

    expect(
      screen.queryByText(/Invite code|Post announcement|Rename team|Delete team/),
    ).not.toBeOnTheScreen();
  });

  test('an admin who is not the creator can only remove players', async () => {
    const { api, ana, ben, team, url } = await openAs('ben', 'Members');
    await joinTeam(await createPlayer(api, 'Cal'), team);
    await ana.send('PATCH', `${url}/members/${ben.account.id}`, { role: 'admin' });

    await pressButton('Manage Cal');

    expect(screen.getByText('Remove member')).toBeOnTheScreen();
    expect(screen.queryByText('Make admin')).not.toBeOnTheScreen();
    expect(screen.queryByLabelText('Manage Ana')).not.toBeOnTheScreen();
  });

  test('the last admin can leave only after promoting someone', async () => {
    await openAs('ana', 'Feed');
    await screen.findByText('No announcements yet');
    await selectTeamOption('Leave team');
    await pressButton('Go to members');
    await pressButton('Manage Ben');
    await pressButton(/Make admin/);
    await screen.findByText(/^Admin · Joined/);

    await selectTeamOption('Leave team');
    await screen.findByText('Leave Harbour Rovers?');
    await pressButton('Leave team');

    expect(await screen.findByText('Play with your team')).toBeOnTheScreen();
  });
});

describe('an admin', () => {
  test('shares the invite code', async () => {
    const { gateways, team } = await openAs('ana', 'Feed');

    await pressButton('Share invite code');

    const [text] = gateways.share.shared.getState().texts;
    expect(text.replaceAll(' ', '')).toContain(team.joinCode);
  });

  test('renames the team', async () => {
    await openAs('ana', 'Feed');

    await selectTeamOption('Rename team');
    await fillField('Team name', 'Dock United');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Dock United' })).toBeOnTheScreen();
  });

  test('deletes the team after a confirmation', async () => {
    const { ben } = await openAs('ana', 'Feed');

    await selectTeamOption('Delete team');
    await screen.findByText('Delete Harbour Rovers?');
    await pressButton('Delete team');

    await screen.findByText('Play with your team');
    expect(await ben.send('GET', '/teams')).toEqual([]);
  });

  test('sees why a confirmed action failed', async () => {
    const { network } = await openAs('ana', 'Feed');
    network.setFault('POST /teams/*/join-code', respondWithError(403, 'admin_required'));

    await pressButton('Regenerate code');
    await pressButton('Regenerate');

    expect(await screen.findByText('Only a team admin can do this.')).toBeOnTheScreen();
  });
});

describe('the feed', () => {
  test('an announcement is deleted after a confirmation', async () => {
    const { ana, team } = await openAs('ana', 'Feed');
    await postAnnouncement(ana, team, 'Bring bibs');

    await pressButton('Delete announcement');
    await pressButton('Delete');

    expect(await screen.findByText('No announcements yet')).toBeOnTheScreen();
  });

  test('older announcements load on request', async () => {
    const { ana, ben, team, renderAs } = await setUpTeam();
    for (let index = 1; index <= 16; index++) await postAnnouncement(ana, team, `News ${index}`);
    await renderAs(ben);
    await openTeam('Feed');

    await pressButton('Show more');

    expect(await screen.findByText('News 1')).toBeOnTheScreen();
  });

  test.each([
    ['the same text', 'Bring bibs'],
    ['corrected text', 'Bring red bibs'],
  ])('a retry with %s after a lost response leaves one announcement', async (_name, body) => {
    const { network, listFeed } = await openAs('ana', 'Feed');
    network.setFault('POST /teams/*/announcements', loseResponse);
    await pressButton('Post announcement');
    await fillField('Announcement', 'Bring bibs');
    await pressButton('Post');
    await screen.findByText(/connection|reach/i);

    network.clearFaults();
    await fillField('Announcement', body);
    await pressButton('Post');

    await screen.findByText('Announcement posted');
    expect(await listFeed()).toMatchObject([{ body }]);
  });

  test('a posted announcement leaves no draft', async () => {
    await openAs('ana', 'Feed');
    await pressButton('Post announcement');
    await fillField('Announcement', 'Bring bibs');
    await pressButton('Post');

    await pressButton('Post announcement');

    expect(await screen.findByLabelText('Announcement')).toHaveDisplayValue('');
  });

  test('a draft comes back until it is discarded', async () => {
    await openAs('ana', 'Feed');
    await pressButton('Post announcement');
    await fillField('Announcement', 'Bring bibs');
    await pressButton('Back');
    await pressButton('Post announcement');
    expect(await screen.findByLabelText('Announcement')).toHaveDisplayValue('Bring bibs');

    await pressButton('Discard draft');
    await pressButton('Discard');

    await pressButton('Post announcement');
    expect(await screen.findByLabelText('Announcement')).toHaveDisplayValue('');
  });
});

describe('offline', () => {
  test('a restarted app shows cached data with its age and disables writes', async () => {
    const { ana, team, clock, gateways, unmount } = await openAs('ana', 'Feed');
    await postAnnouncement(ana, team, 'Bring bibs');
    await screen.findByText('Bring bibs');
    unmount();
    gateways.switches.updateState({ isOffline: true });
    clock.advanceTime(2 * 3_600_000);

    await renderApp({ gateways, profile: null });
    await openTeam('Feed');

    expect(await screen.findByText('Bring bibs')).toBeOnTheScreen();
    expect(screen.getByText('Offline · updated 2 hours ago')).toBeOnTheScreen();
    for (const name of ['Delete announcement', 'Regenerate code', 'Team options']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });

  test('a failing server counts as offline until a retry succeeds', async () => {
    const { gateways, network } = await openAs('ben', 'Members');
    await screen.findByText('Ben (you)');
    network.setFault('GET /teams*', respondWithError(503, 'service_unavailable'));
    act(() => gateways.device.setForeground(true));
    await screen.findByText('Offline · updated just now');
    expect(screen.getByText('Ben (you)')).toBeOnTheScreen();

    network.clearFaults();
    await pressButton('Retry');

    await waitFor(() => expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen());
  });

  test('a removed member does not get the cached team back when the server fails', async () => {
    const { ana, ben, url, gateways, network } = await openAs('ben', 'Members');
    await screen.findByText('Ben (you)');
    await ana.send('DELETE', `${url}/members/${ben.account.id}`);
    await screen.findByText('You’re no longer in this team');

    network.setFault('GET /teams*', respondWithError(503, 'service_unavailable'));
    act(() => gateways.device.setForeground(true));

    await screen.findAllByText(/^Offline/, { includeHiddenElements: true });
    expect(screen.getByText('You’re no longer in this team')).toBeOnTheScreen();
  });

  test('a revoked session replaces the team with the sign-in prompt', async () => {
    const { api, session } = await openAs('ben', 'Members');
    await screen.findByText('Ben (you)');

    api.server.revokeSession(session.token);

    expect(await screen.findByText('Sign in to use teams')).toBeOnTheScreen();
    expect(screen.queryByText('Ben (you)')).not.toBeOnTheScreen();
  });
});
