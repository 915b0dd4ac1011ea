/**
 * Checks that a watch core and the phone calculate the same figures.
 * DIRECTORY holds pairs of NAME.recording.json and NAME.figures.json, both written by the core.
 * The pair named `replay` is the core's 20-minute match of acceptance check 2.
 */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Ajv from 'ajv';
import recordingSchema from '../contracts/recording.schema.json';
import { analyzeFile, type AnalyzedMatch } from './analyzeFile';

const RECORDING_SUFFIX = '.recording.json';
const REPLAY_NAME = 'replay';
const REPLAY_MINUTE_COUNT = 20;

const EXACT_FIELDS = [
  'durationSec',
  'topSpeedKmh',
  'hsrCount',
  'sprintCount',
  'accelCount',
  'decelCount',
  'directionChanges',
  'avgHr',
  'maxHr',
  'indoor',
  'energyScore',
] as const;
const METRE_FIELDS = ['distanceM', 'hsrDistanceM'] as const;
const METRE_TOLERANCE = 0.05;

// The phone's parser checks the formats of `id` and `startedAt`.
const ajv = new Ajv({ validateFormats: false });
const validateRecording = ajv.compile(recordingSchema);

function readJson(path: string): Record<string, unknown> {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function compareFigures(watch: Record<string, unknown>, phone: AnalyzedMatch): string[] {
  return [
    ...EXACT_FIELDS.filter(field => watch[field] !== phone[field]),
    ...METRE_FIELDS.filter(field => {
      const metres = watch[field];
      return typeof metres !== 'number' || Math.abs(metres - phone[field]) > METRE_TOLERANCE;
    }),
  ].map(field => `${field} is ${watch[field]} on the watch and ${phone[field]} on the phone`);
}

function checkReplay(match: AnalyzedMatch): string[] {
  const problems: string[] = [];
  if (match.indoor || match.distanceM === 0) {
    problems.push(`expected a route, received distanceM ${match.distanceM}`);
  }
  if (match.minuteStats.length !== REPLAY_MINUTE_COUNT) {
    problems.push(
      `expected ${REPLAY_MINUTE_COUNT} minute rows, received ${match.minuteStats.length}`,
    );
  }
  if (match.energyScore === null) {
    problems.push('expected an energyScore, received null');
  }
  return problems;
}

function findProblems(directory: string, name: string): string[] {
  const recordingPath = join(directory, name + RECORDING_SUFFIX);
  if (!validateRecording(readJson(recordingPath))) {
    return [ajv.errorsText(validateRecording.errors, { dataVar: 'recording' })];
  }
  const match = analyzeFile(recordingPath);
  return [
    ...compareFigures(readJson(join(directory, `${name}.figures.json`)), match),
    ...(name === REPLAY_NAME ? checkReplay(match) : []),
  ];
}

function compareDirectory(directory: string): void {
  const names = readdirSync(directory)
    .filter(fileName => fileName.endsWith(RECORDING_SUFFIX))
    .map(fileName => fileName.slice(0, -RECORDING_SUFFIX.length));
  const problems = names.flatMap(name =>
    findProblems(directory, name).map(problem => `${name}: ${problem}`),
  );
  if (!names.includes(REPLAY_NAME)) {
    problems.push(`${REPLAY_NAME}${RECORDING_SUFFIX} is missing from ${directory}`);
  }
  if (problems.length > 0) {
    console.error(problems.join('\n'));
    process.exitCode = 1;
  } else {
    console.log(`The watch core and the phone agree. Recordings compared: ${names.length}.`);
  }
}

if (process.argv.length !== 3) {
  console.error('Usage: npx tsx scripts/compareWatchCore.ts DIRECTORY');
  process.exit(2);
}
compareDirectory(process.argv[2]);
