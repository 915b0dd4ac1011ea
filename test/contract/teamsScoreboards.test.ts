import { RESPONSE_SCHEMAS } from '@data/teams/responseSchemas';

import { createPlayer, createTeam, DAY_MS, shareDailyMatches, shareMatch } from '../factories/team';
import { createContractBackend } from './harness';

const backend = createContractBackend();
const MINUTE_MS = 60_000;
const startMs = Date.now() - DAY_MS;

async function setUpTeam() {
  const [ana, ben, cal] = await Promise.all(
    ['Ana', 'Ben', 'Cal'].map(name => createPlayer(backend, name)),
  );
  const team = await createTeam(ana, [ben, cal]);
  const listScoreboards = async () =>
    RESPONSE_SCHEMAS.listScoreboardPages.parse(
      await ana.send('GET', `/teams/${team.id}/scoreboards`),
    ).items;
  return { ana, ben, cal, team, listScoreboards };
}

describe('scoreboards', () => {
  test('rows have the allowed fields only, and equal scores share a rank', async () => {
    const { ana, ben, cal, listScoreboards } = await setUpTeam();
    await shareMatch(ana, { startMs, score: 60 });
    await shareMatch(ben, { startMs, score: 70 });
    await shareMatch(cal, { startMs, score: 70 });

    const [{ id, viewerRank }] = await listScoreboards();
    const scoreboard = await ana.send('GET', `/scoreboards/${id}`);

    expect(RESPONSE_SCHEMAS.getScoreboard.parse(scoreboard)).toEqual(scoreboard);
    expect(scoreboard.rows.map(({ rank }) => rank)).toEqual([1, 1, 3]);
    expect(viewerRank).toBe(3);
  });

  test.each([
    ['starts 15 minutes later', { startMs: startMs + 15 * MINUTE_MS }, 1],
    ['starts 16 minutes later', { startMs: startMs + 16 * MINUTE_MS }, 0],
    ['is private', { startMs, visibility: 'private' }, 0],
  ])('a second match that %s', async (_name, options, expectedCount) => {
    const { ana, ben, listScoreboards } = await setUpTeam();
    await shareMatch(ana, { startMs, score: 60, figures: { durationSec: 3600 } });

    await shareMatch(ben, { score: 70, ...options });

    expect(await listScoreboards()).toHaveLength(expectedCount);
  });

  test('the id stays the same when an earlier match arrives', async () => {
    const { ana, ben, cal, listScoreboards } = await setUpTeam();
    await shareMatch(ana, { startMs, score: 60 });
    await shareMatch(ben, { startMs, score: 70 });
    const [{ id }] = await listScoreboards();

    await shareMatch(cal, { startMs: startMs - MINUTE_MS, score: 80 });

    expect(await listScoreboards()).toMatchObject([{ id, playerCount: 3 }]);
  });

  test('an indoor row has no GPS figures', async () => {
    const { ana, ben, listScoreboards } = await setUpTeam();
    await shareMatch(ana, { startMs, score: 60 });
    await shareMatch(ben, { startMs, score: 70, indoor: true });

    const { rows } = await ana.send('GET', `/scoreboards/${(await listScoreboards())[0].id}`);

    expect(rows[0].match).toMatchObject({ indoor: true, distanceM: null, topSpeedKmh: null });
  });

  test('only its owner finds the scoreboards of a match', async () => {
    const { ana, ben, team } = await setUpTeam();
    const match = await shareMatch(ana, { startMs, score: 60 });
    await shareMatch(ben, { startMs, score: 70 });
    const url = `/matches/${match.id}/scoreboards`;

    expect(await ana.send('GET', url)).toMatchObject([{ teamId: team.id, viewerRank: 2 }]);
    expect(await ben.send('GET', url)).toEqual([]);
  });
});

describe('rankings', () => {
  test('a player needs three matches', async () => {
    const { ana, ben } = await setUpTeam();
    await shareDailyMatches(ana, Date.now(), [50]);
    await shareDailyMatches(ben, Date.now(), [60, 61, 61]);

    expect(
      RESPONSE_SCHEMAS.listPlayerRankingPages.parse(await ana.send('GET', '/rankings')),
    ).toEqual({
      items: [{ userId: ben.account.id, displayName: 'Ben', rank: 1, value: 60.7, matchCount: 3 }],
      nextOffset: null,
      viewer: null,
      matchesNeeded: 2,
    });
  });

  test('matches older than 30 days count for all time only', async () => {
    const { ana } = await setUpTeam();
    await shareDailyMatches(ana, Date.now() - 40 * DAY_MS, [60, 60, 60]);

    expect(await ana.send('GET', '/rankings?period=last30Days')).toMatchObject({ viewer: null });
    expect(await ana.send('GET', '/rankings?period=allTime')).toMatchObject({
      viewer: { rank: 1 },
    });
  });

  test('the speed ranking omits indoor matches', async () => {
    const { ana } = await setUpTeam();
    await shareDailyMatches(ana, startMs, [60, 60]);
    await shareMatch(ana, { startMs, score: 60, indoor: true });

    expect(await ana.send('GET', '/rankings?metric=topSpeed')).toMatchObject({ matchesNeeded: 1 });
  });

  test('the viewer’s row comes with every page', async () => {
    const { ana, ben } = await setUpTeam();
    await shareDailyMatches(ana, Date.now(), [50, 50, 50]);
    await shareDailyMatches(ben, Date.now(), [60, 60, 60]);

    expect(await ana.send('GET', '/rankings?limit=1')).toMatchObject({
      items: [{ displayName: 'Ben' }],
      nextOffset: 1,
      viewer: { rank: 2 },
    });
  });

  test('a team scores the mean of its ranked members’ averages', async () => {
    const { ana, ben, cal, team } = await setUpTeam();
    await shareDailyMatches(ana, Date.now(), [50, 50, 50]);
    await shareDailyMatches(ben, Date.now(), [61, 61, 61, 61]);
    await shareDailyMatches(cal, Date.now(), [99]);

    const ranking = RESPONSE_SCHEMAS.listTeamRankingPages.parse(
      await cal.send('GET', '/rankings/teams'),
    );

    expect(ranking.viewerTeams).toMatchObject([{ teamId: team.id, score: 55.5, playerCount: 3 }]);
  });
});
