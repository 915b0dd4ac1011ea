import { act, screen, waitFor } from '@testing-library/react-native';

import {
  answerSession,
  cancelSession,
  HOUR_MS,
  postAnnouncement,
  scheduleSession,
} from '@test/factories/team';
import { refuseConnection } from '@test/fakes/faultyBackend';
import { renderApp } from '@test/renderApp';
import { setUpTeam } from '@test/teamScreens';

/** Ben's app, with a session that he is going to at 19:00 tomorrow. */
async function renderGoingPlayer(hoursUntilStart = 31) {
  const context = await setUpTeam();
  const { ana, ben, team, getLaterInstant } = context;
  const teamSession = await scheduleSession(ana, team, {
    startsAt: getLaterInstant(hoursUntilStart),
  });
  await answerSession(ben, teamSession, 'going');
  const app = await context.renderAs(ben);
  const { push } = app.gateways;
  await waitFor(() => expect(push.registerCount).toBeGreaterThan(0));
  await waitFor(async () => expect(await ben.send('GET', '/notices')).toEqual([]));
  push.shownMessages.length = 0;
  return { ...context, ...app, teamSession, push };
}

describe('a reminder', () => {
  test('is scheduled two hours before the session', async () => {
    const { push, teamSession } = await renderGoingPlayer();

    expect(push.scheduledMessages).toMatchObject([
      {
        title: 'Five-a-side at 19:00',
        body: 'Harbour Rovers · Canal Street',
        timestampMs: Date.parse(teamSession.startsAt) - 2 * HOUR_MS,
      },
    ]);
  });

  test('is not scheduled when its time has passed', async () => {
    const { push } = await renderGoingPlayer(1);

    expect(push.scheduledMessages).toEqual([]);
  });

  test('moves with the session', async () => {
    const { ana, push, teamSession, getLaterInstant } = await renderGoingPlayer();
    const { title, location, timeZone, playerLimit } = teamSession;

    await ana.send('PUT', `/sessions/${teamSession.id}`, {
      title,
      location,
      timeZone,
      playerLimit,
      startsAt: getLaterInstant(32),
      scope: 'single',
    });

    await waitFor(() =>
      expect(push.scheduledMessages).toMatchObject([{ title: 'Five-a-side at 20:00' }]),
    );
  });

  test.each([
    ['the answer changes', ({ ben, teamSession }) => answerSession(ben, teamSession, 'maybe')],
    ['the session is cancelled', ({ ana, teamSession }) => cancelSession(ana, teamSession)],
    ['the player leaves', ({ ben, team }) => ben.send('POST', `/teams/${team.id}/leave`)],
    ['the player is signed out', ({ api, session }) => api.server.revokeSession(session.token)],
  ])('is removed when %s', async (_name, change) => {
    const context = await renderGoingPlayer();

    await change(context);

    await waitFor(() => expect(context.push.scheduledMessages).toEqual([]));
  });
});

describe('a notice', () => {
  test('is shown once, even when its acknowledgement fails and the app restarts', async () => {
    const { ana, ben, teamSession, network, gateways, push, unmount } = await renderGoingPlayer();
    network.setFault('DELETE /notices/*', refuseConnection);
    await cancelSession(ana, teamSession);
    await waitFor(() => expect(push.shownMessages).toHaveLength(1));
    unmount();

    network.clearFaults();
    await renderApp({ gateways, profile: null });

    await waitFor(async () => expect(await ben.send('GET', '/notices')).toEqual([]));
    expect(push.shownMessages).toMatchObject([
      { title: 'Harbour Rovers', body: 'Five-a-side on Fri 16 Oct, 19:00 is cancelled.' },
    ]);
  });

  test('keeps template syntax in an announcement as text', async () => {
    const { ana, team, push } = await renderGoingPlayer();
    const body = '{{when}} $t(you) <b>';

    await postAnnouncement(ana, team, body);

    await waitFor(() => expect(push.shownMessages).toMatchObject([{ body }]));
  });

  test('of an announcement opens the feed', async () => {
    const { ana, team, push } = await renderGoingPlayer();
    await postAnnouncement(ana, team, 'Bring bibs');
    await waitFor(() => expect(push.shownMessages).toMatchObject([{ body: 'Bring bibs' }]));

    act(() => push.emitMessage(push.shownMessages[0]));

    expect(await screen.findByRole('tab', { name: 'Feed' })).toBeSelected();
  });
});

test('a pressed reminder opens the schedule', async () => {
  const { push } = await renderGoingPlayer();

  act(() => push.emitMessage(push.scheduledMessages[0]));

  expect(await screen.findByRole('radio', { name: 'Going 1' })).toBeChecked();
});
