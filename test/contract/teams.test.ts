import { randomUUID } from 'node:crypto';

import { RESPONSE_SCHEMAS } from '@data/teams/responseSchemas';

import { createPlayer, createTeam, joinTeam, postAnnouncement } from '../factories/team';
import { createContractBackend, signIn } from './harness';

const backend = createContractBackend();

async function setUpTeam() {
  const [admin, player] = await Promise.all([
    createPlayer(backend, 'Ana'),
    createPlayer(backend, 'Ben'),
  ]);
  const team = await createTeam(admin, [player]);
  return { admin, player, team, url: `/teams/${team.id}` };
}

async function createUnusedCode() {
  const admin = await createPlayer(backend, 'Cal');
  const team = await createTeam(admin);
  await admin.send('DELETE', `/teams/${team.id}`);
  return team.joinCode;
}

describe('teams', () => {
  test('the creator is an admin and receives a six-digit code', async () => {
    const team = await createTeam(await createPlayer(backend, 'Ana'), [], '  Harbour Rovers ');

    expect(RESPONSE_SCHEMAS.getTeam.parse(team)).toEqual(team);
    expect(team).toMatchObject({
      name: 'Harbour Rovers',
      role: 'admin',
      isCreator: true,
      memberCount: 1,
      joinCode: expect.stringMatching(/^\d{6}$/),
    });
  });

  test('a repeated id returns the stored team unchanged', async () => {
    const { admin, team } = await setUpTeam();

    await admin.send('POST', '/teams', { id: team.id, name: 'Another name' });

    expect(await admin.send('GET', '/teams')).toMatchObject([{ id: team.id, name: team.name }]);
  });

  test.each(['ab', '   ', 'x'.repeat(41)])('rejects the name %j', async name => {
    await expect(createTeam(await createPlayer(backend, 'Ana'), [], name)).rejects.toMatchObject({
      code: 'validation_failed',
    });
  });

  test('an account without a profile cannot create a team', async () => {
    await expect(createTeam(await signIn(backend))).rejects.toMatchObject({
      code: 'profile_required',
    });
  });

  test('a player does not receive the join code', async () => {
    const { player, url } = await setUpTeam();

    expect(await player.send('GET', url)).toMatchObject({ role: 'player', joinCode: null });
  });

  test.each(['', '/members', '/feed', '/sessions', '/scoreboards'])(
    'a stranger gets 404 for /teams/:id%s',
    async suffix => {
      const { url } = await setUpTeam();
      const stranger = await createPlayer(backend, 'Cal');

      await expect(stranger.send('GET', url + suffix)).rejects.toMatchObject({ status: 404 });
    },
  );

  test('only an admin renames the team', async () => {
    const { admin, player, url } = await setUpTeam();
    const rename = { name: 'Dock United' };

    await expect(player.send('PATCH', url, rename)).rejects.toMatchObject({
      code: 'admin_required',
    });
    expect(await admin.send('PATCH', url, rename)).toMatchObject(rename);
  });

  test('deleting the team removes it for every member', async () => {
    const { admin, player, url } = await setUpTeam();

    await admin.send('DELETE', url);

    expect(await player.send('GET', '/teams')).toEqual([]);
  });
});

describe('joining', () => {
  test('joining twice gives one membership', async () => {
    const { player, team } = await setUpTeam();

    expect(await joinTeam(player, team)).toMatchObject({ id: team.id, memberCount: 2 });
  });

  test('regenerating the code invalidates the old one', async () => {
    const { admin, team, url } = await setUpTeam();

    await admin.send('POST', `${url}/join-code`);

    await expect(joinTeam(await createPlayer(backend, 'Cal'), team)).rejects.toMatchObject({
      code: 'join_code_not_found',
    });
  });

  test('the tenth wrong code is a 404 that starts the lockout', async () => {
    const [{ team }, code, player] = await Promise.all([
      setUpTeam(),
      createUnusedCode(),
      createPlayer(backend, 'Dee'),
    ]);
    const errors = [];
    for (let attempt = 0; attempt < 10; attempt++) {
      errors.push(await player.send('POST', '/teams/join', { code }).catch(error => error));
    }

    expect(errors[8]).toMatchObject({ status: 404, retryAfterSec: undefined });
    expect(errors[9]).toMatchObject({ status: 404, retryAfterSec: 900 });
    await expect(joinTeam(player, team)).rejects.toMatchObject({
      status: 429,
      code: 'join_locked',
      retryAfterSec: expect.any(Number),
    });
  });
});

