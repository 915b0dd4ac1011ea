import { screen } from '@testing-library/react-native';

import { createRecording } from '@test/factories/recording';
import { DAY_MS, shareMatch } from '@test/factories/team';
import { openMatch } from '@test/matchScreens';
import { pressButton } from '@test/renderApp';
import { openTeam, setUpTeam } from '@test/teamScreens';

async function openScoreboard(benOptions = {}) {
  const context = await setUpTeam();
  const startMs = context.clock.now() - DAY_MS;
  await shareMatch(context.ana, {
    startMs,
    score: 70,
    figures: { distanceM: 4321, topSpeedKmh: 28.44, sprintCount: 1 },
  });
  const benMatch = await shareMatch(context.ben, { startMs, score: 80, ...benOptions });
  await context.renderAs(context.ana);
  await openTeam('Scoreboards');
  await pressButton(/Wednesday game/);
  return { ...context, benMatch };
}

test('shows the podium and the viewer’s row', async () => {
  await openScoreboard();

  expect(
    await screen.findByLabelText('Top players: 1st Ben, energy 80; 2nd Ana, energy 70'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('2nd You, energy 70, 4.32 km · 28.4 km/h · 1 sprint'),
  ).toBeOnTheScreen();
});

test('players with equal scores share a rank', async () => {
  await openScoreboard({ score: 70 });

  expect(await screen.findAllByRole('button', { name: /^1st (You|Ben), energy 70/ })).toHaveLength(
    2,
  );
});

test('an indoor match shows no GPS figure', async () => {
  await openScoreboard({ indoor: true });

  await pressButton('1st Ben, energy 80, Indoor estimate');

  expect(screen.getByText('Duration')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Distance|Top speed)$/)).not.toBeOnTheScreen();
});

test('a match without a score has no rank', async () => {
  await openScoreboard({ score: null });

  expect(await screen.findByRole('button', { name: /^Ben, No score/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Top players: 1st Ana, energy 70')).toBeOnTheScreen();
});

test('a scoreboard that dissolves while it is open says so', async () => {
  const { ben, benMatch } = await openScoreboard();
  await screen.findByLabelText(/^Top players/);

  await ben.send('DELETE', `/matches/${benMatch.id}`);

  expect(await screen.findByText('This scoreboard is gone')).toBeOnTheScreen();
});

test('Match Detail links to the scoreboard of its match', async () => {
  const { ana, ben, renderAs } = await setUpTeam();
  const recording = createRecording();
  await shareMatch(ben, { startMs: Date.parse(recording.startedAt), score: 100 });
  await renderAs(ana, { recordings: [recording], settings: { defaultVisibility: 'team' } });
  await openMatch();

  await pressButton('Saturday game · 2nd of 2');

  expect(await screen.findByLabelText(/^Top players: 1st Ben/)).toBeOnTheScreen();
});
