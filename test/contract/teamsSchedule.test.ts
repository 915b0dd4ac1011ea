import { RESPONSE_SCHEMAS } from '@data/teams/responseSchemas';

import {
  answerSession,
  cancelSession,
  createPlayer,
  createTeam,
  scheduleSession,
} from '../factories/team';
import { createContractBackend } from './harness';

const backend = createContractBackend();

/** 19:00 in London, five days before the clocks go forward. */
const STARTS_AT = '2099-03-24T19:00:00.000Z';

async function setUpSession(fields = {}) {
  const [admin, ben, cal] = await Promise.all(
    ['Ana', 'Ben', 'Cal'].map(name => createPlayer(backend, name)),
  );
  const team = await createTeam(admin, [ben, cal]);
  const session = await scheduleSession(admin, team, { startsAt: STARTS_AT, ...fields });
  const listSessions = async () =>
    RESPONSE_SCHEMAS.listSessionPages.parse(await ben.send('GET', `/teams/${team.id}/sessions`))
      .items;
  return { admin, ben, cal, team, session, listSessions };
}

async function listNoticeKinds(player) {
  const notices = await player.send('GET', '/notices');
  return notices.map(({ kind }) => kind).filter(kind => kind !== 'sessionScheduled');
}

test('a weekly session keeps its local time across a daylight-saving change', async () => {
  const { listSessions } = await setUpSession({ occurrenceCount: 2 });

  expect(await listSessions()).toMatchObject([
    { startsAt: STARTS_AT },
    { startsAt: '2099-03-31T18:00:00.000Z' },
  ]);
});

test('a repeated id creates no second series', async () => {
  const { admin, team, session, listSessions } = await setUpSession({ occurrenceCount: 2 });

  await scheduleSession(admin, team, { id: session.id, startsAt: STARTS_AT, occurrenceCount: 2 });

  expect(await listSessions()).toHaveLength(2);
});

test('a session cannot start in the past', async () => {
  await expect(setUpSession({ startsAt: '2020-01-01T19:00:00.000Z' })).rejects.toMatchObject({
    code: 'start_in_past',
  });
});

test('names are listed under each answer', async () => {
  const { ben, cal, session } = await setUpSession();
  await answerSession(ben, session, 'going');

  const answered = RESPONSE_SCHEMAS.getSession.parse(await answerSession(cal, session, 'maybe'));

  expect(answered).toMatchObject({
    viewerAnswer: 'maybe',
    counts: { going: 1, maybe: 1, no: 0, waiting: 0, unanswered: 1 },
    players: {
      going: [{ displayName: 'Ben' }],
      maybe: [{ displayName: 'Cal' }],
      unanswered: [{ displayName: 'Ana' }],
    },
  });
});

test('a team names its next session and the viewer’s answer', async () => {
  const { ben, session } = await setUpSession();
  await answerSession(ben, session, 'no');

  expect(await ben.send('GET', '/teams')).toMatchObject([
    { nextSession: { id: session.id, viewerAnswer: 'no' } },
  ]);
});

test('a full session puts a player on the waiting list, without a reminder', async () => {
  const { ben, cal, session } = await setUpSession({ playerLimit: 1 });
  await answerSession(ben, session, 'going');

  expect(await answerSession(cal, session, 'going')).toMatchObject({
    viewerWaitingPosition: 1,
    counts: { going: 1, waiting: 1 },
  });
  expect(await cal.send('GET', '/teams')).toMatchObject([
    { nextSession: { viewerWaitingPosition: 1 } },
  ]);
  expect(await cal.send('GET', '/me/sessions')).toEqual([]);
});

test('a free slot goes to the first waiting player, who is notified', async () => {
  const { admin, ben, cal, session } = await setUpSession({ playerLimit: 1 });
  for (const player of [ben, cal, admin]) await answerSession(player, session, 'going');

  await answerSession(ben, session, 'no');

  expect(
    RESPONSE_SCHEMAS.listGoingSessions.parse(await cal.send('GET', '/me/sessions')),
  ).toMatchObject([{ id: session.id }]);
  expect(await listNoticeKinds(cal)).toEqual(['waitingListPromoted']);
});

test('an edit of the following weeks moves each of them and notifies who is going', async () => {
  const { admin, ben, session, listSessions } = await setUpSession({ occurrenceCount: 2 });
  await answerSession(ben, session, 'going');

  await admin.send('PUT', `/sessions/${session.id}`, {
    title: 'Training',
    location: null,
    startsAt: '2099-03-24T20:00:00.000Z',
    timeZone: 'Europe/London',
    playerLimit: null,
    scope: 'following',
  });

  expect(await listSessions()).toMatchObject([
    { title: 'Training', startsAt: '2099-03-24T20:00:00.000Z', viewerAnswer: 'going' },
    { title: 'Training', startsAt: '2099-03-31T19:00:00.000Z' },
  ]);
  expect(await listNoticeKinds(ben)).toEqual(['sessionRescheduled']);
});

test('cancelling twice writes one feed entry and notifies Going and Maybe once', async () => {
  const { admin, ben, cal, team, session } = await setUpSession();
  await answerSession(ben, session, 'maybe');
  await answerSession(cal, session, 'no');

  await cancelSession(admin, session);
  await cancelSession(admin, session);

  const feed = RESPONSE_SCHEMAS.listFeedPages.parse(
    await cal.send('GET', `/teams/${team.id}/feed`),
  );
  expect(feed.items).toMatchObject([{ kind: 'cancellation', sessionId: session.id }]);
  expect([await listNoticeKinds(ben), await listNoticeKinds(cal)]).toEqual([
    ['sessionCancelled'],
    [],
  ]);
});

test('cancelling the following weeks leaves the earlier ones', async () => {
  const { admin, listSessions } = await setUpSession({ occurrenceCount: 3 });

  await cancelSession(admin, (await listSessions())[1], 'following');

  expect((await listSessions()).map(({ cancelled }) => cancelled)).toEqual([false, true, true]);
});

test('a cancelled session takes no answer', async () => {
  const { admin, ben, session } = await setUpSession();
  await cancelSession(admin, session);

  await expect(answerSession(ben, session, 'going')).rejects.toMatchObject({
    code: 'session_cancelled',
  });
});

test('leaving the team withdraws the answer', async () => {
  const { ben, cal, team, session, listSessions } = await setUpSession();
  await answerSession(cal, session, 'going');

  await cal.send('POST', `/teams/${team.id}/leave`);

  expect(await listSessions()).toMatchObject([{ counts: { going: 0, unanswered: 2 } }]);
  expect(await listNoticeKinds(ben)).toEqual([]);
});