describe('members', () => {
  test('are listed in order of joining', async () => {
    const { player, url } = await setUpTeam();

    expect(
      RESPONSE_SCHEMAS.listMembers.parse(await player.send('GET', `${url}/members`)),
    ).toMatchObject([
      { displayName: 'Ana', role: 'admin', isCreator: true },
      { displayName: 'Ben', role: 'player', isCreator: false },
    ]);
  });

  test('the last admin cannot leave other members behind', async () => {
    const { admin, url } = await setUpTeam();

    await expect(admin.send('POST', `${url}/leave`)).rejects.toMatchObject({ code: 'last_admin' });
  });

  test('an admin inherits the rights of a creator who leaves', async () => {
    const { admin, player, url } = await setUpTeam();
    await admin.send('PATCH', `${url}/members/${player.account.id}`, { role: 'admin' });

    await admin.send('POST', `${url}/leave`);

    expect(await player.send('GET', url)).toMatchObject({ isCreator: true, memberCount: 1 });
  });

  test('the creator cannot be removed', async () => {
    const { admin, player, url } = await setUpTeam();
    await admin.send('PATCH', `${url}/members/${player.account.id}`, { role: 'admin' });

    await expect(player.send('DELETE', `${url}/members/${admin.account.id}`)).rejects.toMatchObject(
      { code: 'creator_protected' },
    );
  });

  test('a removed member cannot rejoin with the code they knew', async () => {
    const { admin, player, team, url } = await setUpTeam();

    await admin.send('DELETE', `${url}/members/${player.account.id}`);

    await expect(joinTeam(player, team)).rejects.toMatchObject({ code: 'join_code_not_found' });
  });

  test('deleting the only admin’s account promotes the longest-standing member', async () => {
    const { admin, player, url } = await setUpTeam();

    await admin.send('DELETE', '/me');

    expect(await player.send('GET', url)).toMatchObject({ role: 'admin', isCreator: true });
  });
});

describe('feed', () => {
  test('pages run from the newest announcement to the oldest', async () => {
    const { admin, player, team, url } = await setUpTeam();
    for (const body of ['First', 'Second', 'Third']) await postAnnouncement(admin, team, body);

    const firstPage = RESPONSE_SCHEMAS.listFeedPages.parse(
      await player.send('GET', `${url}/feed?limit=2`),
    );
    const secondPage = await player.send(
      'GET',
      `${url}/feed?limit=2&cursor=${firstPage.nextCursor}`,
    );

    expect(firstPage.items).toMatchObject([{ body: 'Third' }, { body: 'Second' }]);
    expect(secondPage).toMatchObject({ items: [{ body: 'First' }], nextCursor: null });
  });

  test('a repeated id returns the stored announcement unchanged', async () => {
    const { admin, team } = await setUpTeam();
    const stored = await postAnnouncement(admin, team, 'First');

    expect(await postAnnouncement(admin, team, 'Second', stored.id)).toEqual(stored);
  });

  test('the id of a deleted announcement can be used again', async () => {
    const { admin, team, url } = await setUpTeam();
    const id = randomUUID();
    await postAnnouncement(admin, team, 'First', id);

    await admin.send('DELETE', `${url}/announcements/${id}`);
    await postAnnouncement(admin, team, 'Second', id);

    expect(await admin.send('GET', `${url}/feed`)).toMatchObject({ items: [{ body: 'Second' }] });
  });

  test('a player cannot post', async () => {
    const { player, team } = await setUpTeam();

    await expect(postAnnouncement(player, team, 'Hello')).rejects.toMatchObject({
      code: 'admin_required',
    });
  });
});
