import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { PROJECT_DIRECTORY } from '../../scripts/support/python';
import {
  answerSession,
  cancelSession,
  createTeam,
  DAY_MS,
  scheduleSession,
} from '../factories/team';
import { Simulation } from '../sync/Simulation';
import { createDeployment, type Deployment } from './deployment';
import { calculateScoreboards, fetchScoreboards } from './scoreboards';
import { waitUntil } from './ServiceProcess';

const PHONES_PER_ACCOUNT = 2;
const STEP_INTERVAL_MS = 100;

jest.setTimeout(300_000);

let deployment: Deployment;

beforeAll(async () => {
  deployment = await createDeployment(process.env.FAULTS_DIRECTORY!);
  await deployment.start();
});

afterAll(() => deployment?.stop());

/** `accountCount` accounts with two phones each, in two teams that have members in common. */
async function startClub(accountCount: number) {
  const simulations = await Promise.all(
    Array.from({ length: accountCount }, (_, index) =>
      Simulation.start(deployment.backend, index + 1, PHONES_PER_ACCOUNT),
    ),
  );
  const accounts = simulations.map(({ account }) => account);
  const teams = await Promise.all(
    [accounts.slice(0, -1), accounts.slice(1)].map(async members => ({
      members,
      team: await createTeam(members[0], members.slice(1)),
    })),
  );

  /** Each account takes `stepCount` steps. `injectFault` starts when the first has taken half. */
  async function runSteps(stepCount: number, injectFault?: () => Promise<unknown>) {
    let fault: Promise<unknown> | undefined;
    await Promise.all(
      simulations.map(async simulation => {
        for (let step = 0; step < stepCount; step++) {
          await simulation.runStep();
          if (step >= stepCount / 2) fault ??= injectFault?.();
          await sleep(STEP_INTERVAL_MS);
        }
      }),
    );
    await fault;
  }

  async function expectConsistency() {
    await Promise.all(simulations.map(simulation => simulation.expectConvergence()));
    for (const { members, team } of teams) {
      const expectedScoreboards = await calculateScoreboards(members);
      expect(expectedScoreboards.length).toBeGreaterThan(1);
      expect(await fetchScoreboards(members[0], team)).toEqual(expectedScoreboards);
    }
    expect([...deployment.statuses]).not.toContain(500);
  }

  return { simulations, teams, runSteps, expectConsistency };
}

test('20 phones converge through outages of the server, PostgreSQL and SMTP', async () => {
  const { api, postgres, smtp } = deployment;
  const { teams, runSteps, expectConsistency } = await startClub(10);
  const [admin, going, maybe, notGoing] = teams[0].members;
  const startsAt = new Date(Date.now() + DAY_MS).toISOString();
  const session = await scheduleSession(admin, teams[0].team, { startsAt });
  await answerSession(going, session, 'going');
  await answerSession(maybe, session, 'maybe');
  await answerSession(notGoing, session, 'no');

  await smtp.kill();
  await cancelSession(admin, session);
  for (let round = 0; round < 2; round++) {
    await runSteps(10, () => api.kill());
    await api.start();
    await runSteps(10, () => postgres.service.kill());
    await postgres.service.start();
    await deployment.waitUntilReady();
  }
  await cancelSession(admin, session);

  await runSteps(10, () => api.kill());
  // The retry delays and the lease of a killed worker take minutes, so the run moves past them.
  const minAttemptCount = await postgres.runSql(
    `WITH due AS (UPDATE outbox_mail SET next_attempt_at = now() RETURNING attempt_count)
     SELECT min(attempt_count) FROM due`,
  );
  expect(Number(minAttemptCount)).toBeGreaterThan(0);
  await smtp.start();
  await api.start();

  await expectConsistency();
  expect([...deployment.statuses]).toContain(503);
  await waitUntil(
    'the outbox is empty',
    async () => (await postgres.runSql('SELECT count(*) FROM outbox_mail')) === '0',
  );
  const cancellations = deployment.listMail().filter(mail => mail.subject === 'Session cancelled');
  expect(cancellations.map(mail => mail.to).sort()).toEqual([going.email, maybe.email].sort());
});

test('phones send again what a restore of the database from an older copy has lost', async () => {
  const { api, postgres } = deployment;
  const { simulations, runSteps, expectConsistency } = await startClub(4);
  await runSteps(15);
  await postgres.runTool('pg_dump', '--format=custom', '--file=older.dump', postgres.url);
  await runSteps(15);
  await expectConsistency();
  const readMatches = () => Promise.all(simulations.map(simulation => simulation.readMatches()));
  const expectedMatches = await readMatches();

  await api.kill();
  await postgres.runTool('pg_restore', '--clean', '--dbname', postgres.url, 'older.dump');
  const manual = readFileSync(path.join(PROJECT_DIRECTORY, 'docs', 'deployment.md'), 'utf8');
  await postgres.runSql(manual.match(/^UPDATE account SET revision .*;$/m)![0]);
  await api.start();
  expect(await readMatches()).not.toEqual(expectedMatches);

  await expectConsistency();
  expect(await readMatches()).toEqual(expectedMatches);
});
