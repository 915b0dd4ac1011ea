import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createPlayer, joinTeam, shareDailyMatches, DAY_MS } from '@test/factories/team';
import { pressButton, renderApp } from '@test/renderApp';
import { openTab, setUpTeam } from '@test/teamScreens';

/** Ana is the viewer. */
async function openRankings(anaScores, benScores = [80, 80, 81], prepare = async () => {}) {
  const context = await setUpTeam();
  await shareDailyMatches(context.ana, context.clock.now(), anaScores);
  await shareDailyMatches(context.ben, context.clock.now(), benScores);
  await prepare(context);
  await context.renderAs(context.ana);
  await openTab('Rankings');
  return context;
}

test('asks to sign in without an account', async () => {
  await renderApp();

  await openTab('Rankings');

  expect(await screen.findByText('Sign in to see rankings')).toBeOnTheScreen();
});

test('orders players by their average energy score', async () => {
  await openRankings([60, 60, 60]);

  expect(await screen.findByLabelText('1st, Ben, 80.3, 3 matches')).toBeOnTheScreen();
  expect(screen.getByLabelText('2nd, You, 60.0, 3 matches')).toBeOnTheScreen();
});

test.each([
  [[60], 'Play 2 more matches to be ranked'],
  [[60, 60], 'Play 1 more match to be ranked'],
])('with the scores %j it says "%s"', async (scores, expectedText) => {
  await openRankings(scores);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('all time includes matches older than 30 days', async () => {
  await openRankings([], [], ({ ana, clock }) =>
    shareDailyMatches(ana, clock.now() - 40 * DAY_MS, [50, 50, 50]),
  );
  await screen.findByText('Nobody is ranked yet');

  await pressButton('All time', 'radio');

  expect(await screen.findByLabelText('1st, You, 50.0, 3 matches')).toBeOnTheScreen();
});

test('players can be ordered by top speed', async () => {
  await openRankings([]);

  await pressButton('Rank by: Energy');
  await pressButton(/Top speed/, 'radio');

  expect(await screen.findByLabelText(/^1st, Ben, \d+\.\d km\/h/)).toBeOnTheScreen();
});

test('teams are ranked by the mean of their players’ averages', async () => {
  await openRankings([60, 60, 60], [80, 80, 80]);

  await pressButton('Teams', 'radio');

  expect(await screen.findByLabelText('1st, Harbour Rovers, 70.0, 2 players')).toBeOnTheScreen();
});

/** Ana ranks last, behind Ben and `playerCount` other players. */
function openRankingsBehind(playerCount) {
  return openRankings([10, 10, 10], undefined, async ({ api, team, clock }) => {
    for (let index = 0; index < playerCount; index++) {
      const player = await createPlayer(api, `Player ${index}`);
      await joinTeam(player, team);
      await shareDailyMatches(player, clock.now(), [50, 50, 50]);
    }
  });
}

test('a viewer in the first ten rows is listed once', async () => {
  await openRankingsBehind(8);

  expect(await screen.findAllByLabelText(/^10th, You/)).toHaveLength(1);
});

test('a viewer on the second page sees their position at once, and the page at the end', async () => {
  await openRankingsBehind(25);
  expect(await screen.findByLabelText('27th, You, 10.0, 3 matches')).toBeOnTheScreen();
  const getList = () => screen.UNSAFE_getAllByType(FlatList).at(-1);
  expect(getList().props.data).toHaveLength(25);

  fireEvent(getList(), 'endReached');

  await waitFor(() => expect(getList().props.data).toHaveLength(27));
});
