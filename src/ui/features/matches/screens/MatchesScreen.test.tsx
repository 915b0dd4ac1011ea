import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList, RefreshControl } from 'react-native';

import { createFakeApi } from '@dev/fakeApi';
import { createTestGateways } from '@test/createTestGateways';
import { createRecording } from '@test/factories/recording';
import { createRecordingOn, createSprintTrack, MATCH_ROW, tapChart } from '@test/matchScreens';
import { deliverRecording, pressButton, renderApp } from '@test/renderApp';

function listRowLabels(): string[] {
  return screen
    .getAllByRole('button', { name: MATCH_ROW })
    .map(row => row.props.accessibilityLabel);
}

describe('the list', () => {
  test('is empty until the watch sends a match', async () => {
    const { gateways } = await renderApp();
    expect(await screen.findByText('Start a session from your watch')).toBeVisible();

    await deliverRecording(gateways, createRecording());

    expect(await screen.findByText('Football · 20 min')).toBeVisible();
    expect(screen.queryByText('Start a session from your watch')).toBeNull();
  });

  test('a row has the date, sport, duration, distance and score', async () => {
    await renderApp({ recordings: [createRecordingOn(10, { trackPoints: createSprintTrack(2) })] });

    await screen.findByRole('button', { name: MATCH_ROW });

    expect(listRowLabels()).toEqual([
      'Sat 10 Oct, Football · 20 min, 3.36 km, Energy score 55 out of 100',
    ]);
  });

  test('groups matches by month, newest first, and names an earlier year', async () => {
    await renderApp({ recordings: [-300, 3, -2, 10].map(day => createRecordingOn(day)) });

    await screen.findByText('December 2025');
    await waitFor(() => expect(listRowLabels()).toHaveLength(4));

    expect(screen.getAllByText(/^(October|September|December 2025)$/)).toHaveLength(3);
    expect(listRowLabels().map(label => label.split(',')[0])).toEqual([
      'Sat 10 Oct',
      'Sat 3 Oct',
      'Mon 28 Sep',
      'Thu 4 Dec',
    ]);
  });

  test('shows the day on which the match was played, not the day in UTC', async () => {
    const recording = createRecording({ startedAt: '2026-10-10T23:30:00.000Z', utcOffsetMin: 120 });
    await renderApp({ recordings: [recording] });

    expect(await screen.findByText('Sun 11 Oct')).toBeVisible();
  });

  test('an indoor match shows no distance', async () => {
    await renderApp({ recordings: [createRecording({ trackPoints: [] })] });

    expect(await screen.findByText('Indoor estimate')).toBeVisible();
    expect(screen.queryByText(/ km$/)).toBeNull();
  });

  test('marks the match that holds a personal best', async () => {
    const recordings = [
      createRecordingOn(3, { trackPoints: createSprintTrack(7) }),
      createRecordingOn(10, { trackPoints: createSprintTrack(2) }),
    ];
    await renderApp({ recordings });

    await screen.findByRole('button', { name: /^Sat 3 Oct.*Personal best: Sprints/ });

    expect(screen.getByRole('button', { name: /^Sat 10 Oct/ })).not.toHaveAccessibleName(/best/);
  });

  test('loads 20 matches, and the next page at the end of the list', async () => {
    const recordings = Array.from({ length: 25 }, (_, index) =>
      createRecordingOn(-index, { elapsedSec: 60 }),
    );
    await renderApp({ recordings });
    const getList = () => screen.UNSAFE_getByType(FlatList);
    await waitFor(() => expect(getList().props.data).toHaveLength(20));

    await waitFor(() => {
      fireEvent(screen.getByTestId('match-list'), 'endReached');
      expect(getList().props.data).toHaveLength(25);
    });
  });

  test('a storage failure is reported, and Retry loads the list', async () => {
    const gateways = createTestGateways();
    const { execute } = gateways.database;
    const spy = jest
      .spyOn(gateways.database, 'execute')
      .mockImplementation((sql, parameters) =>
        sql.includes('LEFT JOIN thumbnails') && sql.includes('ORDER BY started_at_ms DESC, id DESC')
          ? Promise.reject(new Error('disk I/O error'))
          : execute(sql, parameters),
      );
    await renderApp({ gateways });
    await screen.findByText(/couldn’t use your phone’s storage/);

    spy.mockRestore();
    await pressButton('Retry');

    expect(await screen.findByText('Start a session from your watch')).toBeVisible();
  });

  test('reads no recording', async () => {
    const { gateways, unmount } = await renderApp({ recordings: [createRecording()] });
    await screen.findByRole('button', { name: MATCH_ROW });
    unmount();
    const execute = jest.spyOn(gateways.database, 'execute');

    await renderApp({ gateways });
    await screen.findByRole('button', { name: MATCH_ROW });

    expect(execute.mock.calls.filter(([sql]) => /\bbytes\b/.test(sql))).toEqual([]);
  });
});

