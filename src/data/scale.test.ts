import { createFakeApi } from '@dev/fakeApi';
import { signIn } from '@test/contract/harness';
import { createMatchRecord } from '@test/factories/matchRecord';
import { createRecordingId } from '@test/factories/recording';
import { createNumberedRecording, TestPhone } from '@test/TestPhone';

import { FIRST_PAGE_CURSOR, listMatches, listRecentScores } from './matches/matchQueries';
import { encodeRecording } from './recordings/codec';
import { getBackupSummary } from './sync/backupSummary';

const recording = createNumberedRecording(1);

test('a new phone lists 2,000 matches after at most 10 requests', async () => {
  const backend = createFakeApi({ clock: Date });
  const { account, email } = await signIn(backend);
  const backup = backend.server.getBackup(account.id);
  const record = createMatchRecord(recording);
  const recordingBytes = encodeRecording(recording).slice().buffer;
  for (let revision = 1; revision <= 2000; revision++) {
    const match = { ...record, id: createRecordingId(revision), revision };
    backup.matches.set(match.id, { match, recordingBytes, visibilityRevision: 0 });
  }
  backup.revision = backup.matches.size;
  const phone = await TestPhone.start({ backend });
  const firstDownload = phone.network.holdRequest('GET /matches/*/recording', 'beforeServer');
  await phone.beginSession(email);
  await firstDownload.reached;

  const signInRequestCount = 2;
  expect(await phone.listMatchIds()).toHaveLength(2000);
  expect(signInRequestCount + phone.network.requests.length - 1).toBeLessThanOrEqual(10);
});

describe('the reads of start-up and of the screens', () => {
  /** Runs `read` and returns its statements with the steps of their query plans. */
  async function explainReads(read: (phone: TestPhone) => Promise<unknown>) {
    const phone = await TestPhone.start({ backend: createFakeApi({ clock: Date }) });
    await phone.deliverRecordings(recording);
    await phone.signIn();
    const execute = jest.spyOn(phone.gateways.database, 'execute');
    await read(phone);
    const calls = [...execute.mock.calls];
    execute.mockRestore();
    const steps: string[] = [];
    for (const [sql, parameters] of calls) {
      const rows = await phone.gateways.database.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      steps.push(...rows.map(row => String(row.detail)));
    }
    return { statements: calls.map(([sql]) => sql), steps };
  }

  const READS: [string, (phone: TestPhone) => Promise<unknown>][] = [
    ['start-up', phone => phone.restartApp().then(() => phone.sync())],
    ['list', phone => listMatches(phone.context, FIRST_PAGE_CURSOR)],
    ['form', phone => listRecentScores(phone.context)],
    ['detail', phone => phone.getDetail(recording.id)],
    ['lifetime stats', phone => phone.getLifetimeStats()],
    ['backup summary', phone => getBackupSummary(phone.context)],
  ];

  test.each(READS)('%s loads no recording', async (_name, read) => {
    const { statements } = await explainReads(read);
    expect(statements).not.toEqual([]);
    expect(statements.filter(sql => /\bbytes\b/.test(sql))).toEqual([]);
  });

  test.each(READS)('%s scans no table that has a row for every match', async (_name, read) => {
    const { steps } = await explainReads(read);
    const fullScan = /^SCAN (matches|recordings|thumbnails|tombstones)$/;
    expect(steps.filter(step => fullScan.test(step))).toEqual([]);
  });

  test.each(READS.slice(1))('%s takes its order from an index', async (_name, read) => {
    const { steps } = await explainReads(read);
    expect(steps.filter(step => step.includes('TEMP B-TREE'))).toEqual([]);
  });
});
