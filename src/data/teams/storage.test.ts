import { waitFor } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakeApi';
import { createPlayer, createTeam, postAnnouncement } from '@test/factories/team';
import { TestPhone } from '@test/TestPhone';

import { LOCAL_STATE_KEY, MAX_SNAPSHOTS_LENGTH, SNAPSHOTS_KEY } from './storage';
import { teamsApi } from './teamsApi';
import { draftSaved, MAX_SNAPSHOT_COUNT, snapshotTaken } from './teamsSlice';

/** A phone without a socket that has fetched its teams and one feed, and has one draft. */
async function setUpPhone() {
  const api = createFakeApi({ clock: Date });
  const [ana, ben] = [await createPlayer(api, 'Ana'), await createPlayer(api, 'Ben')];
  const team = await createTeam(ana, [ben]);
  const phone = await TestPhone.start({ backend: api });
  const { token } = await phone.signIn(ben.email);
  const { items } = phone.gateways.keyValueStorage;
  const waitUntilRestored = () => waitFor(() => expect(phone.state.teams.isRestored).toBe(true));
  const fetchQuery = (name, argument) =>
    phone.store.dispatch(
      teamsApi.endpoints[name].initiate(argument, { forceRefetch: true, subscribe: false }),
    );

  await waitUntilRestored();
  await fetchQuery('listTeams');
  await fetchQuery('listFeedPages', { teamId: team.id });
  const draft = { id: crypto.randomUUID(), values: { body: 'Bring bibs' } };
  phone.store.dispatch(draftSaved({ kind: 'announcement', key: team.id, draft }));
  await waitFor(() => expect(items.get(LOCAL_STATE_KEY)).toContain('Bring bibs'));

  return {
    ...{ api, ana, ben, team, phone, token, items, draft, fetchQuery, waitUntilRestored },
    listQueryNames: () => phone.state.teams.snapshots.map(({ queryName }) => queryName),
    getDraft: () => phone.state.teams.local.drafts.announcement[team.id],
    async restartApp() {
      await phone.restartApp();
      await waitUntilRestored();
    },
  };
}

function createSnapshot(index, body = []) {
  return snapshotTaken({
    key: `key-${index}`,
    queryName: 'listTeams',
    teamId: null,
    body,
    fetchedAtMs: index,
  });
}

test('snapshots and a draft with its id survive a restart', async () => {
  const { draft, restartApp, listQueryNames, getDraft } = await setUpPhone();

  await restartApp();

  expect(listQueryNames()).toEqual(['listFeedPages', 'listTeams']);
  expect(getDraft()).toEqual(draft);
});

test('a snapshot that fails its schema is dropped alone', async () => {
  const { items, restartApp, listQueryNames } = await setUpPhone();
  items.set(
    SNAPSHOTS_KEY,
    items.get(SNAPSHOTS_KEY).replace('"memberCount":2', '"memberCount":"2"'),
  );

  await restartApp();

  expect(listQueryNames()).toEqual(['listFeedPages']);
});

test('unreadable snapshots do not affect the drafts', async () => {
  const { items, draft, restartApp, listQueryNames, getDraft } = await setUpPhone();
  items.set(SNAPSHOTS_KEY, '{"snap');

  await restartApp();

  expect([listQueryNames(), getDraft()]).toEqual([[], draft]);
});

test('sign-out removes team data from memory and from storage', async () => {
  const { phone, items } = await setUpPhone();

  await phone.signOut();

  await waitFor(() => expect([...items.keys()].filter(key => key.startsWith('team'))).toEqual([]));
  expect(JSON.stringify(phone.state)).not.toMatch(/Harbour Rovers|Bring bibs/);
});

describe('after a 401', () => {
  async function expireSession() {
    const context = await setUpPhone();
    context.api.server.revokeSession(context.token);
    await context.fetchQuery('listTeams');
    await waitFor(() => expect(context.items.has(SNAPSHOTS_KEY)).toBe(false));
    return context;
  }

  test('the same account gets its draft back', async () => {
    const { phone, ben, draft, getDraft } = await expireSession();

    await phone.signIn(ben.email);

    await waitFor(() => expect(getDraft()).toEqual(draft));
  });

  test('another account does not', async () => {
    const { phone, ana, getDraft, waitUntilRestored } = await expireSession();

    await phone.signIn(ana.email);

    await waitUntilRestored();
    expect(getDraft()).toBeUndefined();
  });
});

test('a team that is no longer listed loses its snapshots and drafts', async () => {
  const { ana, ben, team, items, fetchQuery, listQueryNames } = await setUpPhone();
  await ana.send('DELETE', `/teams/${team.id}/members/${ben.account.id}`);

  await fetchQuery('listTeams');

  expect(listQueryNames()).toEqual(['listTeams']);
  await waitFor(() => expect([...items.values()].join()).not.toContain(team.id));
});

test('a draft is discarded when the server lists its id', async () => {
  const { ana, team, draft, fetchQuery, getDraft } = await setUpPhone();
  await postAnnouncement(ana, team, draft.values.body, draft.id);

  await fetchQuery('listFeedPages', { teamId: team.id });

  expect(getDraft()).toBeUndefined();
});

test('the oldest snapshots are evicted at the count limit', async () => {
  const { phone, listQueryNames } = await setUpPhone();

  for (let index = 0; index < MAX_SNAPSHOT_COUNT; index++)
    phone.store.dispatch(createSnapshot(index));

  expect(listQueryNames()).toEqual(Array(MAX_SNAPSHOT_COUNT).fill('listTeams'));
});

test('the oldest snapshots are evicted at the size limit', async () => {
  const { phone, items } = await setUpPhone();
  const body = 'x'.repeat(MAX_SNAPSHOTS_LENGTH * 0.4);

  for (let index = 0; index < 3; index++) phone.store.dispatch(createSnapshot(index, body));

  await waitFor(() =>
    expect(JSON.parse(items.get(SNAPSHOTS_KEY)).snapshots.map(({ key }) => key)).toEqual([
      'key-2',
      'key-1',
    ]),
  );
});
