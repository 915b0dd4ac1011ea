import { screen } from '@testing-library/react-native';

import { createRecordingOn, createSprintTrack, renderMatchDetail } from '@test/matchScreens';
import { pressButton } from '@test/renderApp';

const RECORDINGS = [
  createRecordingOn(3, { trackPoints: createSprintTrack(2) }),
  createRecordingOn(6, { sport: 'futsal', trackPoints: [] }),
  createRecordingOn(10, { trackPoints: createSprintTrack(7) }),
];

async function openComparison(recordings = RECORDINGS) {
  await renderMatchDetail(recordings);
  await pressButton('Compare');
}

test('starts with the previous match of the same sport', async () => {
  await openComparison();

  expect(await screen.findByLabelText('Sprints. 10 Oct: 7. 3 Oct: 2.')).toHaveTextContent(/\+5/);
  expect(screen.getByText('+7')).toBeVisible();
});

test('swapping reverses every change', async () => {
  await openComparison();

  await pressButton('Swap the matches');

  expect(await screen.findByLabelText('Sprints. 3 Oct: 2. 10 Oct: 7.')).toHaveTextContent(/−5/);
  expect(screen.getByText('−7')).toBeVisible();
});

test('any match can be picked, and an indoor one has no GPS metrics', async () => {
  await openComparison();
  await pressButton(/^Change the second match/);

  await pressButton(/Tue 6 Oct/, 'radio');

  expect(await screen.findByLabelText('Sprints. 10 Oct: 7. 6 Oct: not measured.')).toBeVisible();
  expect(screen.getByText('Indoor estimate')).toBeVisible();
});

test('picking the match of the other side swaps the sides', async () => {
  await openComparison();
  await pressButton(/^Change the first match/);

  await pressButton(/Sat 3 Oct/, 'radio');

  expect(await screen.findByLabelText('Sprints. 3 Oct: 2. 10 Oct: 7.')).toBeVisible();
});

test('the first match of a sport is compared with the newest other match', async () => {
  await openComparison(RECORDINGS.slice(0, 2));

  expect(await screen.findByLabelText(/^Change the second match: 3 Oct/)).toBeVisible();
});

test('a sole match has nothing to compare with', async () => {
  await openComparison(RECORDINGS.slice(0, 1));

  expect(await screen.findByText('Nothing to compare yet')).toBeVisible();
});
