import { screen, waitFor } from '@testing-library/react-native';

import { createRecording } from '@test/factories/recording';
import { answerSession, createPlayer, joinTeam, scheduleSession } from '@test/factories/team';
import { loseResponse, respondWithError } from '@test/fakes/faultyBackend';
import { MATCH_ROW } from '@test/matchScreens';
import { pressButton, renderApp } from '@test/renderApp';
import { fillField, openTab, openTeam, setUpTeam } from '@test/teamScreens';

async function submitCode(code) {
  await fillField('Invite code', code);
  await pressButton('Join team');
}

async function openFormAsNewPlayer(buttonName, options) {
  const context = await setUpTeam();
  const cal = await createPlayer(context.api, 'Cal');
  const app = await context.renderAs(cal, options);
  await openTab('Team');
  await pressButton(buttonName);
  return {
    ...context,
    ...app,
    cal,
    wrongCode: context.team.joinCode === '000000' ? '000001' : '000000',
  };
}

test('acceptance check 7: without an account the Team tab asks to sign in and matches still list', async () => {
  await renderApp({ recordings: [createRecording()] });

  await openTab('Team');
  expect(await screen.findByText('Sign in to use teams')).toBeOnTheScreen();

  await openTab('Matches');
  expect(await screen.findByRole('button', { name: MATCH_ROW })).toBeOnTheScreen();
});

test('a team shows its next session and asks for a missing answer', async () => {
  const { ana, ben, team, getLaterInstant, renderAs } = await setUpTeam();
  await scheduleSession(ana, team, { startsAt: getLaterInstant(31) });
  await renderAs(ben);

  await openTab('Team');

  expect(await screen.findByText('Tomorrow · 19:00')).toBeOnTheScreen();
  expect(screen.getByText('Are you in?')).toBeOnTheScreen();
});

test('a waiting player is not shown as going', async () => {
  const { ana, ben, team, getLaterInstant, renderAs } = await setUpTeam();
  const session = await scheduleSession(ana, team, {
    startsAt: getLaterInstant(31),
    playerLimit: 1,
  });
  for (const player of [ana, ben]) await answerSession(player, session, 'going');
  await renderAs(ben);

  await openTab('Team');

  expect(await screen.findByText('Waiting list')).toBeOnTheScreen();
});

test('a failed first load can be retried', async () => {
  const { ben, network, renderAs } = await setUpTeam();
  network.setFault('GET /teams', respondWithError(500, 'internal_error'));
  await renderAs(ben);
  await openTab('Team');
  await screen.findByText('That didn’t load');

  network.clearFaults();
  await pressButton('Retry');

  expect(await screen.findByText('Harbour Rovers')).toBeOnTheScreen();
});

describe('creating a team', () => {
  test.each([
    ['   ', 'Give your team a name.'],
    [' FC ', 'Use at least 3 characters.'],
    ['⚽'.repeat(41), 'Use 40 characters at most.'],
  ])('refuses the name %j', async (name, expectedMessage) => {
    await openFormAsNewPlayer('Create a team');

    await fillField('Team name', name);
    await pressButton('Create team');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a retry with another name after a lost response leaves one team, with that name', async () => {
    const { cal, network } = await openFormAsNewPlayer('Create a team');
    network.setFault('POST /teams', loseResponse);
    await fillField('Team name', 'Dock Untied');
    await pressButton('Create team');
    await screen.findByText(/connection|reach/i);

    network.clearFaults();
    await fillField('Team name', 'Dock United');
    await pressButton('Create team');

    await screen.findByText('1 player · You are an admin');
    expect(await cal.send('GET', '/teams')).toMatchObject([{ name: 'Dock United' }]);
  });
});

describe('joining a team', () => {
  test('an incomplete code is not sent', async () => {
    const { network } = await openFormAsNewPlayer('Join with a code');

    await submitCode('123');

    expect(await screen.findByText('Enter all 6 digits.')).toBeOnTheScreen();
    expect(network.listRequests('POST /teams/join')).toEqual([]);
  });

  test('a team of 40 is full', async () => {
    const { api, team } = await openFormAsNewPlayer('Join with a code');
    for (let index = 0; index < 38; index++)
      await joinTeam(await createPlayer(api, `Player ${index}`), team);

    await submitCode(team.joinCode);

    expect(await screen.findByText(/This team is full/)).toBeOnTheScreen();
  });

  test('the tenth wrong code starts a countdown, after which a code is accepted', async () => {
    const { cal, clock, team, wrongCode } = await openFormAsNewPlayer('Join with a code');
    for (let attempt = 0; attempt < 9; attempt++)
      await joinTeam(cal, { joinCode: wrongCode }).catch(() => null);

    await submitCode(wrongCode);
    expect(await screen.findByText('Try again in 15:00.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join team' })).toBeDisabled();
    clock.advanceTime(899_000);
    expect(await screen.findByText('Try again in 0:01.')).toBeOnTheScreen();
    clock.advanceTime(1000);
    await waitFor(() => expect(screen.getByRole('button', { name: 'Join team' })).toBeEnabled());

    await submitCode(team.joinCode);
    expect(await screen.findByText('3 players')).toBeOnTheScreen();
  });
});

describe('the sharing prompt', () => {
  async function openPrompt() {
    const context = await setUpTeam();
    const { gateways } = await context.renderAs(context.ben, {
      settings: {},
      recordings: [createRecording()],
    });
    await openTeam('Feed');
    await screen.findByText('Teammates see');
    return {
      readSettings: () => JSON.parse(gateways.keyValueStorage.items.get('settings')),
      listVisibilities: async () =>
        (await context.ben.send('GET', '/matches/changes')).matches.map(match => match.visibility),
    };
  }

  async function answerPrompt(buttonName) {
    await pressButton(buttonName);
    await waitFor(() => expect(screen.queryByText('Teammates see')).not.toBeOnTheScreen());
  }

  test('sharing applies to new matches only', async () => {
    const { readSettings, listVisibilities } = await openPrompt();

    await answerPrompt('Share my matches');

    expect(readSettings().defaultVisibility).toBe('team');
    await waitFor(async () => expect(await listVisibilities()).toEqual(['private']));
  });

  test('past matches are a separate choice', async () => {
    const { listVisibilities } = await openPrompt();

    await pressButton(/Share my past matches too/, 'switch');
    await answerPrompt('Share my matches');

    await waitFor(async () => expect(await listVisibilities()).toEqual(['team']));
  });

  test.each(['Keep them private', 'Close'])(
    '%s is a final answer that shares nothing',
    async buttonName => {
      const { readSettings } = await openPrompt();

      await answerPrompt(buttonName);

      await waitFor(() =>
        expect(readSettings()).toMatchObject({
          defaultVisibility: 'private',
          sharingPromptAnswered: true,
        }),
      );
    },
  );
});
