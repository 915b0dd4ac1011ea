import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { createRecording } from '@test/factories/recording';
import { createFitFile } from '@test/factories/recordingFiles';

const recording = createRecording({ elapsedSec: 120 });
const directory = mkdtempSync(join(tmpdir(), 'mezzala-analyze-'));

afterAll(() => rmSync(directory, { recursive: true }));

function writeInput(name, content) {
  const path = join(directory, name);
  writeFileSync(path, content);
  return path;
}

function runAnalyze(...args) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/analyze.ts', ...args],
    { cwd: join(__dirname, '..'), encoding: 'utf8' },
  );
  const lines = stdout.split('\n').filter(Boolean);
  return { status, stderr, results: lines.map(line => JSON.parse(line)) };
}

test('prints one match for each file, with the given gender', () => {
  const { status, results } = runAnalyze(
    '--gender',
    'female',
    writeInput('match.json', JSON.stringify(recording)),
    writeInput('match.json.gz', gzipSync(JSON.stringify(recording))),
    writeInput('MATCH.FIT', createFitFile(recording)),
  );

  const expected = {
    gender: 'female',
    durationSec: 120,
    sprintCount: 2,
    energyScore: expect.any(Number),
    indoorSuggested: false,
    minuteStats: [{ minute: 1 }, { minute: 2 }],
  };
  expect({ status, results }).toMatchObject({ status: 0, results: [expected, expected, expected] });
});

test('reports each failure on its own line and exits 1 after the last file', () => {
  const { status, results } = runAnalyze(
    writeInput('truncated.json.gz', gzipSync(JSON.stringify(recording)).subarray(0, 100)),
    writeInput('valid.json', JSON.stringify(recording)),
  );

  expect({ status, results }).toMatchObject({
    status: 1,
    results: [{ error: expect.stringContaining('truncated') }, { id: recording.id }],
  });
});

test('rejects an unknown gender with the usage text', () => {
  expect(runAnalyze('--gender', 'other', 'match.json')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('Usage'),
  });
});
