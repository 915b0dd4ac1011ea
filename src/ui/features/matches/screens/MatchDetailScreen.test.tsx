import { fireEvent, screen, within } from '@testing-library/react-native';

import { generateRecording } from '@dev/demo/generateRecording';
import {
  createHrSamples,
  createLapTrack,
  createRecording,
  createTrack,
} from '@test/factories/recording';
import {
  createRecordingOn,
  createSprintTrack,
  getGroupText,
  MATCH_ROW,
  openMatch,
  renderMatchDetail,
  tapChart,
} from '@test/matchScreens';
import { pressButton, renderApp } from '@test/renderApp';

const HALF_TIME = [{ startSec: 540, endSec: 660 }];

function selectPitchView(name: string) {
  fireEvent.press(within(screen.getByLabelText('Pitch view')).getByRole('radio', { name }));
}

function countSvgElements(): number {
  return screen.root.findAll(node => String(node.type).startsWith('RNSVG')).length;
}

describe('the score', () => {
  test('acceptance check 6: football matches scoring 55 and 62 give "+7 vs last match"', async () => {
    await renderMatchDetail([
      createRecordingOn(3, { trackPoints: createSprintTrack(2) }),
      createRecordingOn(6, { sport: 'futsal' }),
      createRecordingOn(10, { trackPoints: createSprintTrack(7) }),
    ]);

    expect(screen.getByLabelText('Energy score 62 out of 100')).toBeVisible();
    expect(screen.getByText('+7 vs last match')).toBeVisible();
  });

  test('the first match of a sport says so', async () => {
    await renderMatchDetail([createRecordingOn(3), createRecordingOn(10, { sport: 'futsal' })]);

    expect(screen.getByText('First match')).toBeVisible();
  });

  test('has three parts', async () => {
    await renderMatchDetail([createRecording({ trackPoints: createSprintTrack(2) })]);

    expect(['Work rate', 'Speed', 'Agility'].map(getGroupText)).toEqual([
      'Work rate|100',
      'Speed|48',
      'Agility|3',
    ]);
  });

  test('is "No score" and unranked with neither GPS nor heart rate', async () => {
    await renderMatchDetail([createRecording({ trackPoints: [], hrSamples: [] })]);

    expect(screen.getByText('No score')).toBeVisible();
    expect(screen.getByText('It has no energy score.')).toBeVisible();
  });
});

describe('the metrics', () => {
  test('show while the recording is still being read', async () => {
    const { gateways } = await renderApp({ recordings: [createRecording()] });
    const { execute } = gateways.database;
    jest
      .spyOn(gateways.database, 'execute')
      .mockImplementation((sql, parameters) =>
        /\bbytes\b/.test(sql) ? new Promise(() => undefined) : execute(sql, parameters),
      );

    await pressButton(MATCH_ROW);

    await screen.findByText('Minute by minute');
    expect(getGroupText('Sprints')).toBe('Sprints|20');
    expect(screen.getAllByRole('progressbar', { name: 'Loading' })).toHaveLength(2);
  });

  test('each shows its change since the previous match', async () => {
    await renderMatchDetail([
      createRecordingOn(3, { trackPoints: createSprintTrack(7), activeKcal: 300 }),
      createRecordingOn(10, { trackPoints: createSprintTrack(2) }),
    ]);

    expect(['Distance', 'Top speed', 'Sprints', 'Calories'].map(getGroupText)).toEqual([
      'Distance|3.36|km|−0.08 km',
      'Top speed|27.0|km/h|Same',
      'Sprints|2|−5',
      'Calories|240|kcal|−60 kcal',
    ]);
  });

  test('a speed derived from positions is labelled estimated', async () => {
    const trackPoints = createLapTrack(1200).map(point => ({ ...point, speedMs: null }));
    await renderMatchDetail([createRecording({ trackPoints })]);

    expect(getGroupText('Top speed')).toContain('km/h estimated');
  });

  test('denied location gives an indoor estimate and a banner', async () => {
    await renderMatchDetail([createRecording({ locationGranted: false, trackPoints: [] })]);

    expect(screen.getByText('Location was off for this match')).toBeVisible();
    expect(screen.getByText('Indoor estimate')).toBeVisible();
  });

  test('denied health access leaves heart rate and calories empty', async () => {
    await renderMatchDetail([createRecording({ healthGranted: false, hrSamples: [] })]);

    expect(screen.getByText('Health access was off for this match')).toBeVisible();
    expect(['Average HR', 'Calories'].map(getGroupText)).toEqual(['Average HR|–', 'Calories|–']);
  });

  test.each([
    ['shorter than 5 minutes', createRecording({ elapsedSec: 299 })],
    ['too fast', createRecording({ trackPoints: createTrack([{ seconds: 1200, speedKmh: 16 }]) })],
  ])('a match that is %s says why it is not ranked', async (reason, recording) => {
    await renderMatchDetail([recording]);

    expect(screen.getByText('Not counted in rankings')).toBeVisible();
    expect(screen.getByText(new RegExp(reason))).toBeVisible();
  });
});

