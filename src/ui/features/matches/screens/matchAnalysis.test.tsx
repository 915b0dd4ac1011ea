import { screen } from '@testing-library/react-native';

import { createRecording, createTrack } from '@test/factories/recording';
import { getGroupText, renderMatchDetail } from '@test/matchScreens';
import { pressButton } from '@test/renderApp';

describe('halves and zones', () => {
  const slowerSecondHalf = createRecording({
    elapsedSec: 1320,
    pauses: [{ startSec: 600, endSec: 720 }],
    trackPoints: createTrack([
      { seconds: 660, speedKmh: 9 },
      { seconds: 660, speedKmh: 5.4 },
    ]),
  });

  async function openBreakdown(recording = slowerSecondHalf) {
    await renderMatchDetail([recording]);
    await pressButton(/Halves and zones/);
    await screen.findByText('First half against second');
  }

  test('compares the second half with the first', async () => {
    await openBreakdown();

    expect(screen.getByLabelText('Distance. 2nd half: 0.90 km. 1st half: 1.50 km.')).toBeVisible();
    expect(screen.getByText(/40% less ground per minute/)).toBeVisible();
  });

  test('shows the time in each speed and heart-rate zone', async () => {
    await openBreakdown();

    expect(['Jogging', 'Sprinting', 'Moderate'].map(getGroupText)).toEqual([
      'Jogging|7–13 km/h|10:00|50%',
      'Sprinting|over 25.2 km/h|0:00|0%',
      'Moderate|133–152 bpm|20:00|100%',
    ]);
  });

  test('a match without a half-time pause leads to Trim', async () => {
    await openBreakdown(createRecording());

    await pressButton('Mark half-time');

    expect(await screen.findByRole('button', { name: 'Mark a break' })).toBeVisible();
  });

  test('an indoor match has no speed zones and no distance', async () => {
    await openBreakdown({ ...slowerSecondHalf, trackPoints: [] });

    expect(screen.getByText('Heart-rate zones')).toBeVisible();
    expect(screen.queryAllByText(/Speed zones|Distance/)).toEqual([]);
  });
});

test('selecting a sprint in the list highlights it on the pitch', async () => {
  await renderMatchDetail([createRecording({ elapsedSec: 180 })]);
  await pressButton(/Every sprint/);
  const firstPath = (await screen.findByTestId('sprints-selected')).props.d;

  await pressButton(/^Minute 3, 27.0 km\/h/, 'radio');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Minute 3/);
  expect(screen.getByTestId('sprints-selected').props.d).not.toBe(firstPath);
});

test.each([
  ['male', '25.2', '19.8'],
  ['female', '20.0', '15.5'],
] as const)('the guide states the thresholds of a %s match', async (gender, sprint, hsr) => {
  await renderMatchDetail([createRecording({ gender })]);

  await pressButton(/How it’s measured/);

  await screen.findByText('Running');
  expect(getGroupText('Sprints')).toContain(`above ${sprint} km/h`);
  expect(getGroupText('High-speed runs')).toContain(`above ${hsr} km/h`);
});
