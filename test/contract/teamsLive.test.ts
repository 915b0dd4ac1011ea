import { createLiveConnection } from '@data/teams/liveConnection';

import { createPlayer, createTeam, postAnnouncement } from '../factories/team';
import { createContractBackend } from './harness';

const backend = createContractBackend();
const connections = [];

afterEach(() => connections.splice(0).forEach(connection => connection.close()));

/** Connects with the app's own client. A lost connection appears as `{type: 'interrupted'}`. */
function connect(player) {
  const messages = [];
  const connection = createLiveConnection({
    network: backend,
    fetchTicket: async () => (await player.send('POST', '/live/ticket')).ticket,
    onMessage: message => messages.push(message),
    onInterrupted: () => messages.push({ type: 'interrupted' }),
  });
  connections.push(connection);
  connection.reconnect();

  return async function waitForMessage(isExpected) {
    for (let attempt = 0; attempt < 400; attempt++) {
      if (messages.some(isExpected)) return messages.find(isExpected);
      await new Promise(resolve => setTimeout(resolve, 25));
    }
    throw new Error(`The expected message is not among ${JSON.stringify(messages)}`);
  };
}

const hasType = expectedType => message => message.type === expectedType;

async function setUpConnectedPlayer() {
  const [admin, player] = await Promise.all([
    createPlayer(backend, 'Ana'),
    createPlayer(backend, 'Ben'),
  ]);
  const team = await createTeam(admin, [player]);
  const waitForMessage = connect(player);
  await waitForMessage(hasType('ready'));
  return { admin, player, team, waitForMessage };
}

test('a session token is not accepted as a ticket', async () => {
  const { token } = await createPlayer(backend, 'Ben');

  const closeCode = await new Promise(resolve => {
    const socket = backend.openSocket(`${backend.apiUrl.replace(/^http/, 'ws')}/live`, {
      onOpen: () => socket.send(JSON.stringify({ type: 'authenticate', ticket: token })),
      onMessage: resolve,
      onClose: resolve,
    });
  });

  expect(closeCode).toBe(4401);
});

test('signing out ends the connection', async () => {
  const { player, waitForMessage } = await setUpConnectedPlayer();

  await player.send('POST', '/auth/sign-out');

  expect(await waitForMessage(hasType('interrupted'))).toBeDefined();
});

test('a member receives the changed topic', async () => {
  const { admin, team, waitForMessage } = await setUpConnectedPlayer();

  await postAnnouncement(admin, team, 'Bring bibs');

  expect(await waitForMessage(({ topics }) => topics?.includes('feed'))).toMatchObject({
    teamId: team.id,
  });
});

test('a removed member receives teamRemoved', async () => {
  const { admin, player, team, waitForMessage } = await setUpConnectedPlayer();

  await admin.send('DELETE', `/teams/${team.id}/members/${player.account.id}`);

  expect(await waitForMessage(hasType('teamRemoved'))).toMatchObject({ teamId: team.id });
});

test('a notice is repeated on a new connection until it is acknowledged', async () => {
  const { admin, player, team, waitForMessage } = await setUpConnectedPlayer();
  await postAnnouncement(admin, team, 'Bring bibs');
  const { notice } = await waitForMessage(hasType('notice'));

  expect(await connect(player)(hasType('notice'))).toMatchObject({
    notice: { id: notice.id, subject: 'Bring bibs' },
  });
  await player.send('DELETE', `/notices/${notice.id}`);
  expect(await player.send('GET', '/notices')).toEqual([]);
});
