import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ImportError } from '@data/import/ImportError';
import { analyzeFile, type AnalyzedMatch } from './analyzeFile';
import { reportResult } from './support/reportResult';

/** An exact value, or an inclusive range. */
type Expectation = Partial<Record<keyof AnalyzedMatch, number | boolean | [number, number]>>;

const FILE_NAME_PATTERN = /\.(fit|gpx|tcx|json)(\.gz)?$/i;

/** Keyed by the file name without extensions. A device's file and its conversion share a key. */
const EXPECTATIONS: Partial<Record<string, Expectation>> = {
  'garmin-smart-recording': {
    durationSec: 4436,
    distanceM: [5525, 5535],
    topSpeedKmh: 28.7,
    activeKcal: 423,
    indoorSuggested: false,
  },
  'garmin-half-time-gap': {
    durationSec: 3849,
    distanceM: [4915, 4925],
    sprintCount: 0,
    speedEstimated: true,
    indoorSuggested: false,
  },
  'apple-watch-no-positions': {
    // The FIT file has a timer stop of 4 s that its conversion lacks.
    durationSec: [6045, 6049],
    indoor: true,
    avgHr: 131,
    activeKcal: 1060,
  },
  'stationary-positions': { indoorSuggested: true, activeKcal: 557 },
  'run-with-position-noise': { sprintCount: 0, topSpeedKmh: [0, 24.5], distanceM: [10285, 10295] },
};

/** A file without expectations must import, or be refused for having nothing to measure. */
function findProblems(path: string): string[] {
  const expectation = EXPECTATIONS[basename(path).replace(FILE_NAME_PATTERN, '')];
  try {
    const match: Record<string, unknown> = { ...analyzeFile(path) };
    return Object.entries(expectation ?? {})
      .filter(([field, expected]) => !isExpected(match[field], expected))
      .map(
        ([field, expected]) => `${field} is ${match[field]}, expected ${JSON.stringify(expected)}`,
      );
  } catch (error) {
    const isValidRefusal =
      error instanceof ImportError && ['noTrackPoints', 'noTimestamps'].includes(error.code);
    return isValidRefusal && expectation === undefined ? [] : [String(error)];
  }
}

function isExpected(actual: unknown, expected: number | boolean | [number, number]): boolean {
  return Array.isArray(expected)
    ? typeof actual === 'number' && actual >= expected[0] && actual <= expected[1]
    : actual === expected;
}

function checkDirectory(directory: string): void {
  const names = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  for (const name of names.filter(candidate => FILE_NAME_PATTERN.test(candidate)).sort()) {
    const problems = findProblems(join(directory, name));
    reportResult(problems.length === 0, [name, ...problems].join('; '));
  }
}

const directories = process.argv.slice(2);
if (directories.length === 0) {
  console.error('Usage: npm run check:device-files -- DIRECTORY...');
  process.exitCode = 2;
}
for (const directory of directories) {
  if (existsSync(directory)) {
    checkDirectory(directory);
  } else {
    console.log(`Skipped the device files: directory ${directory} does not exist`);
  }
}