describe('indoor matches', () => {
  test('acceptance check 5: an indoor match hides GPS metrics and the route, and keeps heart rate, calories and duration', async () => {
    await renderMatchDetail([createRecording()]);

    await pressButton(/Played indoors/, 'switch');

    await screen.findByText('Indoor estimate');
    expect(
      screen.queryAllByText(
        /^(Distance|Top speed|Sprints|High-speed.*|Accels|Turns|Route|Heatmap)$/,
      ),
    ).toEqual([]);
    expect(['Duration', 'Calories', 'Average HR'].map(getGroupText)).toEqual([
      'Duration|20|min',
      'Calories|240|kcal',
      'Average HR|150|bpm',
    ]);
  });

  test('switching indoor off again brings the GPS metrics back', async () => {
    await renderMatchDetail([createRecording()]);
    const distance = getGroupText('Distance');
    await pressButton(/Played indoors/, 'switch');
    await screen.findByText('Indoor estimate');

    await pressButton(/Played indoors/, 'switch');

    await screen.findByLabelText(/^Heatmap\./);
    expect(getGroupText('Distance')).toBe(distance);
  });

  test('mostly inaccurate positions suggest indoor, with the reason', async () => {
    const trackPoints = createLapTrack(1200).map(point => ({
      ...point,
      hAccM: point.t % 3 === 0 ? 5 : 35,
    }));
    await renderMatchDetail([createRecording({ trackPoints })]);
    expect(screen.getByText(/More than half of the GPS positions/)).toBeVisible();

    await pressButton('Mark indoor');

    await screen.findByText('Indoor estimate');
    expect(screen.queryByText('Did you play indoors?')).toBeNull();
  });

  test('a match without positions starts as indoor and says why', async () => {
    await renderMatchDetail([createRecording({ trackPoints: [] })]);

    expect(screen.getByRole('switch', { name: /Played indoors/ })).toBeChecked();
    expect(screen.getByText('Your watch recorded no usable GPS position.')).toBeVisible();
  });
});

describe('the pitch', () => {
  test('is approximate until it has been adjusted', async () => {
    await renderMatchDetail([createRecording()]);

    expect(screen.getByText('Approximate pitch')).toBeVisible();
  });

  test('offers no halves without a half-time pause', async () => {
    await renderMatchDetail([createRecording()]);

    expect(screen.queryByRole('radio', { name: '1st half' })).toBeNull();
  });

  test('shows the sprints of the selected half', async () => {
    await renderMatchDetail([createRecording({ pauses: HALF_TIME })]);
    selectPitchView('Sprints');
    expect(screen.getByLabelText('Pitch with 18 sprints')).toBeVisible();

    await pressButton('1st half', 'radio');

    expect(screen.getByLabelText('Pitch with 9 sprints')).toBeVisible();
  });

  test('undoing the turn of the second half moves its sprints and is remembered', async () => {
    await renderMatchDetail([createRecording({ pauses: HALF_TIME })]);
    selectPitchView('Sprints');
    const turnedPath = screen.getByTestId('sprints-normal').props.d;

    await pressButton(/^Flip 2nd half/, 'checkbox');

    await screen.findByRole('checkbox', { checked: false });
    expect(screen.getByTestId('sprints-normal').props.d).not.toBe(turnedPath);
    await pressButton('Back');
    await openMatch();
    expect(screen.getByRole('checkbox', { checked: false })).toBeVisible();
  });

  test('a track that fits no pitch shows only its route', async () => {
    await renderMatchDetail([createRecording({ trackPoints: createSprintTrack(0) })]);

    expect(screen.getByLabelText(/^Your route/)).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Heatmap' })).toBeDisabled();
  });
});

describe('the charts', () => {
  test('the minute chart switches its metric and shows the touched minute', async () => {
    await renderMatchDetail([createRecording({ trackPoints: createSprintTrack(2) })]);

    await pressButton('HSR', 'radio');
    tapChart('minute-chart', 5000);

    expect(screen.getByLabelText(/^High-speed metres in each of 20 minutes/)).toBeVisible();
    expect(screen.getByText('0 m at 20′')).toBeVisible();
  });

  test('the heart-rate curve has a value where there are samples and none in a gap', async () => {
    await renderMatchDetail([createRecording({ hrSamples: createHrSamples(600, 141) })]);

    tapChart('heart-rate-chart', 0);
    expect(screen.getByText(/^141 bpm at 0:0\d$/)).toBeVisible();
    tapChart('heart-rate-chart', 5000);
    expect(screen.getByText('No reading at 20:00')).toBeVisible();
  });

  test('a 4-hour match draws at most 400 SVG elements in every view', async () => {
    await renderMatchDetail([generateRecording({ durationSec: 4 * 3600 })]);
    const elementCounts = [countSvgElements()];

    for (const view of ['Sprints', 'Route']) {
      selectPitchView(view);
      elementCounts.push(countSvgElements());
    }

    expect(Math.min(...elementCounts)).toBeGreaterThan(0);
    expect(Math.max(...elementCounts)).toBeLessThanOrEqual(400);
  });
});
