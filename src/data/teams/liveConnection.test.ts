import { createLiveConnection } from './liveConnection';

beforeEach(() => {
  jest.useFakeTimers();
  // The upper end of the jitter, so that each delay is the whole backoff interval.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

async function connect(fetchTicket = jest.fn(async () => 'ticket')) {
  const sockets = [];
  const options = { fetchTicket, onMessage: jest.fn(), onInterrupted: jest.fn() };
  function openSocket(url, handlers) {
    const socket = { url, ...handlers, send: jest.fn(), close: jest.fn() };
    sockets.push(socket);
    return socket;
  }
  const connection = createLiveConnection({
    ...options,
    network: { apiUrl: 'https://api.example.com', openSocket },
  });
  connection.reconnect();
  await jest.advanceTimersByTimeAsync(0);
  return { ...options, connection, sockets };
}

/** Closes the newest socket and returns the milliseconds until the next one is opened. */
async function measureReconnectDelay(sockets) {
  const closedAtMs = Date.now();
  sockets.at(-1).onClose(1006);
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - closedAtMs;
}

test('the ticket is in the first message and not in the URL', async () => {
  const { sockets } = await connect();

  sockets[0].onOpen();

  expect(sockets[0].url).toBe('wss://api.example.com/live');
  expect(sockets[0].send.mock.calls).toEqual([['{"type":"authenticate","ticket":"ticket"}']]);
});

test('the reconnect delay doubles up to 30 seconds', async () => {
  const { sockets } = await connect();
  const delaysMs = [];

  for (let attempt = 0; attempt < 7; attempt++) delaysMs.push(await measureReconnectDelay(sockets));

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a ready connection resets the delay', async () => {
  const { sockets } = await connect();
  await measureReconnectDelay(sockets);

  sockets.at(-1).onMessage('{"type":"ready"}');

  expect(await measureReconnectDelay(sockets)).toBe(1000);
});

test('an outage is reported once', async () => {
  const { sockets, onInterrupted } = await connect();
  sockets[0].onMessage('{"type":"ready"}');

  await measureReconnectDelay(sockets);
  await measureReconnectDelay(sockets);

  expect(onInterrupted).toHaveBeenCalledTimes(1);
});

test('a failed ticket request is retried', async () => {
  const { sockets } = await connect(
    jest.fn().mockRejectedValueOnce(new Error('503')).mockResolvedValue('ticket'),
  );
  expect(sockets).toHaveLength(0);

  await jest.advanceTimersByTimeAsync(1000);

  expect(sockets).toHaveLength(1);
});

test('a socket that never becomes ready is closed after 10 seconds', async () => {
  const { sockets } = await connect();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(sockets[0].close).toHaveBeenCalled();
});

test('a socket is closed 60 seconds after its last heartbeat', async () => {
  const { sockets } = await connect();
  sockets[0].onMessage('{"type":"ready"}');
  await jest.advanceTimersByTimeAsync(25_000);
  sockets[0].onMessage('{"type":"heartbeat"}');

  await jest.advanceTimersByTimeAsync(59_999);
  expect(sockets[0].close).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(sockets[0].close).toHaveBeenCalled();
});

test.each(['not JSON', '{"type":"addedLater"}', '{"type":"teamRemoved"}'])(
  'ignores the message %s',
  async text => {
    const { sockets, onMessage } = await connect();

    sockets[0].onMessage(text);

    expect(onMessage).not.toHaveBeenCalled();
  },
);

test('events of a closed socket have no effect', async () => {
  const { connection, sockets, onMessage } = await connect();
  connection.close();

  sockets[0].onMessage('{"type":"ready"}');
  sockets[0].onClose(1000);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(onMessage).not.toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});

test('closing while the ticket is being fetched opens no socket', async () => {
  const { connection, sockets } = await connect();

  connection.reconnect();
  connection.close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets).toHaveLength(1);
});
