import { createLiveConnection } from '@data/teams/liveConnection';

import { createPlayer, createTeam, postAnnouncement } from '../factories/team';
import { createContractBackend } from './harness';

const backend = createContractBackend();
const connections = [];

afterEach(() => connections.splice(0).forEach(connection => connection.close()));

/** Connects with the app's own client. A rejected token appears as `{type: 'unauthorized'}`. */
function connect(token) {
  const messages = [];
  const connection = createLiveConnection(backend, token, {
    onMessage: message => messages.push(message),
    onInterrupted: () => messages.push({ type: 'interrupted' }),
    onUnauthorized: () => messages.push({ type: 'unauthorized' }),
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
  const waitForMessage = connect(player.token);
  await waitForMessage(hasType('ready'));
  return { admin, player, team, waitForMessage };
}

test('an unknown token is rejected', async () => {
  expect(await connect('unknown')(() => true)).toEqual({ type: 'unauthorized' });
});

test('a member hears which topic of the team changed', async () => {
  const { admin, team, waitForMessage } = await setUpConnectedPlayer();

  await postAnnouncement(admin, team, 'Bring bibs');

  expect(await waitForMessage(({ topics }) => topics?.includes('feed'))).toMatchObject({
    teamId: team.id,
  });
});

test('a removed member hears of it', async () => {
  const { admin, player, team, waitForMessage } = await setUpConnectedPlayer();

  await admin.send('DELETE', `/teams/${team.id}/members/${player.account.id}`);

  expect(await waitForMessage(hasType('teamRemoved'))).toMatchObject({ teamId: team.id });
});

test('a notice is repeated on a new connection until it is acknowledged', async () => {
  const { admin, player, team, waitForMessage } = await setUpConnectedPlayer();
  await postAnnouncement(admin, team, 'Bring bibs');
  const { notice } = await waitForMessage(hasType('notice'));

  expect(await connect(player.token)(hasType('notice'))).toMatchObject({
    notice: { id: notice.id, subject: 'Bring bibs' },
  });
  await player.send('DELETE', `/notices/${notice.id}`);
  expect(await player.send('GET', '/notices')).toEqual([]);
});