describe('the form trend', () => {
  const recordings = [
    createRecordingOn(3, { trackPoints: createSprintTrack(2) }),
    createRecordingOn(10, { trackPoints: createSprintTrack(7) }),
  ];

  test('shows the average and the direction of the recent scores', async () => {
    await renderApp({ recordings });

    expect(await screen.findByLabelText('Energy scores, oldest first: 55, 62')).toBeVisible();
    expect(screen.getByText('59')).toBeVisible();
    expect(screen.getByLabelText(/^Up 7/)).toBeVisible();
  });

  test('shows the touched score', async () => {
    await renderApp({ recordings });
    await screen.findByText('62 on 10 Oct');

    tapChart('form-chart', 0);

    expect(screen.getByText('55 on 3 Oct')).toBeVisible();
  });
});

describe('syncing', () => {
  async function renderAndSpyOnTransfers() {
    const { gateways } = await renderApp();
    await screen.findByText('Start a session from your watch');
    return jest.spyOn(gateways.watch, 'fetchPendingTransfers');
  }

  test('a pull asks the watch for matches', async () => {
    const fetchTransfers = await renderAndSpyOnTransfers();

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    await waitFor(() =>
      expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false),
    );
    expect(fetchTransfers).toHaveBeenCalled();
  });

  test('the sync button asks the watch for matches', async () => {
    const fetchTransfers = await renderAndSpyOnTransfers();

    await pressButton('Sync now');

    await screen.findByText('Sync finished');
    expect(fetchTransfers).toHaveBeenCalled();
  });

  test('returning to the tab asks the watch for matches', async () => {
    const fetchTransfers = await renderAndSpyOnTransfers();
    fireEvent.press(screen.getByLabelText(/^Team/));
    await screen.findByText('Sign in to use teams');

    fireEvent.press(screen.getByLabelText(/^Matches/));

    await waitFor(() => expect(fetchTransfers).toHaveBeenCalled());
  });

  test('a match waits while offline and is marked once it is backed up', async () => {
    const backend = createFakeApi({ clock: createTestGateways().clock });
    const { gateways } = await renderApp({ backend, email: 'sam@example.com' });
    act(() => gateways.switches.updateState({ isOffline: true }));
    await deliverRecording(gateways, createRecording());
    await screen.findByRole('button', { name: /Waiting to back up$/ });
    expect(screen.getByText('You’re offline')).toBeVisible();

    act(() => gateways.switches.updateState({ isOffline: false }));

    expect(await screen.findByRole('button', { name: /Backed up$/ })).toBeVisible();
  });
});

describe('problems with the watch', () => {
  test('a missing watch app leads to the install steps', async () => {
    await renderApp({ switches: { isWatchAppMissing: true } });
    await screen.findByText('Mezzala isn’t on your watch yet');

    await pressButton('Install');

    expect(await screen.findByText('Put Mezzala on your watch')).toBeVisible();
  });

  test('a corrupt file is reported, and discarded only after a confirmation', async () => {
    const { gateways } = await renderApp();
    act(() => gateways.watch.deliverFile('broken.json', '{"formatVersion":1,'));
    await pressButton('Review');
    await screen.findByText('Damaged recording');

    await pressButton('Discard');
    expect(await gateways.watch.listInboxFiles()).toEqual(['broken.json']);
    await pressButton('Discard recording');

    await screen.findByText('All sorted');
    expect(await gateways.watch.listInboxFiles()).toEqual([]);
  });

  test('a file in a newer format asks for an update and cannot be discarded', async () => {
    const { gateways } = await renderApp();
    const text = JSON.stringify({ ...createRecording(), formatVersion: 2 });
    act(() => gateways.watch.deliverFile('newer.json', text));

    await pressButton('Review');

    expect(await screen.findByText('Update Mezzala')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  });

  test('a match that met a full disk is added by Try again', async () => {
    const { gateways } = await renderApp();
    await screen.findByText('Start a session from your watch');
    gateways.switches.updateState({ isDiskFull: true });
    act(() => gateways.watch.deliverRecording(createRecording()));
    await pressButton('Review');
    await screen.findByText('Your phone is full');

    gateways.switches.updateState({ isDiskFull: false });
    await pressButton('Try again');
    await pressButton('Back to Matches');

    expect(await screen.findByRole('button', { name: MATCH_ROW })).toBeVisible();
  });
});
